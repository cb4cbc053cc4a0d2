import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderProjectPage } from "../projects/renderProjects";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";

afterEach(() => jest.restoreAllMocks());

async function openPresetSheet(app) {
  await pressButton(app, "Add room");
  await findButton("Kitchen");
}

test("the page behind a sheet is hidden from screen readers", async () => {
  await openPresetSheet(await renderProjectPage());

  expect(screen.queryByRole("button", { name: "Documents" })).toBeNull();
});

test("a swipe down closes a sheet", async () => {
  await openPresetSheet(await renderProjectPage());

  await fireEvent(screen.getByTestId("bottom-sheet"), "close");

  expect(await findButton("Documents")).toBeOnTheScreen();
});

test("Android's back button closes a sheet and stays on its page", async () => {
  const app = await renderProjectPage();
  jest.replaceProperty(Platform, "OS", "android");
  await openPresetSheet(app);

  await app.pressBackButton();

  expect(await findButton("Documents")).toBeOnTheScreen();
});

test("a field in a sheet shows a value that replaces the typed text", async () => {
  const app = await renderProjectPage();
  await openPresetSheet(app);
  await pressButton(app, "Custom name");
  await fillField(app, "Zone", "Upst");

  await selectOption(app, "Living area");

  expect(await screen.findByDisplayValue("Living area")).toBeOnTheScreen();
});
