import { pickBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatArea, formatMeasuredArea } from "../../documents/formatting";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/dates";
import AppText from "../ui/AppText";
import EmptyState from "../ui/EmptyState";
import ListCard from "../ui/ListCard";
import ReadOnlyBanner from "../ui/ReadOnlyBanner";
import HandoverEntries from "./HandoverEntries";

function listFilledFields(project, language) {
  const formatOptionalDate = (date) => date && formatDate(date, language);
  const texts = {
    remedyDeadline: formatOptionalDate(project.remedyDeadline),
    developerObjections: project.developerObjections,
    contractNumber: project.contractNumber,
    contractDate: formatOptionalDate(project.contractDate),
    areaM2: formatArea(project.areaM2, language),
    measuredAreaM2: formatMeasuredArea(project, language),
    representativeName: project.representativeName,
    attendees: project.attendees,
    instruments: project.instruments,
    untestedItems: project.untestedItems,
  };
  return Object.entries(pickBy(texts, Boolean));
}

/** The handover details of a received project. */
export default function HandoverSummary({ handover }) {
  const { t, i18n } = useTranslation("handover");
  const { project, meterReadings, handoverItems } = handover;
  const fields = listFilledFields(project, i18n.language);
  const isEmpty = fields.length + meterReadings.length + handoverItems.length === 0;

  return (
    <>
      <ReadOnlyBanner />
      {isEmpty && (
        <EmptyState icon="key-outline" title={t("emptyTitle")} message={t("emptyMessage")} />
      )}
      <HandoverEntries {...handover} />
      <ListCard>
        {fields.map(([name, text]) => (
          <View key={name} style={styles.field}>
            <AppText variant="caption" muted>
              {t(`field.${name}`)}
            </AppText>
            <AppText selectable>{text}</AppText>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
