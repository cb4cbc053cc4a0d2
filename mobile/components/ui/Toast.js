import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radii, shadows, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

const APPEARANCES = {
  normal: { icon: "information-circle", backgroundColor: colors.text },
  success: { icon: "checkmark-circle", backgroundColor: colors.successFill },
  danger: { icon: "alert-circle", backgroundColor: colors.danger },
};

export default function Toast({ message, type = "normal" }) {
  const { icon, backgroundColor } = APPEARANCES[type];
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.gutter;
  return (
    <View style={[styles.toast, { width, backgroundColor }]}>
      <Icon name={icon} color={colors.white} />
      <AppText role="alert" variant="secondaryMedium" color={colors.white} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.toast,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
