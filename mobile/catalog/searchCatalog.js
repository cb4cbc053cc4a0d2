import { once } from "es-toolkit";

import { getCatalogDefect } from "./catalogDefects.js";
import { buildClauses } from "./search/query.js";
import { rankEntryIds } from "./search/ranking.js";
import { buildSearchIndex } from "./search/searchIndex.js";
import { tokenizeText } from "./search/tokens.js";

const MAX_QUERY_LENGTH = 300;
const MAX_RESULT_COUNT = 30;

/**
 * Builds the index on the first call, which keeps it out of the app's start-up. A search screen
 * calls it on opening, so that the first keystroke does not wait for it.
 */
export const loadSearchIndex = once(buildSearchIndex);

/** Returns the entries that match `query`, best first, with their text in `language`. */
export function searchCatalog(query, language) {
  const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
  if (tokens.length === 0) return [];

  const index = loadSearchIndex();
  return rankEntryIds(buildClauses(tokens, index), index.documents)
    .slice(0, MAX_RESULT_COUNT)
    .map((id) => getCatalogDefect(id, language));
}
