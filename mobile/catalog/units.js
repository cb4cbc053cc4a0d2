const UNIT_LABELS = new Map([
  ["mm", { en: "mm", ru: "мм" }],
  ["mm_per_m", { en: "mm/m", ru: "мм/м" }],
  ["cm", { en: "cm", ru: "см" }],
  ["m2", { en: "m²", ru: "м²" }],
  ["degrees", { en: "°", ru: "°" }],
  ["celsius", { en: "°C", ru: "°C" }],
  ["percent", { en: "%", ru: "%" }],
  ["m_per_s", { en: "m/s", ru: "м/с" }],
  ["l_per_min", { en: "L/min", ru: "л/мин" }],
  ["volts", { en: "V", ru: "В" }],
  ["decibels", { en: "dB", ru: "дБ" }],
]);

export const UNIT_IDS = [...UNIT_LABELS.keys()];

/** Returns `unitId` itself for an unknown unit, and "" for no unit. */
export function getUnitLabel(unitId, language) {
  return UNIT_LABELS.get(unitId)?.[language] ?? unitId ?? "";
}
