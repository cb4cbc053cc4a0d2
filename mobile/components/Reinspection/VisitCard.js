import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getVisitProgress, VISIT_OUTCOMES } from "../../domain/visitSummary";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Touchable from "../ui/Touchable";
import OutcomeChip from "./OutcomeChip";
import VisitProgressBar from "./VisitProgressBar";

export default function VisitCard({ visit, counts, onPress }) {
  const { t, i18n } = useTranslation("reinspection");
  const title = t("visitTitle", { number: visit.number });
  const date = formatDate(visit.visitDate, i18n.language);
  const progress = t("progress", getVisitProgress(counts));
  const status = visit.isOpen ? t("status.open") : t("status.finished");

  return (
    <Touchable aria-label={[title, date, status, progress].join(", ")} onPress={onPress}>
      <Card style={styles.card}>
        <View>
          <View style={styles.row}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            <Chip tone={visit.isOpen ? "primary" : "success"} label={status} />
          </View>
          <AppText variant="secondary" muted>
            {date} · {progress}
          </AppText>
        </View>
        <VisitProgressBar counts={counts} />
        <View style={styles.row}>
          {VISIT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
            <OutcomeChip key={outcome} outcome={outcome} count={counts[outcome]} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  title: { flexGrow: 1, maxWidth: "100%" },
});
