import { getCategoryName } from "../../catalog/categories";
import { getUnitLabel } from "../../catalog/units";
import { getDefectText } from "../../domain/defects";
import { formatDecimal } from "../../utils/numbers";

// How the sync screens name a record of any collection, its fields and their values.

const toPercent = (fraction) => Math.round(fraction * 100);
const formatNumber = (value, t, language) => formatDecimal(value, language);
const formatTranslations = (value, t, language) => value[language];

const VALUE_FORMATTERS = {
  severity: (value, t) => t(`common:severity.${value}`),
  status: (value, t) => t(`common:defectStatus.${value}`),
  categoryId: (value, t, language) => getCategoryName(value, language),
  measuredUnit: (value, t, language) => getUnitLabel(value, language),
  measuredValue: formatNumber,
  limitMin: formatNumber,
  limitMax: formatNumber,
  limitBasis: formatTranslations,
  limitCaveat: formatTranslations,
  pin: ({ x, y }, t) => t("sync:pinPosition", { left: toPercent(x), top: toPercent(y) }),
};

/** Returns the text that the user knows `record` by, or null if it has none. */
export function getRecordName(record, language) {
  return record.title || record.name || record.fileName || getDefectText(record, language) || null;
}

/** Returns null for a field that the user never sees. */
export function getFieldLabel(fieldName, { t, i18n }) {
  const key = `sync:fields.${fieldName}`;
  return i18n.exists(key) ? t(key) : null;
}

export function formatFieldValue(fieldName, value, { t, i18n }) {
  if (value === null || value === "") return t("common:notSet");
  return VALUE_FORMATTERS[fieldName]?.(value, t, i18n.language) ?? String(value);
}
