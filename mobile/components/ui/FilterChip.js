import { StyleSheet, View } from "react-native";

import { borderWidths, colors, iconSizes, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function FilterChip({ label, isSelected, trailingIcon, ...touchableProps }) {
  const contentColor = isSelected ? colors.white : colors.minor;

  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="secondaryStrong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={iconSizes.xs} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: sizes.filterChip,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
