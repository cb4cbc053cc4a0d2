import { toSyncRecord } from "../../database/collections";
import { scopeToOwner } from "../../database/connection";
import { deleteRecord } from "../../database/deletion";
import { readDefectTree } from "../../database/projectTree";
import { getRecord, insertRecord, updateRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { storeNumbers } from "../../database/storedNumbers";
import { createFakeDevice } from "../support/createFakeDevice";
import { createTestDatabase } from "../support/createTestDatabase";
import { seedInspection } from "../support/seedProject";

let database;
let fileStore;
let defect;

beforeEach(async () => {
  const device = createFakeDevice();
  fileStore = device.services.fileStore;
  database = await createTestDatabase({ device });
  ({ defect } = await seedInspection({ database }, { defects: [{ comment: "seen" }] }));
});

/** Leaves the row as a pull that brought `values` does. */
async function simulatePull(collectionName, id, values) {
  const row = await getRecord(database, collectionName, id);
  const baseRecord = toSyncRecord(collectionName, { ...row, ...values });
  const columns = { ...values, baseRecord, wasSent: true, dirty: false };
  await updateColumns(database, collectionName, [id], columns);
}

const editDefect = (changes, seenValues) =>
  updateRecord(database, "defects", defect.id, changes, seenValues);

test("an edit marks the row dirty", async () => {
  await simulatePull("defects", defect.id, {});

  expect(await editDefect({ comment: "typed" })).toMatchObject({ dirty: true });
});

test("an edit that changes nothing leaves the row clean", async () => {
  await simulatePull("defects", defect.id, {});

  expect(await editDefect({ comment: " seen " })).toMatchObject({ dirty: false });
});

test("an edit is based on the value that the user saw, not on one pulled meanwhile", async () => {
  await simulatePull("defects", defect.id, { comment: "pulled" });

  const editedDefect = await editDefect({ comment: "typed" }, { comment: "seen" });

  expect(editedDefect.baseRecord.comment).toBe("seen");
});

test("an edit restores a record that a pull deleted, with its ancestors", async () => {
  await simulatePull("defects", defect.id, { deleted: true });
  await simulatePull("rooms", defect.roomId, { deleted: true });

  await editDefect({ comment: "typed" });

  expect(await readDefectTree(database, defect.id)).toMatchObject({ defect: { comment: "typed" } });
});

test("a printed number stays taken after its unsynced defect is deleted", async () => {
  await storeNumbers(database, defect.projectId);
  await deleteRecord(database, fileStore, "defects", defect.id);

  const { id } = await insertRecord(database, "defects", { ...defect, id: database.createId() });

  expect(await readDefectTree(database, id)).toMatchObject({ defect: { label: "D-1.2" } });
});

test("another account cannot read a record", async () => {
  expect(await getRecord(scopeToOwner(database, "other"), "defects", defect.id)).toBeNull();
});

test.each([
  ["an edit", () => editDefect({ comment: "typed" })],
  ["an insert", () => insertRecord(database, "defects", { ...defect, id: database.createId() })],
  ["a delete", () => deleteRecord(database, fileStore, "defects", defect.id)],
])("a read-only project refuses %s", async (_description, writeRecord) => {
  await updateColumns(database, "projects", [defect.projectId], { readOnly: true });

  await expect(writeRecord()).rejects.toMatchObject({ code: "readOnly" });
});
