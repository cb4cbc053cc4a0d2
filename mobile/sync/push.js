import { groupBy, mapValues, sumBy } from "es-toolkit";

import { pushBatch } from "../api/sync";
import {
  acknowledgeBatch,
  clearSyncErrors,
  refuseBatch,
  storeNextBatch,
} from "../database/pushBatches";
import { readSyncAccount } from "../database/syncAccounts";

// The server accepts more bytes, but these still fit the request timeout at 100 kbit/s.
const BATCH_LIMITS = { maxRecordCount: 500, maxBytes: 150_000 };

const TOO_LARGE_STATUS = 413;
const INVALID_STATUS = 422;

const countRecords = (batch) => sumBy(Object.values(batch.lists), (entries) => entries.length);

/** Returns the entries of `batch` that `error` blames, by collection, each with its `syncError`. */
function getRefusedLists(batch, error) {
  if (error.status === TOO_LARGE_STATUS) {
    if (countRecords(batch) > 1) return {};
    const syncError = { field: null, reason: error.errorCode ?? "body_too_large" };
    return mapValues(batch.lists, ([entry]) => [{ ...entry, syncError }]);
  }
  const recordErrors = error.fieldErrors.filter(
    ({ recordType, index }) => batch.lists[recordType]?.[index],
  );
  return mapValues(
    groupBy(recordErrors, ({ recordType }) => recordType),
    (errors) =>
      errors.map(({ recordType, index, field, reason }) => ({
        ...batch.lists[recordType][index],
        syncError: { field, reason },
      })),
  );
}

/** Sends a stored batch. Returns "acknowledged", "refused" (some rows) or "tooLarge" (as a whole). */
async function sendBatch({ database, client }, batch, cursor) {
  try {
    await pushBatch(client, { batchId: batch.batchId, cursor, ...batch.lists });
  } catch (error) {
    // After any other failure the server may have applied the batch, so it stays stored.
    if (error.status !== TOO_LARGE_STATUS && error.status !== INVALID_STATUS) throw error;
    const refusedLists = getRefusedLists(batch, error);
    await refuseBatch(database, refusedLists);
    if (Object.keys(refusedLists).length > 0) return "refused";
    if (error.status === TOO_LARGE_STATUS) return "tooLarge";
    throw error;
  }
  await acknowledgeBatch(database, batch);
  return "acknowledged";
}

/**
 * Sends the stored batch, if there is one, and then the dirty rows. Edits made during the last
 * request wait for the next sync. Calls `onSent(recordCount)` after each acknowledgement.
 */
export async function pushChanges(context, onSent) {
  const { database } = context;
  const { cursor, pendingBatch } = await readSyncAccount(database);
  const limits = { ...BATCH_LIMITS };
  await clearSyncErrors(database);

  let next = pendingBatch
    ? { batch: pendingBatch, hasMore: true }
    : await storeNextBatch(database, limits);
  while (next.batch) {
    const recordCount = countRecords(next.batch);
    const result = await sendBatch(context, next.batch, cursor);
    if (result === "tooLarge") limits.maxRecordCount = Math.ceil(recordCount / 2);
    if (result === "acknowledged") {
      onSent(recordCount);
      if (!next.hasMore) return;
    }
    next = await storeNextBatch(database, limits);
  }
}
