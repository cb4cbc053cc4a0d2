import { range } from "es-toolkit";

import { getRecord, listRecords } from "../../database/records";
import { getVisitResult, setVisitNote, setVisitResult } from "../../database/visitResults";
import { deleteVisit, finishVisit, reopenVisit, setDefectStatus } from "../../database/visits";
import { MAX_PHOTOS_PER_DEFECT } from "../../domain/limits";
import { markAsReceived } from "../support/seedProject";
import { createVisitFixture } from "./createVisitFixture";

describe("a result", () => {
  test.each([
    ["open", ["fixed"], "fixed"],
    ["open", ["not_fixed"], "open"],
    ["open", ["fixed", "not_fixed"], "open"],
    ["disputed", ["not_fixed"], "disputed"],
    ["disputed", ["fixed", "not_fixed"], "disputed"],
    ["disputed", ["fixed", "fixed", null], "disputed"],
  ])("takes a defect that is %s through %j to %s", async (status, results, expectedStatus) => {
    const fixture = await createVisitFixture({ status });
    const key = await fixture.startVisit();

    for (const result of results) await setVisitResult(fixture.database, key, result);

    expect(await fixture.getStatus()).toBe(expectedStatus);
  });

  test("restores a dispute that was raised during the visit", async () => {
    const fixture = await createVisitFixture();
    const key = await fixture.startVisit();

    await setDefectStatus(fixture.database, key.defectId, "disputed");
    await setVisitResult(fixture.database, key, "fixed");
    await setVisitResult(fixture.database, key, "not_fixed");

    expect(await fixture.getStatus()).toBe("disputed");
  });

  test("keeps its note when it is cleared", async () => {
    const { database, startVisit } = await createVisitFixture();
    const key = await startVisit();

    await setVisitNote(database, key, "Filled, not painted");
    await setVisitResult(database, key, null);

    expect((await getVisitResult(database, key)).note).toBe("Filled, not painted");
  });

  test.each([
    [["fixed"], "fixed"],
    [["fixed", "open"], "not_fixed"],
    [["disputed"], null],
  ])("follows the statuses %j set on Defect detail to %s", async (statuses, expectedResult) => {
    const { database, startVisit } = await createVisitFixture();
    const key = await startVisit();

    for (const status of statuses) await setDefectStatus(database, key.defectId, status);

    expect((await getVisitResult(database, key)).result).toBe(expectedResult);
  });

  test("cannot be recorded in a received project", async () => {
    const { database, project, startVisit } = await createVisitFixture();
    const key = await startVisit();
    await markAsReceived({ database }, project);

    await expect(setVisitResult(database, key, "fixed")).rejects.toMatchObject({
      code: "readOnly",
    });
  });
});

describe("the photo limit", () => {
  const fillPhotoLimit = (fixture) =>
    Promise.all(range(MAX_PHOTOS_PER_DEFECT).map(() => fixture.addPhoto()));

  test("lets a defect with 10 earlier photos take 10 after-photos", async () => {
    const fixture = await createVisitFixture();
    await fillPhotoLimit(fixture);
    await fixture.startVisit();

    await fillPhotoLimit(fixture);

    expect(await listRecords(fixture.database, "photos")).toHaveLength(20);
  });

  test("refuses an eleventh photo in one visit", async () => {
    const fixture = await createVisitFixture();
    await fixture.startVisit();
    await fillPhotoLimit(fixture);

    await expect(fixture.addPhoto()).rejects.toMatchObject({ code: "photoLimit" });
  });
});

describe("a visit", () => {
  test("is started once by two quick taps", async () => {
    const { database, startVisit } = await createVisitFixture();

    await Promise.all([startVisit(), startVisit()]);

    expect(await listRecords(database, "visits")).toHaveLength(1);
  });

  test("marks its empty results for sync", async () => {
    const { database, startVisit } = await createVisitFixture();

    const key = await startVisit();

    expect(await getVisitResult(database, key)).toMatchObject({ result: null, dirty: true });
  });

  test("cannot be reopened after a later one started", async () => {
    const { database, startVisit } = await createVisitFixture();
    const { visitId } = await startVisit();
    await finishVisit(database, visitId);
    await startVisit();

    await expect(reopenVisit(database, visitId)).rejects.toThrow("has a later visit");
  });

  test("restores the statuses that it changed when it is deleted", async () => {
    const fixture = await createVisitFixture({ status: "disputed" });
    const key = await fixture.startVisit();
    await setVisitResult(fixture.database, key, "fixed");

    await deleteVisit(fixture.database, key.visitId);

    expect(await fixture.getStatus()).toBe("disputed");
  });

  test("leaves its photos in the project when it is deleted", async () => {
    const { database, startVisit, addPhoto } = await createVisitFixture();
    const { visitId } = await startVisit();
    const photo = await addPhoto();

    await deleteVisit(database, visitId);

    expect(await getRecord(database, "photos", photo.id)).not.toBeNull();
  });
});
