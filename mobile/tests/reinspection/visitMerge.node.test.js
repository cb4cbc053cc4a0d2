import { getVisitResult, setVisitResult } from "../../database/visitResults";
import { finishVisit, startVisit } from "../../database/visits";
import { addDefect } from "../support/seedProject";
import { setUpRealServer } from "../support/servers";
import { setUpSyncedPhones, syncInOrder } from "../sync/syncPhones";

const server = setUpRealServer();

test("finishing a visit keeps a result that another phone recorded meanwhile", async () => {
  const { phone, otherPhone, projectId, room } = await setUpSyncedPhones(server);
  const visit = await startVisit(phone.database, {
    projectId,
    visitDate: "2027-03-10",
  });
  const lateDefect = await addDefect(otherPhone, room);
  await syncInOrder(phone, otherPhone, phone);
  const key = { visitId: visit.id, defectId: lateDefect.id };

  await setVisitResult(otherPhone.database, key, "fixed");
  await finishVisit(phone.database, visit.id);
  await syncInOrder(otherPhone, phone);

  expect(await getVisitResult(phone.database, key)).toMatchObject({ result: "fixed" });
});
