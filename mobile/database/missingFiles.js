import { COLLECTIONS, FILE_COLLECTION_NAMES } from "./collections";
import { IS_LIVE } from "./rows";

/** `projectId` is an SQL expression. */
function buildMissingFileQuery(projectId) {
  return FILE_COLLECTION_NAMES.map(
    (name) => `SELECT '${name}' AS collectionName, id, remotePath FROM ${name}
      WHERE projectId = ${projectId} AND ${COLLECTIONS[name].pathColumn} IS NULL AND ${IS_LIVE}`,
  ).join(" UNION ALL ");
}

/** SQL expression that counts the files of the row aliased `project` that this phone lacks. */
export const MISSING_FILE_COUNT = `(SELECT count(*) FROM (${buildMissingFileQuery("project.id")}))`;

/** Lists `{ collectionName, id, remotePath }` for each file that this phone lacks, photos last. */
export function listMissingFiles(database, projectId) {
  return database.getAll(
    `SELECT * FROM (${buildMissingFileQuery("?")}) ORDER BY collectionName = 'photos'`,
    FILE_COLLECTION_NAMES.map(() => projectId),
  );
}
