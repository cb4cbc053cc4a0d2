import { unescape } from "es-toolkit";

/** Returns the visible text of a document's HTML, with whitespace collapsed. */
export function getPrintedText(html) {
  const body = html.slice(html.indexOf("<body>"));
  return unescape(body.replace(/<[^>]*>/g, " ").replace(/\s+/g, " "));
}
