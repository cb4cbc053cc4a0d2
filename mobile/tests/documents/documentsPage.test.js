import { screen, waitFor } from "@testing-library/react-native";

import { startVisit } from "../../database/visits";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { exportText, renderDocuments, shareFile } from "./renderDocuments";

const renderWithMissingPhoto = () =>
  renderDocuments({ defects: [{}, { photoCount: 1 }] }, ({ device }, { photos }) =>
    device.services.fileStore.deleteFile(photos[0].localPath),
  );

async function chooseRejection(app) {
  await selectOption(app, "Acceptance certificate");
  await pressButton(app, /^Verdict/);
  await selectOption(app, "Rejected");
}

test("from Project, the report with its photos reaches the share sheet in two taps", async () => {
  const app = await renderDocuments({ defects: [{ photoCount: 1 }] });

  expect(await exportText(app)).toMatch(/Defect report.*Photo appendix/);
});

test("turning the photo appendix off exports the short list", async () => {
  const app = await renderDocuments({ defects: [{ photoCount: 1 }] });

  await app.user.press(await screen.findByRole("switch", { name: "Photo appendix" }));

  expect(await exportText(app)).not.toContain("Photo appendix");
});

test("the document's language can differ from the screen's", async () => {
  const app = await renderDocuments();

  await pressButton(app, "Document language, English");
  await selectOption(app, "Русский");

  expect(await exportText(app)).toContain("Дефектная ведомость");
});

test("the preview shows the document without exporting it", async () => {
  const app = await renderDocuments({ defects: [{ text: "Loose socket" }] });

  await pressButton(app, "Preview");

  expect((await screen.findByLabelText("Document preview")).props.html).toContain("Loose socket");
  expect(app.device.printedHtml).toEqual([]);
});

test("the re-inspection report is offered once there is a visit", async () => {
  const app = await renderDocuments({}, ({ database }, { projectId }) =>
    startVisit(database, { projectId, visitDate: "2027-03-10" }),
  );

  await selectOption(app, "Re-inspection");

  expect(await exportText(app)).toContain("Re-inspection date 10 March 2027");
});

test("a rejection is prefilled from the open critical defects", async () => {
  const app = await renderDocuments({
    defects: [
      { text: "Cracked glass", severity: "critical", locationNote: "Right sash" },
      { text: "Leak", severity: "critical", status: "fixed" },
      { text: "Paint runs" },
    ],
  });

  await chooseRejection(app);

  expect(await screen.findByLabelText("Reasons for rejection")).toHaveDisplayValue(
    "Kitchen: Cracked glass (Right sash)",
  );
});

test("a rejection is exported with the typed reasons", async () => {
  const app = await renderDocuments();
  await chooseRejection(app);

  await fillField(app, "Reasons for rejection", "No heating");
  await pressButton(app, "Reject");

  expect(await exportText(app)).toMatch(/Rejected .*Reasons for rejection No heating/);
});

test("a rejection needs a reason", async () => {
  const app = await renderDocuments();
  await chooseRejection(app);

  await pressButton(app, "Reject");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
});

test("a rejection can be withdrawn", async () => {
  const app = await renderDocuments({ rejected: true, rejectionReasons: "No heating" });
  await selectOption(app, "Acceptance certificate");

  await pressButton(app, "Verdict, Rejected");
  await selectOption(app, "Accepted with defects");

  expect(await findButton("Verdict, Accepted with defects")).toBeOnTheScreen();
});

test("missing photos are named before the export", async () => {
  const app = await renderWithMissingPhoto();

  await pressButton(app, "Export PDF");

  expect(await screen.findByText(/^Photos of D-1\.2\. /)).toBeOnTheScreen();
});

test("declining to export without the missing photos prints nothing", async () => {
  const app = await renderWithMissingPhoto();

  await pressButton(app, "Export PDF");
  await app.answerDialog("Cancel");

  await waitFor(async () => expect(await findButton("Export PDF")).toBeEnabled());
  expect(app.device.printedHtml).toEqual([]);
});

test("an export shows its progress", async () => {
  const app = await renderDocuments({ defects: [{ photoCount: 1 }] });
  const printJob = Promise.withResolvers();
  jest.spyOn(app.device.services.printer, "printToPdf").mockReturnValueOnce(printJob.promise);

  await pressButton(app, "Export PDF");

  expect(await screen.findByText("Creating the PDF · 60%")).toBeOnTheScreen();
  printJob.resolve(app.device.createCapture());
  await waitFor(() => expect(screen.queryByRole("progressbar")).toBeNull());
});

test("full storage is named when an export fails", async () => {
  const app = await renderDocuments();
  app.device.isStorageFull = true;

  await pressButton(app, "Export PDF");

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test("the defect list is shared as a CSV file", async () => {
  const app = await renderDocuments();

  const { fileName, bytes } = await shareFile(app, /^Share as a spreadsheet/);

  expect(fileName).toMatch(/^Defect report - Flat 12 - .*\.csv$/);
  expect(bytes.toString()).toContain("D-1.1,Kitchen,,Walls,Crack");
});

test("the defect list is shared as text", async () => {
  const app = await renderDocuments();

  await pressButton(app, /^Share as text/);

  await waitFor(() => expect(app.device.sharedTexts[0]).toContain("D-1.1 Crack"));
});
