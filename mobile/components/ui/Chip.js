import { StyleSheet, View } from "react-native";

import { iconSizes, radii, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

/** A short static tag. `tone` is a key of `tones`. */
export default function Chip({ label, tone = "neutral", icon, trailingIcon, style }) {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={iconSizes.xs} color={text} />}
      <AppText variant="smallStrong" color={text} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSizes.xs} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
