import { sumBy } from "es-toolkit";

import { isOutstanding } from "./defects";

export const VISIT_OUTCOMES = ["fixed", "not_fixed", "not_checked", "new"];
export const OUTCOME_TONES = {
  fixed: "success",
  not_fixed: "danger",
  not_checked: "neutral",
  new: "primary",
};

/**
 * Adds `number`, `isLatest` and `isOpen` to a project's `visits`, which are oldest first. If two
 * offline devices each started a visit, the later one closes the earlier one.
 */
export function numberVisits(visits) {
  return visits.map((visit, index) => {
    const isLatest = index === visits.length - 1;
    return { ...visit, number: index + 1, isLatest, isOpen: isLatest && !visit.completed };
  });
}

/**
 * Returns one of VISIT_OUTCOMES, or null if the numbered `visit` does not cover `defect`. A closed
 * visit depends on its stored results alone, so no later change of status alters it.
 */
export function getOutcome(visit, defect, visitResult) {
  if (defect.visitId === visit.id && visitResult?.result !== "fixed") return "new";
  if (visitResult) return visitResult.result ?? "not_checked";
  return visit.isOpen && isOutstanding(defect) ? "not_checked" : null;
}

/** Returns what the numbered `visit` recorded about a defect of the project tree, or null. */
export function getVisitEntry(visit, defect) {
  const visitResult = defect.visitResults.find(({ visitId }) => visitId === visit.id);
  const outcome = getOutcome(visit, defect, visitResult);
  if (outcome === null) return null;
  const status = visit.isOpen ? defect.status : visitResult?.previousStatus;
  return {
    defect,
    visitResult,
    outcome,
    note: visitResult?.note ?? "",
    isDisputed: outcome !== "fixed" && status === "disputed",
    beforePhotos: defect.photos.filter(
      (photo) => photo.visitId !== visit.id && photo.takenAt <= visit.createdAt,
    ),
    afterPhotos: defect.photos.filter((photo) => photo.visitId === visit.id),
  };
}

export function listVisitEntries(visit, defects) {
  return defects.map((defect) => getVisitEntry(visit, defect)).filter(Boolean);
}

/** Counts `items` by their `outcome`. An item stands for `defectCount` defects, or for one. */
export function countOutcomes(items) {
  const countOutcome = (outcome) =>
    sumBy(items, (item) => (item.outcome === outcome ? (item.defectCount ?? 1) : 0));
  return Object.fromEntries(VISIT_OUTCOMES.map((outcome) => [outcome, countOutcome(outcome)]));
}

/** New defects need no check, so they are not part of the progress. */
export function getVisitProgress(counts) {
  const checkedCount = counts.fixed + counts.not_fixed;
  return { checkedCount, totalCount: checkedCount + counts.not_checked };
}

/** Summarizes one visit of the tree from `readProjectTree`. Returns null for an unknown `visitId`. */
export function summarizeVisit(tree, visitId) {
  const visit = numberVisits(tree.visits).find(({ id }) => id === visitId);
  if (!visit) return null;
  const rooms = tree.rooms
    .map((room) => ({
      room,
      entries: listVisitEntries(visit, room.defects).map((entry) => ({ ...entry, room })),
    }))
    .filter(({ entries }) => entries.length > 0);
  const entries = rooms.flatMap((room) => room.entries);
  return { visit, rooms, entries, counts: countOutcomes(entries) };
}
