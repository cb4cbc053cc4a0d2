import { COLLECTION_NAMES, COLLECTIONS, FILE_COLLECTION_NAMES } from "./collections";
import { IS_LIVE } from "./rows";

/** SQL condition for the rows whose file is on this phone but not on the server. */
export function getAwaitsUploadCondition(collectionName) {
  const { pathColumn } = COLLECTIONS[collectionName];
  return `remotePath IS NULL AND ${pathColumn} IS NOT NULL AND ${IS_LIVE}`;
}

function buildExistsCondition(tableName, condition) {
  return `EXISTS (SELECT 1 FROM ${tableName}
    WHERE ownerId IS project.ownerId AND projectId = project.id AND ${condition})`;
}

/** SQL condition: the row aliased `project` has an edit or a file that the server lacks. */
export const HAS_UNSYNCED_WORK = [
  ...COLLECTION_NAMES.map((name) => buildExistsCondition(name, "dirty = 1")),
  ...FILE_COLLECTION_NAMES.map((name) =>
    buildExistsCondition(name, getAwaitsUploadCondition(name)),
  ),
].join(" OR ");

/** SQL expression for the `syncState` of the row aliased `project`, derived from its descendants. */
export const PROJECT_SYNC_STATE = `CASE
  WHEN project.wasSent = 0 THEN 'local'
  WHEN ${buildExistsCondition("conflicts", `resolved = 0 AND ${IS_LIVE}`)} THEN 'conflict'
  WHEN ${HAS_UNSYNCED_WORK} THEN 'dirty'
  ELSE 'synced'
END`;
