import { startFakeApiServer } from "../../../dev/fakeApi/startFakeApiServer";
import { getRecord, listRecords } from "../../database/records";
import { setVisitResult } from "../../database/visitResults";
import { startVisit } from "../../database/visits";
import { createSyncDevice } from "../support/createSyncDevice";
import { addDefect, seedInspectedFlat } from "../support/seedInspectedFlat";

let server;

beforeAll(async () => {
  server = await startFakeApiServer();
});
afterAll(() => server.stop());

/** Returns two phones that share a project with a disputed defect and an open visit. */
async function startSharedVisit() {
  const account = { apiUrl: server.baseUrl, ...(await server.createAccount()) };
  const firstPhone = await createSyncDevice(account);
  const secondPhone = await createSyncDevice(account);
  const flat = await seedInspectedFlat(firstPhone.database, { Kitchen: [{ status: "disputed" }] });
  const fields = { projectId: flat.project.id, visitDate: "2026-03-09" };
  const visit = await startVisit(firstPhone.database, fields);
  async function syncPhones() {
    for (const phone of [firstPhone, secondPhone, firstPhone]) await phone.sync();
  }
  await syncPhones();
  return { firstPhone, secondPhone, syncPhones, flat, visitId: visit.id };
}

test("correcting a result on another phone restores the disputed status", async () => {
  const { firstPhone, secondPhone, syncPhones, flat, visitId } = await startSharedVisit();
  const key = { visitId, defectId: flat.defects[0].id };
  await setVisitResult(firstPhone.database, key, "fixed");
  await syncPhones();

  await setVisitResult(secondPhone.database, key, "not_fixed");

  const defect = await getRecord(secondPhone.database, "defects", key.defectId);
  expect(defect.status).toBe("disputed");
});

test("two phones that each create a defect's result end with one result", async () => {
  const { firstPhone, secondPhone, syncPhones, flat, visitId } = await startSharedVisit();
  const key = { visitId, defectId: (await addDefect(firstPhone.database, flat.rooms[0])).id };
  await syncPhones();

  await setVisitResult(firstPhone.database, key, "fixed");
  await setVisitResult(secondPhone.database, key, "fixed");
  await syncPhones();

  expect(await listRecords(firstPhone.database, "visitResults", key)).toHaveLength(1);
});
