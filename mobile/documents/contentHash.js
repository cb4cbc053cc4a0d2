import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { isPlainObject, sortBy } from "es-toolkit";

const HASH_LENGTH = 64;
const SIGNED_SECTION_NAMES = ["property", "outcome", "findings", "handover"];

// The server returns the keys of a JSON object in an order of its own.
function sortKeys(key, value) {
  return isPlainObject(value) ? Object.fromEntries(sortBy(Object.entries(value), [0])) : value;
}

/**
 * Concatenates one truncated SHA-256 digest per value, so that a comparison can tell which of
 * the `values` changed.
 */
export function hashValues(values) {
  const digestLength = HASH_LENGTH / values.length;
  return values
    .map((value) => sha256(utf8ToBytes(JSON.stringify(value, sortKeys))))
    .map((digest) => bytesToHex(digest).slice(0, digestLength))
    .join("");
}

/** Splits the result of `hashValues` into its `valueCount` digests. */
export function splitHash(hash, valueCount) {
  const digestLength = HASH_LENGTH / valueCount;
  return Array.from({ length: valueCount }, (_, index) =>
    hash.slice(index * digestLength, (index + 1) * digestLength),
  );
}

/** Returns the hash that binds a signature to `content`, the result of `buildDocumentContent`. */
export function hashContent(content) {
  return hashValues(SIGNED_SECTION_NAMES.map((sectionName) => content[sectionName]));
}

/** Returns the names of the content sections in which two results of `hashContent` differ. */
export function listChangedSections(signedHash, currentHash) {
  const signedDigests = splitHash(signedHash, SIGNED_SECTION_NAMES.length);
  const currentDigests = splitHash(currentHash, SIGNED_SECTION_NAMES.length);
  return SIGNED_SECTION_NAMES.filter((_, index) => signedDigests[index] !== currentDigests[index]);
}
