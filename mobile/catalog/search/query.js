import { isKnownWord, listSpellings } from "./spelling.js";
import { getTerm, removeNegativePrefix } from "./tokens.js";

const MIN_PART_LENGTH = 3;
const RELATED_SYMPTOM_WEIGHT = 0.72;
const RELATED_BUILDING_PART_WEIGHT = 0.85;
const OPPOSITE_NEGATION_WEIGHT = 0.6;
// The object identifies an entry better than the symptom: "loose cable" is first about cables.
const SYMPTOM_IMPORTANCE = 0.8;

/** Joins neighbouring tokens that the catalog writes as one word, such as "down pipe". */
function joinCompounds(tokens, index) {
  const joinedTokens = [];
  for (const token of tokens) {
    const previous = joinedTokens[joinedTokens.length - 1];
    if (previous && !token.negated && index.words.has(previous.word + token.word)) {
      previous.word += token.word;
    } else {
      joinedTokens.push({ ...token });
    }
  }
  return joinedTokens;
}

/** Reads an unknown word such as "unsecured" or "неработает" as a known word, negated. */
function splitNegation(token, index) {
  const word = removeNegativePrefix(token.word);
  const isPrefixed = word && !isKnownWord(token.word, index) && isKnownWord(word, index);
  return isPrefixed ? { word, negated: true } : token;
}

/** Splits a word with no other reading into two catalog words, such as "watermark". */
function splitCompound(token, index) {
  const { word, negated } = token;
  const spellings = listSpellings(word, index);
  if (spellings.some((spelling) => isKnownWord(spelling.word, index))) return [token];
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset += 1) {
    const [head, tail] = [word.slice(0, offset), word.slice(offset)];
    if (index.words.has(head) && isKnownWord(tail, index)) {
      return [
        { word: head, negated },
        { word: tail, negated: false },
      ];
    }
  }
  return [token];
}

function listAlternatives(term, weight, index) {
  const weighTerms = (terms = [], factor) => terms.map((related) => [related, weight * factor]);
  return [
    [term, weight],
    ...weighTerms(index.symptoms.get(term), RELATED_SYMPTOM_WEIGHT),
    ...weighTerms(index.buildingParts.get(term), RELATED_BUILDING_PART_WEIGHT),
  ];
}

function buildClause(token, index) {
  const { negated } = token;
  const alternatives = listSpellings(token.word, index).flatMap(({ word, weight }) => [
    ...listAlternatives(getTerm({ word, negated }), weight, index),
    ...listAlternatives(
      getTerm({ word, negated: !negated }),
      weight * OPPOSITE_NEGATION_WEIGHT,
      index,
    ),
  ]);
  return {
    // In ascending order, so the map keeps the highest weight of a repeated term.
    weightsByTerm: new Map(alternatives.sort(([, first], [, second]) => first - second)),
    importance: index.symptoms.has(getTerm(token)) ? SYMPTOM_IMPORTANCE : 1,
  };
}

/** Returns one clause per query word: the index terms that it can stand for, with their weights. */
export function buildClauses(tokens, index) {
  return joinCompounds(tokens, index)
    .map((token) => splitNegation(token, index))
    .flatMap((token) => splitCompound(token, index))
    .map((token) => buildClause(token, index));
}
