import { screen } from "@testing-library/react-native";

import { listRecords } from "../../database/records";
import { fillField, findButton, pressButton, pressShutter } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { PUSH_PATH, setUpFakeApi } from "../support/servers";
import { hasPhotoFile } from "../sync/syncPhones";
import {
  findHeading,
  pullToNewPhone,
  renderSignedInApp,
  syncFromProjects,
} from "../sync/syncScreens";

const server = setUpFakeApi();
const text = "Pipe box is loose";

async function typeCustomDefectDuringSync() {
  const app = await renderSignedInApp(server);
  const resumeRequests = server.pauseRequests({ path: PUSH_PATH });
  for (const name of [/^Sync/, "Keep working", /^Flat 12/, /^Kitchen/, "Custom defect"]) {
    await pressButton(app, name);
  }
  await pressButton(app, "Quick shot");
  await pressShutter(app);
  await findButton(/^Photo 1 of 1/);
  await fillField(app, "Description", text);

  resumeRequests();
  await screen.findByText("Everything is synced");
  return app;
}

test("the custom defect sheet keeps its text and photo when a slow sync finishes", async () => {
  await typeCustomDefectDuringSync();

  expect(screen.getByLabelText("Description")).toHaveDisplayValue(text);
  expect(await findButton(/^Photo 1 of 1/)).toBeOnTheScreen();
});

test("a custom defect typed during a sync goes out with the next one", async () => {
  const app = await typeCustomDefectDuringSync();
  for (const name of ["Add defect", "Back", "Back"]) await pressButton(app, name);

  await syncFromProjects(app);

  const newPhone = await pullToNewPhone(server, app.account);
  const [defect] = await listRecords(newPhone.database, "defects", { text });
  const [photo] = await listRecords(newPhone.database, "photos", { defectId: defect.id });
  expect(await hasPhotoFile(newPhone, photo)).toBe(true);
});

test("a sync that finds the storage full names the cause", async () => {
  const app = await renderSignedInApp(server);
  const otherPhone = await pullToNewPhone(server, app.account);
  await seedInspection(otherPhone, { photoCount: 1 });
  await otherPhone.sync();
  app.device.isStorageFull = true;

  await pressButton(app, /^Sync/);

  expect(await screen.findByText(/^This phone's storage is full/)).toBeOnTheScreen();
});

test("an app that started offline syncs after reconnecting, without a restart", async () => {
  const app = await renderSignedInApp(server);
  app.device.setOnline(false);
  await app.restart();
  await pressButton(app, /^Sync/);
  await screen.findByText("Offline — changes saved on device");
  app.device.setOnline(true);

  await pressButton(app, /^Sync/);

  expect(await findHeading("Everything is synced")).toBeOnTheScreen();
});
