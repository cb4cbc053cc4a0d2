import { StyleSheet, View } from "react-native";

import { colors, opacities, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * A row of a ListCard or a sheet. It is a button when `onPress` is given. `value` and `badge` wrap
 * below the title when they do not fit beside it; `trailing` does not.
 */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  badge,
  leading,
  trailing,
  strong = false,
  destructive = false,
  disabled = false,
  onPress,
  chevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && {
    onPress,
    disabled,
    "aria-label": [title, subtitle, value].filter(Boolean).join(", "),
  };
  const dimmedStyle = disabled && styles.dimmed;
  return (
    <Container style={[styles.row, style]} {...buttonProps} {...containerProps}>
      {icon && (
        <Icon
          name={icon}
          color={destructive ? colors.dangerIcon : colors.textMuted}
          style={dimmedStyle}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText
            variant={strong ? "bodyStrong" : "body"}
            color={destructive ? colors.danger : colors.text}
            style={dimmedStyle}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" muted>
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
        {Boolean(value) && (
          <AppText variant="secondary" muted numberOfLines={1}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {chevron && (
        <Icon name="chevron-forward" color={colors.iconInactive} style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  // A disabled row dims only its icon and title: its subtitle says why it is disabled.
  dimmed: { opacity: opacities.disabled },
  row: {
    opacity: 1,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  titles: { maxWidth: "100%" },
  chevron: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
