import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../documents/formatting";
import { describeMeasurement } from "../../documents/measurementText";
import { getDefectText } from "../../domain/defects";
import { OUTCOME_TONES } from "../../domain/visitSummary";
import { colors, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import SeverityChip from "../ui/SeverityChip";

/** `defect` comes from the content of a certificate or of a re-inspection report. */
export default function ReviewDefectCard({ roomName, defect, language }) {
  const { t } = useTranslation();
  const { label, severity, status, isDisputed, outcome, locationNote, comment, note } = defect;
  const { value, result } = describeMeasurement(defect, language);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="secondaryStrong" color={colors.primaryDark} style={styles.label}>
          {label}
        </AppText>
        {outcome && (
          <Chip tone={OUTCOME_TONES[outcome]} label={t(`reinspection:outcomes.${outcome}`)} />
        )}
        {(status === "disputed" || isDisputed) && (
          <Chip tone="warning" label={t("defectStatus.disputed")} />
        )}
        <SeverityChip severity={severity} />
      </View>
      <AppText variant="bodyStrong">{getDefectText(defect, language)}</AppText>
      <AppText variant="caption" muted>
        {joinDetails([roomName, locationNote, value, result, comment, note])}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, marginBottom: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  label: { flexGrow: 1 },
});
