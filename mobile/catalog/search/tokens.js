import { memoize } from "es-toolkit";
import { newStemmer } from "snowball-stemmers";

const STEMMERS = { en: newStemmer("english"), ru: newStemmer("russian") };
const NEGATIVE_PREFIXES = { en: "un", ru: "не" };

// Spelling variants, then phrases whose meaning depends on a stop word.
const REPLACEMENTS = [
  [/ё/g, "е"],
  [/['’‘ʼ`´]/g, ""],
  [/\bout\s+of\s+(level|plumb|square|align)/g, "not $1"],
  [/\b(come|comes|coming|came|pulling|falling|fell)\s+(off|away|apart|out)\b/g, "detached"],
  [/\b(sticks?|sticking|poking)\s+(out|up)\b/g, "protruding"],
  [/\btouch[\s-]+up/g, "touchup"],
  [/\btoo\s+small\b/g, "undersized"],
  [/\btoo\s+(big|large)\b/g, "oversized"],
];

function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

const NEGATIONS = createWordSet(`
  not never cannot cant wont dont doesnt didnt isnt arent wasnt hasnt havent wouldnt unable не
`);

// Function words, intensifiers, units, and locations that say nothing about the defect.
const STOP_WORDS = createWordSet(`
  a an the and or but of in on at to from by for with into onto as it its this that there is are
  was were be been being has have had do does did will would can when where while than then so my
  our some any all very too quite slightly slight really still yet just only also again keeps
  needs need needed requires required properly correctly fully up out off near next beside round behind
  several multiple various throughout small big large minor mm cm bedroom lounge master
  defect defects issue issues problem problems snag snags
  и или а но в во на у с со к ко по из от до за о об при для над около возле рядом через что как
  это он она оно они его ее их же ли бы был была было были есть имеется имеются наличие очень
  слишком сильно немного слегка еще уже все весь вся всей местами постоянно частично требуется
  требует нужна нужно нужен большой большая большие небольшой мелкие множественные мм см спальне
  спальня гостиной гостиная дефект дефекты брак недостаток недостатки проблема проблемы
`);

function getWordLanguage(word) {
  return /[а-я]/.test(word) ? "ru" : "en";
}

// One pass gives forms of one noun different stems ("батаре" and "батар" for "батарея" and
// "батареи"), so the stemmer runs until the stem is stable.
function stemRussianWord(word) {
  const stem = STEMMERS.ru.stem(word);
  return stem === word ? stem : stemRussianWord(stem);
}

export const stemWord = memoize((word) =>
  getWordLanguage(word) === "ru" ? stemRussianWord(word) : STEMMERS.en.stem(word),
);

function normalizeText(text) {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize("NFC").toLowerCase(),
  );
}

/**
 * Splits `text` into lower-case `{ word, negated }` tokens, without stop words and numbers.
 * A negation is not a token: it sets `negated` on the next one.
 */
export function tokenizeText(text) {
  const words = normalizeText(text).match(/[a-zа-я]+/g) ?? [];
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .map((word, index, keptWords) => ({ word, negated: NEGATIONS.has(keptWords[index - 1]) }))
    .filter(({ word }) => !NEGATIONS.has(word));
}

/** Returns a token's index term. "not painted" equals "unpainted", and "не ровный" "неровный". */
export function getTerm({ word, negated }) {
  return stemWord(negated ? NEGATIVE_PREFIXES[getWordLanguage(word)] + word : word);
}

/** Returns `word` without its negative prefix, or null if it has none. */
export function removeNegativePrefix(word) {
  const prefix = NEGATIVE_PREFIXES[getWordLanguage(word)];
  return word.startsWith(prefix) ? word.slice(prefix.length) : null;
}
