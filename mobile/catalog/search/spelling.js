import { stemWord } from "./tokens.js";

const MIN_PREFIX_LENGTH = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const CORRECTION_WEIGHT = 0.9;
const KNOWN_WORD_COMPLETION_WEIGHT = 0.4;

function listCompletions(word, index) {
  return word.length < MIN_PREFIX_LENGTH ? [] : [...index.words.atPrefix(word).keys()];
}

// Levenshtein distance counts two swapped letters as two edits, although they are one typo.
function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, offset) => word.slice(0, offset) + word[offset + 1] + word[offset] + word.slice(offset + 2),
  );
}

function listNeighbours(word, maxDistance, index) {
  return [...index.words.fuzzyGet(word, maxDistance).keys()];
}

function listCorrections(word, index) {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const corrections = [
    ...listNeighbours(word, 1, index),
    ...listTranspositions(word).filter((candidate) => index.stems.has(stemWord(candidate))),
  ];
  if (corrections.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS) return corrections;
  return listNeighbours(word, 2, index);
}

/** Returns the `{ word, weight }` readings of a typed word: itself, completions or corrections. */
export function listSpellings(typedWord, index) {
  const completions = listCompletions(typedWord, index);
  if (index.stems.has(stemWord(typedWord))) {
    return [
      { word: typedWord, weight: 1 },
      ...completions.map((word) => ({ word, weight: KNOWN_WORD_COMPLETION_WEIGHT })),
    ];
  }
  const candidates = completions.length > 0 ? completions : listCorrections(typedWord, index);
  return candidates.map((word) => ({ word, weight: CORRECTION_WEIGHT }));
}

/** Joins neighbouring tokens that the catalog writes as one word, such as "down pipe". */
export function joinCompounds(tokens, index) {
  const joinedTokens = [];
  for (const token of tokens) {
    const previous = joinedTokens[joinedTokens.length - 1];
    if (previous && !token.negated && index.stems.has(stemWord(previous.word + token.word))) {
      previous.word += token.word;
    } else {
      joinedTokens.push({ ...token });
    }
  }
  return joinedTokens;
}
