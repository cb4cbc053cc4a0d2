import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getVisitProgress, OUTCOME_TONES } from "../../domain/visitSummary";
import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";
import { OUTCOME_ICONS } from "./outcomeIcons";
import VisitProgressBar from "./VisitProgressBar";

const COUNTED_OUTCOMES = ["fixed", "not_fixed", "new"];

export default function VisitCounters({ counts }) {
  const { t } = useTranslation("reinspection");
  return (
    <View style={styles.counters}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t("progress", getVisitProgress(counts))}
        </AppText>
        <View style={styles.badges}>
          {COUNTED_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
            <View
              key={outcome}
              accessible
              role="img"
              aria-label={t(`outcomeCounts.${outcome}`, { defectCount: counts[outcome] })}
            >
              <CountBadge
                count={counts[outcome]}
                tone={OUTCOME_TONES[outcome]}
                icon={OUTCOME_ICONS[outcome]}
              />
            </View>
          ))}
        </View>
      </View>
      <VisitProgressBar counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  title: { flexGrow: 1 },
  badges: { flexDirection: "row", gap: spacing.xs },
});
