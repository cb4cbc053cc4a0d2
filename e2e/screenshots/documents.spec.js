import { readFile } from "node:fs/promises";

import { drawSignature, exportPdf, tapButton } from "../support/documents";
import { test } from "../support/fixtures";
import { LAYOUTS } from "../support/layouts";
import { savePdf } from "../support/pdf";

const LOGO_PATH = "mobile/assets/icon.png";

const LABELS = {
  en: {
    preview: "Preview",
    sign: /, Sign$/,
    continue: "Continue to sign",
    pad: "Signature area",
    saveSignature: "Save signature",
    history: "History",
    addMeter: "Add meter",
    cancel: "Cancel",
    measuredArea: "Measured area",
    shareText: /^Share as text/,
  },
  ru: {
    preview: "Просмотр",
    sign: /, Подписать$/,
    continue: "Подписать",
    pad: "Поле для подписи",
    saveSignature: "Сохранить подпись",
    history: "История",
    addMeter: "Добавить счётчик",
    cancel: "Отмена",
    measuredArea: "Площадь по замеру",
    shareText: /^Отправить текстом/,
  },
};

function waitForPreview(page, selector = "iframe") {
  return page.locator(selector).last().contentFrame().locator("h1").waitFor();
}

async function openDocuments(phone, routeParams) {
  await phone.navigate("Documents", { projectId: phone.demo.projectId, ...routeParams });
  await waitForPreview(phone.page);
}

for (const [layoutName, options] of Object.entries(LAYOUTS)) {
  const labels = LABELS[options.language];

  test(`documents and signing: ${layoutName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, ...options });
    const { page } = phone;
    const saveScreenshot = (name) => phone.saveScreenshot(`documents/${name}-${layoutName}`);

    await openDocuments(phone);
    await saveScreenshot("report");
    await page.getByRole("button", { name: labels.shareText }).scrollIntoViewIfNeeded();
    await saveScreenshot("report-options");
    await tapButton(page, labels.preview);
    await waitForPreview(page, "iframe[title]");
    await saveScreenshot("preview");
    await exportPdf(phone);
    await page.getByRole("button").first().click();

    await page.getByRole("radio").nth(1).click();
    await page.getByRole("button", { name: labels.sign }).waitFor();
    await saveScreenshot("certificate");
    await tapButton(page, labels.sign);
    await saveScreenshot("signing-review");
    await tapButton(page, labels.continue);
    await drawSignature(phone, labels.pad);
    await saveScreenshot("signing-pad");
    await tapButton(page, labels.saveSignature);
    await exportPdf(phone);
    await saveScreenshot("certificate-signed");
    await tapButton(page, labels.history);
    await page.getByText(/^3 /).last().waitFor();
    await saveScreenshot("history");
  });

  test(`handover details, re-inspection and company: ${layoutName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, ...options });
    const { page, demo } = phone;
    const saveScreenshot = (name) => phone.saveScreenshot(`documents/${name}-${layoutName}`);

    await phone.navigate("HandoverDetails", { projectId: demo.projectId });
    await page.getByText(labels.addMeter).waitFor();
    await saveScreenshot("handover");
    await tapButton(page, labels.addMeter);
    await saveScreenshot("handover-meter");
    await tapButton(page, labels.cancel);
    await page.getByLabel(labels.measuredArea).scrollIntoViewIfNeeded();
    await saveScreenshot("handover-contract");

    const { reinspectedProjectId: projectId, visitId } = demo;
    await openDocuments(phone, { projectId, documentType: "reinspection", visitId });
    await saveScreenshot("reinspection");
    await phone.navigate("CompanyProfile");
    await page.getByRole("textbox").first().waitFor();
    await saveScreenshot("company");
  });
}

test("a rejection outdates the signatures, and the developer refuses", async ({ launchPhone }) => {
  const phone = await launchPhone({ demo: true });
  const { page } = phone;
  await openDocuments(phone, { documentType: "certificate" });

  await tapButton(page, "Client, Signed");
  await phone.saveScreenshot("documents/signature-actions");
  await tapButton(page, "Cancel");
  await tapButton(page, /^Verdict/);
  await phone.saveScreenshot("documents/verdict");
  await page.getByRole("radio", { name: "Rejected" }).click();
  await phone.saveScreenshot("documents/rejection");
  await tapButton(page, "Reject");
  await tapButton(page, "Developer / contractor, Sign");
  await tapButton(page, "Refuse to sign");
  await tapButton(page, "Record the refusal");
  await phone.saveScreenshot("documents/refusal-error");
  await page.getByLabel("Witness").fill("Witness name");
  await tapButton(page, "Record the refusal");
  await page.getByRole("button", { name: "Inspector, Sign" }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot("documents/signatures-outdated");
  await savePdf("pdf/rejected-certificate", (await exportPdf(phone)).bytes);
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

  await tapButton(phone.page, "Export PDF");
  await phone.page.getByRole("alertdialog").waitFor();
  await phone.saveScreenshot("documents/missing-photos");
  await phone.answerDialog("Export anyway");
  await phone.page.getByText("60%").waitFor();
  await phone.saveScreenshot("documents/exporting");
});

test("empty and error states", async ({ launchPhone }) => {
  const phone = await launchPhone({ demo: true });
  const { page } = phone;
  const projectId = phone.demo.draftProjectId;

  await phone.navigate("DocumentHistory", { projectId });
  await page.getByText("Nothing exported yet").waitFor();
  await phone.saveScreenshot("documents/history-empty");
  await phone.navigate("HandoverDetails", { projectId });
  await page.getByText("Add meter").waitFor();
  await phone.saveScreenshot("documents/handover-empty");
  await tapButton(page, "Add keys or an item");
  await tapButton(page, "Save");
  await phone.saveScreenshot("documents/handover-item-error");
  await phone.navigate("CompanyProfile");
  await phone.pickFromGallery(page.getByRole("button", { name: "Add logo" }), [
    await readFile(LOGO_PATH),
  ]);
  await page.getByRole("button", { name: "Remove logo" }).waitFor();
  await phone.saveScreenshot("documents/company-logo");

  await phone.runInApp(({ deviceServices }) => {
    deviceServices.fonts.readDocumentFonts = () => Promise.reject(new Error("font is unreadable"));
  });
  await phone.navigate("Documents", { projectId });
  await page.getByText("Couldn't show the preview").waitFor();
  await phone.saveScreenshot("documents/inline-preview-error");
  await tapButton(page, "Preview");
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await phone.saveScreenshot("documents/preview-error");
});

test("a report in parts", async ({ launchPhone }) => {
  const phone = await launchPhone({
    demo: true,
    seed: ({ deviceServices }) => {
      deviceServices.fileStore.getSize = async () => 3_000_000;
    },
  });
  await openDocuments(phone);

  await tapButton(phone.page, "Preview");
  await tapButton(phone.page, "Next part");
  await phone.page.getByText(/^Part 2/).waitFor();
  await phone.saveScreenshot("documents/preview-part");
  await tapButton(phone.page, "Export PDF");
  await phone.page.getByText(/^Ready in/).waitFor();
  await phone.saveScreenshot("documents/parts");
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
  await phone.saveScreenshot("documents/read-only");
  await tapButton(phone.page, /^Actions: Acceptance/);
  await phone.saveScreenshot("documents/history-actions");
  await phone.navigate("HandoverDetails", { projectId });
  await phone.page.getByText("Meter readings").waitFor();
  await phone.saveScreenshot("documents/handover-read-only");
});
