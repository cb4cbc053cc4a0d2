import { range } from "es-toolkit";

import { scopeToOwner } from "../../database/connection";
import { changeProjectStatus, duplicateProject, updateProject } from "../../database/projects";
import { listProjectSummaries, readProjectOverview } from "../../database/projectSummaries";
import { listRecords } from "../../database/records";
import { getDeadlineState } from "../../domain/projectStatus";
import { createTestDatabase } from "../support/createTestDatabase";
import { seedProject } from "../support/seedProject";

const CRITERIA = { filter: "active", searchText: "", limit: 2 };
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe("listProjectSummaries", () => {
  beforeEach(async () => {
    for (const day of range(1, 6)) {
      await seedProject({ database }, { title: `Flat ${day}`, inspectionDate: `2027-01-0${day}` });
    }
  });

  test("returns one page, newest first", async () => {
    expect(await listProjectSummaries(database, CRITERIA)).toMatchObject({
      projects: [{ title: "Flat 5" }, { title: "Flat 4" }],
      hasMore: true,
    });
  });

  test("searches beyond the first page", async () => {
    expect(
      await listProjectSummaries(database, { ...CRITERIA, searchText: "flat 1" }),
    ).toMatchObject({
      projects: [{ title: "Flat 1" }],
      hasMore: false,
    });
  });

  test("hides another owner's projects", async () => {
    expect(await listProjectSummaries(scopeToOwner(database, "other-owner"), CRITERIA)).toEqual({
      projects: [],
      hasMore: false,
      hasAnyProject: false,
    });
  });
});

test("a draft defect counts nowhere", async () => {
  const { project } = await seedProject(
    { database },
    {
      rooms: [{ name: "Kitchen", defects: [{ isDraft: true }] }],
    },
  );

  expect(await readProjectOverview(database, project.id)).toMatchObject({
    project: { defectCount: 0 },
    rooms: [{ defectCount: 0 }],
  });
});

describe("duplicateProject", () => {
  test("copies fields and rooms as a draft without defects, done marks or verdict", async () => {
    const { project } = await seedProject(
      { database },
      {
        address: "8 Alder Wharf",
        rejected: true,
        rooms: [{ name: "Kitchen", zone: "Living area", done: true, number: 3, defects: [{}] }],
      },
    );

    const copy = await duplicateProject(database, project.id, "Flat 13");

    expect(await readProjectOverview(database, copy.id)).toMatchObject({
      project: { title: "Flat 13", address: "8 Alder Wharf", status: "draft", rejected: false },
      rooms: [{ name: "Kitchen", zone: "Living area", done: false, number: null, defectCount: 0 }],
    });
  });

  test("refuses a received project", async () => {
    const { project } = await seedProject({ database }, { columns: { readOnly: true } });

    await expect(duplicateProject(database, project.id, "Copy")).rejects.toMatchObject({
      code: "readOnly",
    });
  });
});

test.each([
  ["completed", [], "completedNeedsRoom"],
  ["draft", [{ name: "Kitchen", defects: [{}] }], "draftHasDefects"],
])("changeProjectStatus refuses %s for rooms %j", async (status, rooms, code) => {
  const { project } = await seedProject({ database }, { rooms });

  await expect(changeProjectStatus(database, project.id, status)).rejects.toMatchObject({ code });
});

test.each([
  [false, 3],
  [true, 9],
])(
  "a new reference set gives a defect with referenceEdited=%s the limit %d",
  async (referenceEdited, limitMax) => {
    const defect = { catalogDefectId: "walls.uneven_plaster", limitMax: 9, referenceEdited };
    const { project } = await seedProject(
      { database },
      { rooms: [{ name: "Kitchen", defects: [defect] }] },
    );

    await updateProject(database, project.id, { referenceSet: "UK" });

    expect(await listRecords(database, "defects")).toMatchObject([{ limitMax }]);
  },
);

test.each([
  ["2027-03-10", 0, "due"],
  ["2027-03-11", 0, "overdue"],
  ["2027-03-11", 2, null],
])("on %s with %d of 2 fixed, a deadline of 10 March is %s", (today, fixedCount, expectedState) => {
  const project = { remedyDeadline: "2027-03-10", defectCount: 2, fixedCount };

  expect(getDeadlineState(project, today)).toBe(expectedState);
});
