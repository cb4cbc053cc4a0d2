import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/useAsyncAction";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import EmptyState from "../ui/EmptyState";

/** Stands in for a camera whose permission was denied. `message` says what the camera is for. */
export default function CameraPermissionNotice({ message, children }) {
  const { t } = useTranslation("photos");
  const { openSettings } = useDeviceServices();
  const runAction = useRunAction();
  return (
    <EmptyState
      icon="camera-outline"
      title={t("permission.title")}
      message={message}
      actionLabel={t("common:actions.openSettings")}
      actionIcon="settings-outline"
      onAction={() => runAction(openSettings)}
    >
      {children}
    </EmptyState>
  );
}
