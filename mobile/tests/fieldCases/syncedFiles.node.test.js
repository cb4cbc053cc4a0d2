import { readSyncAccount } from "../../database/syncAccounts";
import { exportDocument } from "../../documents/exportDocument";
import { seedInspection } from "../support/seedProject";
import { PULL_PATH, setUpFakeApi } from "../support/servers";
import {
  hasPhotoFile,
  readDefect,
  readPhoto,
  runDuringRequest,
  setUpSyncedPhones,
  setUpUnsyncedPhones,
} from "../sync/syncPhones";

const server = setUpFakeApi();

test("a failed photo uploads although no record is dirty", async () => {
  const { phone, photo } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  server.addFault({ method: "PUT", count: 1, dropConnection: true });
  await phone.sync();
  expect(await readPhoto(phone, photo)).toMatchObject({ uploadState: "failed", dirty: false });

  await phone.sync();

  expect(await readPhoto(phone, photo)).toMatchObject({ uploadState: "uploaded" });
});

test("an offline report has the photo that another phone took", async () => {
  const { otherPhone, project, photo } = await setUpSyncedPhones(server, { photoCount: 1 });
  const { database, device } = otherPhone;
  device.setOnline(false);

  await exportDocument(database, device.services, {
    projectId: project.id,
    type: "report",
    language: "en",
    signerName: "",
  });

  const { previewPath } = await readPhoto(otherPhone, photo);
  expect(device.printedHtml[0]).toContain(device.readStoredFile(previewPath).toString("base64"));
});

test("storage that fills up during a pull leaves no cursor past unsaved rows", async () => {
  const { phone, otherPhone } = await setUpSyncedPhones(server);
  const { cursor } = await readSyncAccount(otherPhone.database);
  const { defect } = await seedInspection(phone);
  await phone.sync();
  const fillStorage = () => (otherPhone.device.isDatabaseFull = true);

  const sync = otherPhone.sync({ intercept: runDuringRequest(PULL_PATH, fillStorage) });

  await expect(sync).rejects.toMatchObject({ code: "storageFull" });
  expect(await readSyncAccount(otherPhone.database)).toMatchObject({ cursor });
  expect(await readDefect(otherPhone, defect)).toBeNull();
});

describe("storage that is full during a download", () => {
  let receivingPhone, photo;

  beforeEach(async () => {
    const fixture = await setUpUnsyncedPhones(server, { photoCount: 1 });
    ({ otherPhone: receivingPhone, photo } = fixture);
    await fixture.phone.sync();
    receivingPhone.device.isStorageFull = true;
    await expect(receivingPhone.sync()).rejects.toMatchObject({ code: "storageFull" });
  });

  test("leaves no file and no path to one", async () => {
    expect(receivingPhone.device.listStoredPaths()).toEqual([]);
    expect(await readPhoto(receivingPhone, photo)).toMatchObject({ localPath: null });
  });

  test("does not stop the next sync once space is free", async () => {
    receivingPhone.device.isStorageFull = false;

    await receivingPhone.sync();

    expect(await hasPhotoFile(receivingPhone, photo)).toBe(true);
  });
});
