// Under the `u` flag the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function countCodePoints(text) {
  return Array.from(text).length;
}

export function truncateCodePoints(text, maxLength) {
  return Array.from(text).slice(0, maxLength).join("");
}

/** Trims `text` and removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function cleanText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, "").trim();
}

function normalizeForSearch(text) {
  return text.normalize("NFC").toLowerCase().replaceAll("ё", "е");
}

/** Whether every word of `searchText` occurs in `texts`, ignoring letter case and ё/е. */
export function matchesSearch(texts, searchText) {
  const content = normalizeForSearch(texts.join(" "));
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => content.includes(word));
}
