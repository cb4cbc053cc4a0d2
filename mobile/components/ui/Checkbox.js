import { StyleSheet, View } from "react-native";

import { borderWidths, colors, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** With `hideLabel`, only the box is drawn and `label` is its accessible name. */
export default function Checkbox({
  label,
  description,
  hideLabel = false,
  checked,
  onChange,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!checked)}
      style={[styles.target, !hideLabel && styles.row, style]}
      {...touchableProps}
    >
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon family="material" name="check-bold" color={colors.white} />}
      </View>
      {!hideLabel && (
        <View style={styles.texts}>
          <AppText>{label}</AppText>
          {Boolean(description) && (
            <AppText variant="caption" muted>
              {description}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  row: {
    minHeight: sizes.row,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: borderWidths.thick,
    borderColor: colors.iconInactive,
    borderRadius: radii.field,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1 },
});
