import { memoize } from "es-toolkit";
import MiniSearch from "minisearch";
import SearchableMap from "minisearch/SearchableMap";

import { CATEGORIES } from "../categories.js";
import { GROUPS_BY_CATEGORY } from "../defects/index.js";
import { ENGLISH_BUILDING_PARTS, ENGLISH_SYMPTOMS } from "./englishThesaurus.js";
import { RUSSIAN_BUILDING_PARTS, RUSSIAN_SYMPTOMS } from "./russianThesaurus.js";
import { getTerm, stemWord, tokenizeText } from "./tokens.js";

const SYMPTOMS = [...ENGLISH_SYMPTOMS, ...RUSSIAN_SYMPTOMS];
const BUILDING_PARTS = [...ENGLISH_BUILDING_PARTS, ...RUSSIAN_BUILDING_PARTS];

function joinTranslations(...translations) {
  return translations.flatMap(({ en, ru }) => [en, ru]).join(", ");
}

// A document holds both languages, so a query in either finds the entry.
function listDocuments(listTerms, symptoms) {
  return CATEGORIES.flatMap((category) =>
    GROUPS_BY_CATEGORY[category.id].flatMap((group, groupIndex) =>
      group.defects.map((defect, defectIndex) => ({
        id: defect.id,
        text: joinTranslations(defect.text),
        synonyms: joinTranslations(defect.synonyms),
        category: joinTranslations(category.name),
        group: joinTranslations(group.name, group.synonyms),
        // What each text is about: its terms other than symptoms.
        subjects: Object.values(defect.text).map((text) =>
          listTerms(text).filter((term) => !symptoms.has(term)),
        ),
        phrases: [
          ...Object.values(defect.text),
          ...joinTranslations(defect.synonyms).split(", "),
        ].map(listTerms),
        // From 0 to 1. Categories, groups and defects are each listed commonest first.
        frequency: 1 / (1 + category.order / 8 + groupIndex / 3 + defectIndex / 5),
      })),
    ),
  );
}

function buildThesaurus(termLists) {
  const relatedTerms = new Map();
  for (const terms of termLists) {
    for (const term of terms) {
      relatedTerms.set(term, [...(relatedTerms.get(term) ?? []), ...terms]);
    }
  }
  return relatedTerms;
}

/**
 * Builds the full-text index (`documents`), the two thesauri by term (`symptoms`, `buildingParts`),
 * and the vocabulary for spelling correction (`words`, as written, and their `stems`).
 */
export function buildSearchIndex() {
  const words = new SearchableMap();
  const listTerms = memoize((phrase) => {
    const tokens = tokenizeText(phrase);
    for (const { word } of tokens) words.set(word, stemWord(word));
    return tokens.map(getTerm);
  });

  const documents = new MiniSearch({
    fields: ["text", "synonyms", "category", "group"],
    storeFields: ["subjects", "phrases", "frequency"],
    tokenize: (text) => text.split(", ").flatMap(listTerms),
    // Queries arrive as terms, which must not be stemmed a second time.
    searchOptions: { tokenize: (term) => [term] },
  });
  const symptoms = buildThesaurus(SYMPTOMS.map(listTerms));
  const buildingParts = buildThesaurus(BUILDING_PARTS.map(listTerms));
  documents.addAll(listDocuments(listTerms, symptoms));
  return { documents, symptoms, buildingParts, words, stems: new Set(words.values()) };
}
