import { buildPresetRooms } from "../domain/roomPresets";
import { deleteRecordRows } from "./deletion";
import { deleteQueuedFiles } from "./fileDeletions";
import { getRecord, insertRecord, listRecords, updateRecord } from "./records";

export function listRoomsByProject(database, projectId) {
  return listRecords(database, "rooms", { projectId }, '"order", id');
}

/** Adds a room at the end of its project's list. */
export function createRoom(database, fields) {
  return database.write(async (transaction) => {
    const { order } = await transaction.getFirst(
      `SELECT coalesce(max("order") + 1, 0) AS "order" FROM rooms WHERE projectId = ?`,
      [fields.projectId],
    );
    return insertRecord(transaction, "rooms", { ...fields, order });
  });
}

export function createRooms(database, projectId, rooms) {
  return database.write(async (transaction) => {
    for (const fields of rooms) await createRoom(transaction, { ...fields, projectId });
  });
}

/** Adds one room for each of `roomTypes`; see `buildPresetRooms` for `names`. */
export function createPresetRooms(database, projectId, roomTypes, names) {
  return database.write(async (transaction) => {
    const existingRooms = await listRoomsByProject(transaction, projectId);
    await createRooms(transaction, projectId, buildPresetRooms(roomTypes, existingRooms, names));
  });
}

/** Applies `changesByRoomId`, skipping rooms that a pull has deleted meanwhile. */
export function updateRooms(database, projectId, changesByRoomId) {
  return database.write(async (transaction) => {
    for (const { id } of await listRoomsByProject(transaction, projectId)) {
      if (id in changesByRoomId) await updateRecord(transaction, "rooms", id, changesByRoomId[id]);
    }
  });
}

/** Deletes a room with its defects. A completed project that loses its last room becomes a draft. */
export async function deleteRoom(database, fileStore, { id, projectId }) {
  await database.write(async (transaction) => {
    await deleteRecordRows(transaction, "rooms", id);
    const project = await getRecord(transaction, "projects", projectId);
    const remainingRooms = await listRoomsByProject(transaction, projectId);
    if (project?.status === "completed" && remainingRooms.length === 0) {
      await updateRecord(transaction, "projects", projectId, { status: "draft" });
    }
  });
  await deleteQueuedFiles(database, fileStore);
}
