import { insertRecord, updateRecord } from "../../database/records";
import { storeNumbers } from "../../database/storedNumbers";
import { startVisit } from "../../database/visits";
import { hashValues } from "../../documents/contentHash";
import { readDocumentSource } from "../../documents/documentSource";
import { getSignaturePath } from "../../domain/signatureGeometry";
import { STROKES } from "../support/sampleRecords";
import { addDefect, addPhoto } from "../support/seedProject";
import { createInspection } from "./createInspection";

const editProject =
  (changes) =>
  ({ database, projectId }) =>
    updateRecord(database, "projects", projectId, changes);
const editDefect =
  (changes) =>
  ({ database, defect }) =>
    updateRecord(database, "defects", defect.id, changes);

async function signAndChange(applyChange) {
  const inspection = await createInspection();
  await inspection.signAs("client");
  await applyChange(inspection);
  return readDocumentSource(inspection.database, {
    projectId: inspection.projectId,
    type: "certificate",
  });
}

test.each([
  ["the address", "property", editProject({ address: "9 Alder Wharf" })],
  ["the verdict", "outcome", editProject({ rejected: true })],
  ["the deadline", "handover", editProject({ remedyDeadline: "2027-03-10" })],
  ["a comment", "findings", editDefect({ comment: "Wider at the top" })],
  ["a severity", "findings", editDefect({ severity: "minor" })],
  [
    "a room's done mark",
    "findings",
    ({ database, room }) => updateRecord(database, "rooms", room.id, { done: false }),
  ],
  [
    "the meters",
    "handover",
    ({ database, projectId }) =>
      insertRecord(database, "meterReadings", { projectId, kind: "gas" }),
  ],
])("a change to %s outdates a signature in the section %s", async (_, sectionName, applyChange) => {
  expect(await signAndChange(applyChange)).toMatchObject({
    signatures: [],
    outdatedSignatures: [{ party: "client", changedSections: [sectionName] }],
  });
});

test.each([
  ["storing the numbers", ({ database, projectId }) => storeNumbers(database, projectId)],
  [
    "an export in another language",
    ({ exportParts }) => exportParts("certificate", { language: "ru" }),
  ],
  [
    "another party's signature",
    ({ signAs }) => signAs("inspector", { signerName: "Inspector name" }),
  ],
  ["completing the project", editProject({ status: "completed" })],
  ["a pin, which the certificate does not print", editDefect({ pin: { x: 0.5, y: 0.5 } })],
  [
    "a photo, which the certificate does not print",
    (inspection) => addPhoto(inspection, inspection.defect),
  ],
  [
    "starting a visit",
    ({ database, projectId }) => startVisit(database, { projectId, visitDate: "2027-03-10" }),
  ],
])("a signature stays valid after %s", async (_, applyChange) => {
  const { signatures } = await signAndChange(applyChange);

  expect(signatures.map(({ party }) => party)).toContain("client");
});

test("the hash does not depend on the order of an object's keys", () => {
  expect(hashValues([{ en: "a", ru: "б" }])).toBe(hashValues([{ ru: "б", en: "a" }]));
});

test("a defect added after signing removes the signatures from the next document only", async () => {
  const { database, device, room, exportParts, printHtml, signAs } = await createInspection();
  await signAs("client");
  await signAs("developer");
  const [signedExport] = await exportParts("certificate");
  const signedFile = device.readStoredFile(signedExport.filePath).toString();

  await addDefect({ database }, room, { text: "Loose socket" });

  expect(await printHtml("certificate")).not.toContain(getSignaturePath(STROKES));
  expect(signedFile).toContain(getSignaturePath(STROKES));
  expect(device.readStoredFile(signedExport.filePath).toString()).toBe(signedFile);
});
