import { use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { ToastContext } from "../context/ToastContext";
import { AppError } from "../domain/errors";
import { durationsMs } from "../styles/tokens";
import { useDeviceServices } from "./useDeviceServices";

/**
 * Returns `showToast(message, type)`, where `type` is "normal", "success" or "danger", and
 * `showError(error)`, which translates an AppError and reports any other error as a crash.
 */
export function useToast() {
  const { t } = useTranslation("errors");
  const containerRef = use(ToastContext);
  const { crashReporter } = useDeviceServices();

  return useMemo(() => {
    function showToast(message, type = "normal") {
      const duration = type === "danger" ? durationsMs.errorToast : durationsMs.toast;
      containerRef.current?.hideAll();
      containerRef.current?.show(message, { type, duration });
      AccessibilityInfo.announceForAccessibility(message);
    }

    function showError(error) {
      if (error instanceof AppError) {
        showToast(t([error.code, "unexpected"]), "danger");
        return;
      }
      crashReporter.recordError(error);
      showToast(t("unexpected"), "danger");
    }

    return { showToast, showError };
  }, [containerRef, crashReporter, t]);
}
