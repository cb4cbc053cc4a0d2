import { screen } from "@testing-library/react-native";

import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/screenActions";
import { openTab } from "../sync/syncScreens";

test("11. Scan QR without the camera permission explains it and links to the settings", async () => {
  const app = await renderApp({ device: createFakeDevice({ cameraPermission: "denied" }) });

  await openTab(app, "Scan QR");
  await pressButton(app, "Open settings");

  expect(screen.getByText(/^Keyday needs the camera to scan/)).toBeOnTheScreen();
  expect(app.device.settingsOpenCount).toBe(1);
  expect(app.device.recordedErrors).toEqual([]);
});
