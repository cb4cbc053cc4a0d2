import { screen, waitFor } from "@testing-library/react-native";

import { fetchProfile } from "../../api/accounts";
import { createApiClient } from "../../api/client";
import { listRecords } from "../../database/records";
import { findButton, pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { listPushedBatches, PUSH_PATH, setUpFakeApi } from "../support/servers";
import { hasPhotoFile } from "../sync/syncPhones";
import {
  openTab,
  pullToNewPhone,
  renderSignedInApp,
  renderSignedOutApp,
  signOut,
  submitCredentials,
  syncFromProjects,
} from "../sync/syncScreens";

const server = setUpFakeApi();

const seedWithPhoto = (phone) => seedInspection(phone, { photoCount: 1 });

async function renderExpiredSession() {
  const app = await renderSignedInApp(server);
  server.addFault({ path: PUSH_PATH, count: 1, status: 401 });
  await pressButton(app, /^Sync/);
  await screen.findByText("Sign in again to sync");
  return app;
}

async function listServerProjects(account) {
  return listRecords((await pullToNewPhone(server, account)).database, "projects");
}

test("work made offline joins the account at sign-in", async () => {
  const account = await server.createAccount();
  const app = await renderSignedOutApp(server);
  await openTab(app, "Settings");
  await pressButton(app, /^Sign in/);
  await submitCredentials(app, account);

  await syncFromProjects(app);

  expect(await listServerProjects(account)).toMatchObject([{ title: "Flat 12" }]);
});

test("after a 401 Continue offline shows all projects", async () => {
  const app = await renderExpiredSession();

  await pressButton(app, "Continue offline");

  expect(await findButton(/^Flat 12/)).toBeOnTheScreen();
});

test("after a 401 signing in again sends the unsynced work", async () => {
  const app = await renderExpiredSession();

  await submitCredentials(app, app.account);
  await syncFromProjects(app);

  expect(await listServerProjects(app.account)).toMatchObject([{ title: "Flat 12" }]);
});

test("after a 401 another account does not get the first one's projects", async () => {
  const app = await renderExpiredSession();

  await submitCredentials(app, await server.createAccount());

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("sign-out first says how much is unsynced", async () => {
  const app = await renderSignedInApp(server);
  await openTab(app, "Settings");

  await pressButton(app, "Sign out");

  expect(await screen.findByText(/^3 changes are not synced yet/)).toBeOnTheScreen();
});

test("sign-out hides the projects, also without a network", async () => {
  const app = await renderSignedInApp(server);
  app.device.setOnline(false);

  await signOut(app);
  await pressButton(app, "Continue offline");
  await openTab(app, "Projects");

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("sign-out revokes the token", async () => {
  const app = await renderSignedInApp(server);
  const client = createApiClient(app.device.services, { token: app.account.token });

  await signOut(app);

  await waitFor(() => expect(fetchProfile(client)).rejects.toMatchObject({ status: 401 }));
});

test("a second account sees and pushes none of the first one's data", async () => {
  const app = await renderSignedInApp(server, seedWithPhoto);
  await signOut(app);

  await submitCredentials(app, await server.createAccount());
  await syncFromProjects(app);

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
  expect(listPushedBatches(server)).toEqual([]);
  expect(server.requests).not.toContainEqual(expect.objectContaining({ method: "PUT" }));
});

test("unsynced work is whole when its account returns after another", async () => {
  const app = await renderSignedInApp(server, seedWithPhoto);
  await signOut(app);
  await submitCredentials(app, await server.createAccount());
  await signOut(app);

  await submitCredentials(app, app.account);
  await syncFromProjects(app);

  const newPhone = await pullToNewPhone(server, app.account);
  expect(await hasPhotoFile(newPhone, app.seeded.photo)).toBe(true);
});

test("a sync that runs during an account switch sends nothing as the new account", async () => {
  const secondAccount = await server.createAccount();
  const app = await renderSignedInApp(server, seedWithPhoto);
  const resumeRequests = server.pauseRequests({ path: PUSH_PATH });
  await pressButton(app, /^Sync/);
  await pressButton(app, "Keep working");

  await signOut(app);
  await submitCredentials(app, secondAccount);
  resumeRequests();
  await syncFromProjects(app);

  expect(await listServerProjects(secondAccount)).toEqual([]);
});
