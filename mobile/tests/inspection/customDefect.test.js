import { fireEvent, screen } from "@testing-library/react-native";

import {
  fillField,
  findButton,
  findCheckbox,
  pressButton,
  pressShutter,
  pressTwice,
  selectOption,
} from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { openKitchen, renderKitchen } from "./renderKitchen";

async function renderSheet(text) {
  const app = await renderKitchen();
  await pressButton(app, "Custom defect");
  if (text) await fillField(app, "Description", text);
  return app;
}

async function takeQuickShot(app) {
  await pressButton(app, "Quick shot");
  await pressShutter(app);
  await findButton("Add defect");
  await findButton("Photo 1 of 1");
}

test("a custom defect is listed at the top of its category", async () => {
  const app = await renderSheet("Loose pipe box");

  await selectOption(app, "Major");
  await pressButton(app, "Add defect");

  await findButton("Details: Loose pipe box, Major");
  expect(screen.getByText("Custom defects")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Walls, 1 defect" })).toBeOnTheScreen();
});

test("a quick shot keeps the typed text and joins the added defect", async () => {
  const app = await renderSheet("Loose pipe box");

  await takeQuickShot(app);
  await pressButton(app, "Add defect");

  expect(await findButton("Take photo: Loose pipe box, 1 photo saved")).toBeOnTheScreen();
  await expectStoredRows(app, "photos", [{ isDraft: false, dirty: true }]);
});

test("a double tap on Add defect creates one record", async () => {
  const app = await renderSheet("Loose pipe box");

  await pressTwice(await findButton("Add defect"));

  await findCheckbox("Loose pipe box");
  await expectStoredRows(app, "defects", [{ text: "Loose pipe box" }]);
});

test("a description of only spaces is refused beside the field", async () => {
  const app = await renderSheet("   ");

  await pressButton(app, "Add defect");

  expect(await screen.findByText("Describe the defect in a few words.")).toBeOnTheScreen();
});

test("an overlong description is refused and stays in the field", async () => {
  const text = "x".repeat(301);
  const app = await renderSheet(text);

  await pressButton(app, "Add defect");

  expect(screen.getByText(/too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Description")).toHaveDisplayValue(text);
});

test.each([
  ["markup, quotes and Cyrillic", `<script>"Скол" d'angle</script> {{count}} $t(x) %`],
  ["300 emoji", "🧱".repeat(300)],
])("a description with %s is shown as typed", async (_, text) => {
  const app = await renderSheet(text);

  await pressButton(app, "Add defect");

  expect(await findCheckbox(text)).toBeChecked();
});

describe("a draft", () => {
  test("counts nowhere and is not queued for sync", async () => {
    const app = await renderSheet("Loose pipe box");

    await takeQuickShot(app);

    expect(screen.getByText("Flat 12 · 0 defects", { hidden: true })).toBeOnTheScreen();
    await expectStoredRows(app, "projects", [{ status: "draft" }]);
    await expectStoredRows(app, "defects", [{ dirty: false }]);
    await expectStoredRows(app, "photos", [{ dirty: false }]);
  });

  test("is offered again with its text and photo after the app was killed", async () => {
    const app = await renderSheet("Loose pipe box");
    await takeQuickShot(app);

    await app.restart();
    await openKitchen(app);
    await pressButton(app, /^Unfinished defect/);

    expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Loose pipe box");
    expect(await findButton("Photo 1 of 1")).toBeOnTheScreen();
  });

  test("is not offered again when it is empty", async () => {
    const app = await renderSheet();
    await findButton("Add defect");

    await app.restart();
    await openKitchen(app);

    expect(screen.queryByText("Unfinished defect")).toBeNull();
  });

  test("with text can be kept on Cancel", async () => {
    const app = await renderSheet("Loose pipe box");

    await pressButton(app, "Cancel");
    await app.answerDialog("Keep draft");

    expect(await findButton(/^Unfinished defect/)).toBeOnTheScreen();
  });

  test("with text is discarded on Cancel once confirmed", async () => {
    const app = await renderSheet("Loose pipe box");

    await pressButton(app, "Cancel");
    await app.answerDialog("Discard");

    await expectStoredRows(app, "defects", []);
  });

  test("keeps its quick shot when the sheet is dismissed without Cancel", async () => {
    const app = await renderSheet();
    await takeQuickShot(app);

    await fireEvent(screen.getByTestId("bottom-sheet"), "close");

    expect(await findButton(/^Unfinished defect/)).toBeOnTheScreen();
  });

  test("forgets text that was erased", async () => {
    const app = await renderSheet("Loose pipe box");
    await expectStoredRows(app, "defects", [{ text: "Loose pipe box" }]);

    await app.user.clear(screen.getByLabelText("Description"));

    await expectStoredRows(app, "defects", [{ text: "" }]);
  });
});
