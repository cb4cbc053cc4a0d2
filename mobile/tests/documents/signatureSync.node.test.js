import { getCatalogDefect } from "../../catalog/catalogDefects";
import { updateRecord } from "../../database/records";
import { signDocument } from "../../database/signatures";
import { startVisit } from "../../database/visits";
import { findCurrentExport } from "../../documents/currentExport";
import { readDocumentSource } from "../../documents/documentSource";
import { exportDocument } from "../../documents/exportDocument";
import { buildCatalogDefectFields } from "../../domain/defects";
import { SIGNABLE_DOCUMENT_TYPES } from "../../domain/enums";
import { createSyncDevices } from "../support/createSyncDevice";
import { STROKES } from "../support/sampleRecords";
import { seedInspection } from "../support/seedProject";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();

/** The project has the values that a server could rewrite: decimals, JSON objects and timestamps. */
async function createPhones() {
  const [first, second] = await createSyncDevices(server, 2);
  const catalogFields = buildCatalogDefectFields(
    getCatalogDefect("walls.uneven_plaster", "en"),
    "RU",
  );
  const { projectId, photos } = await seedInspection(first, {
    areaM2: 64.2,
    defects: [{ ...catalogFields, measuredValue: 0.318, pin: { x: 0.1, y: 1 }, photoCount: 1 }],
  });
  const markup = [{ kind: "freehand", color: "red", points: STROKES[0] }];
  await updateRecord(first.database, "photos", photos[0].id, { markup });
  return { first, second, projectId };
}

test.each(SIGNABLE_DOCUMENT_TYPES)(
  "a %s signed on one phone is signed on another",
  async (type) => {
    const { first, second, projectId } = await createPhones();
    const visit = await startVisit(first.database, { projectId, visitDate: "2027-03-10" });
    const visitId = type === "reinspection" ? visit.id : null;
    const signature = { party: "client", strokes: STROKES };
    await signDocument(first.database, { projectId, documentType: type, visitId, ...signature });

    await first.sync();
    await second.sync();

    const source = await readDocumentSource(second.database, { projectId, type, visitId });
    expect(source.signatures).toMatchObject([signature]);
  },
);

test("a report exported on one phone is current on another", async () => {
  const { first, second, projectId } = await createPhones();
  const options = { projectId, type: "report", language: "en", signerName: "" };
  const [{ id }] = await exportDocument(first.database, first.device.services, options);

  await first.sync();
  await second.sync();

  expect(await findCurrentExport(second.database, options)).toMatchObject([{ id }]);
});
