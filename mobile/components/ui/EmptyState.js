import { ScrollView, StyleSheet, View } from "react-native";

import { iconSizes, radii, sizes, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** Fills its parent with an `icon` or `illustration`, an explanation and the next action. */
export default function EmptyState({
  icon,
  tone = "primary",
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size={iconSizes.xl} color={tones[tone].fill} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="secondary" muted align="center">
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {onAction && <Button label={actionLabel} icon={actionIcon} onPress={() => onAction()} />}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  iconCircle: {
    width: sizes.stateIcon,
    height: sizes.stateIcon,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  texts: { width: "100%", maxWidth: sizes.stateText, gap: spacing.sm },
  actions: { minWidth: sizes.stateButton, maxWidth: "100%", gap: spacing.sm },
});
