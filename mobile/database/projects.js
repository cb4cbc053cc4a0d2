import { insertRecord } from "./records";
import { decodeRow } from "./rows";
import { PROJECT_SYNC_STATE } from "./syncState";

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
