import { StyleSheet, View } from "react-native";

import {
  colors,
  iconSizes,
  MAX_SINGLE_LINE_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
} from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

export default function CountBadge({ count, icon, tone = "primary", filled = false, style }) {
  const { text, background, fill } = tones[tone];
  const contentColor = filled ? colors.white : text;
  return (
    <View style={[styles.badge, { backgroundColor: filled ? fill : background }, style]}>
      {icon && <Icon name={icon} size={iconSizes.xs} color={contentColor} />}
      <AppText
        variant="smallStrong"
        color={contentColor}
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        style={styles.count}
      >
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  count: { paddingHorizontal: spacing.xxs },
});
