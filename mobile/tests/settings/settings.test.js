import { screen } from "@testing-library/react-native";

import { getPackingList, getSeverityGuide } from "../../catalog/guides";
import { insertRecord } from "../../database/records";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { openTab } from "../sync/syncScreens";

test("the default signer survives a restart", async () => {
  const app = await renderApp();
  await openTab(app, "Settings");
  await pressButton(app, /^Default signer/);
  await fillField(app, "Signer name", " Inspector name ");
  await pressButton(app, "Save");
  await findButton(/^Default signer/);

  await app.restart();
  await openTab(app, "Settings");

  expect(await findButton("Default signer, Inspector name")).toBeOnTheScreen();
});

test.each([
  ["ru", "Проектов пока нет"],
  ["de", "No projects yet"],
])("a phone set to %s shows %s", async (language, expectedText) => {
  await renderApp({ device: createFakeDevice({ language }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the app follows a change of the phone's language", async () => {
  const app = await renderApp();
  await screen.findByText("No projects yet");

  app.device.language = "ru";
  await app.changeAppState("active");

  expect(await screen.findByText("Проектов пока нет")).toBeOnTheScreen();
});

test("a chosen language overrides the phone's after a restart", async () => {
  const app = await renderApp();
  await openTab(app, "Settings");
  await pressButton(app, "Language, English");
  await selectOption(app, "Русский");
  await findButton("Язык, Русский");

  await app.restart();

  expect(await screen.findByText("Проектов пока нет")).toBeOnTheScreen();
});

test("My defects shows how many are saved", async () => {
  const savedDefect = { categoryId: "walls", text: "Loose pipe box", severity: "minor" };
  const app = await renderApp({
    seed: ({ database }) => insertRecord(database, "savedDefects", savedDefect),
  });

  await openTab(app, "Settings");

  expect(await findButton("My defects, 1")).toBeOnTheScreen();
});

test("the guide says what to bring and what each severity means", async () => {
  const app = await renderApp();
  await openTab(app, "Settings");

  await pressButton(app, "Inspection guide");

  expect(await screen.findByText(getPackingList("en")[0].name)).toBeOnTheScreen();
  expect(screen.getByText(getSeverityGuide("en")[0].description)).toBeOnTheScreen();
});
