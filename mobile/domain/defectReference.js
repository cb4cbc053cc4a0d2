import { defectSchema } from "./schemas";

/** What the user can change about a record's limit. Accepts numbers as typed text. */
export const referenceFormSchema = defectSchema
  .pick({ measuredUnit: true, limitMin: true, limitMax: true, normRef: true })
  .refine(
    ({ limitMin, limitMax }) => limitMin === null || limitMax === null || limitMin <= limitMax,
    {
      path: ["limitMax"],
      error: "inspection:reference.maxBelowMin",
    },
  );

/**
 * Completes the fields that the user changed in that form. The catalog's basis and caveat describe
 * its own source and unit, so they are dropped when either is replaced.
 */
export function buildReferenceChanges(changes) {
  if (Object.keys(changes).length === 0) return changes;
  const isSourceReplaced = "normRef" in changes || "measuredUnit" in changes;
  const isLimitReplaced = "limitMin" in changes || "limitMax" in changes;
  return {
    ...changes,
    ...(isSourceReplaced && { limitBasis: null, limitCaveat: null }),
    ...(isLimitReplaced && { limitExclusive: false }),
    referenceEdited: true,
  };
}

/** Returns "range", "atMost", "lessThan", "atLeast" or "moreThan"; null when there is no limit. */
export function getLimitKind({ limitMin, limitMax, limitExclusive }) {
  if (limitMin !== null && limitMax !== null) return "range";
  if (limitMax !== null) return limitExclusive ? "lessThan" : "atMost";
  if (limitMin !== null) return limitExclusive ? "moreThan" : "atLeast";
  return null;
}

export function hasReference(defect) {
  return getLimitKind(defect) !== null || defect.normRef !== "";
}
