import { isEqual, keyBy } from "es-toolkit";

import { COLLECTION_NAMES, COLLECTIONS, toSyncRecord } from "./collections";
import { restoreDraftAncestors } from "./draftDefects";
import { selectRowsByIds, upsertRows } from "./rows";
import { updateSyncAccount } from "./syncAccounts";
import { getPulledFileColumns, releaseDeletedFiles } from "./syncFiles";

function buildPulledRow(ownerId, collectionName, pulledRecord, storedRow) {
  const record = toSyncRecord(collectionName, pulledRecord);
  const hasFileColumns = Boolean(COLLECTIONS[collectionName].pathColumn);
  return {
    ownerId,
    projectId: collectionName === "projects" ? record.id : (storedRow?.projectId ?? null),
    ...record,
    ...(hasFileColumns && getPulledFileColumns(collectionName, pulledRecord, storedRow)),
    baseRecord: record,
    wasSent: true,
  };
}

/** Whether `record` changes what the user sees, unlike the echo of this phone's own push. */
function isVisibleChange(collectionName, record, storedRow) {
  if (!storedRow || storedRow.deleted) return !record.deleted;
  const storedRecord = toSyncRecord(collectionName, storedRow);
  return !isEqual({ ...storedRecord, updatedAt: record.updatedAt }, record);
}

async function storeRecords(transaction, collectionName, records) {
  const ids = records.map((record) => record.id);
  const storedRows = await selectRowsByIds(transaction, collectionName, ids);
  const storedRowsById = keyBy(storedRows, (row) => row.id);

  const pulledRows = records
    .filter((record) => !storedRowsById[record.id]?.dirty)
    .map((record) =>
      buildPulledRow(transaction.ownerId, collectionName, record, storedRowsById[record.id]),
    );
  await upsertRows(transaction, collectionName, pulledRows);

  // Two phones can create the same visit result. Deleting the skipped one must leave a tombstone.
  const skippedRows = storedRows
    .filter((row) => row.dirty && !row.wasSent)
    .map((row) => ({ ...row, wasSent: true }));
  await upsertRows(transaction, collectionName, skippedRows);

  return pulledRows.filter((row) =>
    isVisibleChange(collectionName, row.baseRecord, storedRowsById[row.id]),
  ).length;
}

/** Copies `projectId` down to the rows that lack it, also those that arrived before their parent. */
async function backfillProjectIds(transaction) {
  for (const [collectionName, { parent }] of Object.entries(COLLECTIONS)) {
    if (!parent || parent.name === "projects") continue;
    await transaction.run(
      `UPDATE ${collectionName} AS child
       SET projectId = (SELECT projectId FROM ${parent.name} WHERE id = child.${parent.idColumn})
       WHERE projectId IS NULL`,
    );
  }
}

/** Stores a page and its cursor together, skipping dirty rows. Returns the number of changes. */
export function storePulledPage(database, page) {
  return database.write(async (transaction) => {
    let changeCount = 0;
    for (const collectionName of COLLECTION_NAMES) {
      if (page[collectionName].length === 0) continue;
      changeCount += await storeRecords(transaction, collectionName, page[collectionName]);
    }
    await backfillProjectIds(transaction);
    await restoreDraftAncestors(transaction);
    await updateSyncAccount(transaction, { cursor: page.cursor });
    return changeCount;
  });
}

/** Records that the last page has arrived, which confirms every delete that it did not undo. */
export function completePull(database) {
  return database.write(async (transaction) => {
    const now = transaction.getNow();
    await releaseDeletedFiles(transaction);
    await transaction.run(
      "UPDATE projects SET syncedAt = ? WHERE ownerId = ? AND baseRecord IS NOT NULL",
      [now, transaction.ownerId],
    );
    await updateSyncAccount(transaction, { lastSyncedAt: now });
  });
}
