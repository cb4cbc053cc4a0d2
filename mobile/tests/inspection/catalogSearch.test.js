import { screen } from "@testing-library/react-native";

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
import { renderKitchen } from "./renderKitchen";

async function renderSearch(searchText, options) {
  const app = await renderKitchen(options);
  await pressButton(app, "Search the catalog");
  await fillField(app, "What did you find?", searchText);
  return app;
}

test("a result from another category is checked in place", async () => {
  const app = await renderSearch("uneven floor");

  await toggleCheckbox(app, "Uneven floor");

  expect(await findCheckbox("Uneven floor", { checked: true })).toBeOnTheScreen();
  await expectStoredRows(app, "defects", [{ categoryId: "floor" }]);
});

test("a result is photographed in place", async () => {
  const app = await renderSearch("uneven floor");

  await pressButton(app, "Take photo: Uneven floor");
  await pressShutter(app);

  expect(await findButton("Take photo: Uneven floor, 1 photo saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("What did you find?")).toHaveDisplayValue("uneven floor");
});

test("My defects are searched too", async () => {
  await renderSearch("PIPE box", { savedDefects: [LOOSE_PIPE_BOX] });

  expect(await findCheckbox("Loose pipe box")).toBeOnTheScreen();
});

test("a query with no match becomes a custom defect in the chosen category", async () => {
  const app = await renderSearch("aquarium");
  await screen.findByText("Not in the catalog");

  await pressButton(app, "Add as a custom defect");
  await selectOption(app, "Other");
  await pressButton(app, "Add defect");

  expect(await findCheckbox("Aquarium")).toBeChecked();
  await expectStoredRows(app, "defects", [{ text: "Aquarium", categoryId: "other" }]);
});
