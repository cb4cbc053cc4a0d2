import { partition } from "es-toolkit";

import { COLLECTION_NAMES, COLLECTIONS, FILE_COLLECTION_NAMES } from "./collections";
import { deleteQueuedFiles, releaseFiles } from "./fileDeletions";
import { applyEdit, assertProjectWritable, getRecord } from "./records";
import { JSON_LIST, selectRows, upsertRows } from "./rows";

const toIdList = (rows) => JSON.stringify(rows.map((row) => row.id));

/**
 * Deletes `rows` and their descendants. A row leaves a tombstone if the server may hold it or,
 * with `keepNumbers`, if it holds a printed number. A sent row keeps its files until a pull
 * confirms the delete. All tombstones share `deletedAt`, which tells the server what to restore
 * together.
 */
async function deleteSubtrees(transaction, collectionName, rows, { keepNumbers, deletedAt }) {
  if (rows.length === 0) return;
  for (const [childName, { parent }] of Object.entries(COLLECTIONS)) {
    if (parent?.name === collectionName) {
      const condition = `${parent.idColumn} IN ${JSON_LIST}`;
      const children = await selectRows(transaction, childName, condition, [toIdList(rows)]);
      await deleteSubtrees(transaction, childName, children, { keepNumbers, deletedAt });
    }
  }

  const { numberColumn } = COLLECTIONS[collectionName];
  const [keptRows, removedRows] = partition(
    rows,
    (row) => row.wasSent || (keepNumbers && Boolean(row[numberColumn])),
  );
  const tombstones = keptRows
    .filter((row) => !row.deleted)
    .map((row) => applyEdit(row, { deleted: true }, deletedAt));
  const unsentRows = rows.filter((row) => !row.wasSent);

  await upsertRows(transaction, collectionName, tombstones);
  await releaseFiles(transaction, collectionName, unsentRows);
  await transaction.run(`DELETE FROM ${collectionName} WHERE id IN ${JSON_LIST}`, [
    toIdList(removedRows),
  ]);
}

/** Like `deleteRecord`, inside a larger transaction. Call `deleteQueuedFiles` after the commit. */
export async function deleteRecordRows(transaction, collectionName, id) {
  const row = await getRecord(transaction, collectionName, id);
  if (row === null) return;
  const isProject = collectionName === "projects";
  // A received project can be removed from the phone, but only as a whole.
  if (!isProject) await assertProjectWritable(transaction, row.projectId);
  const options = { keepNumbers: !isProject, deletedAt: transaction.getNow() };
  await deleteSubtrees(transaction, collectionName, [row], options);
  if (isProject) {
    // A conflict that this phone has not pulled yet stays: it holds text that the user never saw.
    const conflicts = await selectRows(transaction, "conflicts", "projectId = ?", [id]);
    await deleteSubtrees(transaction, "conflicts", conflicts, options);
  }
}

/** Deletes a record with its descendants and their files. */
export async function deleteRecord(database, fileStore, collectionName, id) {
  await database.write((transaction) => deleteRecordRows(transaction, collectionName, id));
  await deleteQueuedFiles(database, fileStore);
}

/** Removes the tombstones of deleted projects that have nothing left to push or to confirm. */
export async function purgeDeletedProjects(database) {
  const pendingConditions = [
    ...COLLECTION_NAMES.map((name) => `${name} WHERE dirty = 1`),
    ...FILE_COLLECTION_NAMES.map(
      (name) => `${name} WHERE ${COLLECTIONS[name].pathColumn} NOT NULL`,
    ),
  ].map((source) => `EXISTS (SELECT 1 FROM ${source} AND projectId = project.id)`);

  await database.write(async (transaction) => {
    const projects = await transaction.getAll(
      `SELECT id FROM projects AS project
       WHERE deleted = 1 AND NOT (${pendingConditions.join(" OR ")})`,
    );
    if (projects.length === 0) return;
    for (const collectionName of COLLECTION_NAMES) {
      await transaction.run(
        `DELETE FROM ${collectionName} WHERE deleted = 1 AND projectId IN ${JSON_LIST}`,
        [toIdList(projects)],
      );
    }
  });
}
