import { debounce } from "es-toolkit";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { parseShareLink } from "../../domain/shareCodes";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { colors, durationsMs, spacing } from "../../styles/tokens";
import CaptureNotice from "../Camera/CaptureNotice";
import TorchButton from "../Camera/TorchButton";
import ScanFrame from "./ScanFrame";

/** Fills its parent with the camera and calls `onShareId` once. Unmount it to release the camera. */
export default function QrScanner({ onShareId, onError }) {
  const { t } = useTranslation("share");
  const { camera, haptics } = useDeviceServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const hasScannedRef = useRef(false);

  // The camera reports a code on every frame, so the notice stays while the code is in view.
  const hideNotice = useMemo(() => debounce(() => setHasForeignCode(false), durationsMs.toast), []);
  useEffect(() => hideNotice.cancel, [hideNotice]);

  function handleScan(text) {
    if (hasScannedRef.current) return;
    const shareId = parseShareLink(text);
    if (shareId === null) {
      setHasForeignCode(true);
      hideNotice();
      return;
    }
    hasScannedRef.current = true;
    haptics.playSuccess();
    onShareId(shareId);
  }

  return (
    <>
      <camera.QrScannerView
        style={StyleSheet.absoluteFill}
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onError={onError}
      />
      <ScanFrame />
      {hasForeignCode && (
        <View style={styles.notice}>
          <CaptureNotice tone="warning" icon="alert-circle" text={t("foreignCode.title")} />
        </View>
      )}
      <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} style={styles.torch} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", padding: spacing.lg },
  torch: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    backgroundColor: colors.text,
  },
});
