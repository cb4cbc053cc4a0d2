import { drawSignature, exportPdf } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/locators";
import { extractPdfText } from "../support/pdf";
import { seedProjects } from "../support/seeds";

const PROJECT = {
  title: "Flat 12",
  clientName: "Client name",
  areaM2: 64.2,
  rooms: [
    {
      name: "Kitchen",
      defects: [
        { text: "Loose socket" },
        { text: "Paint runs" },
        { text: "Scratched glass", status: "disputed" },
        { text: "Dented door", status: "fixed" },
      ],
    },
  ],
};

async function fillHandoverDetails(phone) {
  const { page } = phone;
  await pressButton(phone, /^Handover details/);
  await pressButton(phone, "Add meter");
  await page.getByRole("radio", { name: "Cold water" }).click();
  await page.getByLabel("Serial number").fill("00417820");
  await page.getByLabel("Reading", { exact: true }).fill("0,318");
  await pressButton(phone, "Save");
  await pressButton(phone, "Add keys or an item");
  await page.getByRole("radio", { name: "Entrance door keys" }).click();
  await page.getByLabel("Quantity").fill("4");
  await pressButton(phone, "Save");
  await pressButton(phone, /^Remedy deadline/);
  await phone.pickDate("2027-03-10");
  await page.getByLabel("Measured area").fill("63,4");
  await page.getByLabel("Developer's representative").fill("Site manager");
  await pressButton(phone, "Back");
}

async function signAs(phone, partyName) {
  await pressButton(phone, `${partyName}, Sign`);
  await pressButton(phone, "Continue to sign");
  await drawSignature(phone);
  await pressButton(phone, "Save signature");
}

test("a first launch, offline, ends with a report in the share sheet", async ({ launchPhone }) => {
  const phone = await launchPhone({ isFirstLaunch: true, isOnline: false });
  const { page } = phone;
  const customText = `<script>"Щель" у окна 🏠</script> -> 5x3`;

  await pressButton(phone, "Continue offline");
  await pressButton(phone, "Create");
  await page.getByLabel("Title").fill("Flat 12");
  await pressButton(phone, "Save");
  await pressButton(phone, "Add room");
  await pressButton(phone, "Kitchen");
  await pressButton(phone, "Kitchen, 0 defects");
  await pressButton(phone, /^Take photo: Uneven plaster/);
  await pressButton(phone, "Take photo");
  await pressButton(phone, "Custom defect");
  await page.getByLabel("Description").fill(customText);
  await pressButton(phone, "Add defect");
  await pressButton(phone, "Back");
  await pressButton(phone, "Documents");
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
  const phone = await launchPhone({
    isOnline: false,
    seed: seedProjects,
    seedArgument: { project: PROJECT },
  });
  const { page } = phone;
  await pressButton(phone, /^Flat 12/);
  await pressButton(phone, "Documents");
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
