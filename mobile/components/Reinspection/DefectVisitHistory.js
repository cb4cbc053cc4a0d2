import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getVisitEntry } from "../../domain/visitSummary";
import { useVisits } from "../../hooks/useVisits";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/dates";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import OutcomeChip from "./OutcomeChip";
import VisitEvidence from "./VisitEvidence";

/** The section of Defect detail that lists the defect's result from each visit. */
export default function DefectVisitHistory({ project, defect }) {
  const { t, i18n } = useTranslation("reinspection");
  const { data: visits = [] } = useVisits(project.id);
  const history = visits
    .map((visit) => ({ visit, entry: getVisitEntry(visit, defect) }))
    .filter(({ entry }) => entry !== null);
  if (history.length === 0) return null;

  return (
    <Section title={t("history")}>
      <ListCard>
        {history.map(({ visit, entry }) => (
          <View key={visit.id} style={styles.visit}>
            <View style={styles.heading}>
              <View style={styles.titles}>
                <AppText>{formatDate(visit.visitDate, i18n.language)}</AppText>
                <AppText variant="caption" muted>
                  {t("visitTitle", { number: visit.number })}
                </AppText>
              </View>
              <OutcomeChip outcome={entry.outcome} />
            </View>
            <VisitEvidence defect={defect} photos={entry.afterPhotos} note={entry.note} />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  visit: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  titles: { flexGrow: 1, maxWidth: "100%" },
});
