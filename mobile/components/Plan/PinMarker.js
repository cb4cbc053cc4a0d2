import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getPinKind, getPinText, PIN_TONES } from "../../domain/pins";
import { borderWidths, colors, radii, shadows, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import PinSymbol from "./PinSymbol";

const POINTER_WIDTH = 12;
const POINTER_HEIGHT = 9;

/**
 * The numbered marker of `defect`. The middle of its bottom edge is the pinned spot. Its text does
 * not follow the system text size, because it has to fit the plan.
 */
export default function PinMarker({ defect, hiddenCount = 0 }) {
  const kind = getPinKind(defect);
  const { fill } = tones[PIN_TONES[kind]];
  return (
    <View style={styles.marker}>
      <View style={[styles.label, { backgroundColor: fill }]}>
        <PinSymbol kind={kind} color={colors.white} />
        <AppText variant="smallStrong" color={colors.white} allowFontScaling={false}>
          {getPinText(defect)}
        </AppText>
      </View>
      <View style={styles.pointer}>
        <Svg aria-hidden width={POINTER_WIDTH} height={POINTER_HEIGHT}>
          <Path d={`M0 0H${POINTER_WIDTH}L${POINTER_WIDTH / 2} ${POINTER_HEIGHT}Z`} fill={fill} />
        </Svg>
      </View>
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <AppText variant="smallStrong" allowFontScaling={false}>
            +{hiddenCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center" },
  label: {
    ...shadows.raised,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.xs + spacing.xxs,
    borderWidth: borderWidths.thick,
    borderColor: colors.white,
    borderRadius: radii.round,
  },
  pointer: { marginTop: -borderWidths.thick - borderWidths.thin },
  hiddenCount: {
    ...shadows.raised,
    position: "absolute",
    top: -spacing.md,
    right: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
