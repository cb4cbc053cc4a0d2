import { signIn, syncProjects } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getVisibleText, pressButton } from "../support/locators";
import { launchWithDefect } from "../support/sampleProjects";

/** Two phones of one account. The first has a defect that it made before signing in. */
async function launchTwoPhones({ launchPhone, server }) {
  const account = await server.createAccount();
  const options = { apiUrl: server.baseUrl, isFirstLaunch: true };
  const phones = [await launchWithDefect(launchPhone, options), await launchPhone(options)];
  for (const phone of phones) await signIn(phone, account);
  return phones;
}

async function editDescription(phone, defectId, text) {
  await phone.navigate("DefectDetail", { defectId });
  await pressButton(phone, "Edit description");
  await getField(phone, "Description").fill(text);
  await pressButton(phone, "Back");
}

test("of two phones' edits to one text the newer wins, the older is in the comment and the project shows a conflict", async ({
  launchPhone,
  server,
}) => {
  const [first, second] = await launchTwoPhones({ launchPhone, server });
  const { defectId } = first.seeded;
  for (const phone of [first, second]) await syncProjects(phone);
  await editDescription(first, defectId, "Hairline crack");
  await editDescription(second, defectId, "Crack up to the ceiling");

  for (const phone of [second, first, second]) await syncProjects(phone);

  for (const phone of [first, second]) {
    await expect(getButton(phone, /^Flat 12/)).toContainText(/conflict/i);
    await pressButton(phone, /^Flat 12/);
    await expect(getButton(phone, /^1 conflict to review/)).toBeVisible();
    await phone.navigate("DefectDetail", { defectId });
    await expect(getVisibleText(phone, "Crack up to the ceiling")).toBeVisible();
    await expect(getField(phone, "Comment")).toHaveValue("Hairline crack");
  }
});

test("a photo taken on one phone opens offline on the other", async ({ launchPhone, server }) => {
  const [first, second] = await launchTwoPhones({ launchPhone, server });
  const { defectId } = first.seeded;
  await expect(getButton(first, /^Flat 12/)).toBeVisible();
  await first.navigate("Camera", { defectId });
  await pressButton(first, "Take photo");

  for (const phone of [first, second]) await syncProjects(phone);
  await second.setOnline(false);
  await second.navigate("DefectDetail", { defectId });

  const image = getButton(second, /^Photo 1 of 1/).locator("img");
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test("an account is created with the code from its mail", async ({ launchPhone, server }) => {
  const email = "new-owner@example.com";
  const findMail = async () => (await server.readMails()).find(({ to }) => to.includes(email));
  const phone = await launchPhone({ apiUrl: server.baseUrl, isFirstLaunch: true });
  await pressButton(phone, "Sign in");
  await pressButton(phone, "Create account");
  await getField(phone, "Your name").fill("Owner name");
  await getField(phone, "Email").fill(email);
  await getField(phone, "Password").fill("a long password");
  await pressButton(phone, "Send code");
  await expect.poll(findMail, { timeout: 60_000 }).toBeDefined();

  await getField(phone, "Verification code").fill((await findMail()).text.match(/\b\d{6}\b/)[0]);
  await pressButton(phone, "Create account");
  await phone.page.getByRole("tab", { name: "Settings" }).click();

  await expect(getButton(phone, `Owner name, ${email}`)).toBeVisible();
});
