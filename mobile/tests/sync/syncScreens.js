import { screen } from "@testing-library/react-native";

import { scopeToOwner } from "../../database/connection";
import { createFakeDevice } from "../support/createFakeDevice";
import { createSyncDevice } from "../support/createSyncDevice";
import { renderApp } from "../support/renderApp";
import { fillField, pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { seedSession } from "../support/seedSession";

/**
 * Starts the app signed in to a new account, after `seed(phone)`. `app.account` is the account, and
 * `app.getPhone()` returns the `{ database, device }` of the running app.
 */
export async function renderSignedInApp(server, seed = seedInspection) {
  const account = await server.createAccount({ sessionCount: 2 });
  const device = createFakeDevice({ apiUrl: server.baseUrl });
  const app = await renderApp({
    device,
    seed: async (phone) => seed(await seedSession(phone, account)),
  });
  const getPhone = () => ({ device, database: scopeToOwner(app.database, account.user.id) });
  return Object.assign(app, { account, getPhone });
}

export function renderSignedOutApp(server) {
  const device = createFakeDevice({ apiUrl: server.baseUrl });
  return renderApp({ device, seed: seedInspection });
}

/** Returns another phone of `account` that has pulled everything on the server. */
export async function pullToNewPhone(server, { user, tokens }) {
  const phone = await createSyncDevice({ apiUrl: server.baseUrl, user, token: tokens.at(-1) });
  await phone.sync();
  return phone;
}

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

export async function openTab(app, label) {
  await app.user.press(await screen.findByLabelText(label));
}

export async function syncFromProjects(app) {
  await openTab(app, "Projects");
  await pressButton(app, /^Sync/);
  await findHeading("Everything is synced");
  await pressButton(app, "Close");
}

/** Fills in and submits the credentials, starting on the Sign-in page. */
export async function submitCredentials(app, { email, password }) {
  await screen.findByRole("button", { name: "Continue offline" });
  await pressButton(app, "Sign in");
  await fillField(app, "Email", email);
  await fillField(app, "Password", password);
  await pressButton(app, "Sign in");
}

export async function signOut(app) {
  await openTab(app, "Settings");
  await pressButton(app, "Sign out");
  await app.answerDialog("Sign out");
  await screen.findByRole("button", { name: "Continue offline" });
}
