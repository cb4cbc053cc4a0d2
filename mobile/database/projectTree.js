import { groupBy } from "es-toolkit";

import { numberRooms } from "../domain/numbering";
import { COLLECTIONS } from "./collections";
import { getFloorPlan } from "./floorPlans";
import { getProject } from "./projects";
import { getRecord, listRecords } from "./records";
import { decodeRow, IS_LIVE, JSON_LIST, selectRows } from "./rows";

const RECORD_COLUMNS = ["id", "projectId", "updatedAt", "deleted"];
const PHOTO_FILE_COLUMNS = ["localPath", "previewPath", "remotePath", "uploadState"];

/** Like `selectRows` without the sync columns, which are more than half of a synced row. */
async function selectContent(reader, collectionName, condition, parameters) {
  const columns = [
    ...RECORD_COLUMNS,
    ...Object.keys(COLLECTIONS[collectionName].schema.shape),
    ...(collectionName === "photos" ? PHOTO_FILE_COLUMNS : []),
  ];
  const sql = `SELECT ${columns.join(", ")} FROM ${collectionName} WHERE ${condition}`;
  return (await reader.getAll(sql, parameters)).map(decodeRow);
}

async function groupByDefect(reader, tableName, defects, orderBy) {
  const rows = await selectContent(
    reader,
    tableName,
    `defectId IN ${JSON_LIST} AND ${IS_LIVE} ORDER BY ${orderBy}`,
    [JSON.stringify(defects.map((defect) => defect.id))],
  );
  return groupBy(rows, (row) => row.defectId);
}

/** Returns the project's numbered rooms, holding the defects whose `idColumn` equals `id`. */
async function readNumberedRooms(reader, projectId, idColumn, id) {
  const rooms = await selectRows(reader, "rooms", "projectId = ?", [projectId]);
  const defects = await selectContent(reader, "defects", `${idColumn} = ? AND isDraft = 0`, [id]);
  const photos = await groupByDefect(reader, "photos", defects, "takenAt, id");
  const visitResults = await groupByDefect(reader, "visitResults", defects, "id");
  return numberRooms(
    rooms,
    defects.map((defect) => ({
      ...defect,
      photos: photos[defect.id] ?? [],
      visitResults: visitResults[defect.id] ?? [],
    })),
  );
}

/**
 * Reads a whole project, or null. Each of `rooms` has `number` and `defects`, and each defect has
 * `label`, `photos` and `visitResults`.
 */
export function readProjectTree(database, projectId) {
  return database.read(async (reader) => {
    const project = await getProject(reader, projectId);
    if (project === null) return null;
    const listChildren = (name) => listRecords(reader, name, { projectId }, "createdAt, id");
    return {
      project,
      rooms: await readNumberedRooms(reader, projectId, "projectId", projectId),
      visits: await listChildren("visits"),
      floorPlan: await getFloorPlan(reader, projectId),
      meterReadings: await listChildren("meterReadings"),
      handoverItems: await listChildren("handoverItems"),
    };
  });
}

/** Reads `{ project, room }`, or null. `room` is shaped as in `readProjectTree`. */
export function readRoomTree(database, roomId) {
  return database.read(async (reader) => {
    const room = await getRecord(reader, "rooms", roomId);
    const project = room && (await getRecord(reader, "projects", room.projectId));
    if (project === null) return null;
    const rooms = await readNumberedRooms(reader, project.id, "roomId", roomId);
    return { project, room: rooms.find(({ id }) => id === roomId) };
  });
}

/** Reads `{ project, room, defect }`, shaped as in `readProjectTree`; null for a draft. */
export function readDefectTree(database, defectId) {
  return database.read(async (reader) => {
    const record = await getRecord(reader, "defects", defectId);
    const roomTree = record && (await readRoomTree(reader, record.roomId));
    const defect = roomTree?.room.defects.find(({ id }) => id === defectId);
    return defect ? { ...roomTree, defect } : null;
  });
}
