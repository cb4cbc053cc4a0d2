import { getCatalogDefect } from "./catalogDefects.js";
import { buildClauses } from "./search/query.js";
import { rankEntryIds } from "./search/ranking.js";
import { buildSearchIndex } from "./search/searchIndex.js";
import { tokenizeText } from "./search/tokens.js";

const MAX_QUERY_LENGTH = 300;
const MAX_RESULT_COUNT = 30;

// Built by the first search, to keep it out of the app's start-up.
let searchIndex;

/** Returns the entries that match `query`, best first, with their text in `language`. */
export function searchCatalog(query, language) {
  const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
  if (tokens.length === 0) return [];

  searchIndex ??= buildSearchIndex();
  return rankEntryIds(buildClauses(tokens, searchIndex), searchIndex.documents)
    .slice(0, MAX_RESULT_COUNT)
    .map((id) => getCatalogDefect(id, language));
}
