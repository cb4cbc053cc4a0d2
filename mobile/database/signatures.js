import { hashContent } from "../documents/contentHash";
import { buildDocumentContent } from "../documents/documentContent";
import { deleteRecordRows } from "./deletion";
import { readProjectTree } from "./projectTree";
import { insertRecord, listRecords } from "./records";

/** Lists the signatures of one document, newest first. */
export function listSignatures(database, { projectId, documentType, visitId = null }) {
  const filter = { projectId, documentType, visitId };
  return listRecords(database, "signatures", filter, "signedAt DESC, id");
}

/** Removes what `party` has signed or refused on one document. */
export function removeSignature(database, { party, ...documentKey }) {
  return database.write(async (transaction) => {
    for (const signature of await listSignatures(transaction, documentKey)) {
      if (signature.party === party)
        await deleteRecordRows(transaction, "signatures", signature.id);
    }
  });
}

async function readContentHash(database, { projectId, documentType, visitId }) {
  const tree = await readProjectTree(database, projectId);
  return hashContent(buildDocumentContent(tree, { type: documentType, visitId }));
}

/**
 * Replaces a party's signature. `fields.contentHash` identifies the content that the signer read;
 * it defaults to the current content.
 */
export function signDocument(database, fields) {
  return database.write(async (transaction) => {
    const contentHash = fields.contentHash ?? (await readContentHash(transaction, fields));
    await removeSignature(transaction, fields);
    const signedAt = transaction.getNow();
    return insertRecord(transaction, "signatures", { signedAt, ...fields, contentHash });
  });
}
