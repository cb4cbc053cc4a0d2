import { screen } from "@testing-library/react-native";

import { findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";
import { readDefect } from "../sync/syncPhones";
import { renderSignedInApp } from "../sync/syncScreens";

const server = setUpFakeApi();

test("8. in airplane mode Sync shows the offline message and the records stay dirty", async () => {
  const app = await renderSignedInApp(server);
  app.device.setOnline(false);

  await pressButton(app, /^Sync/);

  expect(await screen.findByText("Offline — changes saved on device")).toBeOnTheScreen();
  expect(await findButton("Sync, 3 changes to send")).toBeOnTheScreen();
  expect(await readDefect(app.getPhone(), app.seeded.defect)).toMatchObject({ dirty: true });
});
