import { CATEGORY_GUIDES } from "./guides/categoryGuides.js";
import { PACKING_LISTS } from "./guides/packingLists.js";
import { SEVERITY_GUIDES } from "./guides/severityGuides.js";

/** Returns `{ title, steps }`, or null for an unknown category. */
export function getCategoryGuide(categoryId, language) {
  return CATEGORY_GUIDES[categoryId]?.[language] ?? null;
}

/** Returns `{ id, name, purpose }` for each item to bring to an inspection. */
export function getPackingList(language) {
  return PACKING_LISTS[language];
}

/** Returns `{ severity, description, example }` for minor, major and critical. */
export function getSeverityGuide(language) {
  return SEVERITY_GUIDES[language];
}
