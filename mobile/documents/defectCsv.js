import Papa from "papaparse";

import { getCategoryName } from "../catalog/categories";
import { getUnitLabel } from "../catalog/units";
import { getDefectText } from "../domain/defects";
import { i18n } from "../locales";
import { formatDecimal } from "../utils/numbers";
import { describeMeasurement } from "./measurementText";

// Excel reads UTF-8 only after a byte order mark, and splits at its locale's list separator. A
// "sep=" line would make it ignore the mark.
const BYTE_ORDER_MARK = "\uFEFF";
const DELIMITERS = { en: ",", ru: ";" };

// Papa Parse's default pattern misses multi-line text and turns a negative number into text.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

function defineColumns(t, language) {
  return {
    number: (defect) => defect.label,
    room: (defect, room) => room.name,
    zone: (defect, room) => room.zone,
    category: (defect) => getCategoryName(defect.categoryId, language),
    defect: (defect) => getDefectText(defect, language),
    location: (defect) => defect.locationNote,
    severity: (defect) => t(`common:severity.${defect.severity}`),
    status: (defect) => t(`common:defectStatus.${defect.status}`),
    comment: (defect) => defect.comment,
    measured: (defect) => formatDecimal(defect.measuredValue, language),
    unit: (defect) => getUnitLabel(defect.measuredUnit, language),
    limit: (defect) => describeMeasurement(defect, language).limit,
    result: (defect) => describeMeasurement(defect, language).result,
    reference: (defect) => defect.normRef,
    photoCount: (defect) => defect.photos.length,
    formerNumber: (defect) => defect.formerLabel,
  };
}

/** Returns the defects of the tree from `readProjectTree` as CSV for Excel in `language`. */
export function buildDefectCsv({ rooms }, language) {
  const t = i18n.getFixedT(language, "pdf");
  const columns = defineColumns(t, language);
  const fields = Object.keys(columns).map((name) => t(`column.${name}`));
  const data = rooms.flatMap((room) =>
    room.defects.map((defect) => Object.values(columns).map((getCell) => getCell(defect, room))),
  );
  const options = { delimiter: DELIMITERS[language], escapeFormulae: FORMULA_PATTERN };
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, options);
}
