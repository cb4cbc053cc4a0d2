import { GERMAN_NORMS } from "./germany.js";
import { RUSSIAN_NORMS } from "./russia.js";
import { BRITISH_NORMS } from "./unitedKingdom.js";

const NORMS_BY_REFERENCE_SET = { RU: RUSSIAN_NORMS, UK: BRITISH_NORMS, DE: GERMAN_NORMS };

/** Every norm by id. `document` includes the edition, and limits are in millimetres. */
export const NORMS = { ...RUSSIAN_NORMS, ...BRITISH_NORMS, ...GERMAN_NORMS };

/** Returns the norm among `normIds` that belongs to `referenceSet`, or undefined. */
export function findNorm(normIds, referenceSet) {
  return normIds.map((normId) => NORMS_BY_REFERENCE_SET[referenceSet]?.[normId]).find(Boolean);
}

export function formatNormRef({ document, clause }) {
  return clause ? `${document}, ${clause}` : document;
}
