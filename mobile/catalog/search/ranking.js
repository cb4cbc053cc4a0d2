import { sumBy } from "es-toolkit";

const FIELD_WEIGHTS = { text: 1, category: 0.95, synonyms: 0.85, group: 0.7 };
const SAME_PHRASE_BOOST = 0.15;
const SUBJECT_COVERAGE_BOOST = 0.2;
const FREQUENCY_BOOST = 0.25;
const MIN_MATCHED_CLAUSE_RATIO = 0.5;
const MIN_SCORE_RATIO = 0.4;

/**
 * Returns a clause's score by entry id. Only an entry's best term and field count: a sum, as in
 * MiniSearch's own score, would favour entries with long synonym lists.
 */
function scoreClause({ weightsByTerm, importance }, documents) {
  const qualityById = new Map();
  for (const [term, weight] of weightsByTerm) {
    for (const { id, match } of documents.search(term)) {
      const qualities = match[term].map((field) => weight * FIELD_WEIGHTS[field]);
      qualityById.set(id, Math.max(qualityById.get(id) ?? 0, ...qualities));
    }
  }
  const rarity = Math.sqrt(Math.log(1 + documents.documentCount / qualityById.size));
  return new Map([...qualityById].map(([id, quality]) => [id, quality * rarity * importance]));
}

function countMatchedClauses(phrase, clauses) {
  return sumBy(clauses, ({ weightsByTerm }) =>
    Math.max(0, ...phrase.map((term) => weightsByTerm.get(term) ?? 0)),
  );
}

/**
 * Favours common defects, entries with the query's words in one phrase, and entries whose whole
 * subject is in the query: "door damaged" is about a door before it is about a door seal.
 */
function getBoost({ subjects, phrases, frequency }, clauses) {
  const samePhraseCount = Math.max(
    1,
    ...phrases.map((phrase) => countMatchedClauses(phrase, clauses)),
  );
  const subjectCoverage = Math.max(
    ...subjects.map(
      (subject) => countMatchedClauses(subject, clauses) / Math.max(1, subject.length),
    ),
  );
  return (
    1 +
    SAME_PHRASE_BOOST * (samePhraseCount - 1) +
    SUBJECT_COVERAGE_BOOST * subjectCoverage +
    FREQUENCY_BOOST * frequency
  );
}

/** Returns the ids of matching entries, best first, or none if most `clauses` match nothing. */
export function rankEntryIds(clauses, documents) {
  const clauseScores = clauses
    .map((clause) => scoreClause(clause, documents))
    .filter((scoresById) => scoresById.size > 0);
  if (clauseScores.length < clauses.length * MIN_MATCHED_CLAUSE_RATIO) return [];

  const matchedIds = new Set(clauseScores.flatMap((scoresById) => [...scoresById.keys()]));
  const results = [...matchedIds]
    .map((id) => {
      const score = sumBy(clauseScores, (scoresById) => scoresById.get(id) ?? 0);
      return { id, score: score * getBoost(documents.getStoredFields(id), clauses) };
    })
    .sort((first, second) => second.score - first.score);
  return results
    .filter(({ score }) => score >= results[0].score * MIN_SCORE_RATIO)
    .map(({ id }) => id);
}
