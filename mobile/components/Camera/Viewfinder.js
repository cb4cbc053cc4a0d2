import { clamp } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePinchGesture } from "react-native-gesture-handler";
import { fitContainer } from "react-native-zoom-toolkit";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import CaptureNotice from "./CaptureNotice";

const ASPECT_RATIO = 3 / 4;
// Zoom is a fraction of the lens's range, whose magnification differs between phones.
const ZOOM_STEP = 0.1;
const ZOOM_PER_PINCH_DOUBLING = 0.25;

/** The largest 3:4 camera image that fits its space. The camera is held only while `isActive`. */
export default function Viewfinder({ cameraRef, isActive, isTorchOn, notice, onReady, onError }) {
  const { t } = useTranslation("photos");
  const { camera } = useDeviceServices();
  const [availableSize, handleLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(0);
  const zoomPercent = Math.round(zoom * 100);

  function changeZoom(change) {
    setZoom((currentZoom) => clamp(currentZoom + change, 0, 1));
  }

  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => changeZoom(Math.log2(scaleChange) * ZOOM_PER_PINCH_DOUBLING),
  });

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.frame, availableSize && fitContainer(ASPECT_RATIO, availableSize)]}>
        {isActive && (
          <camera.PhotoView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            zoom={zoom}
            onReady={onReady}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <GestureDetector gesture={pinchGesture}>
          <View testID="viewfinder" collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {notice && <CaptureNotice {...notice} />}
        <View style={styles.zoomControl}>
          <IconButton
            icon="remove"
            label={t("zoom.out")}
            size={iconSizes.md}
            color={colors.white}
            disabled={zoomPercent === 0}
            onPress={() => changeZoom(-ZOOM_STEP)}
          />
          <AppText variant="label" color={colors.white}>
            {zoomPercent === 0 ? t("zoom.none") : t("zoom.level", { percent: zoomPercent })}
          </AppText>
          <IconButton
            icon="add"
            label={t("zoom.in")}
            size={iconSizes.md}
            color={colors.white}
            disabled={zoomPercent === 100}
            onPress={() => changeZoom(ZOOM_STEP)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  frame: { position: "absolute", alignItems: "center", padding: spacing.md },
  zoomControl: {
    marginTop: "auto",
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
