import { screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../navigation/navigationRef";
import { renderProjectPage } from "../projects/renderProjects";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { findButton, pressButton } from "../support/screenActions";

test("Sign-in is not shown again after Continue offline", async () => {
  const app = await renderApp({ isFirstLaunch: true });
  await pressButton(app, "Continue offline");
  await screen.findByText("No projects yet");

  await app.restart();

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("a failure to open the database can be retried", async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.services, "openDatabaseConnection")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  const app = await renderApp({ device, isFirstLaunch: true });
  await screen.findByText("Keyday couldn't start");

  await pressButton(app, "Try again");

  expect(await findButton("Continue offline")).toBeOnTheScreen();
});

test("a share link opens the import on a first launch", async () => {
  const device = createFakeDevice({ initialUrl: "keyday://shares/7HQ2MXK9RTBW", isOnline: false });

  await renderApp({ device, isFirstLaunch: true });

  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: "Tabs" },
    { name: "ShareImport", params: { shareId: "7HQ2MXK9RTBW" } },
  ]);
});

describe("a page that throws while rendering", () => {
  let app;
  let consoleError;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    app = await renderProjectPage({ columns: { inspectionDate: "invalid" } });
    await pressButton(app, "Edit project");
    await screen.findByText("Something went wrong");
  });

  afterEach(() => consoleError.mockRestore());

  test("is sent to the crash reporter", () => {
    expect(app.device.recordedErrors).toMatchObject([{ name: "RangeError" }]);
  });

  test("offers a way back to the projects", async () => {
    await pressButton(app, "Back to projects");

    expect(await findButton(/^Flat 12/)).toBeOnTheScreen();
  });
});
