import QRCode from "qrcode";

import { launchSignedIn } from "../support/accounts";
import { waitForViewfinder } from "../support/camera";
import { exportPdf } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { describeLayouts } from "../support/layouts";
import { getVisibleText, pressButton, pressRow } from "../support/locators";
import { saveScreenshot } from "../support/screenshots";
import { openShareLink, seedShare, waitForReceivedProject } from "../support/sharing";

const FILE_PATH = /\/(photos|floor-plans|document-exports)\//;

/** Holds the requests that match `pattern`, after `skipCount` of them, until they are dropped. */
async function holdRequests({ page }, pattern, skipCount) {
  const release = Promise.withResolvers();
  let requestCount = 0;
  await page.route(pattern, async (route) => {
    requestCount += 1;
    if (requestCount <= skipCount) return route.continue();
    await release.promise;
    return route.abort();
  });
  return { dropRequests: release.resolve, restoreRequests: () => page.unroute(pattern) };
}

describeLayouts("share", ({ layout, layoutName, t, captureScreen }) => {
  const { language } = layout;
  const report = { type: "report", language };
  const certificate = { type: "certificate", language };

  const openScanner = (phone) => phone.navigate("Tabs", { screen: "ScanQr" });

  test.slow();

  test("sending", async ({ launchPhone, server }) => {
    const phone = await launchSignedIn({ launchPhone, server }, { ...layout, demo: true });
    const { projectId, defectIds } = phone.demo;
    await phone.navigate("Documents", { projectId, documentType: "certificate" });
    await exportPdf(phone);

    await phone.setOnline(false);
    await phone.navigate("ShareProject", { projectId });
    await captureScreen(phone, "send-offline", t("offline.title"));
    await phone.page.route(/\/shares$/, (route) => route.fulfill({ status: 503, json: {} }));
    await phone.setOnline(true);
    await captureScreen(phone, "send-server-error", t("loadFailed"));
    await phone.page.unrouteAll();
    await pressButton(phone, t("common:actions.retry"));
    await captureScreen(phone, "send-unsynced", t("create.needsSync"));

    const uploads = await holdRequests(phone, FILE_PATH, 7);
    await pressButton(phone, t("create.syncAction"));
    await captureScreen(phone, "send-syncing", /\b7 \S+ \d+/);
    uploads.dropRequests();
    await captureScreen(phone, "send-failed", t("failedSteps.sync"));
    await uploads.restoreRequests();

    await pressButton(phone, t("create.syncAction"));
    await captureScreen(phone, "send-code", t("live.sendLink"));
    await pressButton(phone, t("live.sendLink"));
    await phone.page.request.get((await phone.takeSharedText()).match(/http\S+/)[0]);
    await captureScreen(phone, "send-opened", t("opened.today", { time: "" }));

    await pressButton(phone, t("live.newCode"));
    await captureScreen(phone, "send-synced", t("create.action"));
    await pressButton(phone, t("create.action"));
    await getVisibleText(phone, t("revoke.note")).scrollIntoViewIfNeeded();
    await captureScreen(phone, "send-two-codes", t("live.otherCodes"));
    await pressButton(phone, t("revoke.action"));
    await captureScreen(phone, "send-revoke", t("revoke.title"));
    await phone.answerDialog(t("revoke.action"));

    await phone.navigate("DefectDetail", { defectId: defectIds[0] });
    await phone.page.getByRole("radio", { name: t("common:defectStatus.fixed") }).click();
    await pressButton(phone, t("common:actions.back"));
    await phone.page
      .getByText(new RegExp(t("revoke.done", { code: ".+" })))
      .waitFor({ state: "hidden" });
    await captureScreen(phone, "send-changed", t("live.changedTitle"));
    await phone.setOnline(false);
    await captureScreen(phone, "send-code-offline", t("live.offline"));
  });

  test("signed out, and the scanner", async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true });
    await phone.navigate("ShareProject", { projectId: phone.demo.projectId });
    await captureScreen(phone, "send-signed-out", t("signedOut.title"));

    await openScanner(phone);
    await waitForViewfinder(phone);
    await captureScreen(phone, "scan", t("scan.hint"));
    await phone.showToCamera(await QRCode.toBuffer("https://example.com/menu", { width: 420 }));
    await phone.page.getByRole("switch").click();
    await captureScreen(phone, "scan-foreign-code", t("foreignCode.title"));

    await pressButton(phone, t("entry.title"));
    await phone.page.getByLabel(t("entry.label")).fill("7HQ2 MXK9 RTB");
    await pressButton(phone, t("entry.submit"));
    await captureScreen(phone, "scan-typed-code", t("errors.codeLength"));
    await phone.page.getByLabel(t("entry.label")).fill("7HQ2 MXK9 RTBW");
    await pressButton(phone, t("entry.submit"));
    await captureScreen(phone, "import-offline", t("import.offline.title"));
    await openShareLink(phone, { id: "7HQ2" });
    await captureScreen(phone, "import-broken-link", t("foreignCode.linkMessage"));

    const deniedPhone = await launchPhone({ ...layout, cameraPermission: "denied" });
    await openScanner(deniedPhone);
    await captureScreen(deniedPhone, "scan-permission-denied", t("scan.permission"));
  });

  test("receiving", async ({ launchPhone, server }) => {
    const sender = await launchSignedIn({ launchPhone, server }, { language, demo: true });
    const share = await seedShare(sender, sender.demo.projectId, [report, certificate]);
    const phone = await launchPhone({ ...layout, apiUrl: server.baseUrl });
    const browserPage = await phone.page.context().newPage();
    async function capturePage(name) {
      await browserPage.goto(share.shareUrl);
      await saveScreenshot(browserPage, `share/${layoutName}/${name}`, { fullPage: true });
      await phone.page.bringToFront();
    }
    await capturePage("page");

    const downloads = await holdRequests(phone, FILE_PATH, 8);
    await openShareLink(phone, share);
    await captureScreen(phone, "import-progress", /\b8 \S+ \d+/);
    downloads.dropRequests();
    await captureScreen(phone, "import-interrupted", t("import.interrupted.title"));
    await phone.runInApp(({ deviceServices, importModule }) => {
      const { AppError } = importModule("domain/errors");
      deviceServices.fileStore.downloadFile = () => Promise.reject(new AppError("storageFull"));
    });
    await pressButton(phone, t("common:actions.retry"));
    await captureScreen(phone, "import-storage-full", t("errors:storageFull"));
    await pressButton(phone, t("import.openProject"));
    await captureScreen(phone, "incomplete-project", t("incomplete.resume"));

    await server.expireShares(sender.account.user.id);
    await getVisibleText(phone, t("incomplete.resume")).click();
    await captureScreen(phone, "incomplete-expired", t("incomplete.gone"));
    await openShareLink(phone, share);
    await captureScreen(phone, "import-expired-with-copy", t("import.gone.partialCopy"));
    await pressButton(phone, t("common:actions.back"));
    await captureScreen(phone, "incomplete-card", t("incomplete.label"));
    await openShareLink(phone, { id: "7HQ2MXK9RTBW" });
    await captureScreen(phone, "import-expired", t("import.gone.noCopy"));
    await capturePage("page-expired");
  });

  test("a received project, offline", async ({ launchPhone, server }) => {
    const sender = await launchSignedIn({ launchPhone, server }, { language, demo: true });
    const flatShare = await seedShare(sender, sender.demo.projectId, [report, certificate]);
    const studioShare = await seedShare(sender, sender.demo.reinspectedProjectId, []);
    const phone = await launchPhone({ ...layout, apiUrl: server.baseUrl });
    await openShareLink(phone, studioShare);
    const studioId = await waitForReceivedProject(phone);
    await openShareLink(phone, flatShare);
    const projectId = await waitForReceivedProject(phone);
    await phone.setOnline(false);

    async function captureReadOnlyScreen(name) {
      await captureScreen(phone, `received-${name}`, /read-only|чтени/i);
      for (const role of ["checkbox", "radio", "switch", "textbox"]) {
        await expect(phone.page.getByRole(role), name).toHaveCount(0);
      }
    }

    await captureReadOnlyScreen("project");
    await getVisibleText(phone, t("projects:form.contractorName")).scrollIntoViewIfNeeded();
    await captureReadOnlyScreen("project-details");
    await pressRow(phone, t("projects:roomTypes.kitchen"));
    await captureReadOnlyScreen("room");
    await phone.navigate("DefectList", { projectId });
    await captureReadOnlyScreen("defects");
    await pressRow(phone, "D-1.1");
    await captureReadOnlyScreen("defect");
    await pressRow(phone, t("photos:position", { number: 1, total: "" }));
    await captureReadOnlyScreen("photo");

    for (const [name, routeName, params] of [
      ["plan", "FloorPlan", { projectId }],
      ["handover", "HandoverDetails", { projectId }],
      ["no-visits", "Visits", { projectId }],
      ["documents", "Documents", { projectId }],
      ["share", "ShareProject", { projectId }],
      ["no-plan", "FloorPlan", { projectId: studioId }],
      ["no-documents", "Documents", { projectId: studioId }],
      ["visits", "Visits", { projectId: studioId }],
    ]) {
      await phone.navigate(routeName, params);
      await captureReadOnlyScreen(name);
    }
    await pressRow(phone, t("reinspection:visitTitle", { number: 1 }));
    await captureReadOnlyScreen("visit");
  });
});
