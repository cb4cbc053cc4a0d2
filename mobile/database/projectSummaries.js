import { matchesSearch } from "../utils/text";
import { MISSING_FILE_COUNT } from "./missingFiles";
import { decodeRow, IS_LIVE } from "./rows";
import { PROJECT_SYNC_STATE } from "./syncState";

const FILTER_CONDITIONS = {
  active: "(status != 'archived' OR readOnly = 1)",
  received: "readOnly = 1",
  archived: "status = 'archived' AND readOnly = 0",
};
const NEWEST_FIRST = "ORDER BY inspectionDate DESC, rowid DESC";

function buildCount(tableName, condition = "TRUE") {
  return `(SELECT count(*) FROM ${tableName}
    WHERE projectId = project.id AND ${IS_LIVE} AND ${condition})`;
}

async function selectSummaries(reader, projectIds) {
  const rows = await reader.getAll(
    `SELECT project.*, ${PROJECT_SYNC_STATE} AS syncState,
       CASE readOnly WHEN 1 THEN ${MISSING_FILE_COUNT} ELSE 0 END AS missingImportFileCount,
       ${buildCount("rooms")} AS roomCount,
       ${buildCount("rooms", "done = 1")} AS doneRoomCount,
       ${buildCount("defects")} AS defectCount,
       ${buildCount("defects", "severity = 'critical'")} AS criticalCount,
       ${buildCount("defects", "severity = 'major'")} AS majorCount,
       ${buildCount("defects", "severity = 'minor'")} AS minorCount,
       ${buildCount("defects", "status = 'fixed'")} AS fixedCount,
       ${buildCount("visits")} AS visitCount,
       ${buildCount("floorPlans")} AS floorPlanCount
     FROM json_each(?) AS requested CROSS JOIN projects AS project ON project.id = requested.value
     WHERE ownerId IS ? AND deleted = 0
     ORDER BY requested.key`,
    [JSON.stringify(projectIds), reader.ownerId],
  );
  return rows.map(decodeRow);
}

/** Returns the project with its `syncState` and its room and defect counts, or null. */
export async function getProjectSummary(database, projectId) {
  const [summary = null] = await selectSummaries(database, [projectId]);
  return summary;
}

async function selectMatchingIds(reader, { filter, searchText, limit }) {
  // SQLite folds letter case only in ASCII, so a search reads every row and filters here.
  const rowLimit = searchText.trim() === "" ? limit : -1;
  const rows = await reader.getAll(
    `SELECT id, title, address, clientName FROM projects
     WHERE ownerId IS ? AND deleted = 0 AND ${FILTER_CONDITIONS[filter]} ${NEWEST_FIRST} LIMIT ?`,
    [reader.ownerId, rowLimit],
  );
  return rows
    .filter((row) => matchesSearch([row.title, row.address, row.clientName], searchText))
    .slice(0, limit)
    .map((row) => row.id);
}

/**
 * Lists the first `limit` summaries that match `filter` ("active", "received" or "archived") and
 * `searchText`, newest first. `hasAnyProject` ignores both.
 */
export function listProjectSummaries(database, { filter, searchText, limit }) {
  return database.read(async (reader) => {
    const ids = await selectMatchingIds(reader, { filter, searchText, limit: limit + 1 });
    const anyProject = await reader.getFirst(
      "SELECT id FROM projects WHERE ownerId IS ? AND deleted = 0 LIMIT 1",
      [reader.ownerId],
    );
    return {
      projects: await selectSummaries(reader, ids.slice(0, limit)),
      hasMore: ids.length > limit,
      hasAnyProject: Boolean(anyProject),
    };
  });
}

/** Reads `{ project, rooms }`, or null. Each room has `defectCount` and `criticalCount`. */
export function readProjectOverview(database, projectId) {
  return database.read(async (reader) => {
    const project = await getProjectSummary(reader, projectId);
    if (project === null) return null;
    const rows = await reader.getAll(
      `SELECT room.*,
         ${buildCount("defects", "roomId = room.id")} AS defectCount,
         ${buildCount("defects", "roomId = room.id AND severity = 'critical'")} AS criticalCount
       FROM projects AS project JOIN rooms AS room ON room.projectId = project.id
       WHERE project.id = ? AND room.deleted = 0`,
      [projectId],
    );
    return { project, rooms: rows.map(decodeRow) };
  });
}
