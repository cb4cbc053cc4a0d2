import { expect } from "./fixtures";
import { getField, pressButton } from "./locators";

/** Starts a phone that is signed in to `account`, by default a new one. */
export async function launchSignedIn({ launchPhone, server }, { account, ...options } = {}) {
  const seedArgument = account ?? (await server.createAccount());
  const apiUrl = server.baseUrl;
  const phone = await launchPhone({ ...options, apiUrl, seed: seedSession, seedArgument });
  return { ...phone, account: seedArgument };
}

/** Signs in, starting on the Sign-in page. */
export async function signIn(phone, { email, password }) {
  await pressButton(phone, "Sign in");
  await getField(phone, "Email").fill(email);
  await getField(phone, "Password").fill(password);
  await pressButton(phone, "Sign in");
}

/** Syncs, starting and ending on the project list. */
export async function syncProjects(phone) {
  await pressButton(phone, /^Sync/);
  await expect(
    phone.page.getByRole("heading", { name: "Everything is synced", exact: true }),
  ).toBeVisible();
  await pressButton(phone, "Close");
}

// Runs in the page.
async function seedSession({ database, deviceServices, importModule }, { user, token }) {
  await importModule("api/tokenStore").saveToken(deviceServices.secureStore, user.id, token);
  await database.write(async (transaction) => {
    await importModule("database/ownership").activateAccount(transaction, user.id);
    const session = { user, isOnboarded: true };
    await importModule("database/settings").saveSetting(transaction, "session", session);
  });
}
