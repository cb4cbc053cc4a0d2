import { signDocument } from "../../database/signatures";
import { exportDocument } from "../../documents/exportDocument";
import { createFakeDevice } from "../support/createFakeDevice";
import { createTestDatabase } from "../support/createTestDatabase";
import { getPrintedText } from "./printedText";
import { seedInspection, STROKES } from "./seedInspection";

/** A clock that advances by a second on each reading, so that records have a definite order. */
function createTickingClock() {
  let timeMs = new Date(2027, 0, 9, 12).getTime();
  return () => new Date((timeMs += 1000)).toISOString();
}

/** A project from `seedInspection` on a phone without screens, with shortcuts to its documents. */
export async function createInspection(description) {
  const device = createFakeDevice();
  const database = await createTestDatabase({ device, getNow: createTickingClock() });
  const seeded = await seedInspection(database, device, description);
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
