import { expect, test } from "../support/fixtures";
import { extractPdfText } from "../support/pdf";

const DEFECT_TEXTS = { Kitchen: ["Scratch", "Dent"], Bathroom: ["Leak", "Mould"] };

async function seedFlat({ database, importModule }, defectTextsByRoom) {
  const { createProject } = await importModule("database/projects");
  const { createRoom } = await importModule("database/rooms");
  const { createDefect } = await importModule("database/defects");
  const project = await createProject(database, { title: "Flat 12", inspectionDate: "2026-01-09" });
  for (const [name, texts] of Object.entries(defectTextsByRoom)) {
    const room = await createRoom(database, { projectId: project.id, name });
    for (const [index, text] of texts.entries()) {
      const categoryId = ["floor", "ceiling"][index];
      await createDefect(database, { roomId: room.id, categoryId, text, severity: "major" });
    }
  }
}

/** Returns `{ defectText: number }`, pairing each text with the number printed last before it. */
function readDefectNumbers(pdfBytes) {
  const pattern = /(D-\d+\.\d+)(?:(?!D-\d).)*?(Scratch|Dent|Leak|Mould|Uneven plaster)/g;
  const matches = [...extractPdfText(pdfBytes).matchAll(pattern)];
  return Object.fromEntries(matches.map(([, number, text]) => [text, number]));
}

test("every number of the first report means the same defect after edits and a re-inspection", async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ seed: seedFlat, seedArgument: DEFECT_TEXTS, isOnline: false });
  const { page } = phone;
  async function pressButtons(...names) {
    for (const name of names) await page.getByRole("button", { name, exact: true }).click();
  }
  async function exportDefectNumbers() {
    await pressButtons("Export PDF");
    return readDefectNumbers((await phone.takeSharedFile()).bytes);
  }

  await pressButtons(/^Flat 12/, "Documents");
  expect(await exportDefectNumbers()).toEqual({
    Scratch: "D-1.1",
    Dent: "D-1.2",
    Leak: "D-2.1",
    Mould: "D-2.2",
  });

  await pressButtons("Back", "Reorder", "Move Bathroom up", "Done");
  await pressButtons(/^All 4/, /^D-1.2/, "Delete defect");
  await phone.answerDialog("Delete");
  await expect(page.getByRole("button", { name: /^D-1.1/ })).toBeVisible();
  await pressButtons("Back", /^Kitchen/);
  await page.getByRole("checkbox", { name: "Uneven plaster" }).click();
  await pressButtons("Back", /^Re-inspection/, "Start re-inspection", "Start");

  await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(/^Bathroom/);
  await page.getByRole("radio", { name: "Fixed: D-2.1", exact: true }).click();
  await pressButtons("Next room");
  await page.getByRole("radio", { name: "Not fixed: D-1.1" }).click();
  await pressButtons("Finish");
  await phone.answerDialog("Finish");
  await pressButtons("Re-inspection report");

  expect(await exportDefectNumbers()).toEqual({
    Scratch: "D-1.1",
    "Uneven plaster": "D-1.3",
    Leak: "D-2.1",
    Mould: "D-2.2",
  });
});
