import { groupBy, keyBy, pick } from "es-toolkit";

import { COLLECTIONS } from "./collections";
import { applyEdit, updateRecord } from "./records";
import { IS_LIVE, selectRows, selectRowsByIds, upsertRows } from "./rows";

const AWAITS_REVIEW = `ownerId IS ? AND resolved = 0 AND ${IS_LIVE} AND (? IS NULL OR projectId = ?)`;

/** Counts the unreviewed conflicts of one project, or of the whole account for a null id. */
export async function countConflicts(database, projectId = null) {
  const { conflictCount } = await database.getFirst(
    `SELECT count(*) AS conflictCount FROM conflicts WHERE ${AWAITS_REVIEW}`,
    [database.ownerId, projectId, projectId],
  );
  return conflictCount;
}

async function readLiveRowsById(reader, tableName, ids) {
  const rows = await selectRowsByIds(reader, tableName, ids);
  return keyBy(
    rows.filter((row) => !row.deleted),
    (row) => row.id,
  );
}

/** Lists what `countConflicts` counts, each with its `record`, `project` and `room`, or null. */
export function listConflicts(database, projectId = null) {
  return database.read(async (reader) => {
    const conflicts = await selectRows(
      reader,
      "conflicts",
      `${AWAITS_REVIEW} ORDER BY createdAt, id`,
      [reader.ownerId, projectId, projectId],
    );
    const records = {};
    for (const [recordType, group] of Object.entries(groupBy(conflicts, (row) => row.recordType))) {
      const recordIds = group.map((conflict) => conflict.recordId);
      Object.assign(records, await readLiveRowsById(reader, recordType, recordIds));
    }
    const projectIds = conflicts.map((conflict) => conflict.projectId);
    const roomIds = Object.values(records).map((record) => record.roomId);
    const projects = await readLiveRowsById(reader, "projects", projectIds);
    const rooms = await readLiveRowsById(reader, "rooms", roomIds);

    return conflicts.map((conflict) => {
      const record = records[conflict.recordId] ?? null;
      const project = projects[conflict.projectId] ?? null;
      return { ...conflict, record, project, room: rooms[record?.roomId] ?? null };
    });
  });
}

/** Marks `conflicts` as reviewed, which keeps the values that their records have now. */
export function resolveConflicts(database, conflicts) {
  const ids = conflicts.map((conflict) => conflict.id);
  return database.write(async (transaction) => {
    const now = transaction.getNow();
    const rows = await selectRowsByIds(transaction, "conflicts", ids);
    const resolvedRows = rows.map((row) => applyEdit(row, { resolved: true }, now));
    await upsertRows(transaction, "conflicts", resolvedRows);
  });
}

export function restoreOlderValues(database, conflict) {
  const { recordType, recordId, olderValues } = conflict;
  const changes = pick(olderValues, Object.keys(COLLECTIONS[recordType].schema.shape));
  return database.write(async (transaction) => {
    await updateRecord(transaction, recordType, recordId, changes);
    await resolveConflicts(transaction, [conflict]);
  });
}
