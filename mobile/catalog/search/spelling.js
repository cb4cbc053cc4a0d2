import { stemWord } from "./tokens.js";

const MIN_PREFIX_LENGTH = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const CORRECTION_WEIGHT = 0.9;
const KNOWN_WORD_COMPLETION_WEIGHT = 0.4;

export function isKnownWord(word, index) {
  return index.stems.has(stemWord(word));
}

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

// A different first letter is more often another word ("gable", "cable") than a typo.
function listNeighbours(word, maxDistance, index) {
  const neighbours = [...index.words.fuzzyGet(word, maxDistance).keys()];
  return neighbours.filter((neighbour) => neighbour[0] === word[0]);
}

function listCorrections(word, index) {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const corrections = [
    ...listNeighbours(word, 1, index),
    ...listTranspositions(word).filter((candidate) => isKnownWord(candidate, index)),
  ];
  if (corrections.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS) return corrections;
  return listNeighbours(word, 2, index);
}

function listVariants(typedWord, index) {
  const completions = listCompletions(typedWord, index);
  if (isKnownWord(typedWord, index)) {
    return completions.map((word) => ({ word, weight: KNOWN_WORD_COMPLETION_WEIGHT }));
  }
  const candidates = completions.length > 0 ? completions : listCorrections(typedWord, index);
  return candidates.map((word) => ({ word, weight: CORRECTION_WEIGHT }));
}

/** Returns the `{ word, weight }` readings of a typed word: itself, completions or corrections. */
export function listSpellings(typedWord, index) {
  return [{ word: typedWord, weight: 1 }, ...listVariants(typedWord, index)];
}
