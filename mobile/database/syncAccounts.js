import { selectRow, upsertRows } from "./rows";

const NEW_ACCOUNT = {
  cursor: null,
  pendingBatch: null,
  lastSyncedAt: null,
  unsentSignerName: null,
};

/** Returns how far the account of `database` has synced on this phone. */
export async function readSyncAccount(database) {
  const account = await selectRow(database, "syncAccounts", "ownerId = ?", [database.ownerId]);
  return account ?? NEW_ACCOUNT;
}

export function updateSyncAccount(database, changes) {
  return upsertRows(database, "syncAccounts", [{ ownerId: database.ownerId, ...changes }]);
}
