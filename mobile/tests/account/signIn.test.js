import { screen } from "@testing-library/react-native";

import { readToken, saveToken } from "../../api/tokenStore";
import { readSettings } from "../../database/settings";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { fillField, findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";
import { findHeading, openTab, signOut, submitCredentials } from "../sync/syncScreens";

const server = setUpFakeApi();

function launchForFirstTime(device = createFakeDevice({ apiUrl: server.baseUrl })) {
  return renderApp({ device, isFirstLaunch: true });
}

async function requestRegistrationCode(app) {
  await pressButton(app, "Sign in");
  await pressButton(app, "Create account");
  await fillField(app, "Your name", "Inspector name");
  await fillField(app, "Email", "new@example.com");
  await fillField(app, "Password", "long enough");
  await pressButton(app, "Send code");
  await findHeading("Check your email");
}

async function readLatestCode() {
  return (await server.readMails()).at(-1).text.match(/\d{6}/)[0];
}

test("an email in capitals and with spaces signs in", async () => {
  const { email, password } = await server.createAccount();
  const app = await launchForFirstTime();

  await submitCredentials(app, { email: ` ${email.toUpperCase()} `, password });

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("the token is kept in the secure store and not in the database", async () => {
  const account = await server.createAccount();
  const app = await launchForFirstTime();

  await submitCredentials(app, account);
  await screen.findByText("No projects yet");

  const token = await readToken(app.device.services.secureStore, account.user.id);
  expect(token).toEqual(expect.any(String));
  expect(JSON.stringify(await readSettings(app.database))).not.toContain(token);
});

test("the session survives a restart", async () => {
  const account = await server.createAccount();
  const app = await launchForFirstTime();
  await submitCredentials(app, account);
  await screen.findByText("No projects yet");

  await app.restart();
  await openTab(app, "Settings");

  expect(await screen.findByText(account.email)).toBeOnTheScreen();
});

test("a token left by an earlier installation is dropped", async () => {
  const device = createFakeDevice();
  await saveToken(device.services.secureStore, "earlier-user-id", "earlier-token");

  await launchForFirstTime(device);

  expect(device.secureItems.size).toBe(0);
});

test.each([
  [{ password: "wrong password" }, "The email or password is incorrect."],
  [{ password: "short" }, "A password has at least 8 characters."],
  [{ email: "name@example" }, "Enter an email address, such as name@example.com."],
])("signing in with %j says: %s", async (mistake, expectedMessage) => {
  const account = await server.createAccount();
  const app = await launchForFirstTime();

  await submitCredentials(app, { ...account, ...mistake });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a sign-in that failed offline succeeds without typing again", async () => {
  const app = await launchForFirstTime();
  app.device.setOnline(false);
  await submitCredentials(app, await server.createAccount());
  await screen.findByText(/Can't reach the server/);
  app.device.setOnline(true);

  await pressButton(app, "Sign in");

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("an account is created with the mailed code, typed with a space", async () => {
  const app = await launchForFirstTime();
  await requestRegistrationCode(app);

  await fillField(app, "Verification code", (await readLatestCode()).replace(/^.../, "$& "));
  await pressButton(app, "Create account");
  await openTab(app, "Settings");

  expect(await findButton("Inspector name, new@example.com")).toBeOnTheScreen();
});

test("a wrong code is refused with an explanation", async () => {
  const app = await launchForFirstTime();
  await requestRegistrationCode(app);

  await fillField(app, "Verification code", "000000");
  await pressButton(app, "Create account");

  expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
});

test("Send a new code mails another", async () => {
  const app = await launchForFirstTime();
  await requestRegistrationCode(app);

  await pressButton(app, "Send a new code");

  await screen.findByText("A new code is on its way");
  expect(await server.readMails()).toHaveLength(2);
});

test("going back from the code keeps what was typed", async () => {
  const app = await launchForFirstTime();
  await requestRegistrationCode(app);

  await pressButton(app, "Back");

  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Inspector name");
});

test("a forgotten password is replaced with the mailed code", async () => {
  const { email } = await server.createAccount();
  const app = await launchForFirstTime();
  await pressButton(app, "Sign in");
  await fillField(app, "Email", email);
  await pressButton(app, "Forgot password");
  await fillField(app, "New password", "another password");
  await pressButton(app, "Send code");
  await findHeading("Check your email");
  await fillField(app, "Verification code", await readLatestCode());
  await pressButton(app, "Set new password");

  await signOut(app);
  await submitCredentials(app, { email, password: "another password" });

  expect(await findButton(`Inspector, ${email}`)).toBeOnTheScreen();
});
