import { getProject } from "../../database/projects";
import { insertRecord, listRecords } from "../../database/records";
import { countUnsyncedRecords, listRefusedRecords } from "../../database/unsyncedWork";
import { MAX_LOGO_BASE64_LENGTH } from "../../domain/limits";
import { createSyncDevices } from "../support/createSyncDevice";
import { addPhoto } from "../support/seedProject";
import { listPushedBatches, PUSH_PATH, setUpFakeApi } from "../support/servers";
import {
  editDefect,
  readDefect,
  removeRecord,
  runDuringRequest,
  setUpSyncedPhones,
  setUpUnsyncedPhones,
} from "./syncPhones";

const server = setUpFakeApi();

function listPushedCollections() {
  return listPushedBatches(server).map(({ batchId, cursor, ...lists }) => Object.keys(lists));
}

test("an acknowledged row is clean and based on what was sent", async () => {
  const { phone, defect } = await setUpUnsyncedPhones(server);

  await phone.sync();

  expect(await readDefect(phone, defect)).toMatchObject({
    dirty: false,
    baseRecord: listPushedBatches(server)[0].defects[0].record,
  });
});

test("a project is dirty while one of its defects is", async () => {
  const { phone, project, defect } = await setUpSyncedPhones(server);

  await editDefect(phone, defect, { comment: "Above the door" });

  expect(await getProject(phone.database, project.id)).toMatchObject({ syncState: "dirty" });
});

test("a batch without a response is resent unchanged before a later edit", async () => {
  const { phone, defect } = await setUpUnsyncedPhones(server);
  server.addFault({ path: PUSH_PATH, count: 1, dropResponse: true });
  await expect(phone.sync()).rejects.toMatchObject({ kind: "offline" });
  await editDefect(phone, defect, { comment: "Typed later" });

  await phone.sync();

  const [lostBatch, resentBatch, nextBatch] = listPushedBatches(server);
  expect(resentBatch).toEqual(lostBatch);
  expect(nextBatch.defects).toMatchObject([
    { record: { comment: "Typed later" }, baseRecord: lostBatch.defects[0].record },
  ]);
});

test("a row edited during its push stays dirty", async () => {
  const { phone, defect } = await setUpUnsyncedPhones(server);

  await phone.sync({
    intercept: runDuringRequest(PUSH_PATH, () => editDefect(phone, defect, { comment: "Typed" })),
  });

  expect(await readDefect(phone, defect)).toMatchObject({ dirty: true, comment: "Typed" });
});

test("the value that an editor showed stays the base after an acknowledgement", async () => {
  const { phone, defect } = await setUpSyncedPhones(server);
  await editDefect(phone, defect, { severity: "minor" });
  const typeOverStaleText = () => editDefect(phone, defect, { text: "Typed" }, { text: "Stale" });

  await phone.sync({ intercept: runDuringRequest(PUSH_PATH, typeOverStaleText) });

  const { baseRecord } = await readDefect(phone, defect);
  expect(baseRecord).toMatchObject({ text: "Stale", severity: "minor" });
});

test("a record deleted during its first push is deleted on the other phone too", async () => {
  const { phone, otherPhone, defect } = await setUpUnsyncedPhones(server);
  await phone.sync({
    intercept: runDuringRequest(PUSH_PATH, () => removeRecord(phone, "defects", defect)),
  });

  await phone.sync();
  await otherPhone.sync();

  expect(await listRecords(otherPhone.database, "defects")).toEqual([]);
});

test("parents go in an earlier batch than their children", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { defectCount: 300, photoCount: 1 });

  await phone.sync();

  expect(listPushedCollections()).toEqual([
    ["projects", "rooms", "defects"],
    ["defects", "photos"],
  ]);
});

test("tombstones go in an earlier batch than their parents", async () => {
  const { phone, project } = await setUpSyncedPhones(server, { defectCount: 150, photoCount: 1 });
  await removeRecord(phone, "projects", project);
  server.requests.length = 0;

  await phone.sync();

  expect(listPushedCollections()).toEqual([
    ["photos", "defects"],
    ["defects", "rooms", "projects"],
  ]);
});

test.each([
  [500, [500]],
  [501, [500, 1]],
])("%i small records go in batches of %j", async (recordCount, expectedSizes) => {
  const [phone] = await createSyncDevices(server, 1);
  const fields = { categoryId: "walls", text: "Chip", severity: "minor" };
  for (let index = 0; index < recordCount; index += 1) {
    await insertRecord(phone.database, "savedDefects", fields);
  }

  await phone.sync();

  const sizes = listPushedBatches(server).map((batch) => batch.savedDefects.length);
  expect(sizes).toEqual(expectedSizes);
});

test("a record larger than a batch is sent on its own", async () => {
  const { phone } = await setUpUnsyncedPhones(server);
  await insertRecord(phone.database, "companyProfiles", {
    logo: "A".repeat(MAX_LOGO_BASE64_LENGTH),
  });

  await phone.sync();

  expect(listPushedCollections()).toEqual([["projects", "rooms", "defects"], ["companyProfiles"]]);
});

test("a batch refused as too large is sent in smaller ones", async () => {
  const { phone } = await setUpUnsyncedPhones(server);
  server.addFault({ path: PUSH_PATH, count: 1, status: 413 });

  await phone.sync();

  expect(listPushedCollections().slice(1)).toEqual([["projects", "rooms"], ["defects"]]);
});

test("a single record that is too large is refused, and the sync ends", async () => {
  const { phone, defect } = await setUpSyncedPhones(server);
  await editDefect(phone, defect, { comment: "Typed" });
  server.addFault({ path: PUSH_PATH, status: 413 });

  await phone.sync();

  expect(await listRefusedRecords(phone.database)).toMatchObject([
    { record: { id: defect.id, syncError: { reason: "body_too_large" } } },
  ]);
});

test("a 422 that names no record fails the sync and keeps the rows dirty", async () => {
  const { phone } = await setUpUnsyncedPhones(server);
  server.addFault({ path: PUSH_PATH, status: 422 });

  await expect(phone.sync()).rejects.toMatchObject({ kind: "refused" });

  expect(await countUnsyncedRecords(phone.database)).toBe(3);
});

test("a draft and its photo are not sent", async () => {
  const { phone, defect } = await setUpSyncedPhones(server);
  const fields = { roomId: defect.roomId, categoryId: "walls", severity: "minor", isDraft: true };
  await addPhoto(phone, await insertRecord(phone.database, "defects", fields));

  expect(await phone.sync()).toMatchObject({ sentCount: 0, uploads: { totalCount: 0 } });
});
