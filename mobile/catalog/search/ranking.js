import { getTerm, stemWord } from "./tokens.js";
import { listSpellings } from "./spelling.js";

const FIELD_WEIGHTS = { text: 1, synonyms: 0.85, category: 0.8, group: 0.65 };
const THESAURUS_WEIGHT = 0.75;
const IGNORED_NEGATION_WEIGHT = 0.6;
const COMMON_DEFECT_BOOST = 0.08;
const MIN_RECOGNIZED_TOKEN_RATIO = 0.5;
const MIN_SCORE_RATIO = 0.45;

function setMaximum(map, key, value) {
  map.set(key, Math.max(map.get(key) ?? 0, value));
}

/** Returns the weight of every index term that `token` can stand for. */
function expandToken(token, index) {
  const weightsByTerm = new Map();
  function addTerm(term, weight) {
    setMaximum(weightsByTerm, term, weight);
    for (const relatedTerm of index.relatedTerms.get(term) ?? []) {
      setMaximum(weightsByTerm, relatedTerm, weight * THESAURUS_WEIGHT);
    }
  }

  for (const { word, weight } of listSpellings(token.word, index)) {
    addTerm(getTerm({ word, negated: token.negated }), weight);
    if (token.negated) addTerm(stemWord(word), weight * IGNORED_NEGATION_WEIGHT);
  }
  return weightsByTerm;
}

/**
 * Returns the match quality of `token`, from 0 to 1, by entry id. Only an entry's best match
 * counts: a sum would favour entries with long synonym lists.
 */
function matchToken(token, index) {
  const qualityById = new Map();
  for (const [term, weight] of expandToken(token, index)) {
    for (const { id, match } of index.documents.search(term)) {
      for (const field of match[term]) setMaximum(qualityById, id, weight * FIELD_WEIGHTS[field]);
    }
  }
  return qualityById;
}

function sumScores(tokenMatches, index) {
  const scoresById = new Map();
  for (const qualityById of tokenMatches) {
    const inverseFrequency = Math.log(1 + index.documents.documentCount / qualityById.size);
    for (const [id, quality] of qualityById) {
      scoresById.set(id, (scoresById.get(id) ?? 0) + quality * Math.sqrt(inverseFrequency));
    }
  }
  return [...scoresById].map(([id, score]) => {
    const { indexInGroup } = index.documents.getStoredFields(id);
    return { id, score: score * (1 + COMMON_DEFECT_BOOST / (1 + indexInGroup)) };
  });
}

/** Returns the ids of matching entries, best first, or none if most `tokens` are unknown. */
export function rankEntryIds(tokens, index) {
  const tokenMatches = tokens
    .map((token) => matchToken(token, index))
    .filter((qualityById) => qualityById.size > 0);
  if (tokenMatches.length < tokens.length * MIN_RECOGNIZED_TOKEN_RATIO) return [];

  const results = sumScores(tokenMatches, index).sort(
    (first, second) => second.score - first.score,
  );
  return results
    .filter(({ score }) => score >= results[0].score * MIN_SCORE_RATIO)
    .map(({ id }) => id);
}
