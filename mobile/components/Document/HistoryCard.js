import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPartLabel, joinDetails } from "../../documents/formatting";
import { VERDICT_TONES } from "../../domain/verdict";
import { LANGUAGE_NAMES } from "../../locales";
import { colors, iconSizes, spacing } from "../../styles/tokens";
import { formatDateTime } from "../../utils/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import Touchable from "../ui/Touchable";

const TYPE_ICONS = {
  report: "document-text-outline",
  certificate: "ribbon-outline",
  reinspection: "checkmark-done-outline",
};

export default function HistoryCard({ documentExport, onOpen, onShowActions }) {
  const { t, i18n } = useTranslation("documents");
  const { type, documentNumber, createdAt, verdict, signatureCount, language, filePath } =
    documentExport;
  const title = joinDetails([t(`type.${type}`), formatPartLabel(documentExport, i18n.language)]);
  const details = compact([
    documentNumber && t("pdf:number", { documentNumber }),
    formatDateTime(createdAt, i18n.language),
  ]);
  const chips = compact([
    verdict && { tone: VERDICT_TONES[verdict], label: t(`verdict.${verdict}`) },
    signatureCount > 0 && {
      tone: "success",
      label: t("history.signatureCount", { count: signatureCount }),
    },
    language !== i18n.language && { label: LANGUAGE_NAMES[language] },
    filePath === null && {
      tone: "warning",
      icon: "cloud-download-outline",
      label: t("history.notDownloaded"),
    },
  ]);

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        aria-label={[title, ...details, ...chips.map((chip) => chip.label)].join(", ")}
        onPress={onOpen}
        style={styles.body}
      >
        <IconTile name={TYPE_ICONS[type]} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <View style={styles.details}>
            {details.map((detail) => (
              <AppText key={detail} variant="caption" muted>
                {detail}
              </AppText>
            ))}
          </View>
          {chips.length > 0 && (
            <View style={styles.chips}>
              {chips.map((chip) => (
                <Chip key={chip.label} {...chip} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        size={iconSizes.sm}
        label={t("history.actions", { name: [title, ...details].join(", ") })}
        color={colors.textMuted}
        onPress={onShowActions}
        style={styles.actionsButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginBottom: spacing.md },
  body: { flex: 1, flexDirection: "row", gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  texts: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.sm },
  actionsButton: { alignSelf: "flex-start", marginTop: spacing.sm },
});
