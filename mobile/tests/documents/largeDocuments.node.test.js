import { range } from "es-toolkit";

import { createPhoto } from "../../database/photos";
import { updateColumns } from "../../database/rows";
import { startVisit } from "../../database/visits";
import { layOutOpening, renderPart } from "../../documents/documentLayout";
import { readDocumentSource } from "../../documents/documentSource";
import { buildJpeg } from "../support/jpeg";
import { createInspection } from "./createInspection";

const DEFECT_COUNT = 1200;
const PHOTO_COUNT = 1500;
const PREVIEW_BYTE_COUNT = 60_000;
// Chromium's kMaxLengthOfDataURLString.
const MAX_DATA_URL_LENGTH = 20 * 1024 * 1024;
const MAX_HTML_BYTES = (MAX_DATA_URL_LENGTH * 3) / 4;

let inspection;
let visitId;

beforeAll(async () => {
  inspection = await createInspection({
    defects: Array(DEFECT_COUNT).fill({ text: "Щ".repeat(300) }),
  });
  const { database, device, defects, projectId } = inspection;
  const localPath = "images/shared.jpg";
  device.writeStoredFile(localPath, Buffer.concat([buildJpeg()], PREVIEW_BYTE_COUNT));
  for (const index of range(PHOTO_COUNT)) {
    const fields = { localPath, width: 2000, height: 1500, takenAt: database.getNow() };
    const photo = await createPhoto(database, {
      ...fields,
      defectId: defects[index % DEFECT_COUNT].id,
    });
    await updateColumns(database, "photos", [photo.id], { previewPath: localPath });
  }
  visitId = (await startVisit(database, { projectId, visitDate: "2027-03-10" })).id;
});

afterEach(() => jest.restoreAllMocks());

/** Exports a document and returns, for each print call, what was read for it and what it got. */
async function recordPrintCalls(type) {
  const { printer, fileStore } = inspection.device.services;
  const { printToPdf } = printer;
  const readBase64 = jest.spyOn(fileStore, "readBase64");
  const printCalls = [];
  printer.printToPdf = (html) => {
    printCalls.push({
      byteCount: Buffer.byteLength(html),
      photoIds: Array.from(
        html.matchAll(/<figure[^>]*>\s*<svg[^>]*>\s*<image\s+id="([^"]+)"/g),
        ([, id]) => id,
      ),
      readCount: readBase64.mock.calls.length,
    });
    readBase64.mockClear();
    return printToPdf("");
  };
  const parts = await inspection.exportParts(type, { visitId: type === "report" ? null : visitId });
  printer.printToPdf = printToPdf;
  return { parts, printCalls };
}

describe.each(["report", "reinspection"])("a %s with 1,500 photos", (type) => {
  let parts;
  let printCalls;
  beforeAll(async () => {
    ({ parts, printCalls } = await recordPrintCalls(type));
  });

  test("gives no print call more HTML than Android's WebView loads", () => {
    expect(Math.max(...printCalls.map((call) => call.byteCount))).toBeLessThan(MAX_HTML_BYTES);
  });

  test("leaves out no photo", () => {
    expect(new Set(printCalls.flatMap((call) => call.photoIds)).size).toBe(PHOTO_COUNT);
  });

  test("reads only the photos of the part being printed", () => {
    expect(printCalls.map((call) => call.readCount)).toEqual(
      printCalls.map((call) => call.photoIds.length),
    );
  });

  test("is kept as one record per part, under one number", () => {
    const { documentNumber, createdAt } = parts[0];
    const partCount = printCalls.length;

    expect(parts).toMatchObject(
      range(partCount).map((index) => ({
        documentNumber,
        createdAt,
        partCount,
        partNumber: index + 1,
      })),
    );
  });
});

test("the inline preview of that project stays under 50 kB", async () => {
  const { database, device, projectId } = inspection;
  const source = await readDocumentSource(database, { projectId, type: "report" });

  const layout = await layOutOpening(database, device.services, source, { language: "en" });

  expect(Buffer.byteLength(await renderPart(device.services, layout, 1))).toBeLessThan(50_000);
});
