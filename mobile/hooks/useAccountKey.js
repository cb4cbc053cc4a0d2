import { useState } from "react";

import { useAccount } from "./useAccount";

/**
 * Returns a key that changes whenever an account's data stops being the data on screen. It stays
 * the same at a sign-in from offline use, because that work joins the account.
 */
export function useAccountKey() {
  const userId = useAccount().user?.id ?? null;
  const [previousUserId, setPreviousUserId] = useState(userId);
  const [switchCount, setSwitchCount] = useState(0);

  if (userId !== previousUserId) {
    setPreviousUserId(userId);
    if (previousUserId !== null) setSwitchCount(switchCount + 1);
  }

  return String(switchCount);
}
