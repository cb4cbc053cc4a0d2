import { expect } from "./fixtures";
import { getButton } from "./sharing";

export const getField = ({ page }, label) => page.getByLabel(label, { exact: true });

/** Signs in, starting on the Sign-in page. */
export async function signIn(phone, { email, password }) {
  await getButton(phone, "Sign in").click();
  await getField(phone, "Email").fill(email);
  await getField(phone, "Password").fill(password);
  await getButton(phone, "Sign in").click();
}

/** Syncs, starting and ending on the project list. */
export async function syncProjects(phone) {
  await getButton(phone, /^Sync/).click();
  await expect(
    phone.page.getByRole("heading", { name: "Everything is synced", exact: true }),
  ).toBeVisible();
  await getButton(phone, "Close").click();
}
