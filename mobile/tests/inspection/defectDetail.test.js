import { fireEvent, screen } from "@testing-library/react-native";

import { LOOSE_PIPE_BOX, UNEVEN_PLASTER } from "../support/sampleRecords";
import {
  fillField,
  findButton,
  findCheckbox,
  pressButton,
  selectOption,
} from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { renderDefect } from "./renderKitchen";

const WITH_BRITISH_REFERENCES = { project: { referenceSet: "UK" } };

test("the row shows the measurement and location after going back", async () => {
  const app = await renderDefect();

  await fillField(app, "Measured", " 7,5 ");
  await fillField(app, "Location", "Left of window");
  await pressButton(app, "Back");

  expect(await screen.findByText("7.5 mm · Left of window")).toBeOnTheScreen();
});

test("a comment that is being typed is saved when the app goes to the background", async () => {
  const app = await renderDefect();

  await fireEvent.changeText(screen.getByLabelText("Comment"), "From socket to ceiling");
  await app.changeAppState("background");
  await app.terminate();

  await expectStoredRows(app, "defects", [{ comment: "From socket to ceiling" }]);
});

test("an edited description replaces the catalog text in every language", async () => {
  const app = await renderDefect();

  await pressButton(app, "Edit description");
  await fillField(app, "Description", "Wavy wall");

  await expectStoredRows(app, "defects", [{ text: "Wavy wall", textTranslations: null }]);
});

test.each([
  ["an overlong comment", "Comment", "x".repeat(1001), /too long/],
  ["a measurement that is no number", "Measured", "about seven", /Enter a number/],
])("%s stays in its field and is marked as not saved", async (_, label, text, expectedError) => {
  const app = await renderDefect();

  await fillField(app, label, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(screen.queryByText("Saved on this phone")).toBeNull();
});

test("choosing a severity says what it means", async () => {
  const app = await renderDefect();

  await selectOption(app, "Critical");

  expect(await screen.findByText(/^Unsafe/)).toBeOnTheScreen();
});

test("a changed status shows on the row", async () => {
  const app = await renderDefect();

  await selectOption(app, "Disputed");
  await pressButton(app, "Back");

  expect(await findButton("Details: Uneven plaster, Major, Disputed")).toBeOnTheScreen();
});

test("a custom defect can be moved to another category", async () => {
  const app = await renderDefect(LOOSE_PIPE_BOX);

  await pressButton(app, "Category, Walls");
  await selectOption(app, "Plumbing");

  expect(await screen.findByText("Kitchen · Plumbing")).toBeOnTheScreen();
});

test("deleting the defect returns to its unchecked row", async () => {
  const app = await renderDefect();

  await pressButton(app, "Delete defect");
  await app.answerDialog("Delete");

  expect(await findCheckbox("Uneven plaster", { checked: false })).toBeOnTheScreen();
});

test("another occurrence opens with its own number and empty fields", async () => {
  const app = await renderDefect({ ...UNEVEN_PLASTER, locationNote: "Left of window" });

  await pressButton(app, "Add another occurrence");

  expect(await screen.findByText("D-1.2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Location")).toHaveDisplayValue("");
});

test("with 10 photos, Add photo is disabled and the limit is named", async () => {
  await renderDefect({ ...UNEVEN_PLASTER, photoCount: 10 });

  expect(await findButton("Add photo, 10 of 10")).toBeDisabled();
  expect(screen.getByText(/^Limit of 10 photos reached/)).toBeOnTheScreen();
});

test("a received defect shows its values and has no editing control", async () => {
  await renderDefect({ ...UNEVEN_PLASTER, comment: "Whole wall" }, { readOnly: true });

  expect(screen.getByText("Whole wall")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.getAllByRole("button")).toEqual([await findButton("Back")]);
});

describe("the reference", () => {
  test("shows the limit and the source with its edition", async () => {
    await renderDefect(UNEVEN_PLASTER, WITH_BRITISH_REFERENCES);

    expect(screen.getByText(/^Limit: at most 3 mm \(/)).toBeOnTheScreen();
    expect(screen.getByText(/^Reference: NHBC Standards \d{4}/)).toBeOnTheScreen();
  });

  test.each([
    ["3", "Within the limit"],
    ["3,1", "Over the limit"],
  ])("rates a measured %s as %s", async (text, expectedLabel) => {
    const app = await renderDefect(UNEVEN_PLASTER, WITH_BRITISH_REFERENCES);

    await fillField(app, "Measured", text);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test("can be replaced by a contract's own, which drops the catalog's caveat", async () => {
    const app = await renderDefect(UNEVEN_PLASTER, WITH_BRITISH_REFERENCES);

    await pressButton(app, "Edit limit and reference");
    await fillField(app, "At most", "1,5");
    await fillField(app, "Reference", "Contract, annex 2");
    await pressButton(app, "Save");

    await expectStoredRows(app, "defects", [
      { limitMax: 1.5, normRef: "Contract, annex 2", limitCaveat: null, referenceEdited: true },
    ]);
  });

  test("refuses an upper limit below the lower one", async () => {
    const app = await renderDefect(UNEVEN_PLASTER, WITH_BRITISH_REFERENCES);

    await pressButton(app, "Edit limit and reference");
    await fillField(app, "At least", "5");
    await pressButton(app, "Save");

    expect(await screen.findByText("This can't be below the lower limit.")).toBeOnTheScreen();
  });

  test("can be restored from the catalog", async () => {
    const editedDefect = { ...UNEVEN_PLASTER, limitMax: 9, referenceEdited: true };
    const app = await renderDefect(editedDefect, WITH_BRITISH_REFERENCES);

    await pressButton(app, "Edit limit and reference");
    await pressButton(app, "Use the catalog's reference");

    await expectStoredRows(app, "defects", [{ limitMax: 3, referenceEdited: false }]);
  });

  test("gives a custom defect a measurement once it has a unit", async () => {
    const app = await renderDefect(LOOSE_PIPE_BOX);

    await pressButton(app, "Add a measurement or reference");
    await selectOption(app, "cm");
    await pressButton(app, "Save");
    await fillField(app, "Measured", "12");

    await expectStoredRows(app, "defects", [{ measuredValue: 12, measuredUnit: "cm" }]);
  });
});
