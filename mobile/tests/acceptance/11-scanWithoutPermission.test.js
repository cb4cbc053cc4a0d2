import { screen } from "@testing-library/react-native";

import { pressButton } from "../projects/support";
import { openScanner } from "../share/shareScreens";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";

test("11. Scan QR without the camera permission explains it and links to the settings", async () => {
  const app = await renderApp({ device: createFakeDevice({ cameraPermission: "denied" }) });

  await openScanner(app);
  await pressButton(app, "Open settings");

  expect(screen.getByText(/^Keyday needs the camera to scan/)).toBeOnTheScreen();
  expect(app.device.settingsOpenCount).toBe(1);
  expect(app.device.recordedErrors).toEqual([]);
});
