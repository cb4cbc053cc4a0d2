import { clamp } from "es-toolkit";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { colors, sizes } from "../../styles/tokens";
import PlanPin from "./PlanPin";

const PREVIEW_HEIGHT = 148;

/** The strip of `floorPlan` around the pin of `defect`. */
export default function PinPreview({ floorPlan, defect }) {
  const { fileStore } = useDeviceServices();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const height = (width * floorPlan.height) / floorPlan.width;
  const pinY = defect.pin.y * height;
  const centeredTop = clamp(PREVIEW_HEIGHT / 2 - pinY, Math.min(0, PREVIEW_HEIGHT - height), 0);
  // A marker near the plan's top edge needs room above the plan.
  const top = Math.max(centeredTop, sizes.iconTile - pinY);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.preview}>
      {size && (
        <>
          <Image
            source={{ uri: fileStore.getUri(floorPlan.previewPath ?? floorPlan.localPath) }}
            contentFit="fill"
            cachePolicy="memory"
            style={[styles.image, { top, width, height }]}
          />
          <PlanPin defects={[defect]} position={[defect.pin.x * width, top + pinY]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, overflow: "hidden", backgroundColor: colors.card },
  image: { position: "absolute" },
});
