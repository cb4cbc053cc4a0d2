import { createApiClient } from "../../api/client";
import { scopeToOwner } from "../../database/connection";
import { activateAccount, detachAccountRows } from "../../database/ownership";
import { readProjectTree } from "../../database/projectTree";
import { listRecords } from "../../database/records";
import { selectRows } from "../../database/rows";
import { storeNumbers } from "../../database/storedNumbers";
import { runSync } from "../../sync/runSync";
import { addPhoto } from "../support/seedProject";
import { PHOTO_PATH, setUpFakeApi } from "../support/servers";
import { readPhoto, removeRecord, setUpSyncedPhones } from "../sync/syncPhones";

const server = setUpFakeApi();

function keepAsOfflineWork({ database }) {
  return database.write((transaction) => detachAccountRows(transaction, database.ownerId));
}

async function activateUser({ database }, userId) {
  await database.write((transaction) => activateAccount(transaction, userId));
  return scopeToOwner(database, userId);
}

async function syncAsAccount(phone, { user, token }) {
  const deviceServices = phone.device.services;
  const database = await activateUser(phone, user.id);
  await runSync({ database, deviceServices, client: createApiClient(deviceServices, { token }) });
  return database;
}

/** `otherPhone` pulls a kept project, while it hides the same ids and one more photo. */
async function pullIdsOfHiddenAccount() {
  const { phone, otherPhone, project, defect } = await setUpSyncedPhones(server);
  const hiddenPhoto = await addPhoto(otherPhone, defect);
  const newAccount = await server.createAccount();
  await keepAsOfflineWork(phone);
  await syncAsAccount(phone, newAccount);
  return {
    otherPhone,
    project,
    hiddenPhoto,
    database: await syncAsAccount(otherPhone, newAccount),
  };
}

test("a project with the ids of a hidden one shows none of the hidden rows", async () => {
  const { database, project } = await pullIdsOfHiddenAccount();

  const { rooms } = await readProjectTree(database, project.id);

  expect(rooms).toMatchObject([{ defects: [{ photos: [] }] }]);
});

test("pulling the ids of a hidden project leaves its unsynced rows intact", async () => {
  const { otherPhone, hiddenPhoto } = await pullIdsOfHiddenAccount();

  await activateUser(otherPhone, otherPhone.database.ownerId);

  expect(await readPhoto(otherPhone, hiddenPhoto)).toEqual(hiddenPhoto);
});

test("a deleted project is not kept for the next account", async () => {
  const { phone, project } = await setUpSyncedPhones(server);
  await storeNumbers(phone.database, project.id);
  await removeRecord(phone, "projects", project);

  await keepAsOfflineWork(phone);

  expect(await selectRows(phone.database, "defects", "TRUE")).toEqual([]);
});

test("a printed number stays reserved in a kept project", async () => {
  const { phone, project, defect } = await setUpSyncedPhones(server);
  await storeNumbers(phone.database, project.id);
  await removeRecord(phone, "defects", defect);

  await keepAsOfflineWork(phone);

  expect(await selectRows(phone.database, "defects", "TRUE")).toMatchObject([{ label: "D-1.1" }]);
});

test("a photo that was never downloaded is not kept as an empty record", async () => {
  server.addFault({ method: "GET", path: PHOTO_PATH, status: 503 });
  const { otherPhone } = await setUpSyncedPhones(server, { photoCount: 1 });

  await keepAsOfflineWork(otherPhone);

  expect(await listRecords(scopeToOwner(otherPhone.database, null), "photos")).toEqual([]);
});
