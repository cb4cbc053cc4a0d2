import { getRemotePath } from "../sync/filePaths";
import { COLLECTIONS } from "./collections";
import { selectRow, updateColumns, upsertRows } from "./rows";

export function findReceivedProject(database, shareId) {
  const condition = "sourceShareId = ? AND ownerId IS ? AND deleted = 0";
  return selectRow(database, "projects", condition, [shareId, database.ownerId]);
}

/**
 * Stores a `copy` from `copySnapshot` as a read-only project, without its files, and returns the
 * project. The rows are not dirty and have no `baseRecord`, so sync ignores them.
 */
export function storeReceivedProject(database, shareId, { expiresAt, projectId, collections }) {
  function buildRow(collectionName, { sourceId, ...record }) {
    const row = { ...record, projectId, ownerId: database.ownerId };
    if (collectionName === "projects") {
      return { ...row, readOnly: true, sourceShareId: shareId, sourceShareExpiresAt: expiresAt };
    }
    if (!COLLECTIONS[collectionName].pathColumn) return row;
    const remotePath = `/shares/${shareId}${getRemotePath(collectionName, sourceId)}`;
    return { ...row, remotePath, uploadState: "uploaded" };
  }

  return database.write(async (transaction) => {
    const storedProject = await findReceivedProject(transaction, shareId);
    if (storedProject) return storedProject;
    for (const [collectionName, records] of Object.entries(collections)) {
      const rows = records.map((record) => buildRow(collectionName, record));
      await upsertRows(transaction, collectionName, rows);
    }
    return findReceivedProject(transaction, shareId);
  });
}

/** Records that the project's share has ended, which a revocation does ahead of its expiry. */
export function markSourceShareGone(database, projectId) {
  return updateColumns(database, "projects", [projectId], {
    sourceShareExpiresAt: database.getNow(),
  });
}
