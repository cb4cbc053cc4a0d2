import { groupBy } from "es-toolkit";

import { sortRooms } from "../domain/roomOrder";
import { countOutcomes, getOutcome } from "../domain/visitSummary";
import { getRecord, listRecords } from "./records";
import { getVisit } from "./visits";

/** Counts the defects per room and outcome in SQL, so that no defect row is transferred. */
async function listOutcomeGroups(reader, visit) {
  const groups = await reader.getAll(
    `SELECT defect.roomId, defect.status, defect.visitId, visitResult.result,
       visitResult.defectId IS NOT NULL AS hasResult, count(*) AS defectCount
     FROM defects AS defect
     LEFT JOIN visitResults AS visitResult
       ON visitResult.defectId = defect.id AND visitResult.visitId = ? AND visitResult.deleted = 0
     WHERE defect.projectId = ? AND defect.deleted = 0 AND defect.isDraft = 0
     GROUP BY defect.roomId, defect.status, defect.visitId, visitResult.result, hasResult`,
    [visit.id, visit.projectId],
  );
  return groups.map(({ roomId, status, visitId, result, hasResult, defectCount }) => ({
    roomId,
    defectCount,
    outcome: getOutcome(visit, { status, visitId }, hasResult ? { result } : null),
  }));
}

/** Reads `{ project, visit, counts, rooms }`, or null. Each room has its own outcome `counts`. */
export function readVisitProgress(database, visitId) {
  return database.read(async (reader) => {
    const visit = await getVisit(reader, visitId);
    const project = visit && (await getRecord(reader, "projects", visit.projectId));
    if (project === null) return null;
    const rooms = sortRooms(await listRecords(reader, "rooms", { projectId: project.id }));
    const groups = await listOutcomeGroups(reader, visit);
    const groupsByRoomId = groupBy(groups, (group) => group.roomId);
    return {
      project,
      visit,
      counts: countOutcomes(groups),
      rooms: rooms.map((room) => ({
        ...room,
        counts: countOutcomes(groupsByRoomId[room.id] ?? []),
      })),
    };
  });
}
