import { getLimitKind } from "../domain/defectReference";
import { compareWithLimit, formatMeasurement } from "../domain/defects";
import { i18n } from "../locales";

function formatLimit(defect, t, language) {
  const limitKind = getLimitKind(defect);
  if (limitKind === null) return "";
  const formatBound = (value) => formatMeasurement(value, defect.measuredUnit, language);
  const text = t(`limit.${limitKind}`, {
    min: formatBound(defect.limitMin),
    max: formatBound(defect.limitMax),
  });
  return defect.limitBasis ? `${text} (${defect.limitBasis[language]})` : text;
}

/** Returns the texts of a defect's measurement. Each is "" when it does not apply. */
export function describeMeasurement(defect, language) {
  const t = i18n.getFixedT(language, "inspection");
  const comparison = compareWithLimit(defect);
  return {
    value: formatMeasurement(defect.measuredValue, defect.measuredUnit, language),
    limit: formatLimit(defect, t, language),
    result: comparison ? t(`comparison.${comparison}`) : "",
    isOutsideLimit: comparison === "over" || comparison === "under",
  };
}
