import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "./useAccount";
import { useDeviceServices } from "./useDeviceServices";
import { useSync } from "./useSync";
import { useToast } from "./useToast";

const TOAST_TYPES = { complete: "success", offline: "normal" };

/** Starts a sync and shows its sheet. If the user closes the sheet early, a toast has the result. */
export function useSyncSheet() {
  const { t } = useTranslation("sync");
  const { network } = useDeviceServices();
  const { showToast } = useToast();
  const { user } = useAccount();
  const { startSync } = useSync();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSheetOpenRef = useRef(false);

  function setSheetOpen(isOpen) {
    isSheetOpenRef.current = isOpen;
    setIsSheetOpen(isOpen);
  }

  async function openSync() {
    if (!(await network.isOnline())) {
      showToast(t("titles.offline"));
      return;
    }
    const runningSync = startSync();
    setSheetOpen(true);
    const { outcome } = await runningSync;
    const hasOpenedSignIn = outcome === "signInRequired" && user !== null;
    if (hasOpenedSignIn) {
      setSheetOpen(false);
    } else if (!isSheetOpenRef.current && outcome !== "cancelled") {
      showToast(t(`titles.${outcome}`), TOAST_TYPES[outcome] ?? "danger");
    }
  }

  return { isSheetOpen, openSync, closeSheet: () => setSheetOpen(false) };
}
