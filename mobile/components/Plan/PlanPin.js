import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { getDefectText } from "../../domain/defects";
import { getPinKind } from "../../domain/pins";
import { opacities, sizes, spacing } from "../../styles/tokens";
import Touchable from "../ui/Touchable";
import PinMarker from "./PinMarker";

// A square centered on the pinned spot, so that scaling it leaves the marker's tip on the spot.
const FRAME_SIZE = 2 * sizes.touchTarget;

/** The pin of one cluster of `defects`, with its tip at `position`. `onPress` makes it a button. */
export default function PlanPin({ defects, position, isDimmed = false, onPress, style }) {
  const { t, i18n } = useTranslation("plan");
  const [defect, ...hiddenDefects] = defects;
  const [x, y] = position;
  const label =
    hiddenDefects.length > 0
      ? t("cluster.label", { label: defect.label, count: hiddenDefects.length })
      : [defect.label, getDefectText(defect, i18n.language), t(`kinds.${getPinKind(defect)}`)].join(
          ", ",
        );
  const marker = <PinMarker defect={defect} hiddenCount={hiddenDefects.length} />;

  return (
    <Animated.View style={[styles.frame, { left: x, top: y }, style]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress(defects)} style={styles.target}>
          {marker}
        </Touchable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.target, isDimmed && styles.dimmed]}
        >
          {marker}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    margin: -FRAME_SIZE / 2,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "flex-end",
    marginTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  dimmed: { opacity: opacities.disabled },
});
