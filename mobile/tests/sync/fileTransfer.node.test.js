import { addPhoto } from "../support/seedProject";
import { PHOTO_PATH, PULL_PATH, setUpFakeApi } from "../support/servers";
import {
  hasPhotoFile,
  readPhoto,
  removeRecord,
  setUpSyncedPhones,
  setUpUnsyncedPhones,
  syncInOrder,
} from "./syncPhones";

const server = setUpFakeApi();

const countUploadRequests = () => server.requests.filter(({ method }) => method === "PUT").length;

/** The photo's record is on both phones, and its file only on `phone`. */
async function setUpFailedUpload() {
  server.addFault({ method: "PUT", status: 503 });
  return setUpSyncedPhones(server, { photoCount: 1 });
}

test("a photo reaches the other phone byte for byte", async () => {
  const { phone, otherPhone, photo } = await setUpSyncedPhones(server, { photoCount: 1 });

  const { localPath } = await readPhoto(otherPhone, photo);

  expect(otherPhone.device.readStoredFile(localPath)).toEqual(
    phone.device.readStoredFile(photo.localPath),
  );
});

test("a downloaded photo gets its preview", async () => {
  const { otherPhone, photo } = await setUpSyncedPhones(server, { photoCount: 1 });

  const { previewPath } = await readPhoto(otherPhone, photo);

  expect(otherPhone.device.listStoredPaths()).toContain(previewPath);
});

test("a refused upload is marked failed", async () => {
  const { phone, photo } = await setUpFailedUpload();

  expect(await readPhoto(phone, photo)).toMatchObject({ uploadState: "failed", remotePath: null });
});

test("one dropped upload stops no other", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { photoCount: 5 });
  server.addFault({ method: "PUT", count: 1, dropConnection: true });

  expect(await phone.sync()).toMatchObject({ uploads: { doneCount: 4, failedCount: 1 } });
});

test("the remaining uploads are not tried after consecutive connection failures", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { photoCount: 10 });
  server.addFault({ method: "PUT", dropConnection: true });

  expect(await phone.sync()).toMatchObject({ uploads: { failedCount: 10 } });
  expect(countUploadRequests()).toBeLessThan(10);
});

test("an upload whose response was lost is not repeated", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  server.addFault({ method: "PUT", dropResponse: true });

  await syncInOrder(phone, phone);

  expect(countUploadRequests()).toBe(1);
});

test("a 401 during the uploads ends the sync", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  server.addFault({ method: "PUT", status: 401 });

  await expect(phone.sync()).rejects.toMatchObject({ kind: "signInRequired" });
});

test("a file that is missing from the phone is reported as damaged", async () => {
  const { phone, photo } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  await phone.device.services.fileStore.deleteFile(photo.localPath);

  expect(await phone.sync()).toMatchObject({ uploads: { errorCode: "sync:errors.invalidFile" } });
});

test("a failed download is retried by the next sync", async () => {
  server.addFault({ method: "GET", path: PHOTO_PATH, count: 1, status: 503 });
  const { otherPhone, photo } = await setUpSyncedPhones(server, { photoCount: 1 });
  expect(await hasPhotoFile(otherPhone, photo)).toBe(false);

  await otherPhone.sync();

  expect(await hasPhotoFile(otherPhone, photo)).toBe(true);
});

test("a photo deleted during its download leaves no file", async () => {
  const { phone, otherPhone, defect } = await setUpSyncedPhones(server);
  const photo = await addPhoto(phone, defect);
  await phone.sync();
  const { fileStore } = otherPhone.device.services;
  const { downloadFile } = fileStore;
  jest.spyOn(fileStore, "downloadFile").mockImplementation(async (...downloadArguments) => {
    await removeRecord(otherPhone, "photos", photo);
    return downloadFile(...downloadArguments);
  });

  await otherPhone.sync();

  expect(otherPhone.device.listStoredPaths()).toEqual([]);
});

test("a deleted photo's file stays until a pull confirms the delete", async () => {
  const { phone, photo } = await setUpSyncedPhones(server, { photoCount: 1 });
  await removeRecord(phone, "photos", photo);
  server.addFault({ path: PULL_PATH, dropConnection: true });

  await expect(phone.sync()).rejects.toMatchObject({ kind: "offline" });

  expect(phone.device.listStoredPaths()).toContain(photo.localPath);
});

test("a confirmed delete removes the files from both phones", async () => {
  const { phone, otherPhone, project } = await setUpSyncedPhones(server, { photoCount: 1 });
  await removeRecord(phone, "projects", project);

  await syncInOrder(phone, otherPhone);

  expect([...phone.device.listStoredPaths(), ...otherPhone.device.listStoredPaths()]).toEqual([]);
});

test("the only copy of a photo that another phone deleted stays until it is uploaded", async () => {
  const { phone, otherPhone, defect, photo } = await setUpFailedUpload();
  await removeRecord(otherPhone, "defects", defect);
  await syncInOrder(otherPhone, phone, phone);
  expect(phone.device.listStoredPaths()).toContain(photo.localPath);
  server.clearFaults();

  expect(await phone.sync()).toMatchObject({ uploads: { doneCount: 1 } });

  expect(phone.device.listStoredPaths()).toEqual([]);
});

test("a photo that its own phone deleted is never uploaded", async () => {
  const { phone, photo } = await setUpFailedUpload();
  await removeRecord(phone, "photos", photo);

  expect(await phone.sync()).toMatchObject({ uploads: { totalCount: 0 } });

  expect(phone.device.listStoredPaths()).toEqual([]);
});
