import { IS_LIVE, selectRow } from "./rows";

/** Returns the re-inspection in progress, or null. New defects and photos belong to it. */
export function getOpenVisit(database, projectId) {
  return selectRow(
    database,
    "visits",
    `projectId = ? AND completed = 0 AND ${IS_LIVE} ORDER BY createdAt DESC, id`,
    [projectId],
  );
}
