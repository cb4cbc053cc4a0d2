import { getCatalogDefect } from "../catalog/catalogDefects";
import { getReferenceFields } from "../catalog/references";
import { buildDefectCopyFields } from "../domain/defects";
import { AppError } from "../domain/errors";
import { sortRooms } from "../domain/roomOrder";
import { defectSchema } from "../domain/schemas";
import { parseValues } from "../domain/validation";
import { applyEdit, getRecord, insertRecord, listRecords, updateRecord } from "./records";
import { selectRows, upsertRows } from "./rows";
import { getOpenVisit } from "./visits";

/** Applies what follows from a new defect: its project is in progress and its visit is noted. */
async function registerDefect(transaction, defect) {
  const project = await getRecord(transaction, "projects", defect.projectId);
  if (project?.status === "draft") {
    await updateRecord(transaction, "projects", project.id, { status: "in_progress" });
  }
  const visit = await getOpenVisit(transaction, defect.projectId);
  return visit ? updateRecord(transaction, "defects", defect.id, { visitId: visit.id }) : defect;
}

/** Creates a defect. With `fields.isDraft` it needs no text and counts nowhere until published. */
export function createDefect(database, fields) {
  return database.write(async (transaction) => {
    const defect = await insertRecord(transaction, "defects", fields);
    return defect.isDraft ? defect : registerDefect(transaction, defect);
  });
}

/**
 * Returns the room's record of the catalog or saved defect that `fields` names, and creates it if
 * there is none, so that a repeated tap adds nothing. A custom defect is always created.
 */
export function findOrCreateDefect(database, fields) {
  const { roomId, categoryId, catalogDefectId = null, savedDefectId = null } = fields;
  if (catalogDefectId === null && savedDefectId === null) return createDefect(database, fields);
  return database.write(async (transaction) => {
    const filter = { roomId, categoryId, catalogDefectId, savedDefectId };
    const [defect] = await listRecords(transaction, "defects", filter, "createdAt, id");
    return defect ?? createDefect(transaction, fields);
  });
}

export async function requireDefect(database, defectId) {
  const defect = await getRecord(database, "defects", defectId);
  if (defect === null) throw new AppError("recordMissing", `defectId=${defectId} is not live`);
  return defect;
}

/** Creates another occurrence of a defect in each of `roomIds`, and returns the new records. */
export function copyDefect(database, defectId, roomIds) {
  return database.write(async (transaction) => {
    const defect = await requireDefect(transaction, defectId);
    const copies = [];
    for (const roomId of roomIds) {
      copies.push(await createDefect(transaction, { ...buildDefectCopyFields(defect), roomId }));
    }
    return copies;
  });
}

/** Lists the project's other rooms. `hasDefect` marks those where `defect` is already recorded. */
export async function listCopyTargets(database, { projectId, roomId, catalogDefectId, text }) {
  const rooms = await listRecords(database, "rooms", { projectId });
  const identity = catalogDefectId === null ? { text } : { catalogDefectId };
  const occurrences = await listRecords(database, "defects", { projectId, ...identity });
  const occupiedRoomIds = new Set(occurrences.map((occurrence) => occurrence.roomId));
  return sortRooms(rooms)
    .filter((room) => room.id !== roomId)
    .map(({ id, name }) => ({ id, name, hasDefect: occupiedRoomIds.has(id) }));
}

/** Gives the project's catalog defects the limits of `referenceSet`, except those the user edited. */
export function refreshReferenceFields(database, projectId, referenceSet) {
  return database.write(async (transaction) => {
    const defects = await listRecords(transaction, "defects", { projectId });
    for (const { id, catalogDefectId, referenceEdited } of defects) {
      if (!referenceEdited && getCatalogDefect(catalogDefectId, "en") !== null) {
        const referenceFields = getReferenceFields(catalogDefectId, referenceSet);
        await updateRecord(transaction, "defects", id, referenceFields);
      }
    }
  });
}

/** Applies `changes` to a draft and turns it and its photos into ordinary records. */
export function publishDraftDefect(database, defectId, changes) {
  return database.write(async (transaction) => {
    const draft = await updateRecord(transaction, "defects", defectId, changes);
    const photos = await selectRows(transaction, "photos", "defectId = ?", [defectId]);
    const now = transaction.getNow();
    const defect = applyEdit(draft, { ...parseValues(defectSchema, draft), isDraft: false }, now);
    const publishedPhotos = photos.map((photo) => applyEdit(photo, { isDraft: false }, now));
    await upsertRows(transaction, "defects", [defect]);
    await upsertRows(transaction, "photos", publishedPhotos);
    return registerDefect(transaction, defect);
  });
}
