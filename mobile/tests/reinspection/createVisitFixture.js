import { readProjectTree } from "../../database/projectTree";
import { getRecord } from "../../database/records";
import { startVisit } from "../../database/visits";
import { summarizeVisit } from "../../domain/visitSummary";
import { createIncrementingClock, createTestPhone } from "../support/createTestDatabase";
import { addDefect, addPhoto, seedInspection } from "../support/seedProject";

/** A project whose kitchen has one defect with `defectFields`, on a strictly increasing clock. */
export async function createVisitFixture(defectFields = {}) {
  const phone = await createTestPhone({ getNow: createIncrementingClock(new Date(2026, 2, 9, 9)) });
  const { project, room, defect } = await seedInspection(phone, { defects: [defectFields] });
  const { database } = phone;

  return {
    database,
    project,
    defect,
    addDefect: () => addDefect(phone, room),
    addPhoto: () => addPhoto(phone, defect),
    getStatus: async () => (await getRecord(database, "defects", defect.id)).status,
    getSummary: async (visitId) =>
      summarizeVisit(await readProjectTree(database, project.id), visitId),

    /** Returns the key of the defect's result in the new visit. */
    async startVisit() {
      const visit = await startVisit(database, { projectId: project.id, visitDate: "2026-03-09" });
      return { visitId: visit.id, defectId: defect.id };
    },
  };
}
