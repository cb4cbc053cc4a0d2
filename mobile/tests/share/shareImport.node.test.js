import { randomUUID } from "node:crypto";

import { createApiClient } from "../../api/client";
import { fetchSnapshot } from "../../api/shares";
import { deleteRecord } from "../../database/deletion";
import { listDocumentExports } from "../../database/documentExports";
import { duplicateProject } from "../../database/projects";
import { readProjectTree } from "../../database/projectTree";
import { listRecords, updateRecord } from "../../database/records";
import { getShareSummary } from "../../database/shareSummaries";
import { countUnsyncedRecords } from "../../database/unsyncedWork";
import { setVisitResult } from "../../database/visitResults";
import { startVisit } from "../../database/visits";
import { importShare } from "../../sync/shareImport";
import { copySnapshot } from "../../sync/shareSnapshot";
import { createSyncDevices } from "../support/createSyncDevice";
import { addDefect, addFloorPlan, addPhoto } from "../support/seedProject";
import { setUpFakeApi } from "../support/servers";
import { createSender } from "./createSender";

const server = setUpFakeApi();
let sender;
let recipient;

beforeEach(async () => {
  sender = await createSender(server);
  [recipient] = await createSyncDevices(server, 1);
});

const receiveShare = (share, { database, device } = recipient) =>
  importShare(database, device.services, share.id);

async function readFiles({ database, device }, projectId) {
  const { rooms, floorPlan } = await readProjectTree(database, projectId);
  const [documentExport] = await listDocumentExports(database, projectId);
  const [photo] = rooms[0].defects[0].photos;
  return [photo.localPath, floorPlan.localPath, documentExport.filePath].map(device.readStoredFile);
}

async function listDefectLabels({ database }, projectId) {
  const { rooms } = await readProjectTree(database, projectId);
  return rooms.flatMap((room) => room.defects.map(({ label, text }) => `${label} ${text}`));
}

test("the copy has the sender's photo, plan and PDF, byte for byte", async () => {
  await addFloorPlan(sender, sender.project);
  await sender.exportDocument("certificate");

  const projectId = await receiveShare(await sender.syncAndShare());

  expect(await readFiles(recipient, projectId)).toEqual(await readFiles(sender, sender.project.id));
});

test("defects created in the same millisecond keep the sender's numbers", async () => {
  for (const text of "ABCDEFGH") {
    await addDefect(sender, sender.rooms[1], { text, createdAt: "2026-01-09T10:00:00Z" });
  }
  const expectedLabels = await listDefectLabels(sender, sender.project.id);

  const projectId = await receiveShare(await sender.syncAndShare());

  expect(await listDefectLabels(recipient, projectId)).toEqual(expectedLabels);
});

test("results, new defects and photos of a visit refer to the copy's visit", async () => {
  const { database, project, rooms, defects } = sender;
  const visit = await startVisit(database, { projectId: project.id, visitDate: "2026-03-10" });
  await setVisitResult(database, { visitId: visit.id, defectId: defects[0].id }, "fixed");
  await addPhoto(sender, await addDefect(sender, rooms[1]));

  const projectId = await receiveShare(await sender.syncAndShare());

  const tree = await readProjectTree(recipient.database, projectId);
  const newDefect = tree.rooms[1].defects[1];
  const records = [tree.rooms[0].defects[0].visitResults[0], newDefect, newDefect.photos[0]];
  expect(records.map((record) => record.visitId)).toEqual(Array(3).fill(tree.visits[0].id));
  expect(tree.visits[0].id).not.toBe(visit.id);
});

test("the recipient's sync sends nothing of the copy", async () => {
  await receiveShare(await sender.syncAndShare());

  expect(await countUnsyncedRecords(recipient.database)).toBe(0);
  expect(await recipient.sync()).toMatchObject({ sentCount: 0, uploads: { totalCount: 0 } });
});

test.each([
  ["edited", (database, id) => updateRecord(database, "projects", id, { title: "Mine" })],
  ["duplicated", (database, id) => duplicateProject(database, id, "Mine")],
])("the copy cannot be %s", async (_description, changeProject) => {
  const projectId = await receiveShare(await sender.syncAndShare());

  await expect(changeProject(recipient.database, projectId)).rejects.toMatchObject({
    code: "readOnly",
  });
});

test("two imports at once make one copy", async () => {
  const share = await sender.syncAndShare();

  await Promise.all([receiveShare(share), receiveShare(share)]);

  expect(await listRecords(recipient.database, "projects")).toHaveLength(1);
});

test("a second import returns the first copy without a connection", async () => {
  const share = await sender.syncAndShare();
  const expectedProjectId = await receiveShare(share);
  recipient.device.setOnline(false);

  expect(await receiveShare(share)).toBe(expectedProjectId);
});

test("importing one's own share leaves the original editable", async () => {
  await receiveShare(await sender.syncAndShare(), sender);

  const defect = await updateRecord(sender.database, "defects", sender.defects[0].id, {
    comment: "Edited",
  });

  expect(defect.comment).toBe("Edited");
});

test("deleting the copy of one's own share keeps the original's files", async () => {
  const share = await sender.syncAndShare();
  const expectedPaths = sender.device.listStoredPaths();
  const projectId = await receiveShare(share, sender);

  await deleteRecord(sender.database, sender.device.services.fileStore, "projects", projectId);

  expect(sender.device.listStoredPaths()).toEqual(expectedPaths);
});

test("a full database stores no part of the project", async () => {
  const share = await sender.syncAndShare();
  recipient.device.isDatabaseFull = true;

  await expect(receiveShare(share)).rejects.toMatchObject({ code: "storageFull" });

  expect(await listRecords(recipient.database, "projects")).toEqual([]);
});

test("a revocation during the download is recorded on the incomplete copy", async () => {
  const share = await sender.syncAndShare();
  server.addFault({ path: /\/photos\//, status: 410 });

  await expect(receiveShare(share)).rejects.toMatchObject({ code: "share:errors.gone" });

  const [project] = await listRecords(recipient.database, "projects");
  expect(await getShareSummary(recipient.database, project.id)).toMatchObject({
    missingFileCount: 1,
    isSourceShareGone: true,
  });
});

describe("a snapshot", () => {
  let snapshot;

  beforeEach(async () => {
    const share = await sender.syncAndShare();
    snapshot = await fetchSnapshot(createApiClient(recipient.device.services), share.id);
  });

  test.each([
    ["an unknown severity", "defects", { severity: "fatal" }],
    ["a path in an id", "photos", { id: "../../account" }],
    ["text in a markup point", "photos", { markup: [{ kind: "arrow", points: ["<script>"] }] }],
    ["a parent outside the snapshot", "defects", { roomId: randomUUID() }],
  ])("with %s is refused", (_description, listName, fields) => {
    Object.assign(snapshot[listName][0], fields);

    expect(() => copySnapshot(snapshot, randomUUID)).toThrow(`=${listName}`);
  });

  test("with a repeated id is refused", () => {
    snapshot.defects[1].id = snapshot.defects[0].id;

    expect(() => copySnapshot(snapshot, randomUUID)).toThrow("repeats a record id");
  });

  test("cannot set a local column", () => {
    snapshot.photos[0].localPath = "images/another-project.jpg";

    const [photo] = copySnapshot(snapshot, randomUUID).collections.photos;

    expect(photo).not.toHaveProperty("localPath");
  });
});
