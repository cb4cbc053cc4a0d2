import { countBy, pick } from "es-toolkit";

import { getCategoryName } from "../catalog/categories";
import { getReferenceFields } from "../catalog/references";
import { getUnitLabel } from "../catalog/units";
import { formatDecimal } from "../utils/numbers";

// These say what the defect is. The other fields describe one occurrence of it.
const COPIED_FIELD_NAMES = [
  "categoryId",
  "catalogDefectId",
  "savedDefectId",
  "text",
  "textTranslations",
  "severity",
  "measuredUnit",
  "limitMin",
  "limitMax",
  "limitExclusive",
  "limitBasis",
  "limitCaveat",
  "normRef",
  "referenceEdited",
];

/** The record keeps its own text and reference, so a catalog update alters no past report. */
export function buildCatalogDefectFields(entry, referenceSet) {
  return {
    categoryId: entry.categoryId,
    catalogDefectId: entry.id,
    text: entry.text,
    textTranslations: entry.textTranslations,
    severity: entry.defaultSeverity,
    measuredUnit: entry.unit ?? "",
    ...getReferenceFields(entry.id, referenceSet),
  };
}

export function buildSavedDefectFields({ id, categoryId, text, severity }) {
  return { savedDefectId: id, categoryId, text, severity };
}

/** Returns the fields of another occurrence of `defect`, in the same room or another. */
export function buildDefectCopyFields(defect) {
  return pick(defect, COPIED_FIELD_NAMES);
}

/** Whether `defect` holds input that checking the row named `rowText` again would not restore. */
export function hasUserInput(defect, rowText) {
  return (
    (defect.textTranslations === null && defect.text !== rowText) ||
    defect.comment !== "" ||
    defect.locationNote !== "" ||
    defect.measuredValue !== null ||
    defect.referenceEdited ||
    defect.pin !== null ||
    defect.status !== "open" ||
    defect.photos.length > 0 ||
    defect.visitResults.length > 0
  );
}

/** Formats a value with its unit as "7 mm". Null gives "". */
export function formatMeasurement(value, unitId, language) {
  if (value === null) return "";
  return `${formatDecimal(value, language)} ${getUnitLabel(unitId, language)}`.trim();
}

/** Returns the line under a defect in a list: "7 mm · Left of window", or else its comment. */
export function formatDefectSummary(defect, language) {
  const measurement = formatMeasurement(defect.measuredValue, defect.measuredUnit, language);
  return [measurement, defect.locationNote].filter(Boolean).join(" · ") || defect.comment;
}

/** Returns "Kitchen · Walls". */
export function formatDefectPath(room, defect, language) {
  return `${room.name} · ${getCategoryName(defect.categoryId, language)}`;
}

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
export function compareWithLimit(defect) {
  const { measuredValue, measuredUnit, limitMin, limitMax, limitExclusive } = defect;
  if (measuredValue === null || (limitMin === null && limitMax === null)) return null;
  // A lone maximum bounds a deviation in either direction. A temperature keeps its sign.
  const isDeviation = limitMin === null && limitMax >= 0 && measuredUnit !== "celsius";
  const value = isDeviation ? Math.abs(measuredValue) : measuredValue;
  const exceedsBound = (left, right) => (limitExclusive ? left >= right : left > right);
  if (limitMax !== null && exceedsBound(value, limitMax)) return "over";
  if (limitMin !== null && exceedsBound(limitMin, value)) return "under";
  return "within";
}
