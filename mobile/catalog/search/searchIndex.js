import MiniSearch from "minisearch";
import SearchableMap from "minisearch/SearchableMap";

import { CATEGORIES } from "../categories.js";
import { GROUPS_BY_CATEGORY } from "../defects/index.js";
import { ENGLISH_THESAURUS } from "./englishThesaurus.js";
import { RUSSIAN_THESAURUS } from "./russianThesaurus.js";
import { getTerm, stemWord, tokenizeText } from "./tokens.js";

const FIELDS = ["text", "synonyms", "category", "group"];
const THESAURUS = [...ENGLISH_THESAURUS, ...RUSSIAN_THESAURUS];

function joinTranslations(...translations) {
  return translations.flatMap(({ en, ru }) => [en, ru]).join(", ");
}

// A document holds both languages, so a query in either finds the entry.
function listDocuments() {
  return CATEGORIES.flatMap((category) =>
    GROUPS_BY_CATEGORY[category.id].flatMap((group) =>
      group.defects.map((defect, indexInGroup) => ({
        id: defect.id,
        text: joinTranslations(defect.text),
        synonyms: joinTranslations(defect.synonyms),
        category: joinTranslations(category.name),
        group: joinTranslations(group.name, group.synonyms),
        indexInGroup,
      })),
    ),
  );
}

function listTerms(text) {
  return tokenizeText(text).map(getTerm);
}

function buildRelatedTerms() {
  const relatedTerms = new Map();
  for (const terms of THESAURUS.map(listTerms)) {
    for (const term of terms) {
      relatedTerms.set(term, [...(relatedTerms.get(term) ?? []), ...terms]);
    }
  }
  return relatedTerms;
}

/**
 * Builds the full-text index (`documents`), the thesaurus by term (`relatedTerms`), and the
 * vocabulary for spelling correction (`words`, as written, and their `stems`).
 */
export function buildSearchIndex() {
  const sourceDocuments = listDocuments();
  const documents = new MiniSearch({
    fields: FIELDS,
    storeFields: ["indexInGroup"],
    tokenize: listTerms,
    // Queries arrive as terms, which must not be stemmed a second time.
    searchOptions: { tokenize: (term) => [term] },
  });
  documents.addAll(sourceDocuments);

  const texts = sourceDocuments.flatMap((document) => FIELDS.map((field) => document[field]));
  const tokens = [...new Set([...texts, ...THESAURUS])].flatMap(tokenizeText);
  const words = SearchableMap.from(tokens.map(({ word }) => [word, stemWord(word)]));
  const stems = new Set([...words.values(), ...tokens.map(getTerm)]);
  return { documents, relatedTerms: buildRelatedTerms(), words, stems };
}
