import { getRemotePath } from "../sync/filePaths";
import { COLLECTIONS, FILE_COLLECTION_NAMES } from "./collections";
import { queueFileDeletions, releaseFiles } from "./fileDeletions";
import { selectRows, selectRowsByIds, updateColumns } from "./rows";

/** Lists `{ collectionName, id, path, remotePath }` of acknowledged records that meet `condition`. */
function listFiles(database, condition) {
  const selects = FILE_COLLECTION_NAMES.map(
    (name) => `SELECT '${name}' AS collectionName, id, ${COLLECTIONS[name].pathColumn} AS path,
        remotePath, uploadState = 'failed' AS hasFailed, updatedAt
      FROM ${name} WHERE ownerId = ? AND baseRecord IS NOT NULL AND ${condition}`,
  );
  return database.getAll(
    `${selects.join(" UNION ALL ")} ORDER BY hasFailed, updatedAt DESC`,
    selects.map(() => database.ownerId),
  );
}

/** Files that failed before come last, so that they cannot hold up the others. */
export function listFilesToUpload(database) {
  return listFiles(
    database,
    "remotePath IS NULL AND path IS NOT NULL AND (deleted = 0 OR isRetained = 1)",
  );
}

export function listFilesToDownload(database) {
  return listFiles(database, "remotePath IS NOT NULL AND path IS NULL AND deleted = 0");
}

export function setUploadState(database, { collectionName, id }, uploadState) {
  const remotePath = uploadState === "uploaded" ? getRemotePath(collectionName, id) : null;
  return updateColumns(database, collectionName, [id], { uploadState, remotePath });
}

/** Gives a downloaded file to its record. Returns false if the record was deleted meanwhile. */
export function attachFile(database, { collectionName, id }, path) {
  return database.write(async (transaction) => {
    const [row] = await selectRowsByIds(transaction, collectionName, [id]);
    if (!row || row.deleted) {
      await queueFileDeletions(transaction, [path]);
      return false;
    }
    const { pathColumn } = COLLECTIONS[collectionName];
    await updateColumns(transaction, collectionName, [id], { [pathColumn]: path });
    return true;
  });
}

/** Returns the local file columns that follow from a pulled record's `hasFile`. */
export function getPulledFileColumns(collectionName, { id, deleted, hasFile }, storedRow) {
  // The server purges the files of deleted records; that is no reason to upload them again.
  if (hasFile || (deleted && storedRow?.remotePath)) {
    const remotePath = getRemotePath(collectionName, id);
    return { remotePath, uploadState: "uploaded", isRetained: false };
  }
  const wasDeletedHere = storedRow?.deleted && !storedRow.isRetained;
  return {
    remotePath: null,
    uploadState: storedRow?.uploadState === "failed" ? "failed" : "pending",
    isRetained: deleted && !wasDeletedHere,
  };
}

/**
 * Releases the files of confirmed deletes. The only copy of a file that another phone deleted stays
 * until it is uploaded, because an edit on a third phone can still restore its record.
 */
export async function releaseDeletedFiles(transaction) {
  for (const collectionName of FILE_COLLECTION_NAMES) {
    const rows = await selectRows(
      transaction,
      collectionName,
      `ownerId = ? AND deleted = 1 AND dirty = 0
       AND ${COLLECTIONS[collectionName].pathColumn} IS NOT NULL
       AND (remotePath IS NOT NULL OR isRetained = 0)`,
      [transaction.ownerId],
    );
    await releaseFiles(transaction, collectionName, rows);
  }
}
