import { i18n } from "../../mobile/locales";
import { test } from "../support/fakeApi";
import { expect } from "../support/fixtures";
import { LAYOUTS } from "../support/layouts";
import { getButton, getVisibleText, launchSender } from "../support/sharing";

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

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  const t = i18n.getFixedT(layout.language, "sync");
  const getSyncButton = (phone) => getButton(phone, new RegExp(`^${t("button.name")}`));

  async function captureState(phone, stateName, expectedTextKey) {
    await expect(getVisibleText(phone, t(expectedTextKey))).toBeVisible({ timeout: 60_000 });
    await phone.saveScreenshot(`sync/${stateName}-${layoutName}`);
  }

  test(`sync sheet, ${layoutName}`, async ({ launchPhone, fakeApi }) => {
    const phone = await launchSender({ launchPhone, server: fakeApi }, { ...layout, demo: true });
    const retryButton = getButton(phone, t("common:actions.retry"));
    await expect(getSyncButton(phone)).toHaveText(/\d/);
    await captureState(phone, "pending", "button.label");

    fakeApi.addFault({ dropConnection: true });
    await getSyncButton(phone).click();
    await captureState(phone, "dropped", "errors.offline");
    fakeApi.clearFaults();

    fakeApi.addFault({ count: 1, status: 500 });
    await retryButton.click();
    await captureState(phone, "server-error", "errors.server");

    fakeApi.addFault({ path: PUSH_PATH, count: 1, status: 422, errors: [FIELD_ERROR] });
    fakeApi.addFault({ method: "PUT", count: 2, status: 503, errorCode: "storage_unavailable" });
    const resumeRequests = fakeApi.pauseRequests({ method: "PUT", skipCount: 6 });
    await retryButton.click();
    await expect(phone.page.getByRole("progressbar", { name: /\b6\b/ })).toBeVisible();
    await captureState(phone, "running", "titles.running");
    resumeRequests();
    await expect(getVisibleText(phone, t("refusalReasons.string_too_long"))).toBeVisible({
      timeout: 60_000,
    });
    await captureState(phone, "partial", "titles.partial");

    await retryButton.click();
    await captureState(phone, "complete", "subtitles.complete");
  });

  test(`sync without an account or a network, ${layoutName}`, async ({ launchPhone }) => {
    const phone = await launchPhone(layout);
    await getSyncButton(phone).click();
    await captureState(phone, "signed-out", "signInExplanation");

    await getButton(phone, t("common:actions.close")).click();
    await phone.setOnline(false);
    await getSyncButton(phone).click();
    await captureState(phone, "offline", "titles.offline");
  });

  test(`conflict review, ${layoutName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true, seed: seedConflicts });
    await phone.navigate("Project", { projectId: phone.demo.projectId });
    await captureState(phone, "conflict-banner", "conflicts.bannerMessage");

    await getVisibleText(phone, t("conflicts.bannerMessage")).click();
    await captureState(phone, "conflicts", "conflicts.restoreOlder");

    await getButton(phone, t("conflicts.keepNewer")).click();
    await expect(getButton(phone, t("conflicts.keepNewer"))).toBeHidden();
    await captureState(phone, "conflicts-both-kept", "conflicts.bothKept");

    await getButton(phone, t("conflicts.markReviewed")).click();
    await captureState(phone, "conflicts-empty", "conflicts.empty.title");
  });
}
