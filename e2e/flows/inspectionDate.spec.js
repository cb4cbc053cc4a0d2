import { expect, test } from "../support/fixtures";
import { extractPdfText } from "../support/pdf";

const EXPECTED_DATE = "5 January 2026";
const CASES = [
  { timezoneId: "America/Los_Angeles", now: "2026-01-05T00:30:00-08:00" },
  { timezoneId: "America/Los_Angeles", now: "2026-01-05T23:30:00-08:00" },
  { timezoneId: "Asia/Kamchatka", now: "2026-01-05T00:30:00+12:00" },
  { timezoneId: "Asia/Kamchatka", now: "2026-01-05T23:30:00+12:00" },
];

for (const { timezoneId, now } of CASES) {
  test(`a date picked at ${now} is the same in the form, PDF and share`, async ({
    launchPhone,
    server,
    request,
  }) => {
    const { email, password } = await server.createAccount();
    const phone = await launchPhone({ apiUrl: server.baseUrl, timezoneId, isFirstLaunch: true });
    const { page } = phone;
    const getButton = (name) => page.getByRole("button", { name, exact: true });
    await page.clock.setSystemTime(new Date(now));
    await getButton("Sign in").click();
    await page.getByLabel("Email").fill(email);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await getButton("Sign in").click();

    await getButton("Create").click();
    await page.getByLabel("Title", { exact: true }).fill("Flat 12");
    await getButton(/^Inspection date/).click();
    await getButton("Done").click();
    await expect(getButton(/^Inspection date/)).toContainText(EXPECTED_DATE);
    await getButton("Save").click();

    await getButton("Documents").click();
    await getButton("Export PDF").click();
    expect(extractPdfText((await phone.takeSharedFile()).bytes)).toContain(
      `Inspection date ${EXPECTED_DATE}`,
    );

    await getButton("Back").click();
    await getButton("Share by QR").click();
    await getButton("Sync and share").click();
    await getButton("Send link").click();
    const [shareUrl] = (await phone.takeSharedText()).match(/http\S+/);
    expect(await (await request.get(shareUrl)).text()).toContain(EXPECTED_DATE);
  });
}
