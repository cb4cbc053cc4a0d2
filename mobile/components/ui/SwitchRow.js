import { StyleSheet, Switch, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** The whole row is the switch. With `compact` it has no padding, for use in a footer. */
export default function SwitchRow({ label, description, value, onChange, compact = false, style }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={[styles.row, !compact && styles.paddedRow, style]}
    >
      <View style={styles.texts}>
        <AppText variant={compact ? "secondaryStrong" : "body"}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" muted>
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.fieldBorder, true: colors.successIcon }}
          ios_backgroundColor={colors.fieldBorder}
          thumbColor={colors.white}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  paddedRow: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  texts: { flexShrink: 1 },
  indicator: { pointerEvents: "none" },
});
