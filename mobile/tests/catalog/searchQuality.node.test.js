import { readFileSync } from "node:fs";
import Papa from "papaparse";

import { listCatalogDefects } from "../../catalog/catalogDefects";
import { searchCatalog } from "../../catalog/searchCatalog";
import { CATEGORY_IDS, LANGUAGES } from "../../domain/enums";

// Model-labelled. `expectedIds` lists the entries that fit the query, separated by commas.
const labelledQueries = Papa.parse(readFileSync(require.resolve("./labelledQueries.tsv"), "utf8"), {
  delimiter: "\t",
  header: true,
  skipEmptyLines: true,
}).data;

function listFirstFiveIds(query, language) {
  return searchCatalog(query, language)
    .slice(0, 5)
    .map((entry) => entry.id);
}

test.each(LANGUAGES)(
  "95%% of labelled %s queries have a fitting entry in the first five",
  (language) => {
    const queries = labelledQueries.filter((row) => row.language === language);

    const hits = queries.filter(({ query, expectedIds }) =>
      listFirstFiveIds(query, language).some((id) => expectedIds.split(",").includes(id)),
    );

    expect(hits.length / queries.length).toBeGreaterThanOrEqual(0.95);
  },
);

test.each(LANGUAGES)("every entry is in the first five for its own %s text", (language) => {
  const entries = CATEGORY_IDS.flatMap((categoryId) => listCatalogDefects(categoryId, language));

  const missedEntries = entries.filter(
    ({ id, text }) => !listFirstFiveIds(text, language).includes(id),
  );

  expect(missedEntries.map((entry) => entry.id)).toEqual([]);
});
