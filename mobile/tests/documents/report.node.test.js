import { getCatalogDefect } from "../../catalog/catalogDefects";
import { createFloorPlan } from "../../database/floorPlans";
import { insertRecord, updateRecord } from "../../database/records";
import { createRoom } from "../../database/rooms";
import { buildCatalogDefectFields } from "../../domain/defects";
import { getMarkupPaths } from "../../domain/markupGeometry";
import { createInspection } from "./createInspection";

const UNEVEN_PLASTER = buildCatalogDefectFields(
  getCatalogDefect("walls.uneven_plaster", "en"),
  "RU",
);
const countInlinedImages = (html) => html.split("data:image/jpeg").length - 1;

test("the report counts defects by severity", async () => {
  const severities = ["critical", "minor", "minor"];
  const { printText } = await createInspection({
    defects: severities.map((severity) => ({ severity })),
  });

  expect(await printText("report")).toContain("3 Defects in total 1 Critical 0 Major 2 Minor");
});

test("a row has the defect's number, category, text, location, severity and status", async () => {
  const { printText } = await createInspection({
    defects: [{ comment: "Runs to the ceiling", locationNote: "Above the door" }],
  });

  expect(await printText("report")).toContain(
    "D-1.1 Walls Crack Runs to the ceiling Above the door Major Open",
  );
});

test("a measurement is printed with its result, limit and reference", async () => {
  const { printText } = await createInspection({
    defects: [{ ...UNEVEN_PLASTER, measuredValue: 7 }],
  });

  expect(await printText("report")).toContain(
    `Measured 7 mm · Over the limit Limit: at most 5 mm (over 2 m) · Reference: ${UNEVEN_PLASTER.normRef}`,
  );
});

test("the caveat of a limit is printed with the numbers of its defects", async () => {
  const { printText } = await createInspection({ defects: [UNEVEN_PLASTER, UNEVEN_PLASTER] });

  expect(await printText("report")).toContain(`D-1.1, D-1.2: ${UNEVEN_PLASTER.limitCaveat.en}`);
});

test("the later of two defects with one stored number is printed with its former number", async () => {
  const { printText } = await createInspection({
    defects: [{ label: "D-1.3" }, { label: "D-1.3" }],
  });

  expect(await printText("report")).toContain("D-1.4 formerly D-1.3");
});

test.each([
  [true, "Inspected. No defects found."],
  [false, "Not fully inspected. No defects recorded."],
])("an empty room with done=%s says: %s", async (done, expectedText) => {
  const { database, projectId, printText } = await createInspection();
  await createRoom(database, { projectId, name: "Hall", done });

  expect(await printText("report")).toContain(`2. Hall ${expectedText}`);
});

test("the appendix numbers each photo under its defect", async () => {
  const { printText } = await createInspection({ defects: [{ photoCount: 2 }] });

  expect(await printText("report")).toMatch(
    /Photo appendix.*D-1\.1 Crack Kitchen · photo 1 of 2.*D-1\.1 Crack Kitchen · photo 2 of 2/,
  );
});

test("a photo that is both a thumbnail and in the appendix is inlined once", async () => {
  const { printHtml, photos } = await createInspection({ defects: [{ photoCount: 2 }] });

  const html = await printHtml("report");

  expect(countInlinedImages(html)).toBe(2);
  expect(html).toContain(`<use href="#image-${photos[0].id}"`);
});

test("the short list has a thumbnail of the first photo and no appendix", async () => {
  const { printHtml } = await createInspection({ defects: [{ photoCount: 3 }] });

  const html = await printHtml("report", { includePhotos: false });

  expect(countInlinedImages(html)).toBe(1);
  expect(html).not.toContain("Photo appendix");
});

test("markup is drawn on the thumbnail and in the appendix", async () => {
  const { database, printHtml, photos } = await createInspection({ defects: [{ photoCount: 1 }] });
  const markup = [
    {
      kind: "ellipse",
      color: "red",
      points: [
        [0.2, 0.2],
        [0.6, 0.5],
      ],
    },
  ];
  await updateRecord(database, "photos", photos[0].id, { markup });
  const { d, stroke } = getMarkupPaths(markup, photos[0]).at(-1);

  const html = (await printHtml("report")).replace(/\s+/g, " ");

  expect(html.split(`d="${d}" stroke="${stroke}"`).length - 1).toBe(2);
});

test("a photo without a file is marked in its place", async () => {
  const { device, printText, photos } = await createInspection({ defects: [{ photoCount: 1 }] });
  await device.services.fileStore.deleteFile(photos[0].localPath);

  expect(await printText("report")).toContain("This photo was not on the phone D-1.1 Crack");
});

test("a damaged photo is marked instead of failing the export", async () => {
  const { device, printText, photos } = await createInspection({ defects: [{ photoCount: 1 }] });
  device.writeStoredFile(photos[0].localPath, Buffer.from("not a JPEG"));

  expect(await printText("report")).toContain("This photo was not on the phone");
});

test("the plan page labels each pinned defect", async () => {
  const { database, device, projectId, printText } = await createInspection({
    defects: [{ pin: { x: 0.2, y: 0.3 } }, {}, { pin: { x: 0.7, y: 0.3 } }],
  });
  device.writeStoredFile("images/plan.jpg");
  await createFloorPlan(database, {
    projectId,
    localPath: "images/plan.jpg",
    width: 2000,
    height: 1500,
  });

  expect(await printText("report")).toMatch(/Floor plan No\. \S+ 1\.1 1\.3 /);
});

test("the company is printed in the header", async () => {
  const { database, printText } = await createInspection();
  await insertRecord(database, "companyProfiles", {
    name: "Level & Line",
    contacts: "office@example.com",
    qualification: "Member 0042",
  });

  expect(await printText("report")).toContain("Level & Line office@example.com Member 0042");
});

test("a Russian report translates a catalog defect that was recorded in English", async () => {
  const { printText } = await createInspection({
    defects: [{ ...UNEVEN_PLASTER, measuredValue: 7.5 }],
  });

  expect(await printText("report", { language: "ru" })).toContain(
    "Стены Неровная штукатурка Замер 7,5 мм",
  );
});
