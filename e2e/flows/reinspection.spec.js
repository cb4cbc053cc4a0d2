import { exportPdf } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/locators";
import { extractPdfText } from "../support/pdf";
import { seedProjects } from "../support/seeds";

const buildRoom = (name, floorText, ceilingText) => ({
  name,
  defects: [
    { categoryId: "floor", text: floorText },
    { categoryId: "ceiling", text: ceilingText },
  ],
});
const PROJECT = {
  title: "Flat 12",
  inspectionDate: "2026-01-09",
  rooms: [buildRoom("Kitchen", "Scratch", "Dent"), buildRoom("Bathroom", "Leak", "Mould")],
};

/** Returns `{ defectText: number }`, pairing each text with the number printed last before it. */
function readDefectNumbers(pdfBytes) {
  const pattern = /(D-\d+\.\d+)(?:(?!D-\d).)*?(Scratch|Dent|Leak|Mould|Uneven plaster)/g;
  const matches = [...extractPdfText(pdfBytes).matchAll(pattern)];
  return Object.fromEntries(matches.map(([, number, text]) => [text, number]));
}

test("every number of the first report means the same defect after edits and a re-inspection", async ({
  launchPhone,
}) => {
  const phone = await launchPhone({
    seed: seedProjects,
    seedArgument: { project: PROJECT },
    isOnline: false,
  });
  const { page } = phone;
  async function pressButtons(...names) {
    for (const name of names) await pressButton(phone, name);
  }
  async function exportDefectNumbers() {
    return readDefectNumbers((await exportPdf(phone)).bytes);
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
