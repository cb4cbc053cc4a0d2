import { startFakeApiServer } from "../../../dev/fakeApi/startFakeApiServer";
import { startTestServer } from "../../../dev/server/testServer";
import { getRecord, listRecords, updateRecord } from "../../database/records";
import { deleteRecord } from "../../database/deletion";
import { savePhoto } from "../../media/capture";
import { seedProject } from "../projects/seedProject";
import { createSyncDevices } from "../support/createSyncDevice";

// A `phone` is any `{ device, database }`, such as the result of createSyncDevice.

export const PUSH_PATH = /^\/sync\/push/;
export const PULL_PATH = /^\/sync\/pull/;
export const PHOTO_PATH = /^\/photos\//;
export const SERVER_START_TIMEOUT_MS = 180_000;

/** Returns an object that is a new API stand-in during each test. */
export function setUpFakeApi() {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startFakeApiServer());
  });
  afterEach(() => server.stop());
  return server;
}

/** Returns an object that is one real server during all tests of the enclosing block. */
export function setUpRealServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => server.stop());
  return server;
}

export function addPhoto({ device, database }, defect) {
  return savePhoto(database, device.services, device.createCapture().uri, { defectId: defect.id });
}

/** Creates "Flat 12" with a kitchen and its defects, the first of which gets the photos. */
export async function addInspection(phone, { defectCount = 1, photoCount = 0, ...fields } = {}) {
  const rooms = [{ name: "Kitchen", defects: Array(defectCount).fill({}) }];
  const project = await seedProject(phone.database, { ...fields, rooms });
  const [defect] = await listRecords(phone.database, "defects", { projectId: project.id });
  const photos = [];
  while (photos.length < photoCount) photos.push(await addPhoto(phone, defect));
  return { project, defect, photos, photo: photos[0] };
}

/** Two phones of one account. `phone` holds an inspection that it has not synced. */
export async function setUpUnsyncedPhones(server, options) {
  const [phone, otherPhone] = await createSyncDevices(server, 2);
  return { phone, otherPhone, ...(await addInspection(phone, options)) };
}

/** Two phones of one account that hold the same synced inspection. */
export async function setUpSyncedPhones(server, options) {
  const fixture = await setUpUnsyncedPhones(server, options);
  await syncInOrder(fixture.phone, fixture.otherPhone);
  return fixture;
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

export function editDefect({ database }, defect, changes, seenValues) {
  return updateRecord(database, "defects", defect.id, changes, seenValues);
}

export function removeRecord({ device, database }, collectionName, { id }) {
  return deleteRecord(database, device.services.fileStore, collectionName, id);
}

export const readDefect = ({ database }, { id }) => getRecord(database, "defects", id);
export const readPhoto = ({ database }, { id }) => getRecord(database, "photos", id);

export async function hasPhotoFile(phone, photo) {
  return phone.device.listStoredPaths().includes((await readPhoto(phone, photo))?.localPath);
}

/** Returns an `intercept` that runs `action` while the first request for `path` is in flight. */
export function runDuringRequest(path, action) {
  let hasRun = false;
  return async (config, send) => {
    const response = await send();
    if (!hasRun && path.test(config.url)) {
      hasRun = true;
      await action();
    }
    return response;
  };
}

export function listPushedBatches(server) {
  return server.requests.filter(({ path }) => PUSH_PATH.test(path)).map(({ body }) => body);
}
