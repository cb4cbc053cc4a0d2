import { compact, round } from "es-toolkit";

import { i18n } from "../locales";
import { formatDecimal } from "../utils/numbers";

// Text that screens and documents share. Each function returns "" when there is nothing to show.

// Heat is metered in kWh, MWh, GJ or Gcal, so its reading is printed as the meter shows it.
const METER_UNITS = { electricity: "kwh", cold_water: "m3", hot_water: "m3", gas: "m3" };

const getTranslator = (language) => i18n.getFixedT(language, "handover");

export function joinDetails(details) {
  return compact(details).join(" · ");
}

export function shortenText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength).join("").trimEnd()}…`;
}

export function formatPartLabel({ partNumber, partCount }, language) {
  return partCount > 1 ? getTranslator(language)("documents:part", { partNumber, partCount }) : "";
}

export function formatArea(areaM2, language) {
  if (areaM2 === null) return "";
  return `${formatDecimal(areaM2, language)} ${getTranslator(language)("unit.m2")}`;
}

/** Returns text such as "0.8 m² (1.2%) less than in the contract". */
export function formatAreaDifference({ areaM2, measuredAreaM2 }, language) {
  if (areaM2 === null || measuredAreaM2 === null) return "";
  const t = getTranslator(language);
  const difference = round(Math.abs(measuredAreaM2 - areaM2), 4);
  if (difference === 0) return t("area.equal");
  return t(measuredAreaM2 > areaM2 ? "area.larger" : "area.smaller", {
    area: formatArea(difference, language),
    percent: formatDecimal(round((100 * difference) / areaM2, 2), language),
  });
}

export function formatMeasuredArea(areas, language) {
  const measuredArea = formatArea(areas.measuredAreaM2, language);
  return joinDetails([measuredArea, formatAreaDifference(areas, language)]);
}

export function getMeterUnitLabel(kind, language) {
  return kind in METER_UNITS ? getTranslator(language)(`unit.${METER_UNITS[kind]}`) : "";
}

export function formatMeterReading({ kind, reading }, language) {
  if (reading === null) return "";
  return `${formatDecimal(reading, language)} ${getMeterUnitLabel(kind, language)}`.trim();
}
