import { deleteRecordRows } from "./deletion";
import { deleteQueuedFiles } from "./fileDeletions";
import { insertRecord, listRecords } from "./records";
import { updateColumns } from "./rows";

const RANDOM_CODE_LENGTH = 4;

/** Lists the project's exports, newest first, with the parts of one document in order. */
export function listDocumentExports(database, projectId) {
  const orderBy = "createdAt DESC, documentNumber DESC, partNumber";
  return listRecords(database, "documentExports", { projectId }, orderBy);
}

/**
 * Returns a number such as "3F9A-02": a random code and the project's counter, which includes
 * deleted exports. The code separates the documents of two offline phones with the same counter.
 */
export async function createDocumentNumber(database, projectId) {
  const { sequenceNumber } = await database.getFirst(
    `SELECT coalesce(max(CAST(substr(documentNumber, instr(documentNumber, '-') + 1) AS INTEGER)), 0)
       + 1 AS sequenceNumber
     FROM documentExports WHERE projectId = ?`,
    [projectId],
  );
  const randomCode = database.createId().slice(0, RANDOM_CODE_LENGTH).toUpperCase();
  return `${randomCode}-${String(sequenceNumber).padStart(2, "0")}`;
}

/** Creates the records of all `parts` or of none. Each file is already stored at `filePath`. */
export function createDocumentExports(database, parts) {
  return database.write(async (transaction) => {
    const rows = [];
    for (const { filePath, ...fields } of parts) {
      const row = await insertRecord(transaction, "documentExports", fields);
      await updateColumns(transaction, "documentExports", [row.id], { filePath });
      rows.push({ ...row, filePath });
    }
    return rows;
  });
}

export async function deleteDocumentExports(database, fileStore, ids) {
  await database.write(async (transaction) => {
    for (const id of ids) await deleteRecordRows(transaction, "documentExports", id);
  });
  await deleteQueuedFiles(database, fileStore);
}
