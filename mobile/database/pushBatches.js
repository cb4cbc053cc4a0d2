import { groupBy, isEqual, keyBy, mapValues, pickBy } from "es-toolkit";

import { COLLECTION_NAMES, toSyncRecord } from "./collections";
import { selectRows, selectRowsByIds, updateColumns, upsertRows } from "./rows";
import { updateSyncAccount } from "./syncAccounts";

// A batch is `{ batchId, lists }`, where `lists` maps a collection name to `{ record, baseRecord }`
// entries. It is stored before it is sent, so that it can be resent unchanged.

/** Live records parents first, then tombstones children first. */
const PUSH_ORDER = [
  ...COLLECTION_NAMES.map((collectionName) => ({ collectionName, deleted: 0 })),
  ...COLLECTION_NAMES.map((collectionName) => ({ collectionName, deleted: 1 })).reverse(),
];

const countJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;
const getRecordId = (entry) => entry.record.id;

/** Selects dirty rows up to the limits. A row larger than `maxBytes` is selected on its own. */
async function selectDirtyEntries(transaction, { maxRecordCount, maxBytes }) {
  const items = [];
  let byteCount = 0;
  for (const { collectionName, deleted } of PUSH_ORDER) {
    const rows = await selectRows(
      transaction,
      collectionName,
      "ownerId = ? AND dirty = 1 AND deleted = ? AND syncError IS NULL LIMIT ?",
      [transaction.ownerId, deleted, maxRecordCount - items.length + 1],
    );
    for (const row of rows) {
      // After an epoch change a base can hold nothing but the values that an editor showed.
      const baseRecord = row.baseRecord?.id ? row.baseRecord : null;
      const entry = { record: toSyncRecord(collectionName, row), baseRecord };
      byteCount += countJsonBytes(entry);
      const isFull = items.length === maxRecordCount || byteCount > maxBytes;
      if (isFull && items.length > 0) return { items, hasMore: true };
      items.push({ collectionName, entry });
    }
  }
  return { items, hasMore: false };
}

/** Stores the next batch. Returns `{ batch, hasMore }`; `batch` is null if no row is dirty. */
export function storeNextBatch(database, limits) {
  return database.write(async (transaction) => {
    const { items, hasMore } = await selectDirtyEntries(transaction, limits);
    if (items.length === 0) return { batch: null, hasMore };

    const lists = mapValues(
      groupBy(items, (item) => item.collectionName),
      (group) => group.map((item) => item.entry),
    );
    for (const [collectionName, entries] of Object.entries(lists)) {
      await updateColumns(transaction, collectionName, entries.map(getRecordId), { wasSent: true });
    }
    const batch = { batchId: transaction.createId(), lists };
    await updateSyncAccount(transaction, { pendingBatch: batch });
    return { batch, hasMore };
  });
}

/** Drops the stored batch and applies `getChanges(row, entry, isUnchanged)` to the rows of `lists`. */
function closeBatch(database, lists, getChanges) {
  return database.write(async (transaction) => {
    for (const [collectionName, entries] of Object.entries(lists)) {
      const entriesById = keyBy(entries, getRecordId);
      const rows = await selectRowsByIds(transaction, collectionName, Object.keys(entriesById));
      const changedRows = rows.map((row) => {
        const entry = entriesById[row.id];
        const isUnchanged = isEqual(toSyncRecord(collectionName, row), entry.record);
        return { ...row, ...getChanges(row, entry, isUnchanged) };
      });
      await upsertRows(transaction, collectionName, changedRows);
    }
    await updateSyncAccount(transaction, { pendingBatch: null });
  });
}

/** Makes what was sent the base of each row. A row that was edited meanwhile stays dirty. */
export function acknowledgeBatch(database, batch) {
  return closeBatch(database, batch.lists, (row, entry, isUnchanged) => {
    if (isUnchanged) return { dirty: false, baseRecord: entry.record };
    // These base values were put there by an editor that had not shown the value in the batch.
    const seenValues = pickBy(
      row.baseRecord ?? {},
      (value, fieldName) => !isEqual(value, entry.baseRecord?.[fieldName]),
    );
    return { baseRecord: { ...entry.record, ...seenValues } };
  });
}

/**
 * Drops the stored batch and excludes the entries of `refusedLists`, each with a `syncError`, from
 * the next ones. A tombstone cannot be corrected by the user, so it loses its unsent edits instead.
 */
export function refuseBatch(database, refusedLists) {
  return closeBatch(
    database,
    refusedLists,
    (row, { record, baseRecord, syncError }, isUnchanged) => {
      if (!isUnchanged) return {};
      if (!row.deleted) return { syncError };
      if (baseRecord === null) return { dirty: false };
      const plainTombstone = { ...baseRecord, deleted: true, updatedAt: row.updatedAt };
      return isEqual(plainTombstone, record) ? { syncError } : plainTombstone;
    },
  );
}

/** Lets refused rows be sent again: their parent, or the server, may have changed since. */
export function clearSyncErrors(database) {
  return database.write(async (transaction) => {
    for (const collectionName of COLLECTION_NAMES) {
      await transaction.run(
        `UPDATE ${collectionName} SET syncError = NULL
         WHERE ownerId = ? AND dirty = 1 AND syncError IS NOT NULL`,
        [transaction.ownerId],
      );
    }
  });
}

/**
 * Prepares to send everything to a server that was restored from a backup. The bases are dropped
 * because against them the backup's older values would look like newer edits.
 */
export function resetSyncHistory(database) {
  return database.write(async (transaction) => {
    for (const collectionName of COLLECTION_NAMES) {
      await transaction.run(
        `UPDATE ${collectionName} SET dirty = 1, baseRecord = NULL
         WHERE ownerId = ? AND wasSent = 1`,
        [transaction.ownerId],
      );
    }
    await updateSyncAccount(transaction, { cursor: null, pendingBatch: null });
  });
}
