import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDefectSummary } from "../../domain/defects";
import { iconSizes, sizes, spacing } from "../../styles/tokens";
import DefectStatusChip from "../Defect/DefectStatusChip";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";
import Icon from "../ui/Icon";
import SeverityChip from "../ui/SeverityChip";
import Touchable from "../ui/Touchable";
import CameraButton from "./CameraButton";

const MIN_SUMMARY_WIDTH = 96;

/** One recorded defect in a checklist row: the link to its details, and its camera button. */
export default function OccurrenceContent({ defect, name, title, readOnly, actions, onLongPress }) {
  const { t, i18n } = useTranslation("inspection");
  const summary = formatDefectSummary(defect, i18n.language);
  const isOpen = defect.status === "open";
  const label = [
    t("row.details", { name }),
    t(`common:severity.${defect.severity}`),
    !isOpen && t(`common:defectStatus.${defect.status}`),
    summary,
  ]
    .filter(Boolean)
    .join(", ");
  const quickActionProps = !readOnly && {
    accessibilityActions: [{ name: "quickActions", label: t("row.quickActions") }],
    onAccessibilityAction: () => onLongPress(defect.id),
    onLongPress: () => onLongPress(defect.id),
  };

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => actions.openDefect(defect.id)}
        style={styles.link}
        {...quickActionProps}
      >
        {Boolean(title) && (
          <AppText variant="bodyStrong" numberOfLines={4}>
            {title}
          </AppText>
        )}
        <View style={styles.facts}>
          <SeverityChip severity={defect.severity} />
          {!isOpen && <DefectStatusChip status={defect.status} />}
          <View style={styles.summary}>
            <AppText variant="caption" muted numberOfLines={1} style={styles.summaryText}>
              {summary || t(readOnly ? "row.viewDetails" : "row.addDetails")}
            </AppText>
            <Icon name="chevron-forward" size={iconSizes.xs} />
          </View>
        </View>
      </Touchable>
      {!readOnly && (
        <CameraButton
          name={name}
          photoCount={defect.photoCount}
          hasFailedUpload={defect.failedUploadCount > 0}
          onPress={() => actions.photographDefect(defect.id)}
        />
      )}
      {readOnly && defect.photoCount > 0 && (
        <CountBadge tone="neutral" icon="camera" count={defect.photoCount} style={styles.count} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  summaryText: { flexShrink: 1 },
  count: { marginRight: spacing.lg, paddingHorizontal: spacing.sm },
});
