import { readFile } from "node:fs/promises";

import { drawSignature, exportPdf } from "../support/documents";
import { test } from "../support/fixtures";
import { createScreenCapture, describeLayouts } from "../support/layouts";
import { pressButton } from "../support/locators";
import { savePdf } from "../support/pdf";

const LOGO_PATH = "mobile/assets/icon.png";

function waitForPreview(page, selector = "iframe") {
  return page.locator(selector).last().contentFrame().locator("h1").waitFor();
}

async function openDocuments(phone, routeParams) {
  await phone.navigate("Documents", { projectId: phone.demo.projectId, ...routeParams });
  await waitForPreview(phone.page);
}

describeLayouts("documents", ({ layout, t, captureScreen }) => {
  const unsignedRowName = new RegExp(`, ${t("signature.sign")}$`);

  test("documents and signing", async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, ...layout });
    const { page } = phone;

    await openDocuments(phone);
    await captureScreen(phone, "report");
    await page.getByRole("button", { name: t("list.text") }).scrollIntoViewIfNeeded();
    await captureScreen(phone, "report-options");
    await pressButton(phone, t("preview.action"));
    await waitForPreview(page, "iframe[title]");
    await captureScreen(phone, "preview");
    await exportPdf(phone);
    await page.getByRole("button").first().click();

    await page.getByRole("radio").nth(1).click();
    await page.getByRole("button", { name: unsignedRowName }).waitFor();
    await captureScreen(phone, "certificate");
    await pressButton(phone, unsignedRowName);
    await captureScreen(phone, "signing-review");
    await pressButton(phone, t("signing.continue"));
    await drawSignature(phone, t("signing.pad"));
    await captureScreen(phone, "signing-pad");
    await pressButton(phone, t("signing.save"));
    await exportPdf(phone);
    await captureScreen(phone, "certificate-signed");
    await pressButton(phone, t("history.title"));
    await page
      .getByText(t("history.signatureCount", { count: 3 }))
      .last()
      .waitFor();
    await captureScreen(phone, "history");
  });

  test("handover details, re-inspection and company", async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, ...layout });
    const { page, demo } = phone;

    await phone.navigate("HandoverDetails", { projectId: demo.projectId });
    await page.getByText(t("handover:meters.add")).waitFor();
    await captureScreen(phone, "handover");
    await pressButton(phone, t("handover:meters.add"));
    await captureScreen(phone, "handover-meter");
    await pressButton(phone, t("common:actions.cancel"));
    await page.getByLabel(t("handover:field.measuredAreaM2")).scrollIntoViewIfNeeded();
    await captureScreen(phone, "handover-contract");

    const { reinspectedProjectId: projectId, visitId } = demo;
    await openDocuments(phone, { projectId, documentType: "reinspection", visitId });
    await captureScreen(phone, "reinspection");
    await phone.navigate("CompanyProfile");
    await page.getByRole("textbox").first().waitFor();
    await captureScreen(phone, "company");
  });
});

const captureScreen = createScreenCapture("documents");

test("a rejection outdates the signatures, and the developer refuses", async ({ launchPhone }) => {
  const phone = await launchPhone({ demo: true });
  const { page } = phone;
  await openDocuments(phone, { documentType: "certificate" });

  await pressButton(phone, "Client, Signed");
  await captureScreen(phone, "signature-actions");
  await pressButton(phone, "Cancel");
  await pressButton(phone, /^Verdict/);
  await captureScreen(phone, "verdict");
  await page.getByRole("radio", { name: "Rejected" }).click();
  await captureScreen(phone, "rejection");
  await pressButton(phone, "Reject");
  await pressButton(phone, "Developer / contractor, Sign");
  await pressButton(phone, "Refuse to sign");
  await pressButton(phone, "Record the refusal");
  await captureScreen(phone, "refusal-error");
  await page.getByLabel("Witness").fill("Witness name");
  await pressButton(phone, "Record the refusal");
  await page.getByRole("button", { name: "Inspector, Sign" }).scrollIntoViewIfNeeded();
  await captureScreen(phone, "signatures-outdated");
  await savePdf("pdf/a4/rejected-certificate", (await exportPdf(phone)).bytes);
});

test("an export with missing photos", async ({ launchPhone }) => {
  const phone = await launchPhone({
    demo: true,
    seed: async ({ database, deviceServices }) => {
      await database.run(
        "UPDATE photos SET localPath = NULL, previewPath = NULL WHERE width < height",
      );
      deviceServices.printer.printToPdf = () => new Promise(() => {});
    },
  });
  await openDocuments(phone);

  await pressButton(phone, "Export PDF");
  await phone.page.getByRole("alertdialog").waitFor();
  await captureScreen(phone, "missing-photos");
  await phone.answerDialog("Export anyway");
  await phone.page.getByText("60%").waitFor();
  await captureScreen(phone, "exporting");
});

test("empty and error states", async ({ launchPhone }) => {
  const phone = await launchPhone({ demo: true });
  const { page } = phone;
  const projectId = phone.demo.draftProjectId;

  await phone.navigate("DocumentHistory", { projectId });
  await page.getByText("Nothing exported yet").waitFor();
  await captureScreen(phone, "history-empty");
  await phone.navigate("HandoverDetails", { projectId });
  await page.getByText("Add meter").waitFor();
  await captureScreen(phone, "handover-empty");
  await pressButton(phone, "Add keys or an item");
  await pressButton(phone, "Save");
  await captureScreen(phone, "handover-item-error");
  await phone.navigate("CompanyProfile");
  await phone.pickFromGallery(page.getByRole("button", { name: "Add logo" }), [
    await readFile(LOGO_PATH),
  ]);
  await page.getByRole("button", { name: "Remove logo" }).waitFor();
  await captureScreen(phone, "company-logo");

  await phone.runInApp(({ deviceServices }) => {
    deviceServices.fonts.readDocumentFonts = () => Promise.reject(new Error("font is unreadable"));
  });
  await phone.navigate("Documents", { projectId });
  await page.getByText("Couldn't show the preview").waitFor();
  await captureScreen(phone, "inline-preview-error");
  await pressButton(phone, "Preview");
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(phone, "preview-error");
});

test("a report in parts", async ({ launchPhone }) => {
  const phone = await launchPhone({
    demo: true,
    seed: ({ deviceServices }) => {
      deviceServices.fileStore.getSize = async () => 3_000_000;
    },
  });
  await openDocuments(phone);

  await pressButton(phone, "Preview");
  await pressButton(phone, "Next part");
  await phone.page.getByText(/^Part 2/).waitFor();
  await captureScreen(phone, "preview-part");
  await pressButton(phone, "Export PDF");
  await phone.page.getByText(/^Ready in/).waitFor();
  await captureScreen(phone, "parts");
});

test("a received project", async ({ launchPhone }) => {
  const phone = await launchPhone({
    demo: true,
    seed: async ({ database, deviceServices, importModule, demo: { projectId } }) => {
      const { exportDocument } = importModule("documents/exportDocument");
      for (const type of ["report", "certificate"]) {
        await exportDocument(database, deviceServices, { projectId, type, language: "en" });
      }
      await database.run("UPDATE documentExports SET filePath = NULL WHERE type = 'report'");
      await database.run("UPDATE projects SET readOnly = 1");
    },
  });
  const { projectId } = phone.demo;

  await phone.navigate("Documents", { projectId });
  await phone.page.getByText("Not downloaded").waitFor();
  await captureScreen(phone, "read-only");
  await pressButton(phone, /^Actions: Acceptance/);
  await captureScreen(phone, "history-actions");
  await phone.navigate("HandoverDetails", { projectId });
  await phone.page.getByText("Meter readings").waitFor();
  await captureScreen(phone, "handover-read-only");
});
