import { act, screen, waitFor } from "@testing-library/react-native";

import { selectRows } from "../../database/rows";
import { pressButton, selectOption } from "../projects/support";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { seedKitchen, UNEVEN_PLASTER } from "./seedKitchen";

export { fillField, findButton, pressButton, selectOption } from "../projects/support";

/** Starts the app on the data of `seedKitchen`, which `afterSeed(database, seeded)` may change. */
export function renderSeededApp({ device = createFakeDevice(), afterSeed, ...options } = {}) {
  return renderApp({
    device,
    seed: async (database) => {
      const seeded = await seedKitchen(database, device, options);
      await afterSeed?.(database, seeded);
      return seeded;
    },
  });
}

export async function openKitchen(app) {
  await pressButton(app, /^Flat 12/);
  await pressButton(app, /^Kitchen/);
  await screen.findByText(/^Flat 12 · /);
}

export async function renderKitchen(options) {
  const app = await renderSeededApp(options);
  if (options?.readOnly) await selectOption(app, "Received");
  await openKitchen(app);
  return app;
}

/** Opens the details of one defect in the kitchen. */
export async function renderDefect(defect = UNEVEN_PLASTER, options = {}) {
  const app = await renderKitchen({ ...options, defects: [defect] });
  await pressButton(app, /^Details: /);
  await screen.findByText("D-1.1");
  return app;
}

export function findCheckbox(name, state) {
  return screen.findByRole("checkbox", { name, ...state });
}

export async function toggleCheckbox(app, name) {
  await app.user.press(await findCheckbox(name));
}

export function findShutter() {
  return screen.findByRole("button", { name: "Take photo", disabled: false });
}

export async function pressShutter(app) {
  await app.user.press(await findShutter());
}

/** Delivers two presses before the app can render in between. */
export async function pressTwice(element) {
  const event = { nativeEvent: {} };
  await act(async () => {
    element.props.onClick(event);
    element.props.onClick(event);
  });
}

/** Lists a table's rows, drafts included. */
export function listStoredRows(app, tableName) {
  return selectRows(app.database, tableName, "deleted = 0 ORDER BY rowid");
}

export function expectStoredRows(app, tableName, expectedRows) {
  return waitFor(async () =>
    expect(await listStoredRows(app, tableName)).toMatchObject(expectedRows),
  );
}

export function listImageUris(testId) {
  return screen.queryAllByTestId(testId).map((image) => image.props.source[0].uri);
}
