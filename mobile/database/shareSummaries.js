import { MISSING_FILE_COUNT } from "./missingFiles";
import { decodeRow, IS_LIVE } from "./rows";
import { HAS_UNSYNCED_WORK } from "./syncState";

const COUNT_COLUMNS = Object.entries({
  roomCount: "rooms",
  defectCount: "defects",
  photoCount: "photos",
  floorPlanCount: "floorPlans",
  documentCount: "documentExports",
}).map(
  ([columnName, tableName]) =>
    `(SELECT count(*) FROM ${tableName} WHERE projectId = project.id AND ${IS_LIVE})
     AS ${columnName}`,
);

/**
 * Returns a project that is being sent or received, or null if it is deleted. The result has the
 * project's record counts and says what remains to be transferred.
 */
export async function getShareSummary(database, projectId) {
  const row = await database.getFirst(
    `SELECT *, ${COUNT_COLUMNS.join(", ")}, ${MISSING_FILE_COUNT} AS missingFileCount,
       (${HAS_UNSYNCED_WORK}) AS hasUnsyncedWork
     FROM projects AS project WHERE id = ? AND ownerId IS ? AND deleted = 0`,
    [projectId, database.ownerId],
  );
  if (!row) return null;
  return {
    ...decodeRow(row),
    fileCount: row.photoCount + row.floorPlanCount + row.documentCount,
    hasUnsyncedWork: row.hasUnsyncedWork === 1,
    needsSync: row.hasUnsyncedWork === 1 || row.missingFileCount > 0,
    isSourceShareGone: Date.parse(row.sourceShareExpiresAt) <= Date.parse(database.getNow()),
  };
}
