import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasReference } from "../../domain/defectReference";
import { formatMeasurement, getDefectText } from "../../domain/defects";
import { spacing } from "../../styles/tokens";
import DefectPhotos from "../Photo/DefectPhotos";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ReadOnlyBanner from "../ui/ReadOnlyBanner";
import Section from "../ui/Section";
import SeverityChip from "../ui/SeverityChip";
import ComparisonChip from "./ComparisonChip";
import DefectStatusChip from "./DefectStatusChip";
import ReferenceNote from "./ReferenceNote";

/** A defect of a received project. Empty fields are left out. */
export default function ReadOnlyDefect({ defect, photoUsage }) {
  const { t, i18n } = useTranslation("inspection");
  const measurement = formatMeasurement(defect.measuredValue, defect.measuredUnit, i18n.language);
  const notes = [
    { title: t("fields.location"), text: defect.locationNote },
    { title: t("fields.comment"), text: defect.comment },
  ].filter(({ text }) => text !== "");

  return (
    <>
      <ReadOnlyBanner />
      <View style={styles.heading}>
        <AppText role="heading" variant="title" selectable>
          {getDefectText(defect, i18n.language)}
        </AppText>
        <View style={styles.row}>
          <SeverityChip severity={defect.severity} />
          <DefectStatusChip status={defect.status} />
        </View>
      </View>
      <DefectPhotos readOnly defect={defect} photoUsage={photoUsage} />
      {measurement !== "" && (
        <Section title={t("fields.measured")}>
          <Card style={[styles.row, styles.measurement]}>
            <AppText>{measurement}</AppText>
            <ComparisonChip defect={defect} />
          </Card>
        </Section>
      )}
      {hasReference(defect) && <ReferenceNote defect={defect} />}
      {notes.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Card>
            <AppText selectable>{text}</AppText>
          </Card>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  measurement: { justifyContent: "space-between" },
});
