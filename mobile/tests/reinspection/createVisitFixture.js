import { readProjectTree } from "../../database/projectTree";
import { getRecord } from "../../database/records";
import { startVisit } from "../../database/visits";
import { summarizeVisit } from "../../domain/visitSummary";
import { createFakeDevice } from "../support/createFakeDevice";
import { createTestDatabase } from "../support/createTestDatabase";
import { addDefect, addPhoto, seedInspectedFlat } from "../support/seedInspectedFlat";

/** A project whose kitchen has one defect with `defectFields`, on a strictly increasing clock. */
export async function createVisitFixture(defectFields = {}) {
  let elapsedSeconds = 0;
  const getNow = () => new Date(Date.UTC(2026, 2, 9, 9, 0, elapsedSeconds++)).toISOString();
  const device = createFakeDevice();
  const database = await createTestDatabase({ device, getNow });
  const flat = await seedInspectedFlat(database, { Kitchen: [defectFields] });
  const { project } = flat;
  const [defect] = flat.defects;

  return {
    database,
    project,
    defect,
    addDefect: () => addDefect(database, flat.rooms[0]),
    addPhoto: () => addPhoto(database, device, defect),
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
