import { exportDocument } from "../../documents/exportDocument";
import { setUpFakeApi } from "../support/servers";
import { setUpSyncedPhones } from "../sync/syncPhones";

const server = setUpFakeApi();

test("two phones that export without a sync in between issue different numbers", async () => {
  const { phone, otherPhone, projectId } = await setUpSyncedPhones(server);
  const options = { projectId, type: "report", language: "en", signerName: "" };

  const [first] = await exportDocument(phone.database, phone.device.services, options);
  const [second] = await exportDocument(otherPhone.database, otherPhone.device.services, options);

  expect(second.documentNumber).not.toBe(first.documentNumber);
});
