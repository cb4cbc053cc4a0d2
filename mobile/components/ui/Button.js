import { ActivityIndicator, StyleSheet } from "react-native";

import { borderWidths, colors, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const CONTENT_COLORS = {
  primary: colors.white,
  secondary: colors.primaryDark,
  danger: colors.danger,
  text: colors.primary,
  dangerText: colors.danger,
  dashed: colors.primary,
  dark: colors.white,
};

export default function Button({
  label,
  icon,
  variant = "primary",
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        busy && styles.busy,
        style,
      ]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!busy && icon && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={compact ? "secondaryStrong" : "bodyStrong"}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.dangerTint },
  dashed: {
    minHeight: sizes.touchTarget,
    borderWidth: borderWidths.thin,
    borderStyle: "dashed",
    borderColor: colors.primaryBorder,
  },
  dark: { backgroundColor: colors.text, borderRadius: radii.round },
});
