import { getCatalogDefect } from "../catalog/catalogDefects";
import { buildCatalogDefectFields, buildSavedDefectFields } from "../domain/defects";
import { listUnfinishedDrafts } from "./draftDefects";
import { getRecord } from "./records";
import { decodeRow, IS_LIVE } from "./rows";
import { listSavedDefects } from "./savedDefects";

const DEFECT_PHOTOS = "FROM photos WHERE defectId = defects.id AND deleted = 0";

/** Reads only what a checklist row shows, because this runs after every tap in a room. */
async function listDefectSummaries(database, roomId) {
  const rows = await database.getAll(
    `SELECT id, categoryId, catalogDefectId, savedDefectId, text, textTranslations, severity,
       status, locationNote, comment, measuredValue, measuredUnit,
       (SELECT count(*) ${DEFECT_PHOTOS}) AS photoCount,
       (SELECT count(*) ${DEFECT_PHOTOS} AND uploadState = 'failed') AS failedUploadCount
     FROM defects WHERE roomId = ? AND ${IS_LIVE} ORDER BY createdAt, id`,
    [roomId],
  );
  return rows.map(decodeRow);
}

export async function readRoomWithProject(database, roomId) {
  const room = await getRecord(database, "rooms", roomId);
  const project = room && (await getRecord(database, "projects", room.projectId));
  return project && { project, room };
}

/** Reads `{ project, room, defects, drafts, savedDefects }`, or null if the room was deleted. */
export async function readRoomChecklist(database, roomId) {
  const parents = await readRoomWithProject(database, roomId);
  return (
    parents && {
      ...parents,
      defects: await listDefectSummaries(database, roomId),
      drafts: await listUnfinishedDrafts(database, roomId),
      savedDefects: await listSavedDefects(database),
    }
  );
}

/**
 * Returns the fields of the record that checking a catalog or saved defect creates in the room, or
 * null if the room or the saved defect was deleted.
 */
export async function readNewDefectFields(
  database,
  { roomId, catalogDefectId, savedDefectId },
  language,
) {
  const parents = await readRoomWithProject(database, roomId);
  if (parents === null) return null;
  if (catalogDefectId) {
    const entry = getCatalogDefect(catalogDefectId, language);
    return { roomId, ...buildCatalogDefectFields(entry, parents.project.referenceSet) };
  }
  const savedDefect = await getRecord(database, "savedDefects", savedDefectId);
  return savedDefect && { roomId, ...buildSavedDefectFields(savedDefect) };
}
