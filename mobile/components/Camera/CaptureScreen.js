import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Screen from "../ui/Screen";
import CameraPermissionNotice from "./CameraPermissionNotice";
import CaptureControls from "./CaptureControls";
import TorchButton from "./TorchButton";
import Viewfinder from "./Viewfinder";

/**
 * A whole camera page. `onImages(temporaryUris)` stores a capture, or up to `remainingCount` files
 * from the gallery; its failure is shown as a toast. `children` appear above the shutter.
 */
export default function CaptureScreen({
  title,
  subtitle,
  notice,
  remainingCount = 1,
  onImages,
  onDone,
  onClose,
  children,
}) {
  const { t } = useTranslation("photos");
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { crashReporter, gallery, haptics } = useDeviceServices();
  const { permission, requestPermission } = useCameraPermission();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [addImages, isBusy] = useAsyncAction(async (acquireUris) => {
    const uris = await acquireUris();
    if (uris.length > 0) await onImages(uris);
  });

  // Releasing the camera during a capture loses the photo, and on Android never settles the call.
  const isCameraActive = (isFocused || isBusy) && permission === "granted";
  if (!isCameraActive && cameraState === "ready") setCameraState("starting");

  function handleCapture() {
    addImages(async () => {
      haptics.playImpact();
      const { uri } = await cameraRef.current.takePhoto();
      return [uri];
    });
  }

  function handleImport() {
    addImages(() => gallery.pickImages({ limit: remainingCount }));
  }

  function handleCameraError(error) {
    crashReporter.recordError(error);
    setCameraState("failed");
  }

  function handleClose() {
    // Closing releases the camera, which would abort a capture in progress.
    if (isBusy) return;
    if (onClose) onClose();
    else navigation.goBack();
  }

  useEffect(() => {
    if (permission === "undetermined") requestPermission();
  }, [permission, requestPermission]);

  // The keyboard of the previous page would cover the shutter.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const headerProps = { title, subtitle, closable: true, scroll: false, onBack: handleClose };
  const galleryButton = remainingCount > 0 && (
    <Button
      variant="secondary"
      icon="images-outline"
      label={t("camera.gallery")}
      busy={isBusy}
      onPress={handleImport}
    />
  );

  if (permission === "denied") {
    return (
      <Screen {...headerProps}>
        <CameraPermissionNotice message={t("permission.message")}>
          {galleryButton}
        </CameraPermissionNotice>
        {children}
      </Screen>
    );
  }

  if (cameraState === "failed") {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t("cameraError.title")}
          message={t("cameraError.message")}
          actionLabel={t("common:actions.retry")}
          onAction={() => setCameraState("starting")}
        >
          {galleryButton}
        </EmptyState>
        {children}
      </Screen>
    );
  }

  const torchButton = <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />;

  return (
    <Screen {...headerProps} dark actions={torchButton}>
      <Viewfinder
        cameraRef={cameraRef}
        isActive={isCameraActive}
        isTorchOn={isTorchOn}
        notice={notice}
        onReady={() => setCameraState("ready")}
        onError={handleCameraError}
      />
      {children}
      <CaptureControls
        canCapture={cameraState === "ready" && remainingCount > 0}
        canImport={remainingCount > 0}
        isBusy={isBusy}
        onCapture={handleCapture}
        onImport={handleImport}
        onDone={onDone}
      />
    </Screen>
  );
}
