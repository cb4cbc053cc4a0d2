import { listDocumentExports } from "../database/documentExports";
import { isSameDocument } from "../domain/documentExports";
import { hashValues, splitHash } from "./contentHash";
import { readDocumentSource } from "./documentSource";

/**
 * Returns the `contentHash` of a DocumentExport. Its first half covers the content and the
 * signatures, and its second half the `presentation`, such as the language and the letterhead.
 */
export function hashExport({ content, signatures }, presentation) {
  return hashValues([{ content, signatureIds: signatures.map(({ id }) => id) }, presentation]);
}

const getContentDigest = (exportHash) => splitHash(exportHash, 2)[0];

/** Returns the parts of the latest export of one document, or an empty list. */
export async function findLatestExport(database, { projectId, type, visitId = null }) {
  const rows = await listDocumentExports(database, projectId);
  const latestRow = rows.find((row) => row.type === type && row.visitId === visitId);
  return latestRow ? rows.filter((row) => isSameDocument(row, latestRow)) : [];
}

/** Like `findLatestExport`, but empty once the content or the signatures have changed. */
export async function findCurrentExport(database, documentKey) {
  const parts = await findLatestExport(database, documentKey);
  const source = parts.length > 0 ? await readDocumentSource(database, documentKey) : null;
  if (source === null) return [];
  const currentDigest = getContentDigest(hashExport(source, null));
  return getContentDigest(parts[0].contentHash) === currentDigest ? parts : [];
}
