import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radii, sizes, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const DEFAULT_ICONS = {
  primary: "information-circle-outline",
  neutral: "information-circle-outline",
  success: "checkmark-circle",
  warning: "warning-outline",
  danger: "alert-circle",
};

/** An inline notice. With `onPress` the whole banner is a button. */
export default function Banner({
  tone = "primary",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  onPress,
  trailingIcon = "chevron-forward",
  style,
  ...containerProps
}) {
  const { text, background } = tones[tone];
  const Container = onPress ? Touchable : View;
  const fullText = [title, message].filter(Boolean).join(", ");
  const buttonProps = onPress && { onPress, "aria-label": fullText };

  useAnnouncement(containerProps.role === "alert" ? fullText : null);
  return (
    <Container
      style={[styles.banner, { backgroundColor: background }, style]}
      {...buttonProps}
      {...containerProps}
    >
      <Icon name={icon} color={text} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="secondaryStrong" color={text}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant={title ? "secondary" : "secondaryMedium"} color={text}>
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name={trailingIcon} color={text} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
});
