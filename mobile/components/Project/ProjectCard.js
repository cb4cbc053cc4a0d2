import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, iconSizes, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import SeverityChip from "../ui/SeverityChip";
import SwipeableRow from "../ui/SwipeableRow";
import Touchable from "../ui/Touchable";
import { getRemedyChips, getSyncIndicator } from "./projectCardLabels";
import ProjectProgressBar from "./ProjectProgressBar";
import ProjectStatusChip from "./ProjectStatusChip";

export default function ProjectCard({ project, actions, onPress, onOpenMenu }) {
  const { t, i18n } = useTranslation("projects");
  const { title, address, status, defectCount, criticalCount } = project;
  const syncIndicator = getSyncIndicator(project, t, i18n.language);
  const remedyChips = getRemedyChips(project, t, i18n.language);
  const defectCountLabel = t("common:defectCount", { count: defectCount });
  const accessibleName = compact([
    title,
    address,
    t(`statuses.${status}`),
    defectCountLabel,
    criticalCount > 0 && t("common:severityCount.critical", { count: criticalCount }),
    syncIndicator.label,
    ...remedyChips.map((chip) => chip.label),
  ]).join(", ");

  return (
    <Card padded={false} style={styles.card}>
      <SwipeableRow recordId={project.id} actions={actions}>
        {(accessibilityProps) => (
          <>
            <Touchable
              {...accessibilityProps}
              aria-label={accessibleName}
              onPress={onPress}
              onLongPress={onOpenMenu}
              style={styles.content}
            >
              <View style={styles.titles}>
                <View style={[styles.row, styles.titleRow]}>
                  <AppText variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </AppText>
                  <ProjectStatusChip status={status} />
                </View>
                {address !== "" && (
                  <AppText variant="secondary" muted numberOfLines={2}>
                    {address}
                  </AppText>
                )}
              </View>
              <ProjectProgressBar project={project} />
              <View style={styles.row}>
                <View style={styles.group}>
                  <AppText variant="secondaryStrong">{defectCountLabel}</AppText>
                  {criticalCount > 0 && <SeverityChip severity="critical" count={criticalCount} />}
                </View>
                <View style={styles.syncIndicator}>
                  <Icon name={syncIndicator.icon} size={iconSizes.sm} color={syncIndicator.color} />
                  <AppText variant="caption" color={syncIndicator.color} style={styles.syncLabel}>
                    {syncIndicator.label}
                  </AppText>
                </View>
              </View>
              {remedyChips.length > 0 && (
                <View style={styles.group}>
                  {remedyChips.map((chip) => (
                    <Chip key={chip.label} {...chip} />
                  ))}
                </View>
              )}
            </Touchable>
            <IconButton
              icon="ellipsis-vertical"
              label={t("actionsFor", { name: title })}
              size={iconSizes.sm}
              color={colors.textMuted}
              onPress={onOpenMenu}
              style={styles.menuButton}
            />
          </>
        )}
      </SwipeableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.lg },
  titles: { gap: spacing.xxs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titleRow: { marginRight: sizes.touchTarget - spacing.xl },
  title: { maxWidth: "100%" },
  group: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  syncIndicator: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  syncLabel: { flexShrink: 1 },
  menuButton: { position: "absolute", top: spacing.xs, right: 0 },
});
