import { randomUUID } from "node:crypto";

import { launchSignedIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { describeLayouts } from "../support/layouts";
import { buildPrefixPattern, getButton, getVisibleText, pressButton } from "../support/locators";

const PUSH_PATH = /^\/sync\/push/;
const FIELD_ERROR = {
  recordType: "defects",
  index: 0,
  field: "comment",
  reason: "string_too_long",
};

async function seedConflicts({ database, importModule, demo }) {
  const { insertRecord, getRecord } = importModule("database/records");
  const { text } = await getRecord(database, "defects", demo.defectIds[2]);
  for (const [index, olderValues] of [{ text, severity: "critical" }, {}].entries()) {
    const recordId = demo.defectIds[index];
    const { projectId } = demo;
    await insertRecord(database, "conflicts", {
      projectId,
      recordType: "defects",
      recordId,
      olderValues,
    });
  }
}

describeLayouts("sync", ({ layout, t, captureScreen }) => {
  const getSyncButton = (phone) => getButton(phone, buildPrefixPattern(t("button.name")));

  test("sync sheet", async ({ launchPhone, fakeApi }) => {
    const phone = await launchSignedIn({ launchPhone, server: fakeApi }, { ...layout, demo: true });
    const retryButton = getButton(phone, t("common:actions.retry"));
    await expect(getSyncButton(phone)).toHaveText(/\d/);
    await captureScreen(phone, "pending", t("button.label"));

    fakeApi.addFault({ dropConnection: true });
    await getSyncButton(phone).click();
    await captureScreen(phone, "dropped", t("errors.offline"));
    fakeApi.clearFaults();

    fakeApi.addFault({ count: 1, status: 500 });
    await retryButton.click();
    await captureScreen(phone, "server-error", t("errors.server"));

    fakeApi.addFault({ path: PUSH_PATH, count: 1, status: 422, errors: [FIELD_ERROR] });
    fakeApi.addFault({ method: "PUT", count: 2, status: 503, errorCode: "storage_unavailable" });
    const resumeRequests = fakeApi.pauseRequests({ method: "PUT", skipCount: 6 });
    await retryButton.click();
    await expect(phone.page.getByRole("progressbar", { name: /\b6\b/ })).toBeVisible();
    await captureScreen(phone, "running", t("titles.running"));
    resumeRequests();
    await expect(getVisibleText(phone, t("refusalReasons.string_too_long"))).toBeVisible({
      timeout: 60_000,
    });
    await captureScreen(phone, "partial", t("titles.partial"));

    await retryButton.click();
    await captureScreen(phone, "complete", t("subtitles.complete"));
  });

  test("sync without an account or a network", async ({ launchPhone }) => {
    const phone = await launchPhone(layout);
    await getSyncButton(phone).click();
    await captureScreen(phone, "signed-out", t("signInExplanation"));

    await pressButton(phone, t("common:actions.close"));
    await phone.setOnline(false);
    await getSyncButton(phone).click();
    await captureScreen(phone, "offline", t("titles.offline"));
  });

  test("changes waiting from another phone", async ({ launchPhone, server, request }) => {
    const { user, tokens } = await server.createAccount({ sessionCount: 2 });
    const account = { user, token: tokens[0] };
    const phone = await launchSignedIn({ launchPhone, server }, { ...layout, account });

    // A push reaches the phone only after its socket has connected.
    await expect(async () => {
      const record = {
        id: randomUUID(),
        updatedAt: new Date(),
        title: "Flat 12",
        propertyType: "apartment",
        status: "draft",
        inspectionDate: "2027-01-09",
      };
      await request.post(`${server.baseUrl}/sync/push`, {
        headers: { Authorization: `Bearer ${tokens[1]}` },
        data: { batchId: randomUUID(), projects: [{ record, baseRecord: null }] },
        failOnStatusCode: true,
      });
      await expect(getSyncButton(phone)).toContainText(t("button.new"), { timeout: 2000 });
    }).toPass({ timeout: 30_000 });
    await captureScreen(phone, "changes-waiting");
  });

  test("conflict review", async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true, seed: seedConflicts });
    await phone.navigate("Project", { projectId: phone.demo.projectId });
    await captureScreen(phone, "conflict-banner", t("conflicts.bannerMessage"));

    await getVisibleText(phone, t("conflicts.bannerMessage")).click();
    await captureScreen(phone, "conflicts", t("conflicts.restoreOlder"));

    await pressButton(phone, t("conflicts.keepNewer"));
    await expect(getButton(phone, t("conflicts.keepNewer"))).toBeHidden();
    await captureScreen(phone, "conflicts-both-kept", t("conflicts.bothKept"));

    await pressButton(phone, t("conflicts.markReviewed"));
    await captureScreen(phone, "conflicts-empty", t("conflicts.empty.title"));
  });
});
