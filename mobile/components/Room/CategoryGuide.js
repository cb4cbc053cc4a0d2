import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getCategoryGuide } from "../../catalog/guides";
import { colors, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import CountBadge from "../ui/CountBadge";

export default function CategoryGuide({ categoryId }) {
  const { i18n } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, steps } = getCategoryGuide(categoryId, i18n.language);

  return (
    <View style={styles.guide}>
      <Banner
        aria-expanded={isExpanded}
        icon="bulb-outline"
        message={title}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <CountBadge count={index + 1} style={styles.stepNumber} />
            <AppText variant="secondary" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { marginTop: spacing.md, borderRadius: radii.button, backgroundColor: colors.primaryTint },
  step: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  stepNumber: { backgroundColor: colors.card },
  stepText: { flex: 1 },
});
