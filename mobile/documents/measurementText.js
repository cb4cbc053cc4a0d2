import { compact } from "es-toolkit";

import { compareWithLimit, formatMeasurement } from "../domain/defects";
import { i18n } from "../locales";

function formatBounds({ limitMin, limitMax, limitExclusive, measuredUnit }, language) {
  const [minSign, maxSign] = limitExclusive ? [">", "<"] : ["≥", "≤"];
  const formatBound = (sign, value) =>
    value !== null && `${sign} ${formatMeasurement(value, measuredUnit, language)}`;
  return compact([formatBound(minSign, limitMin), formatBound(maxSign, limitMax)]).join(", ");
}

/** Returns the texts of a defect's measurement. Each is "" when it does not apply. */
export function describeMeasurement(defect, language) {
  const comparison = compareWithLimit(defect);
  const bounds = formatBounds(defect, language);
  const basis = defect.limitBasis?.[language];
  return {
    value: formatMeasurement(defect.measuredValue, defect.measuredUnit, language),
    limit: bounds && basis ? `${bounds} (${basis})` : bounds,
    result: comparison ? i18n.t(`pdf:measurement.${comparison}`, { lng: language }) : "",
    isOutsideLimit: comparison === "over" || comparison === "under",
  };
}
