import { deleteDocumentExports, listDocumentExports } from "../../database/documentExports";
import { getRecord, updateRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { findCurrentExport } from "../../documents/currentExport";
import { toSafeFileName } from "../../documents/fileName";
import { createInspection } from "./createInspection";

test("an export stores the numbers that it prints", async () => {
  const { database, defect, exportParts } = await createInspection();

  await exportParts("report");

  expect(await getRecord(database, "defects", defect.id)).toMatchObject({ label: "D-1.1" });
});

test("an unchanged document is not printed again", async () => {
  const { device, exportParts } = await createInspection();

  const [firstParts, secondParts] = await Promise.all([
    exportParts("report"),
    exportParts("report"),
  ]);

  expect(secondParts).toEqual(firstParts);
  expect(device.printedHtml).toHaveLength(1);
});

test("a document is printed again once a missing photo has arrived", async () => {
  const { device, photos, exportParts } = await createInspection({ defects: [{ photoCount: 1 }] });
  await device.services.fileStore.deleteFile(photos[0].localPath);
  await exportParts("report");

  device.writeStoredFile(photos[0].localPath);
  await exportParts("report");

  expect(device.printedHtml).toHaveLength(2);
});

test("the number of a deleted document is not used again", async () => {
  const { database, device, exportParts } = await createInspection();
  const [firstExport] = await exportParts("report");
  await deleteDocumentExports(database, device.services.fileStore, [firstExport.id]);

  const [secondExport] = await exportParts("certificate");

  expect(secondExport.documentNumber).toMatch(/^[0-9A-F]{4}-02$/);
});

test("an export is current in any language", async () => {
  const { database, projectId, exportParts } = await createInspection();

  const parts = await exportParts("report", { language: "ru" });

  expect(await findCurrentExport(database, { projectId, type: "report" })).toEqual(parts);
});

test("an export is no longer current after an edit", async () => {
  const { database, projectId, defect, exportParts } = await createInspection();
  await exportParts("report");

  await updateRecord(database, "defects", defect.id, { comment: "Wider at the top" });

  expect(await findCurrentExport(database, { projectId, type: "report" })).toEqual([]);
});

test("a full database leaves neither a file nor a record", async () => {
  const { database, device, projectId, exportParts } = await createInspection();
  const fillDatabase = () => {
    device.isDatabaseFull = true;
  };

  await expect(exportParts("report", {}, fillDatabase)).rejects.toMatchObject({
    code: "storageFull",
  });

  expect(device.listStoredPaths()).toEqual([]);
  expect(await listDocumentExports(database, projectId)).toEqual([]);
});

test("a received project cannot be exported", async () => {
  const { database, projectId, exportParts } = await createInspection();
  await updateColumns(database, "projects", [projectId], { readOnly: true });

  await expect(exportParts("certificate")).rejects.toMatchObject({ code: "readOnly" });
});

test.each([
  ["Flat 12", "en", "Defect report - Flat 12"],
  ['../Кв. 12/3: "Б"', "ru", "Дефектная ведомость - Кв 12 3 Б"],
  ["🏠", "en", "Defect report"],
])("the title %s gives a readable file name", async (title, language, expectedStart) => {
  const { exportParts } = await createInspection({ title });

  const [{ fileName, documentNumber }] = await exportParts("report", { language });

  expect(fileName).toBe(`${expectedStart} - 2027-01-09 - ${documentNumber}.pdf`);
});

test("a long file name is cut to what a file system allows", () => {
  expect(Buffer.byteLength(toSafeFileName("屋".repeat(200), "pdf"))).toBeLessThanOrEqual(255);
});
