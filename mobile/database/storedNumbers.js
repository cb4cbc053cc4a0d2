import { isEqual, keyBy, pick } from "es-toolkit";

import { numberRooms } from "../domain/numbering";
import { applyEdit, assertProjectWritable } from "./records";
import { selectRows, upsertRows } from "./rows";

function storeFields(transaction, collectionName, storedRows, numberedRecords, fieldNames) {
  const storedRowsById = keyBy(storedRows, (row) => row.id);
  const now = transaction.getNow();
  const editedRows = numberedRecords
    .map((record) => ({ row: storedRowsById[record.id], values: pick(record, fieldNames) }))
    .filter(({ row, values }) => !isEqual(pick(row, fieldNames), values))
    .map(({ row, values }) => applyEdit(row, values, now));
  return upsertRows(transaction, collectionName, editedRows);
}

/** Stores the numbers that the project shows now, so that a printed number keeps its meaning. */
export function storeNumbers(database, projectId) {
  return database.write(async (transaction) => {
    await assertProjectWritable(transaction, projectId);
    const condition = "projectId = ? AND isDraft = 0";
    const rooms = await selectRows(transaction, "rooms", condition, [projectId]);
    const defects = await selectRows(transaction, "defects", condition, [projectId]);
    const numberedRooms = numberRooms(rooms, defects);
    const numberedDefects = numberedRooms.flatMap((room) => room.defects);
    await storeFields(transaction, "rooms", rooms, numberedRooms, ["number"]);
    await storeFields(transaction, "defects", defects, numberedDefects, ["label", "formerLabel"]);
  });
}
