const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_SPACE = /(\d)\s(?=\d{3}\b)/g;

/** Parses a typed number such as " 1 054,2". Returns null for blank text and NaN for other text. */
export function parseDecimal(text) {
  const normalizedText = text
    .trim()
    .replace(THOUSANDS_SPACE, "$1")
    .replace(/^[−–]/, "-")
    .replace(",", ".");
  if (normalizedText === "") return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Formats `value` without grouping, so `parseDecimal` reads it back. Null gives "". */
export function formatDecimal(value, language) {
  if (value === null) return "";
  return value.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 6 });
}
