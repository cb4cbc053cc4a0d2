import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, iconSizes, radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

export default function CaptureNotice({ tone = "neutral", icon, text }) {
  useAnnouncement(text);

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={iconSizes.sm} color={colors.white} />}
      <AppText role="alert" variant="secondaryStrong" color={colors.white} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
});
