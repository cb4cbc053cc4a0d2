import { partition } from "es-toolkit";
import { Image } from "expo-image";
import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { toRelativePoint } from "../../domain/geometry";
import { clusterPins } from "../../domain/pins";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { TRANSLATION_STEP, usePlanViewport } from "../../hooks/usePlanViewport";
import { colors, shadows, spacing } from "../../styles/tokens";
import PinSpot from "./PinSpot";
import PlanPin from "./PlanPin";
import ZoomControls from "./ZoomControls";

const MAX_SCALE = 8;
const ZOOM_FACTOR = 2;
const MARKER_SIZE = { width: 52, height: 32 };
// Leaves room for a marker on the plan's edge, and for the zoom controls.
const MARGIN = { x: spacing.gutter, y: 68 };
// More symbols than this would hide the plan.
const MAX_SPOT_COUNT = 80;
const OFFSCREEN_RENDER_DISTANCE = 2 * TRANSLATION_STEP;

/**
 * The zoomable `floorPlan` in a box of `size`, with a pin for each of `pinnedDefects`. The pin of
 * `activeDefectId` is never clustered, and dims the others. `onPlanPress` receives a new pin.
 */
export default function PlanViewer({
  floorPlan,
  size,
  pinnedDefects,
  activeDefectId,
  onPinPress,
  onPlanPress,
}) {
  const { t } = useTranslation("plan");
  const { fileStore } = useDeviceServices();
  const zoomRef = useRef(null);
  const { viewport, inverseScaleStyle, handleUpdate } = usePlanViewport();
  const { scale, translateX, translateY } = viewport;
  const { width, height } = fitContainer(floorPlan.width / floorPlan.height, {
    width: size.width - 2 * MARGIN.x,
    height: size.height - 2 * MARGIN.y,
  });

  const clusters = useMemo(() => {
    const [active, others] = partition(pinnedDefects, ({ id }) => id === activeDefectId);
    const scaledSize = { width: width * scale, height: height * scale };
    return [others, active].flatMap((defects) => clusterPins(defects, scaledSize, MARKER_SIZE));
  }, [pinnedDefects, activeDefectId, width, height, scale]);

  function isNearViewport([{ pin }]) {
    const distanceX = Math.abs((pin.x - 0.5) * width * scale + translateX) - size.width / 2;
    const distanceY = Math.abs((pin.y - 0.5) * height * scale + translateY) - size.height / 2;
    return Math.max(distanceX, distanceY) < OFFSCREEN_RENDER_DISTANCE;
  }

  const nearbyClusters = clusters.filter(isNearViewport);
  const clusteredDefects = nearbyClusters.flatMap((defects) => defects.slice(1));
  const hasSpots = !activeDefectId && clusteredDefects.length <= MAX_SPOT_COUNT;
  const getPosition = ({ pin }) => [MARGIN.x + pin.x * width, MARGIN.y + pin.y * height];

  // The event's coordinates are in the unscaled box of `size`, in which the plan is centered.
  function handleTap(event) {
    const planX = event.x - (size.width - width) / 2;
    const planY = event.y - (size.height - height) / 2;
    if (planX < 0 || planX > width || planY < 0 || planY > height) return;
    const [x, y] = toRelativePoint([planX, planY], { width, height });
    onPlanPress?.({ x, y });
  }

  function multiplyScale(factor) {
    zoomRef.current.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        onUpdate={handleUpdate}
        onTap={handleTap}
      >
        <View style={styles.content}>
          <View accessible role="img" aria-label={t("title")} style={styles.plan}>
            <Image
              source={{ uri: fileStore.getUri(floorPlan.localPath) }}
              contentFit="fill"
              cachePolicy="none"
              allowDownscaling={false}
              style={{ width, height }}
            />
          </View>
          {hasSpots &&
            clusteredDefects.map((defect) => (
              <PinSpot
                key={defect.id}
                defect={defect}
                position={getPosition(defect)}
                style={inverseScaleStyle}
              />
            ))}
          {nearbyClusters.map((defects) => (
            <PlanPin
              key={defects[0].id}
              defects={defects}
              position={getPosition(defects[0])}
              isDimmed={Boolean(activeDefectId) && defects[0].id !== activeDefectId}
              onPress={onPinPress}
              style={inverseScaleStyle}
            />
          ))}
        </View>
      </ResumableZoom>
      <ZoomControls
        canZoomIn={scale < MAX_SCALE}
        onZoomIn={() => multiplyScale(ZOOM_FACTOR)}
        onZoomOut={() => multiplyScale(1 / ZOOM_FACTOR)}
        onReset={() => zoomRef.current.reset()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN.x, paddingVertical: MARGIN.y },
  plan: { ...shadows.raised, backgroundColor: colors.card, pointerEvents: "none" },
});
