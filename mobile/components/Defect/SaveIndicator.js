import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, iconSizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

export default function SaveIndicator({ isSaved }) {
  const { t } = useTranslation("inspection");
  return (
    <View style={styles.indicator}>
      <Icon
        name={isSaved ? "checkmark-circle" : "alert-circle"}
        size={iconSizes.sm}
        color={isSaved ? colors.successIcon : colors.dangerIcon}
      />
      <AppText
        aria-live="polite"
        variant="caption"
        color={isSaved ? colors.textMuted : colors.danger}
        style={styles.text}
      >
        {t(isSaved ? "detail.saved" : "detail.notSaved")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
