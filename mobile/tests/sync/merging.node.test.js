import { sumBy } from "es-toolkit";

import { getCatalogDefect } from "../../catalog/catalogDefects";
import { listConflicts, restoreOlderValues } from "../../database/conflicts";
import { createDefect } from "../../database/defects";
import { getProject } from "../../database/projects";
import { getRecord, updateRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { listRefusedRecords } from "../../database/unsyncedWork";
import { buildCatalogDefectFields } from "../../domain/defects";
import { MAX_LENGTHS } from "../../domain/limits";
import { PUSH_PATH, setUpRealServer } from "../support/servers";
import {
  editDefect,
  hasPhotoFile,
  readDefect,
  removeRecord,
  runDuringRequest,
  setUpSyncedPhones,
  syncInOrder,
} from "./syncPhones";

const server = setUpRealServer();

async function setUpConflict() {
  const fixture = await setUpSyncedPhones(server);
  const { phone, otherPhone, defect } = fixture;
  await editDefect(phone, defect, { text: "Older text" });
  await phone.sync();
  await editDefect(otherPhone, defect, { text: "Newer text" });
  await syncInOrder(otherPhone, phone);
  return fixture;
}

/** `phone` holds a defect that only the server finds invalid, and the other phone has edited it. */
async function setUpRefusedDefect() {
  const fixture = await setUpSyncedPhones(server);
  const { phone, otherPhone, defect } = fixture;
  const comment = "x".repeat(MAX_LENGTHS.comment + 1);
  await updateColumns(phone.database, "defects", [defect.id], { comment, dirty: true });
  await editDefect(otherPhone, defect, { locationNote: "By the window" });
  await syncInOrder(otherPhone, phone);
  return fixture;
}

test("of two edits to one text the newer wins and the older goes to the comment", async () => {
  const { phone, defect } = await setUpConflict();

  expect(await readDefect(phone, defect)).toMatchObject({
    text: "Newer text",
    comment: "Older text",
  });
});

test("a project is in conflict until one phone has reviewed it", async () => {
  const { phone, otherPhone, project } = await setUpConflict();
  const readSyncState = async () => (await getProject(otherPhone.database, project.id)).syncState;
  expect(await readSyncState()).toBe("conflict");

  await restoreOlderValues(phone.database, (await listConflicts(phone.database))[0]);
  await syncInOrder(phone, otherPhone);

  expect(await readSyncState()).toBe("synced");
});

test("an unseen edit restores a deleted project with its photo", async () => {
  const { phone, otherPhone, project, defect, photo } = await setUpSyncedPhones(server, {
    photoCount: 1,
  });
  await removeRecord(phone, "projects", project);
  await editDefect(otherPhone, defect, { comment: "Typed" });

  await syncInOrder(phone, otherPhone, phone);

  expect(await hasPhotoFile(phone, photo)).toBe(true);
});

test("a lost text can be reviewed although its project was deleted before the pull", async () => {
  const { phone, otherPhone, project } = await setUpSyncedPhones(server);
  await updateRecord(otherPhone.database, "projects", project.id, { attendees: "Older text" });
  await otherPhone.sync();
  await updateRecord(phone.database, "projects", project.id, { attendees: "Newer text" });
  const deleteProject = () => removeRecord(phone, "projects", project);

  await phone.sync({ intercept: runDuringRequest(PUSH_PATH, deleteProject) });
  await phone.sync();

  expect(await listConflicts(phone.database)).toMatchObject([
    { olderValues: { attendees: "Older text" } },
  ]);
});

test("a stale editor saved during the push after an epoch change loses no text", async () => {
  const { phone, otherPhone, defect } = await setUpSyncedPhones(server);
  await editDefect(otherPhone, defect, { text: "Unseen text" });
  await syncInOrder(otherPhone, phone);
  await server.changeEpoch(phone.database.ownerId);
  const saveEditor = () => editDefect(phone, defect, { text: "Typed" }, { text: defect.text });

  await phone.sync({ intercept: runDuringRequest(PUSH_PATH, saveEditor) });
  await phone.sync();

  expect(await readDefect(phone, defect)).toMatchObject({ text: "Typed", comment: "Unseen text" });
});

test("a comment of the maximum length, in four-byte characters, arrives whole", async () => {
  const { phone, otherPhone, defect } = await setUpSyncedPhones(server);
  const comment = "𝄞".repeat(MAX_LENGTHS.comment);
  await editDefect(phone, defect, { comment });

  await syncInOrder(phone, otherPhone);

  expect(await readDefect(otherPhone, defect)).toMatchObject({ comment });
});

test("a refused record is listed with the server's field and reason", async () => {
  const { phone } = await setUpRefusedDefect();

  expect(await listRefusedRecords(phone.database)).toMatchObject([
    { record: { syncError: { field: "comment", reason: "string_too_long" } } },
  ]);
});

test("a refused record blocks no other", async () => {
  const { phone, otherPhone, project } = await setUpRefusedDefect();
  await updateRecord(phone.database, "projects", project.id, { title: "Flat 14" });

  await syncInOrder(phone, otherPhone);

  expect((await getRecord(otherPhone.database, "projects", project.id)).title).toBe("Flat 14");
});

test("a corrected record receives the edits that its pulls skipped", async () => {
  const { phone, defect } = await setUpRefusedDefect();

  await editDefect(phone, defect, { comment: "Short" });
  await phone.sync();

  expect(await readDefect(phone, defect)).toMatchObject({
    comment: "Short",
    locationNote: "By the window",
  });
});

test("deleting a refused record ends its refusal", async () => {
  const { phone, defect } = await setUpRefusedDefect();

  await removeRecord(phone, "defects", defect);

  expect(await phone.sync()).toMatchObject({ sentCount: 1, refusedCount: 0 });
});

test("editing one 100-character comment costs two requests and under 5 kB of JSON", async () => {
  const { phone, defect } = await setUpSyncedPhones(server, { defectCount: 120 });
  const fields = buildCatalogDefectFields(getCatalogDefect("walls.uneven_plaster", "ru"), "RU");
  const catalogDefect = await createDefect(phone.database, { ...fields, roomId: defect.roomId });
  await phone.sync();
  await editDefect(phone, catalogDefect, { comment: "я".repeat(100) });
  const exchanges = [];

  await phone.sync({
    intercept: async (config, send) => {
      const response = await send();
      exchanges.push(JSON.stringify([config.data, response]));
      return response;
    },
  });

  expect(exchanges).toHaveLength(2);
  expect(sumBy(exchanges, (json) => Buffer.byteLength(json))).toBeLessThan(5000);
});
