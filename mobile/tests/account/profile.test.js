import { fetchProfile, updateProfile } from "../../api/accounts";
import { createApiClient } from "../../api/client";
import { fillField, findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";
import { editDefect } from "../sync/syncPhones";
import {
  openTab,
  renderSignedInApp,
  renderSignedOutApp,
  signOut,
  submitCredentials,
  syncFromProjects,
} from "../sync/syncScreens";

const server = setUpFakeApi();

function createOtherPhoneClient(app) {
  return createApiClient(app.device.services, { token: app.account.tokens.at(-1) });
}

async function saveSignerName(app, signerName) {
  await openTab(app, "Settings");
  await pressButton(app, /^Default signer/);
  await fillField(app, "Signer name", signerName);
  await pressButton(app, "Save");
  await findButton(`Default signer, ${signerName}`);
}

test("the display name is saved to the account", async () => {
  const app = await renderSignedInApp(server);
  await openTab(app, "Settings");
  await pressButton(app, /^Inspector,/);

  await fillField(app, "Your name", "Senior inspector");
  await pressButton(app, "Save");

  await findButton(/^Senior inspector,/);
  const profile = await fetchProfile(createOtherPhoneClient(app));
  expect(profile.displayName).toBe("Senior inspector");
});

test("a changed signer name goes out with the next sync", async () => {
  const app = await renderSignedInApp(server);
  await saveSignerName(app, "First signer");

  await syncFromProjects(app);

  const profile = await fetchProfile(createOtherPhoneClient(app));
  expect(profile.signerName).toBe("First signer");
});

test("a signer name changed on another phone arrives with a sync", async () => {
  const app = await renderSignedInApp(server, () => null);
  await updateProfile(createOtherPhoneClient(app), { signerName: "Other signer" });

  await syncFromProjects(app);
  await openTab(app, "Settings");

  expect(await findButton("Default signer, Other signer")).toBeOnTheScreen();
});

test("a sync of one edit makes no request for the profile", async () => {
  const app = await renderSignedInApp(server);
  await syncFromProjects(app);
  await editDefect(app.getPhone(), app.seeded.defect, { comment: "Typed" });
  server.requests.length = 0;

  await syncFromProjects(app);

  expect(server.requests.map(({ path }) => path)).toEqual(["/sync/push", "/sync/pull"]);
});

test("a signer name typed offline joins an account that has none", async () => {
  const app = await renderSignedOutApp(server);
  await saveSignerName(app, "Offline signer");
  await pressButton(app, /^Sign in/);

  await submitCredentials(app, await server.createAccount());

  expect(await findButton("Default signer, Offline signer")).toBeOnTheScreen();
});

test("a second account never sees the first one's signer name", async () => {
  const app = await renderSignedInApp(server);
  await saveSignerName(app, "First signer");
  await signOut(app);

  await submitCredentials(app, await server.createAccount());

  expect(await findButton("Default signer, Not set")).toBeOnTheScreen();
});

test("an unsent signer name returns with its account", async () => {
  const app = await renderSignedInApp(server);
  await saveSignerName(app, "First signer");
  await signOut(app);

  await submitCredentials(app, app.account);

  expect(await findButton("Default signer, First signer")).toBeOnTheScreen();
});
