import { screen, waitFor } from "@testing-library/react-native";

import { getRecord, insertRecord, listRecords } from "../../database/records";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { markAsReceived } from "../support/seedProject";
import { renderInspection } from "./renderDocuments";

function seedMeter({ database }, { projectId }) {
  return insertRecord(database, "meterReadings", { projectId, kind: "electricity", reading: 12.4 });
}

async function renderHandover(description, seedMore) {
  const app = await renderInspection(description, seedMore);
  await pressButton(app, /^Handover details/);
  return app;
}

test("a meter keeps the leading zeros of its serial number and reads 0,318 as 0.318", async () => {
  const app = await renderHandover();

  await pressButton(app, "Add meter");
  await selectOption(app, "Cold water");
  await fillField(app, "Serial number", "00417820");
  await fillField(app, "Reading", "0,318");
  await pressButton(app, "Save");

  expect(await findButton("Cold water, 00417820, 0.318 m³")).toBeOnTheScreen();
});

test("a negative reading is refused beside its field", async () => {
  const app = await renderHandover();

  await pressButton(app, "Add meter");
  await fillField(app, "Reading", "-5");
  await pressButton(app, "Save");

  expect(await screen.findByText("This number can't be negative.")).toBeOnTheScreen();
});

test("a reading can be corrected", async () => {
  const app = await renderHandover({}, seedMeter);

  await pressButton(app, "Electricity, 12.4 kWh");
  await fillField(app, "Reading", "00021.4");
  await pressButton(app, "Save");

  expect(await findButton("Electricity, 21.4 kWh")).toBeOnTheScreen();
});

test("a reading can be deleted", async () => {
  const app = await renderHandover({}, seedMeter);

  await pressButton(app, /^Electricity/);
  await pressButton(app, "Delete");
  await app.answerDialog("Delete");

  await findButton("Add meter");
  expect(await listRecords(app.database, "meterReadings")).toEqual([]);
});

test("keys are added from a preset", async () => {
  const app = await renderHandover();

  await pressButton(app, "Add keys or an item");
  await selectOption(app, "Mailbox keys");
  await fillField(app, "Quantity", "2");
  await pressButton(app, "Save");

  expect(await findButton("Mailbox keys, × 2")).toBeOnTheScreen();
});

test("the area difference appears as the measured area is typed", async () => {
  const app = await renderHandover({ areaM2: 64.2 });

  await fillField(app, "Measured area", "63,4");

  expect(await screen.findByText("0.8 m² (1.25%) less than in the contract")).toBeOnTheScreen();
});

test("a deadline preset counts from the inspection date", async () => {
  const app = await renderHandover({ inspectionDate: "2027-01-09" });

  await selectOption(app, "60 days");

  expect(await findButton("Remedy deadline, 10 March 2027")).toBeOnTheScreen();
});

test("text is saved without a save button", async () => {
  const app = await renderHandover();

  await fillField(app, "Developer's objections", "Within tolerance");

  await waitFor(async () => {
    const project = await getRecord(app.database, "projects", app.seeded.projectId);
    expect(project.developerObjections).toBe("Within tolerance");
  });
});

test("a received project shows its details with nothing to edit", async () => {
  await renderHandover({ contractNumber: "AW-0012" }, async (phone, seeded) => {
    await seedMeter(phone, seeded);
    await markAsReceived(phone, seeded.project);
  });

  expect(await screen.findByText("AW-0012")).toBeOnTheScreen();
  expect(screen.getByText("12.4 kWh")).toBeOnTheScreen();
  expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Back" })]);
});
