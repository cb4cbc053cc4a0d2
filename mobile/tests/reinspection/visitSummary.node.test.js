import { omit } from "es-toolkit";

import { insertRecord, updateRecord } from "../../database/records";
import { setVisitNote, setVisitResult } from "../../database/visitResults";
import { finishVisit, getOpenVisit, setDefectStatus } from "../../database/visits";
import { createVisitFixture } from "./createVisitFixture";

async function getOutcomes(fixture, visitId) {
  return (await fixture.getSummary(visitId)).entries.map((entry) => entry.outcome);
}

/** Adds a defect as a device that did not know of the visit would have. */
async function addSyncedDefect(fixture) {
  const defect = await fixture.addDefect();
  return updateRecord(fixture.database, "defects", defect.id, { visitId: null });
}

test.each([
  ["open", ["not_checked"]],
  ["disputed", ["not_checked"]],
  ["fixed", []],
])("a new visit lists a defect that is %s as %j", async (status, expectedOutcomes) => {
  const fixture = await createVisitFixture({ status });

  const { visitId } = await fixture.startVisit();

  expect(await getOutcomes(fixture, visitId)).toEqual(expectedOutcomes);
});

test("a defect recorded during a visit counts as new", async () => {
  const fixture = await createVisitFixture();
  const key = await fixture.startVisit();
  await setVisitResult(fixture.database, key, "fixed");

  await fixture.addDefect();

  const { counts } = await fixture.getSummary(key.visitId);
  expect(counts).toEqual({ fixed: 1, not_fixed: 0, not_checked: 0, new: 1 });
});

test("a defect found and repaired during one visit counts as fixed", async () => {
  const fixture = await createVisitFixture({ status: "fixed" });
  const { visitId } = await fixture.startVisit();
  const newDefect = await fixture.addDefect();

  await setDefectStatus(fixture.database, newDefect.id, "fixed");

  expect(await getOutcomes(fixture, visitId)).toEqual(["fixed"]);
});

test("the next visit checks the new defect and not the fixed one", async () => {
  const fixture = await createVisitFixture();
  const firstKey = await fixture.startVisit();
  await setVisitResult(fixture.database, firstKey, "fixed");
  const newDefect = await fixture.addDefect();
  await finishVisit(fixture.database, firstKey.visitId);

  const { visitId } = await fixture.startVisit();

  const { entries } = await fixture.getSummary(visitId);
  expect(entries).toMatchObject([{ defect: { id: newDefect.id }, outcome: "not_checked" }]);
});

test("an open visit covers a defect that arrives by sync", async () => {
  const fixture = await createVisitFixture({ status: "fixed" });
  const { visitId } = await fixture.startVisit();

  await addSyncedDefect(fixture);

  expect(await getOutcomes(fixture, visitId)).toEqual(["not_checked"]);
});

test("finishing keeps a defect that arrived by sync as not checked", async () => {
  const fixture = await createVisitFixture({ status: "fixed" });
  const { visitId } = await fixture.startVisit();
  await addSyncedDefect(fixture);

  await finishVisit(fixture.database, visitId);

  expect(await getOutcomes(fixture, visitId)).toEqual(["not_checked"]);
});

test("photos are split into before and after", async () => {
  const fixture = await createVisitFixture();
  const beforePhoto = await fixture.addPhoto();
  const { visitId } = await fixture.startVisit();
  const afterPhoto = await fixture.addPhoto();

  const { entries } = await fixture.getSummary(visitId);

  expect(entries).toMatchObject([
    { beforePhotos: [{ id: beforePhoto.id }], afterPhotos: [{ id: afterPhoto.id }] },
  ]);
});

test("a finished visit's summary is unchanged by later edits and visits", async () => {
  const fixture = await createVisitFixture({ status: "disputed" });
  const { database } = fixture;
  const firstKey = await fixture.startVisit();
  await setVisitNote(database, firstKey, "No access");
  await finishVisit(database, firstKey.visitId);
  async function readFindings() {
    const { entries } = await fixture.getSummary(firstKey.visitId);
    return entries.map((entry) => omit(entry, ["defect", "room"]));
  }
  const expectedFindings = await readFindings();

  await setDefectStatus(database, firstKey.defectId, "open");
  await fixture.addDefect();
  await fixture.addPhoto();
  await setVisitResult(database, await fixture.startVisit(), "fixed");
  await fixture.addDefect();
  await fixture.addPhoto();

  expect(await readFindings()).toEqual(expectedFindings);
});

test("a visit started on another device closes the earlier one permanently", async () => {
  const { database, project, startVisit } = await createVisitFixture();
  await startVisit();
  const fields = { projectId: project.id, visitDate: "2026-03-10" };
  const laterVisit = await insertRecord(database, "visits", fields);

  await finishVisit(database, laterVisit.id);

  expect(await getOpenVisit(database, project.id)).toBeNull();
});
