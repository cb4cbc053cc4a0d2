import { countBy } from "es-toolkit";

/** A catalog defect keeps its text in every language until the user edits it. */
export function getDefectText(defect, language) {
  return defect.textTranslations?.[language] ?? defect.text;
}

/** Open and disputed defects are reserved in a certificate and checked at a re-inspection. */
export function isOutstanding(defect) {
  return defect.status !== "fixed";
}

export function countBySeverity(defects) {
  return { critical: 0, major: 0, minor: 0, ...countBy(defects, (defect) => defect.severity) };
}

/** Returns "within", "over" or "under"; null when the value or both limits are missing. */
export function compareWithLimit({ measuredValue, limitMin, limitMax, limitExclusive }) {
  if (measuredValue === null || (limitMin === null && limitMax === null)) return null;
  // A lone maximum bounds a deviation, which can be measured in either direction.
  const value = limitMin === null && limitMax >= 0 ? Math.abs(measuredValue) : measuredValue;
  const exceeds = (left, right) => (limitExclusive ? left >= right : left > right);
  if (limitMax !== null && exceeds(value, limitMax)) return "over";
  if (limitMin !== null && exceeds(limitMin, value)) return "under";
  return "within";
}
