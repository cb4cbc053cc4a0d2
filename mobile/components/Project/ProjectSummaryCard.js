import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PROJECT_STATUSES } from "../../domain/enums";
import { getProgress, getStatusRestriction } from "../../domain/projectStatus";
import { colors, iconSizes, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import OptionSheet from "../ui/OptionSheet";
import SeverityChip from "../ui/SeverityChip";
import Touchable from "../ui/Touchable";
import ProjectProgressBar from "./ProjectProgressBar";
import ProjectStatusChip from "./ProjectStatusChip";

export default function ProjectSummaryCard({ project, onChangeStatus, onOpenDefects }) {
  const { t } = useTranslation("projects");
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const { status, roomCount, doneRoomCount, defectCount } = project;
  const percent = Math.round(getProgress(project) * 100);
  const severityCounts = [
    { severity: "critical", count: project.criticalCount },
    { severity: "major", count: project.majorCount },
    { severity: "minor", count: project.minorCount },
  ].filter(({ count }) => count > 0);
  const statusOptions = PROJECT_STATUSES.map((value) => {
    const restriction = getStatusRestriction(value, project);
    return {
      value,
      label: t(`statuses.${value}`),
      description: restriction ? t(`errors:${restriction}`) : undefined,
      disabled: restriction !== null,
    };
  });

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="heading" style={styles.heading}>
          {roomCount === 0
            ? t("summary.noRooms")
            : t("summary.progress", { count: roomCount, doneRoomCount, percent })}
        </AppText>
        {project.readOnly ? (
          <View style={styles.control}>
            <ProjectStatusChip status={status} />
          </View>
        ) : (
          <Touchable
            aria-label={`${t("summary.status")}, ${t(`statuses.${status}`)}`}
            onPress={() => setIsStatusSheetOpen(true)}
            style={styles.control}
          >
            <ProjectStatusChip status={status} trailingIcon="chevron-down" />
          </Touchable>
        )}
      </View>
      <ProjectProgressBar project={project} />
      <View style={[styles.row, styles.severityRow]}>
        {severityCounts.map(({ severity, count }) => (
          <SeverityChip key={severity} severity={severity} count={count} />
        ))}
        {defectCount === 0 && (
          <AppText variant="secondary" muted>
            {t("summary.noDefects")}
          </AppText>
        )}
        {defectCount > 0 && (
          <Touchable
            aria-label={t("summary.allDefects", { defectCount })}
            accessibilityHint={t("common:defectCount", { count: defectCount })}
            onPress={onOpenDefects}
            style={[styles.control, styles.defectsLink]}
          >
            <AppText variant="secondaryStrong" color={colors.primary}>
              {t("summary.allDefects", { defectCount })}
            </AppText>
            <Icon name="chevron-forward" size={iconSizes.sm} color={colors.primary} />
          </Touchable>
        )}
      </View>
      <OptionSheet
        visible={isStatusSheetOpen}
        title={t("summary.status")}
        options={statusOptions}
        value={status}
        onChange={onChangeStatus}
        onClose={() => setIsStatusSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
  },
  heading: { flexGrow: 1, flexBasis: "55%", paddingVertical: spacing.sm },
  control: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  severityRow: { columnGap: spacing.xs, rowGap: spacing.xs, paddingVertical: spacing.md },
  // The negative margin keeps the full touch target without making the row taller.
  defectsLink: { marginLeft: "auto", marginVertical: -spacing.md },
});
