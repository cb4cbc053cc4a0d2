import { signIn } from "../support/accounts";
import { exportPdf } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { getButton, pressButton } from "../support/locators";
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
    const account = await server.createAccount();
    const phone = await launchPhone({ apiUrl: server.baseUrl, timezoneId, isFirstLaunch: true });
    const { page } = phone;
    await page.clock.setSystemTime(new Date(now));
    await signIn(phone, account);

    await pressButton(phone, "Create");
    await page.getByLabel("Title", { exact: true }).fill("Flat 12");
    await pressButton(phone, /^Inspection date/);
    await pressButton(phone, "Done");
    await expect(getButton(phone, /^Inspection date/)).toContainText(EXPECTED_DATE);
    await pressButton(phone, "Save");

    await pressButton(phone, "Documents");
    expect(extractPdfText((await exportPdf(phone)).bytes)).toContain(
      `Inspection date ${EXPECTED_DATE}`,
    );

    await pressButton(phone, "Back");
    await pressButton(phone, "Share by QR");
    await pressButton(phone, "Sync and share");
    await pressButton(phone, "Send link");
    const [shareUrl] = (await phone.takeSharedText()).match(/http\S+/);
    expect(await (await request.get(shareUrl)).text()).toContain(EXPECTED_DATE);
  });
}
