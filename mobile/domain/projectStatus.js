/** Returns the code of the rule that forbids `status` for a project with these counts, or null. */
export function getStatusRestriction(status, { roomCount, defectCount }) {
  if (status === "completed" && roomCount === 0) return "completedNeedsRoom";
  if (status === "draft" && defectCount > 0) return "draftHasDefects";
  return null;
}

/** Returns the status of a project that is restored from the archive. */
export function getRestoredStatus({ defectCount }) {
  return defectCount > 0 ? "in_progress" : "draft";
}

/** Returns the fraction of rooms that are marked done. */
export function getProgress({ roomCount, doneRoomCount }) {
  return roomCount === 0 ? 0 : doneRoomCount / roomCount;
}

/** Returns "due" or "overdue" while the project has a remedy deadline and unfixed defects. */
export function getDeadlineState({ remedyDeadline, defectCount, fixedCount }, today) {
  if (remedyDeadline === null || fixedCount === defectCount) return null;
  return remedyDeadline < today ? "overdue" : "due";
}
