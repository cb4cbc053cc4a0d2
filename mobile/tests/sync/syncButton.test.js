import { screen } from "@testing-library/react-native";

import { findButton, pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { listPushedBatches, PUSH_PATH, setUpFakeApi } from "../support/servers";
import {
  findHeading,
  openTab,
  pullToNewPhone,
  renderSignedInApp,
  renderSignedOutApp,
  syncFromProjects,
} from "./syncScreens";

const server = setUpFakeApi();

test("the result counts what was sent, uploaded and received", async () => {
  const app = await renderSignedInApp(server, (phone) => seedInspection(phone, { photoCount: 2 }));
  const otherPhone = await pullToNewPhone(server, app.account);
  await seedInspection(otherPhone, { title: "Studio 407" });
  await otherPhone.sync();

  await pressButton(app, "Sync, 5 changes to send");

  await findHeading("Everything is synced");
  expect(screen.getByText("5 changes sent")).toBeOnTheScreen();
  expect(screen.getByText("2 photos uploaded")).toBeOnTheScreen();
  expect(screen.getByText("3 changes received")).toBeOnTheScreen();
});

test("the button has no count after a sync", async () => {
  const app = await renderSignedInApp(server);

  await syncFromProjects(app);

  expect(await findButton("Sync")).toBeOnTheScreen();
});

test("Settings shows the time of the last sync", async () => {
  const app = await renderSignedInApp(server);

  await syncFromProjects(app);
  await openTab(app, "Settings");

  expect(await findButton(/^Last sync, Today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test("a failed upload is counted, with its cause", async () => {
  const app = await renderSignedInApp(server, (phone) => seedInspection(phone, { photoCount: 3 }));
  server.addFault({ method: "PUT", count: 1, status: 413, errorCode: "quota_exceeded" });

  await pressButton(app, /^Sync/);

  await findHeading("Almost everything is synced");
  expect(screen.getByText("2 of 3 photos uploaded")).toBeOnTheScreen();
  expect(screen.getByText(/^1 failed.*account's storage is full/)).toBeOnTheScreen();
});

test.each([
  [{ dropConnection: true }, "Offline — changes saved on device"],
  [{ status: 500 }, "Server error — sync didn't finish"],
])("the fault %j shows %s", async (fault, expectedTitle) => {
  const app = await renderSignedInApp(server);
  server.addFault(fault);

  await pressButton(app, /^Sync/);

  expect(await findHeading(expectedTitle)).toBeOnTheScreen();
});

test("Try again finishes a sync that failed", async () => {
  const app = await renderSignedInApp(server);
  server.addFault({ path: PUSH_PATH, count: 1, status: 500 });
  await pressButton(app, /^Sync/);

  await pressButton(app, "Try again");

  expect(await findHeading("Everything is synced")).toBeOnTheScreen();
});

test("a refused record is named with its field and reason", async () => {
  const app = await renderSignedInApp(server);
  const errors = [{ recordType: "defects", index: 0, field: "comment", reason: "string_too_long" }];
  server.addFault({ path: PUSH_PATH, count: 1, status: 422, errors });

  await pressButton(app, /^Sync/);

  expect(await findButton("Crack, Defect · Comment: the text is too long")).toBeOnTheScreen();
});

test("without an account Sync offers to sign in", async () => {
  const app = await renderSignedOutApp(server);
  await pressButton(app, /^Sync/);
  await findHeading("Sign in to sync");

  await pressButton(app, "Sign in");

  expect(await findButton("Continue offline")).toBeOnTheScreen();
});

test("a second tap joins the running sync", async () => {
  const app = await renderSignedInApp(server);
  const resumeRequests = server.pauseRequests({ path: PUSH_PATH });
  await pressButton(app, /^Sync/);
  await pressButton(app, "Keep working");

  await pressButton(app, /^Sync, in progress/);
  resumeRequests();

  await findHeading("Everything is synced");
  expect(listPushedBatches(server)).toHaveLength(1);
});

test("Stop sync ends a sync that gets no response", async () => {
  const app = await renderSignedInApp(server);
  server.pauseRequests({ path: PUSH_PATH });
  await pressButton(app, /^Sync/);

  await pressButton(app, "Stop sync");

  expect(await findHeading("Sync stopped")).toBeOnTheScreen();
});
