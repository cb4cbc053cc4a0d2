import { startFakeApiServer } from "../../../dev/fakeApi/startFakeApiServer";
import { signDocument } from "../../database/signatures";
import { findCurrentExport } from "../../documents/currentExport";
import { readDocumentSource } from "../../documents/documentSource";
import { exportDocument } from "../../documents/exportDocument";
import { createSyncDevices } from "../support/createSyncDevice";
import { seedInspection, STROKES } from "./seedInspection";

let server;
beforeAll(async () => {
  server = await startFakeApiServer();
});
afterAll(() => server.stop());

async function createPhones() {
  const [first, second] = await createSyncDevices(server, 2);
  const { projectId } = await seedInspection(first.database, first.device, {
    areaM2: 64.2,
    defects: [{ measuredValue: 0.318, photoCount: 1 }],
  });
  return { first, second, projectId };
}

test("a signature made on one phone is valid on another", async () => {
  const { first, second, projectId } = await createPhones();
  await signDocument(first.database, {
    projectId,
    documentType: "certificate",
    party: "client",
    strokes: STROKES,
  });

  await first.sync();
  await second.sync();

  const source = await readDocumentSource(second.database, { projectId, type: "certificate" });
  expect(source.signatures).toMatchObject([{ party: "client", strokes: STROKES }]);
});

test("a report exported on one phone is current on another", async () => {
  const { first, second, projectId } = await createPhones();
  const options = { projectId, type: "report", language: "en", signerName: "" };
  const [{ id }] = await exportDocument(first.database, first.device.services, options);

  await first.sync();
  await second.sync();

  expect(await findCurrentExport(second.database, options)).toMatchObject([{ id }]);
});
