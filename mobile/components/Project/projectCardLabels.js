import { getDeadlineState } from "../../domain/projectStatus";
import { colors } from "../../styles/tokens";
import { formatShortDate, formatTime, getRelativeDay, toLocalDate } from "../../utils/dates";

function getSyncTimeLabel({ syncState, syncedAt }, t, language) {
  if (syncedAt === null) return t(syncState === "synced" ? "card.synced.noTime" : "card.notSynced");
  return t([`card.${syncState}.${getRelativeDay(syncedAt)}`, `card.${syncState}.other`], {
    time: formatTime(syncedAt),
    date: formatShortDate(syncedAt, language),
  });
}

/** Returns the `{ icon, label, color }` that describes a project's sync state. */
export function getSyncIndicator(project, t, language) {
  if (project.missingImportFileCount > 0) {
    return {
      icon: "cloud-download-outline",
      label: t("share:incomplete.label"),
      color: colors.danger,
    };
  }
  if (project.readOnly) {
    return {
      icon: "lock-closed-outline",
      label: t("common:readOnly.label"),
      color: colors.warning,
    };
  }
  if (project.syncState === "conflict") {
    return { icon: "warning-outline", label: t("card.conflict"), color: colors.warning };
  }
  return {
    icon: project.syncState === "synced" ? "cloud-done-outline" : "cloud-upload-outline",
    label:
      project.syncState === "local" ? t("card.notSynced") : getSyncTimeLabel(project, t, language),
    color: colors.textMuted,
  };
}

/** Returns Chip props for the remedy deadline and the number of fixed defects, where they apply. */
export function getRemedyChips(project, t, language) {
  const { remedyDeadline, defectCount, fixedCount } = project;
  const deadlineState = getDeadlineState(project, toLocalDate(new Date()));
  const chips = [];
  if (deadlineState) {
    chips.push({
      label: t(`card.${deadlineState}`, { date: formatShortDate(remedyDeadline, language) }),
      icon: deadlineState === "overdue" ? "alert-circle-outline" : "calendar-outline",
      tone: deadlineState === "overdue" ? "danger" : "neutral",
    });
  }
  if (deadlineState || fixedCount > 0) {
    chips.push({
      label: t("card.fixed", { fixedCount, defectCount }),
      tone: fixedCount > 0 ? "success" : "neutral",
    });
  }
  return chips;
}
