import { screen } from "@testing-library/react-native";

import { UNEVEN_PLASTER } from "../support/sampleRecords";
import {
  findButton,
  findCheckbox,
  pressButton,
  pressTwice,
  selectOption,
  toggleCheckbox,
} from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { renderKitchen } from "./renderKitchen";

async function renderQuickActions(defect = UNEVEN_PLASTER) {
  const app = await renderKitchen({ defects: [defect] });
  await app.user.longPress(await findButton(/^Details: /));
  return app;
}

async function copyToBedroom(app) {
  await pressButton(app, "Copy to other rooms");
  await toggleCheckbox(app, "Bedroom");
  await pressButton(app, "Copy to 1 room");
  await screen.findByText("Copied to 1 room");
}

test("a quick action changes the severity", async () => {
  const app = await renderQuickActions();

  await selectOption(app, "Critical");

  expect(await findButton("Details: Uneven plaster, Critical")).toBeOnTheScreen();
});

test("another occurrence is listed under the row, without the first one's photos", async () => {
  const app = await renderQuickActions({ ...UNEVEN_PLASTER, photoCount: 1 });

  await pressButton(app, "Add another occurrence");

  expect(await findButton("Take photo: Uneven plaster, occurrence 2")).toBeOnTheScreen();
  expect(await findButton(/^Take photo: .* occurrence 1, 1 photo saved/)).toBeOnTheScreen();
});

test("a double tap adds one occurrence", async () => {
  const app = await renderQuickActions();

  await pressTwice(await findButton("Add another occurrence"));

  await screen.findByText("2 occurrences");
  await expectStoredRows(app, "defects", [UNEVEN_PLASTER, UNEVEN_PLASTER]);
});

test("a quick action deletes the defect once confirmed", async () => {
  const app = await renderQuickActions();

  await pressButton(app, "Delete defect");
  await app.answerDialog("Delete");

  expect(await findCheckbox("Uneven plaster", { checked: false })).toBeOnTheScreen();
});

test("a copy in another room has the severity but not the location or measurement", async () => {
  const original = {
    ...UNEVEN_PLASTER,
    severity: "critical",
    locationNote: "Left",
    measuredValue: 7,
  };
  const app = await renderQuickActions(original);

  await copyToBedroom(app);

  await expectStoredRows(app, "defects", [
    original,
    { ...original, locationNote: "", measuredValue: null },
  ]);
});

test("a room that already has the defect cannot be chosen for a copy", async () => {
  const app = await renderQuickActions();
  await copyToBedroom(app);

  await pressButton(app, /^Details: /);
  await pressButton(app, "Copy to other rooms");

  expect(await findCheckbox("Bedroom")).toBeDisabled();
});

test("a screen reader opens the quick actions without a long press", async () => {
  const app = await renderKitchen({ defects: [UNEVEN_PLASTER] });

  await app.performAccessibilityAction(await findButton(/^Details: /), "quickActions");

  expect(await findButton("Add another occurrence")).toBeOnTheScreen();
});
