import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createRef } from "react";

import App from "../../App";
import { readSettings, saveSetting } from "../../database/settings";
import { createFakeDevice } from "./createFakeDevice";
import { createTestDatabase } from "./createTestDatabase";
import * as deviceActions from "./deviceActions";
import { createFakeViews } from "./fakes/createFakeViews";
import FakeDialogHost from "./fakes/FakeDialogHost";
import { changeAppState, pressBackButton } from "./systemEvents";

/**
 * Starts the whole app on `device` and resolves once the splash screen is gone.
 * `seed({ database, device })` runs first; its result is returned as `seeded`.
 * The app opens on Projects, or with `isFirstLaunch` on Sign-in, with no database and no seed.
 */
export async function renderApp({ seed, device = createFakeDevice(), isFirstLaunch } = {}) {
  const seeded = isFirstLaunch ? undefined : await prepareDatabase(device, seed);

  const app = {
    device,
    seeded,
    user: userEvent.setup(),
    ...deviceActions,
    changeAppState,
    pressBackButton,

    async launch() {
      await launchApp(device);
      // A second connection, for assertions. The app is not notified of writes through it.
      app.database = await createTestDatabase({ device });
    },
    /** Ends the app as the system does: with no chance to save. */
    async terminate() {
      device.terminateApp();
      await screen.unmount();
      app.database = await createTestDatabase({ device });
    },
    async restart() {
      await app.terminate();
      await app.launch();
    },
  };
  await app.launch();
  return app;
}

async function prepareDatabase(device, seed) {
  const database = await createTestDatabase({ device });
  const { session } = await readSettings(database);
  if (!session) await saveSetting(database, "session", { user: null, isOnboarded: true });
  return seed?.({ database, device });
}

async function launchApp(device) {
  const dialogHostRef = createRef();
  const deviceServices = { ...device.services, ...createFakeViews(device, dialogHostRef) };

  device.isSplashVisible = true;
  await render(
    <>
      <App deviceServices={deviceServices} />
      <FakeDialogHost ref={dialogHostRef} />
    </>,
  );
  await waitFor(() => expect(device.isSplashVisible).toBe(false));
}
