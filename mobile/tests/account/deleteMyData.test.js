import { screen } from "@testing-library/react-native";

import { COLLECTION_NAMES } from "../../database/collections";
import { selectRows } from "../../database/rows";
import { findButton, pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { setUpFakeApi } from "../support/servers";
import { hasPhotoFile } from "../sync/syncPhones";
import {
  openTab,
  pullToNewPhone,
  renderSignedInApp,
  submitCredentials,
  syncFromProjects,
} from "../sync/syncScreens";

const server = setUpFakeApi();
const DELETE_REQUEST = expect.objectContaining({ path: "/account/delete-request" });

async function renderDeletionSheet({ keepProjects }) {
  const app = await renderSignedInApp(server, (phone) => seedInspection(phone, { photoCount: 1 }));
  await syncFromProjects(app);
  await openTab(app, "Settings");
  await pressButton(app, "Delete my data");
  if (!keepProjects) await app.user.press(await screen.findByRole("checkbox", { checked: true }));
  return app;
}

async function answerConfirmation(app, buttonLabel) {
  await pressButton(app, "Delete account and data");
  await app.answerDialog(buttonLabel);
}

async function deleteAccount(options) {
  const app = await renderDeletionSheet(options);
  await answerConfirmation(app, "Delete");
  await screen.findByText(/^Your data is being deleted/);
  return app;
}

test("the confirmed request reaches the server", async () => {
  await deleteAccount({ keepProjects: true });

  expect(server.requests).toContainEqual(DELETE_REQUEST);
});

test("a cancelled confirmation sends no request", async () => {
  const app = await renderDeletionSheet({ keepProjects: false });

  await answerConfirmation(app, "Cancel");

  await screen.findByRole("button", { name: "Delete account and data", busy: false });
  expect(server.requests).not.toContainEqual(DELETE_REQUEST);
});

test("without the phone's copy no row or file remains", async () => {
  const app = await deleteAccount({ keepProjects: false });

  const tables = await Promise.all(
    COLLECTION_NAMES.map((name) => selectRows(app.database, name, "TRUE")),
  );
  expect(tables.flat()).toEqual([]);
  expect(app.device.listStoredPaths()).toEqual([]);
});

test("kept projects sync whole to a new account", async () => {
  const newAccount = await server.createAccount();
  const app = await deleteAccount({ keepProjects: true });
  await pressButton(app, /^Sign in/);
  await submitCredentials(app, newAccount);

  await syncFromProjects(app);

  expect(await hasPhotoFile(await pullToNewPhone(server, newAccount), app.seeded.photo)).toBe(true);
});

test("a request that fails erases nothing", async () => {
  const app = await renderDeletionSheet({ keepProjects: false });
  server.addFault({ status: 503 });

  await answerConfirmation(app, "Delete");

  await screen.findByText(/^The server has a problem/);
  expect(await hasPhotoFile(app.getPhone(), app.seeded.photo)).toBe(true);
});

test("the projects of an account that vanished can move to a new one with its email", async () => {
  const app = await renderDeletionSheet({ keepProjects: true });
  server.addFault({ count: 1, dropResponse: true });
  await answerConfirmation(app, "Delete");
  await screen.findByText(/^Can't reach the server/);
  await answerConfirmation(app, "Delete");
  const newAccount = await server.createAccount({ email: app.account.email });

  await submitCredentials(app, newAccount);
  await app.answerDialog("Move projects");
  await syncFromProjects(app);

  expect(await hasPhotoFile(await pullToNewPhone(server, newAccount), app.seeded.photo)).toBe(true);
});

test("offline the sheet asks for a connection", async () => {
  const app = await renderDeletionSheet({ keepProjects: true });

  app.device.setOnline(false);

  await screen.findByText("Connect to the internet to delete your account.");
  expect(await findButton("Delete account and data")).toBeDisabled();
});
