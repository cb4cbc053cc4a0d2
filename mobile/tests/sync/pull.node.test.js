import { listRecords, updateRecord } from "../../database/records";
import { readSyncAccount } from "../../database/syncAccounts";
import { createSyncDevices } from "../support/createSyncDevice";
import { seedInspection } from "../support/seedProject";
import { PULL_PATH, setUpFakeApi } from "../support/servers";
import {
  editDefect,
  readDefect,
  readPhoto,
  runDuringRequest,
  setUpSyncedPhones,
  setUpUnsyncedPhones,
  syncInOrder,
} from "./syncPhones";

const server = setUpFakeApi();
const PAGE_SIZE = 500;

test("a pull skips a row that was edited during its request", async () => {
  const { phone, otherPhone, defect } = await setUpSyncedPhones(server);
  await editDefect(otherPhone, defect, { text: "Other phone" });
  await otherPhone.sync();

  await phone.sync({
    intercept: runDuringRequest(PULL_PATH, () => editDefect(phone, defect, { text: "Typed" })),
  });

  expect(await readDefect(phone, defect)).toMatchObject({
    text: "Typed",
    baseRecord: { text: defect.text },
  });
});

test("a pull continues until the last page", async () => {
  const { otherPhone } = await setUpSyncedPhones(server, { defectCount: PAGE_SIZE + 1 });

  expect(await listRecords(otherPhone.database, "defects")).toHaveLength(PAGE_SIZE + 1);
});

test("children that arrive a page before their room get its project", async () => {
  const { phone, otherPhone, project, defect, photo } = await setUpUnsyncedPhones(server, {
    photoCount: 1,
  });
  await phone.sync();
  await seedInspection(phone, { defectCount: PAGE_SIZE });
  await phone.sync();
  await updateRecord(phone.database, "rooms", defect.roomId, { done: true });

  await syncInOrder(phone, otherPhone);

  expect(await readPhoto(otherPhone, photo)).toMatchObject({ projectId: project.id });
});

test("the echo of a push does not count as received", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { photoCount: 1 });

  expect(await phone.sync()).toMatchObject({ sentCount: 4, receivedCount: 0 });
});

test("an unfinished pull does not count as the last sync", async () => {
  const { phone } = await setUpUnsyncedPhones(server);
  server.addFault({ path: PULL_PATH, skipCount: 1, dropConnection: true });

  await expect(phone.sync()).rejects.toMatchObject({ kind: "offline" });

  expect(await readSyncAccount(phone.database)).toMatchObject({ lastSyncedAt: null });
});

test("a sync runs as many SQL statements for 200 defects as for 2", async () => {
  async function countStatements(defectCount) {
    const [phone] = await createSyncDevices(server, 1);
    await seedInspection(phone, { defectCount });
    const spies = ["runAsync", "getAllAsync", "getFirstAsync"].map((methodName) =>
      jest.spyOn(phone.database.connection, methodName),
    );
    await phone.sync();
    return spies.map((spy) => spy.mock.calls.length);
  }

  expect(await countStatements(200)).toEqual(await countStatements(2));
});
