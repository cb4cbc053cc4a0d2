import { compact, uniq } from "es-toolkit";

import { COLLECTION_NAMES, COLLECTIONS, FILE_COLLECTION_NAMES } from "./collections";
import { releaseFiles } from "./fileDeletions";
import { selectRows } from "./rows";

// Each function takes a transaction. After one that releases files, call `deleteQueuedFiles`.

const OWNED_TABLE_NAMES = [...COLLECTION_NAMES, "pendingCaptures"];
const ID_PREFIX = "ownerId || '_'";
const HAS_ID_PREFIX = `instr(id, ${ID_PREFIX}) = 1`;

async function rewriteIds(transaction, getExpression, condition, ownerId) {
  for (const [collectionName, { parent }] of Object.entries(COLLECTIONS)) {
    const assignments = uniq(compact(["id", "projectId", parent?.idColumn])).map(
      (column) => `${column} = ${getExpression(column)}`,
    );
    await transaction.run(
      `UPDATE ${collectionName} SET ${assignments.join(", ")} WHERE ${condition}`,
      [ownerId],
    );
  }
}

async function changeOwner(transaction, oldOwnerId, newOwnerId) {
  for (const tableName of OWNED_TABLE_NAMES) {
    await transaction.run(`UPDATE ${tableName} SET ownerId = ? WHERE ownerId IS ?`, [
      newOwnerId,
      oldOwnerId,
    ]);
  }
}

/**
 * Prepares the database for the account `ownerId` and gives it the work made without an account.
 *
 * Projects kept from a deleted account sync to a new one under the same ids, so the rows of other
 * accounts get prefixed ids until their owner signs in again. A pull then cannot touch them.
 */
export async function activateAccount(transaction, ownerId) {
  const addPrefix = (column) => `${ID_PREFIX} || ${column}`;
  const removePrefix = (column) => `replace(${column}, ${ID_PREFIX}, '')`;
  await rewriteIds(transaction, addPrefix, `ownerId != ? AND NOT ${HAS_ID_PREFIX}`, ownerId);
  await rewriteIds(transaction, removePrefix, `ownerId = ? AND ${HAS_ID_PREFIX}`, ownerId);
  await changeOwner(transaction, null, ownerId);
}

async function releaseAccountFiles(transaction, ownerId, condition) {
  for (const collectionName of FILE_COLLECTION_NAMES) {
    const rows = await selectRows(transaction, collectionName, `ownerId = ? AND ${condition}`, [
      ownerId,
    ]);
    await releaseFiles(transaction, collectionName, rows);
  }
}

/** Removes every row and file of the account `ownerId` from this phone. */
export async function eraseAccountRows(transaction, ownerId) {
  await releaseAccountFiles(transaction, ownerId, "TRUE");
  for (const tableName of [...COLLECTION_NAMES, "syncAccounts"]) {
    await transaction.run(`DELETE FROM ${tableName} WHERE ownerId = ?`, [ownerId]);
  }
}

/** Removes the account's tombstones, except those that hold a number printed for a live project. */
async function deleteTombstones(transaction, ownerId) {
  await releaseAccountFiles(transaction, ownerId, "deleted = 1");
  for (const [collectionName, { numberColumn = "NULL" }] of Object.entries(COLLECTIONS)) {
    await transaction.run(
      `DELETE FROM ${collectionName} WHERE ownerId = ? AND deleted = 1 AND (
         ${numberColumn} IS NULL OR projectId NOT IN (SELECT id FROM projects WHERE deleted = 0))`,
      [ownerId],
    );
  }
}

/** Turns the rows of the account `ownerId` into offline work that no server has seen. */
export async function detachAccountRows(transaction, ownerId) {
  await deleteTombstones(transaction, ownerId);
  const updateSentRows = (tableName, assignments) =>
    transaction.run(`UPDATE ${tableName} SET ${assignments} WHERE ownerId = ? AND wasSent = 1`, [
      ownerId,
    ]);
  for (const name of FILE_COLLECTION_NAMES) {
    // A file that was never downloaded is erased with the account, and its record would stay empty.
    await transaction.run(
      `DELETE FROM ${name}
       WHERE ownerId = ? AND wasSent = 1 AND deleted = 0 AND ${COLLECTIONS[name].pathColumn} IS NULL`,
      [ownerId],
    );
    await updateSentRows(name, "remotePath = NULL, uploadState = 'pending', isRetained = 0");
  }
  for (const name of COLLECTION_NAMES) {
    if (name === "projects") await updateSentRows(name, "syncedAt = NULL");
    await updateSentRows(name, "dirty = 1, wasSent = 0, baseRecord = NULL, syncError = NULL");
  }
  await transaction.run("DELETE FROM syncAccounts WHERE ownerId = ?", [ownerId]);
  await changeOwner(transaction, ownerId, null);
}
