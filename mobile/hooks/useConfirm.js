import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "./useDeviceServices";

/** Returns `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`. */
export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useDeviceServices();
  return useCallback(
    (options) => dialogs.confirm({ cancelLabel: t("actions.cancel"), ...options }),
    [dialogs, t],
  );
}

/** Returns `confirmDiscard()`, which resolves to true if the user agrees to drop unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
