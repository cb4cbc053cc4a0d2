import { drawSignature, exportPdf, tapButton } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { extractPdfText } from "../support/pdf";

async function seedFlat({ database, importModule }) {
  const { insertRecord } = importModule("database/records");
  const { id: projectId } = await insertRecord(database, "projects", {
    title: "Flat 12",
    inspectionDate: "2027-01-09",
    clientName: "Client name",
    areaM2: 64.2,
  });
  const room = await insertRecord(database, "rooms", { projectId, name: "Kitchen", order: 0 });
  const statuses = {
    "Loose socket": "open",
    "Paint runs": "open",
    "Scratched glass": "disputed",
    "Dented door": "fixed",
  };
  for (const [text, status] of Object.entries(statuses)) {
    await insertRecord(database, "defects", {
      roomId: room.id,
      categoryId: "other",
      severity: "major",
      text,
      status,
    });
  }
}

async function fillHandoverDetails(phone) {
  const { page } = phone;
  await tapButton(page, /^Handover details/);
  await tapButton(page, "Add meter");
  await page.getByRole("radio", { name: "Cold water" }).click();
  await page.getByLabel("Serial number").fill("00417820");
  await page.getByLabel("Reading", { exact: true }).fill("0,318");
  await tapButton(page, "Save");
  await tapButton(page, "Add keys or an item");
  await page.getByRole("radio", { name: "Entrance door keys" }).click();
  await page.getByLabel("Quantity").fill("4");
  await tapButton(page, "Save");
  await tapButton(page, /^Remedy deadline/);
  await phone.pickDate("2027-03-10");
  await page.getByLabel("Measured area").fill("63,4");
  await page.getByLabel("Developer's representative").fill("Site manager");
  await tapButton(page, "Back");
}

async function signAs(phone, partyName) {
  await tapButton(phone.page, `${partyName}, Sign`);
  await tapButton(phone.page, "Continue to sign");
  await drawSignature(phone);
  await tapButton(phone.page, "Save signature");
}

test("a first launch, offline, ends with a report in the share sheet", async ({ launchPhone }) => {
  const phone = await launchPhone({ isFirstLaunch: true, isOnline: false });
  const { page } = phone;
  const customText = `<script>"Щель" у окна</script> -> 5x3`;

  await tapButton(page, "Continue offline");
  await tapButton(page, "Create");
  await page.getByLabel("Title").fill("Flat 12");
  await tapButton(page, "Save");
  await tapButton(page, "Add room");
  await tapButton(page, "Kitchen");
  await tapButton(page, "Kitchen, 0 defects");
  await tapButton(page, /^Take photo: Uneven plaster/);
  await tapButton(page, "Take photo");
  await tapButton(page, "Custom defect");
  await page.getByLabel("Description").fill(customText);
  await tapButton(page, "Add defect");
  await tapButton(page, "Back");
  await tapButton(page, "Documents");
  const { fileName, bytes } = await exportPdf(phone);

  const text = extractPdfText(bytes);
  expect(fileName).toMatch(/^Defect report - Flat 12 - .*\.pdf$/);
  expect(text).toContain("2 Defects in total");
  expect(text).toContain(`D-1.2 Walls ${customText}`);
  expect(text).toContain("D-1.1 Uneven plaster Kitchen · photo 1 of 1");
});

test("the handover is filled in, signed by both sides and exported offline", async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ isOnline: false, seed: seedFlat });
  const { page } = phone;
  await tapButton(page, /^Flat 12/);
  await tapButton(page, "Documents");
  await page.getByRole("radio", { name: "Acceptance certificate" }).click();

  await fillHandoverDetails(phone);
  await signAs(phone, "Client");
  await signAs(phone, "Developer / contractor");
  const text = extractPdfText((await exportPdf(phone)).bytes);

  for (const expectedText of [
    "Accepted with defects",
    "The remedy deadline is 10 March 2027",
    "Cold water 00417820 0.318 m³",
    "Entrance door keys 4",
    "0.8 m² (1.25%) less than in the contract",
    "Loose socket Major Open",
    "Paint runs Major Open",
    "Scratched glass Major Disputed",
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(text).not.toContain("Dented door");
  expect(text).toMatch(
    /Client name Client · [\w ]+, \d\d:\d\d Site manager Developer \/ contractor · [\w ]+, \d\d:\d\d/,
  );
});
