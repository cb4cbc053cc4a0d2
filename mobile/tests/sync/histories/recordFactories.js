import { createDefect } from "../../../database/defects";
import { deleteQueuedFiles } from "../../../database/fileDeletions";
import { createFloorPlan } from "../../../database/floorPlans";
import { insertRecord } from "../../../database/records";
import { selectRow, updateColumns } from "../../../database/rows";
import { storeNumbers } from "../../../database/storedNumbers";
import { setVisitNote } from "../../../database/visitResults";
import { getOpenVisit, startVisit } from "../../../database/visits";
import { getLocalPath } from "../../../sync/filePaths";
import { addPhoto } from "../../support/seedProject";

const DATE = "2027-01-09";
const DEFECT_FIELDS = { categoryId: "walls", severity: "major" };

const defineInsert =
  (collectionName, typedFieldName, fields) =>
  ({ database }, parent, oracle) =>
    insertRecord(database, collectionName, {
      ...fields,
      projectId: parent?.id,
      [typedFieldName]: oracle.createWord(),
    });

async function addFloorPlan({ device, database }, project) {
  const id = database.createId();
  const localPath = getLocalPath("floorPlans", id);
  device.writeStoredFile(localPath);
  await createFloorPlan(database, { id, projectId: project.id, localPath, width: 8, height: 6 });
  await deleteQueuedFiles(database, device.services.fileStore);
}

async function addDocumentExport({ device, database }, { projectId }) {
  await storeNumbers(database, projectId);
  const { id } = await insertRecord(database, "documentExports", { projectId, type: "report" });
  const filePath = getLocalPath("documentExports", id);
  device.writeStoredFile(filePath, Buffer.from(`%PDF-${id}`));
  await updateColumns(database, "documentExports", [id], { filePath });
}

async function addVisitNote({ database }, defect, oracle) {
  const visit = await getOpenVisit(database, defect.projectId);
  const condition = "defectId = ? AND deleted = 1 AND dirty = 1";
  // The app refuses to edit a result that this phone has just deleted.
  if (!visit || (await selectRow(database, "visitResults", condition, [defect.id]))) return;
  await setVisitNote(database, { visitId: visit.id, defectId: defect.id }, oracle.createWord());
}

/** `(phone, parent, oracle)` for each collection that a user adds to. Conflicts come from the server. */
export const RECORD_FACTORIES = {
  projects: defineInsert("projects", "title", { inspectionDate: DATE }),
  rooms: defineInsert("rooms", "name", { order: 0 }),
  visits: ({ database }, { projectId }) => startVisit(database, { projectId, visitDate: DATE }),
  defects: ({ database }, room, oracle) =>
    createDefect(database, { ...DEFECT_FIELDS, roomId: room.id, text: oracle.createWord() }),
  photos: (phone, defect) => addPhoto(phone, defect),
  visitResults: addVisitNote,
  floorPlans: addFloorPlan,
  meterReadings: defineInsert("meterReadings", "serialNumber", { kind: "gas" }),
  handoverItems: defineInsert("handoverItems", "name", { quantity: 1 }),
  signatures: defineInsert("signatures", "signerName", {
    documentType: "certificate",
    party: "client",
    strokes: [[[0.1, 0.2]]],
    signedAt: `${DATE}T10:00:00.000Z`,
    contentHash: "",
  }),
  documentExports: addDocumentExport,
  savedDefects: defineInsert("savedDefects", "text", DEFECT_FIELDS),
  companyProfiles: defineInsert("companyProfiles", "name"),
};
