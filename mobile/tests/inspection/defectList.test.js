import { screen, waitFor } from "@testing-library/react-native";

import { LOOSE_PIPE_BOX, UNEVEN_FLOOR, UNEVEN_PLASTER } from "../support/sampleRecords";
import {
  fillField,
  findButton,
  listImageUris,
  pressButton,
  selectOption,
} from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { renderKitchen } from "./renderKitchen";

const DEFECTS = [
  { ...UNEVEN_PLASTER, locationNote: "Left of window", photoCount: 1 },
  { ...UNEVEN_FLOOR, status: "disputed" },
  { ...LOOSE_PIPE_BOX, categoryId: "plumbing" },
];

async function renderDefectList(defects = DEFECTS) {
  const app = await renderKitchen({ defects });
  await pressButton(app, "More actions");
  await pressButton(app, "All defects");
  return app;
}

function listLabels() {
  return screen.queryAllByText(/^D-\d+\.\d+$/).map((element) => element.props.children);
}

function expectLabels(expectedLabels) {
  return waitFor(() => expect(listLabels()).toEqual(expectedLabels));
}

test("a thumbnail shows the preview file, not the full-size photo", async () => {
  await renderDefectList();

  await findButton(/^D-1\.1/);

  expect(listImageUris("photo-preview")).toEqual([expect.stringContaining("/previews/")]);
});

test.each([
  ["location", "WINDOW left", "D-1.1"],
  ["number", "d-1.3", "D-1.3"],
  ["catalog text in another language", "штукатурка", "D-1.1"],
])("search finds a defect by its %s", async (_, searchText, expectedLabel) => {
  const app = await renderDefectList();

  await fillField(app, "Number, text or room", searchText);

  await expectLabels([expectedLabel]);
});

test.each([
  ["Severity", "Minor", "D-1.3"],
  ["Status", "Disputed", "D-1.2"],
  ["Category", "Walls", "D-1.1"],
])("the %s filter keeps only %s", async (filterName, optionName, expectedLabel) => {
  const app = await renderDefectList();

  await pressButton(app, `${filterName}, All`);
  await selectOption(app, optionName);

  await expectLabels([expectedLabel]);
});

test("a search with no match offers the whole list again", async () => {
  const app = await renderDefectList();
  await fillField(app, "Number, text or room", "aquarium");

  await pressButton(app, "Show all defects");

  await expectLabels(["D-1.1", "D-1.2", "D-1.3"]);
});

test("a swipe action marks a defect as fixed", async () => {
  const app = await renderDefectList();

  await app.performAccessibilityAction(await findButton(/^D-1\.1/), "toggleFixed");

  expect(await findButton(/^D-1\.1, Uneven plaster, Major, Fixed/)).toBeOnTheScreen();
});

test("a swipe action deletes a defect once confirmed", async () => {
  const app = await renderDefectList();

  await app.performAccessibilityAction(await findButton(/^D-1\.3/), "delete");
  await app.answerDialog("Delete");

  await expectStoredRows(app, "defects", [UNEVEN_PLASTER, UNEVEN_FLOOR]);
});

test("a row opens its defect", async () => {
  const app = await renderDefectList();

  await pressButton(app, /^D-1\.1/);

  expect(await screen.findByLabelText("Location")).toHaveDisplayValue("Left of window");
});

test("a project without defects says how to add one", async () => {
  await renderDefectList([]);

  expect(await screen.findByText(/^Open a room and check what you find/)).toBeOnTheScreen();
});

test("of 1,200 defects only those near the viewport are rendered", async () => {
  await renderDefectList(Array(1200).fill(LOOSE_PIPE_BOX));

  await screen.findByText("1200 defects · Flat 12");
  await findButton(/^D-1\.1,/);

  expect(listLabels().length).toBeLessThan(40);
});
