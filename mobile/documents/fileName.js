import { utf8ToBytes } from "@noble/hashes/utils.js";
import { compact } from "es-toolkit";

import { i18n } from "../locales";

// File systems allow 255 bytes in a name.
const MAX_BASE_NAME_BYTES = 240;
const MAX_TITLE_BYTES = 100;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N},()_-]+/gu;
const FALLBACK_BASE_NAME = "Keyday";

function toSafeText(text, maxByteCount) {
  const characters = Array.from(text.replace(UNSAFE_CHARACTERS, " "));
  while (utf8ToBytes(characters.join("")).length > maxByteCount) characters.pop();
  return characters.join("").trim();
}

/** Also serves for a stored name, which may have come from another person's device. */
export function toSafeFileName(baseName, extension) {
  return `${toSafeText(baseName, MAX_BASE_NAME_BYTES) || FALLBACK_BASE_NAME}.${extension}`;
}

/** Returns a name such as "Defect report - Flat 12 - 2027-01-09 - 3F9A-02.pdf". */
export function buildFileName({ type, language, projectTitle, details, extension }) {
  const typeName = i18n.t(`documents:type.${type}`, { lng: language });
  const segments = compact([typeName, toSafeText(projectTitle, MAX_TITLE_BYTES), ...details]);
  return toSafeFileName(segments.join(" - "), extension);
}
