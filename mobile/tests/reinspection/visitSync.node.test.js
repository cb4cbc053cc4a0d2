import { getRecord, listRecords } from "../../database/records";
import { setVisitResult } from "../../database/visitResults";
import { startVisit } from "../../database/visits";
import { addDefect } from "../support/seedProject";
import { setUpFakeApi } from "../support/servers";
import { setUpUnsyncedPhones, syncInOrder } from "../sync/syncPhones";

const server = setUpFakeApi();

/** Returns two phones that share a project with a disputed defect and an open visit. */
async function startSharedVisit() {
  const fixture = await setUpUnsyncedPhones(server, { defects: [{ status: "disputed" }] });
  const { phone, otherPhone, projectId } = fixture;
  const visit = await startVisit(phone.database, { projectId, visitDate: "2027-03-10" });
  const syncPhones = () => syncInOrder(phone, otherPhone, phone);
  await syncPhones();
  return { ...fixture, syncPhones, visitId: visit.id };
}

test("correcting a result on another phone restores the disputed status", async () => {
  const { phone, otherPhone, syncPhones, defect, visitId } = await startSharedVisit();
  const key = { visitId, defectId: defect.id };
  await setVisitResult(phone.database, key, "fixed");
  await syncPhones();

  await setVisitResult(otherPhone.database, key, "not_fixed");

  const { status } = await getRecord(otherPhone.database, "defects", key.defectId);
  expect(status).toBe("disputed");
});

test("two phones that each create a defect's result end with one result", async () => {
  const { phone, otherPhone, syncPhones, room, visitId } = await startSharedVisit();
  const key = { visitId, defectId: (await addDefect(phone, room)).id };
  await syncPhones();

  await setVisitResult(phone.database, key, "fixed");
  await setVisitResult(otherPhone.database, key, "fixed");
  await syncPhones();

  expect(await listRecords(phone.database, "visitResults", key)).toHaveLength(1);
});
