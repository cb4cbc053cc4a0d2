import { screen } from "@testing-library/react-native";

import { listCatalogDefects } from "../../catalog/catalogDefects";
import { CATEGORY_IDS } from "../../domain/enums";
import {
  LOOSE_PIPE_BOX,
  PLASTER_CRACK,
  UNEVEN_FLOOR,
  UNEVEN_PLASTER,
} from "../support/sampleRecords";
import {
  findButton,
  findCheckbox,
  pressButton,
  pressTwice,
  toggleCheckbox,
} from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { renderKitchen } from "./renderKitchen";

describe("checking a row", () => {
  test("records the defect with its default severity and the project's reference", async () => {
    const app = await renderKitchen({ project: { referenceSet: "UK" } });

    await toggleCheckbox(app, "Uneven plaster");

    await expectStoredRows(app, "defects", [
      { ...UNEVEN_PLASTER, severity: "major", measuredUnit: "mm", limitMax: 3 },
    ]);
  });

  test("counts the defect on its tab", async () => {
    const app = await renderKitchen({ defects: [PLASTER_CRACK, UNEVEN_FLOOR] });

    await toggleCheckbox(app, "Uneven plaster");

    expect(await screen.findByRole("tab", { name: "Walls, 2 defects" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Floor, 1 defect" })).toBeOnTheScreen();
  });

  test("gives haptic feedback", async () => {
    const app = await renderKitchen();

    await toggleCheckbox(app, "Uneven plaster");

    await findCheckbox("Uneven plaster", { checked: true });
    expect(app.device.hapticEvents).toEqual(["selection"]);
  });

  test("with a double tap creates one record", async () => {
    const app = await renderKitchen();

    await pressTwice(await findCheckbox("Uneven plaster"));

    await findCheckbox("Uneven plaster", { checked: true });
    await expectStoredRows(app, "defects", [UNEVEN_PLASTER]);
  });

  test("with full storage says so and leaves the row unchecked", async () => {
    const app = await renderKitchen();
    app.device.isDatabaseFull = true;

    await toggleCheckbox(app, "Uneven plaster");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(await findCheckbox("Uneven plaster")).not.toBeChecked();
  });
});

describe("unchecking a row", () => {
  test("deletes an untouched record without a question", async () => {
    const app = await renderKitchen({ defects: [UNEVEN_PLASTER] });

    await toggleCheckbox(app, "Uneven plaster");

    await findCheckbox("Uneven plaster", { checked: false });
    await expectStoredRows(app, "defects", []);
  });

  test.each([
    ["a photo", { ...UNEVEN_PLASTER, photoCount: 1 }],
    ["a comment", { ...UNEVEN_PLASTER, comment: "Whole wall" }],
    ["a location", { ...UNEVEN_PLASTER, locationNote: "Left of window" }],
    ["a measurement of zero", { ...UNEVEN_PLASTER, measuredValue: 0 }],
    ["an edited description", { ...UNEVEN_PLASTER, text: "Wavy wall", textTranslations: null }],
    ["a custom description", LOOSE_PIPE_BOX],
  ])("asks first when the record has %s", async (_, defect) => {
    const app = await renderKitchen({ defects: [defect] });

    await app.user.press(await screen.findByRole("checkbox", { checked: true }));

    expect(
      await screen.findByRole("alertdialog", { name: "Delete this defect?" }),
    ).toBeOnTheScreen();
  });

  test("removes the record's photo files once confirmed", async () => {
    const app = await renderKitchen({ defects: [{ ...UNEVEN_PLASTER, photoCount: 2 }] });

    await toggleCheckbox(app, "Uneven plaster");
    await app.answerDialog("Delete");

    await findCheckbox("Uneven plaster", { checked: false });
    expect(app.device.listStoredPaths()).toEqual([]);
  });

  test("deletes all its occurrences after one question", async () => {
    const app = await renderKitchen({ defects: [UNEVEN_PLASTER, UNEVEN_PLASTER] });

    await toggleCheckbox(app, "Uneven plaster");
    await screen.findByRole("alertdialog", { name: "Delete 2 occurrences?" });
    await app.answerDialog("Delete");

    await expectStoredRows(app, "defects", []);
  });
});

test("a room has ten tabs", async () => {
  await renderKitchen();

  expect(screen.getAllByRole("tab")).toHaveLength(10);
});

test("How to check expands to its steps", async () => {
  const app = await renderKitchen();

  await pressButton(app, "How to check walls");

  expect(screen.getByText(/shine a torch along it/)).toBeOnTheScreen();
});

test("entries that do not fit the room are one tap away", async () => {
  const hiddenCategoryIds = CATEGORY_IDS.filter((categoryId) => categoryId !== "plumbing");
  const app = await renderKitchen({ room: { roomType: "bedroom", hiddenCategoryIds } });
  const entry = listCatalogDefects("plumbing", "en").find(
    ({ roomTypes }) => !roomTypes.includes("bedroom"),
  );
  expect(screen.queryByRole("checkbox", { name: entry.text })).toBeNull();

  await pressButton(app, /^Show \d+ more defects/);

  expect(await findCheckbox(entry.text)).toBeOnTheScreen();
});

test("a category that is switched off loses its tab", async () => {
  const app = await renderKitchen();

  await pressButton(app, "More actions");
  await pressButton(app, "Choose categories");
  await toggleCheckbox(app, "Walls");
  await pressButton(app, "Done");

  expect(await screen.findByRole("tab", { name: "Floor", selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Walls" })).toBeNull();
});

test("a category that holds a defect cannot be switched off", async () => {
  const app = await renderKitchen({ defects: [UNEVEN_PLASTER] });

  await pressButton(app, "More actions");
  await pressButton(app, "Choose categories");

  expect(await findCheckbox("Walls")).toBeDisabled();
});

test("Room done counts towards the project's progress", async () => {
  const app = await renderKitchen();

  await app.user.press(screen.getByRole("switch", { name: "Room done" }));
  await pressButton(app, "Back");

  expect(await screen.findByText("1 of 2 rooms done · 50%")).toBeOnTheScreen();
});

test("a received room lists its defects and has no editing control", async () => {
  await renderKitchen({ defects: [UNEVEN_PLASTER], readOnly: true });

  expect(await findButton(/^Details: Uneven plaster/)).toBeOnTheScreen();
  expect(screen.getByText(/^Read-only copy/)).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
  expect(screen.queryByRole("switch")).toBeNull();
  expect(screen.queryByRole("button", { name: /Take photo|Custom defect/ })).toBeNull();
});
