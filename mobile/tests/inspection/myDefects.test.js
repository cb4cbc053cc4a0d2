import { screen } from "@testing-library/react-native";

import { saveDefectForReuse } from "../../database/savedDefects";
import { LOOSE_PIPE_BOX } from "../support/sampleRecords";
import {
  fillField,
  findButton,
  findCheckbox,
  pressButton,
  pressShutter,
  selectOption,
  toggleCheckbox,
} from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { openTab } from "../sync/syncScreens";
import { openKitchen, renderDefect, renderKitchen, renderSeededApp } from "./renderKitchen";

async function renderMyDefects(options) {
  const app = await renderSeededApp(options);
  await openTab(app, "Settings");
  await pressButton(app, /^My defects/);
  return app;
}

test("a saved custom defect is offered in another room", async () => {
  const app = await renderDefect(LOOSE_PIPE_BOX);

  await pressButton(app, "Save to My defects");
  await screen.findByText("In My defects");
  await pressButton(app, "Back");
  await pressButton(app, "Back");
  await pressButton(app, /^Bedroom/);

  expect(await findCheckbox("Loose pipe box")).not.toBeChecked();
});

test("checking a saved defect records it with its severity", async () => {
  const app = await renderKitchen({ savedDefects: [{ ...LOOSE_PIPE_BOX, severity: "critical" }] });

  await toggleCheckbox(app, "Loose pipe box");

  expect(await findButton("Details: Loose pipe box, Critical")).toBeOnTheScreen();
});

test("a saved defect is photographed in two taps", async () => {
  const app = await renderKitchen({ savedDefects: [LOOSE_PIPE_BOX] });

  await pressButton(app, "Take photo: Loose pipe box");
  await pressShutter(app);

  expect(await findButton("Take photo: Loose pipe box, 1 photo saved")).toBeOnTheScreen();
});

test("a defect added on the My defects page is queued for sync", async () => {
  const app = await renderMyDefects();

  await pressButton(app, "New defect");
  await fillField(app, "Description", "Noisy fan");
  await selectOption(app, "Ventilation");
  await pressButton(app, "Save");

  await findButton("Noisy fan, Minor");
  await expectStoredRows(app, "savedDefects", [{ categoryId: "ventilation", dirty: true }]);
});

test("a saved defect can be reworded", async () => {
  const app = await renderMyDefects({ savedDefects: [LOOSE_PIPE_BOX] });

  await pressButton(app, /^Loose pipe box/);
  await fillField(app, "Description", "Pipe box moves");
  await pressButton(app, "Save");

  expect(await findButton("Pipe box moves, Minor")).toBeOnTheScreen();
});

test("deleting a saved defect keeps the records made from it", async () => {
  const app = await renderMyDefects({
    defects: [LOOSE_PIPE_BOX],
    afterSeed: (database, { defects }) => saveDefectForReuse(database, defects[0].id),
  });

  await app.performAccessibilityAction(await findButton(/^Loose pipe box/), "delete");
  await app.answerDialog("Delete");
  await screen.findByText("No saved defects yet");
  await app.restart();
  await openKitchen(app);

  expect(await findCheckbox("Loose pipe box")).toBeChecked();
});
