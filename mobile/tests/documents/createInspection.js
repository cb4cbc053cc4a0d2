import { signDocument } from "../../database/signatures";
import { exportDocument } from "../../documents/exportDocument";
import { createIncrementingClock, createTestPhone } from "../support/createTestDatabase";
import { STROKES } from "../support/sampleRecords";
import { seedInspection } from "../support/seedProject";
import { getPrintedText } from "./printedText";

/** A project from `seedInspection` on a phone without screens, with shortcuts to its documents. */
export async function createInspection(description) {
  const phone = await createTestPhone({
    getNow: createIncrementingClock(new Date(2027, 0, 9, 12)),
  });
  const seeded = await seedInspection(phone, { room: { done: true }, ...description });
  const { database, device } = phone;
  const { projectId } = seeded;

  function exportParts(type, options, onProgress) {
    const allOptions = { projectId, type, language: "en", signerName: "", ...options };
    return exportDocument(database, device.services, allOptions, onProgress);
  }

  async function printHtml(type, options) {
    const [{ filePath }] = await exportParts(type, options);
    return device.readStoredFile(filePath).toString();
  }

  return {
    ...seeded,
    device,
    database,
    exportParts,
    printHtml,
    printText: async (type, options) => getPrintedText(await printHtml(type, options)),
    signAs: (party, fields) =>
      signDocument(database, {
        projectId,
        documentType: "certificate",
        party,
        strokes: STROKES,
        ...fields,
      }),
  };
}
