import { escape } from "es-toolkit";

class TrustedHtml {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

/** Exempts `text` from escaping. Never pass it anything that a user or the server supplied. */
export function trustHtml(text) {
  return new TrustedHtml(text);
}

function renderValue(value) {
  if (value instanceof TrustedHtml) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return escape(String(value));
}

/**
 * A template tag that escapes every interpolated value except the result of another `html`
 * template. Arrays are concatenated; null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return trustHtml(strings.map((string, index) => string + renderValue(values[index])).join(""));
}
