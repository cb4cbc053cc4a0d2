import { deleteRecord } from "../../database/deletion";
import { getRecord, updateRecord } from "../../database/records";
import { createSyncDevices } from "../support/createSyncDevice";
import { seedInspection } from "../support/seedProject";

/** Two phones of one account. `phone` holds an inspection that it has not synced. */
export async function setUpUnsyncedPhones(server, options) {
  const [phone, otherPhone] = await createSyncDevices(server, 2);
  return { phone, otherPhone, ...(await seedInspection(phone, options)) };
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
