import { pick } from "es-toolkit";

import { AppError } from "../domain/errors";
import { PROJECT_FORM_FIELDS } from "../domain/projectForm";
import { getStatusRestriction } from "../domain/projectStatus";
import { refreshReferenceFields } from "./defects";
import { getProjectSummary } from "./projectSummaries";
import { assertProjectWritable, insertRecord, updateRecord } from "./records";
import { createRooms, listRoomsByProject } from "./rooms";
import { decodeRow } from "./rows";
import { PROJECT_SYNC_STATE } from "./syncState";

const DUPLICATED_ROOM_FIELDS = ["name", "zone", "roomType", "hiddenCategoryIds"];

export function createProject(database, fields) {
  return insertRecord(database, "projects", fields);
}

/** Returns the project with its `syncState`, or null if it is absent or deleted. */
export async function getProject(database, projectId) {
  const row = await database.getFirst(
    `SELECT *, ${PROJECT_SYNC_STATE} AS syncState FROM projects AS project
     WHERE id = ? AND ownerId IS ? AND deleted = 0`,
    [projectId, database.ownerId],
  );
  return row ? decodeRow(row) : null;
}

async function requireProjectSummary(transaction, projectId) {
  const project = await getProjectSummary(transaction, projectId);
  if (project === null) throw new AppError("recordMissing", `no live project has id=${projectId}`);
  return project;
}

/** Like `updateRecord`; a changed `referenceSet` also applies to the defects already recorded. */
export function updateProject(database, projectId, changes, seenValues) {
  return database.write(async (transaction) => {
    const project = await updateRecord(transaction, "projects", projectId, changes, seenValues);
    if (changes.referenceSet) {
      await refreshReferenceFields(transaction, projectId, changes.referenceSet);
    }
    return project;
  });
}

export function changeProjectStatus(database, projectId, status) {
  return database.write(async (transaction) => {
    const project = await requireProjectSummary(transaction, projectId);
    const restriction = getStatusRestriction(status, project);
    if (restriction) {
      throw new AppError(restriction, `status=${status} is not allowed for projectId=${projectId}`);
    }
    return updateRecord(transaction, "projects", projectId, { status });
  });
}

/** Creates a draft with the project's form fields and rooms, without defects or done marks. */
export function duplicateProject(database, projectId, title) {
  return database.write(async (transaction) => {
    await assertProjectWritable(transaction, projectId);
    const project = await requireProjectSummary(transaction, projectId);
    const rooms = await listRoomsByProject(transaction, projectId);
    const copy = await createProject(transaction, { ...pick(project, PROJECT_FORM_FIELDS), title });
    await createRooms(
      transaction,
      copy.id,
      rooms.map((room) => pick(room, DUPLICATED_ROOM_FIELDS)),
    );
    return copy;
  });
}
