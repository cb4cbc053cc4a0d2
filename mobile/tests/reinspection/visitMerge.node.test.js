import { createDefect } from "../../database/defects";
import { getVisitResult, setVisitResult } from "../../database/visitResults";
import { finishVisit, startVisit } from "../../database/visits";
import { setUpRealServer, setUpSyncedPhones, syncInOrder } from "../sync/fixtures";

const server = setUpRealServer();

test("finishing a visit keeps a result that another phone recorded meanwhile", async () => {
  const { phone, otherPhone, project, defect } = await setUpSyncedPhones(server);
  const visit = await startVisit(phone.database, {
    projectId: project.id,
    visitDate: "2027-03-10",
  });
  const lateDefect = await createDefect(otherPhone.database, { ...defect, id: undefined });
  await syncInOrder(phone, otherPhone, phone);
  const key = { visitId: visit.id, defectId: lateDefect.id };

  await setVisitResult(otherPhone.database, key, "fixed");
  await finishVisit(phone.database, visit.id);
  await syncInOrder(otherPhone, phone);

  expect(await getVisitResult(phone.database, key)).toMatchObject({ result: "fixed" });
});
