import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useConfirmDiscard } from "./useConfirm";

/**
 * Asks before the page is removed while `hasUnsavedChanges`. Returns `releaseGuard()`, to call
 * before navigating away after a successful save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isReleasedRef.current = true;
  }, []);
}
