import { compact, mapValues, pick } from "es-toolkit";

import { COLLECTIONS } from "./collections";
import { JSON_LIST, updateColumns, upsertRows } from "./rows";

// A file is deleted only after the transaction that released it has committed. The queue table
// lets the next launch finish the work if the app is killed in between.

export function queueFileDeletions(transaction, paths) {
  return upsertRows(
    transaction,
    "pendingFileDeletions",
    paths.map((path) => ({ path })),
  );
}

/** Detaches the files of `rows`, if the collection has files, and queues them for deletion. */
export async function releaseFiles(transaction, collectionName, rows) {
  const { pathColumn } = COLLECTIONS[collectionName];
  if (!pathColumn || rows.length === 0) return;
  const rowPaths = rows.map((row) => pick(row, [pathColumn, "previewPath"]));
  const clearedPaths = mapValues(rowPaths[0], () => null);
  const ids = rows.map((row) => row.id);
  await queueFileDeletions(transaction, compact(rowPaths.flatMap(Object.values)));
  await updateColumns(transaction, collectionName, ids, clearedPaths);
}

export async function deleteQueuedFiles(database, fileStore) {
  const rows = await database.getAll("SELECT path FROM pendingFileDeletions");
  if (rows.length === 0) return;
  const paths = rows.map((row) => row.path);
  for (const path of paths) await fileStore.deleteFile(path);
  await database.run(`DELETE FROM pendingFileDeletions WHERE path IN ${JSON_LIST}`, [
    JSON.stringify(paths),
  ]);
}
