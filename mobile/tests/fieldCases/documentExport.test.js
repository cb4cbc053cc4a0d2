import { fireEvent, waitFor } from "@testing-library/react-native";

import { renderDocuments, shareFile } from "../documents/renderDocuments";
import { findButton, pressButton } from "../support/screenActions";

const WITH_PHOTO = { defects: [{ photoCount: 1 }] };

test("tapping Export twice starts one print job", async () => {
  const app = await renderDocuments(WITH_PHOTO);
  const exportButton = await findButton("Export PDF");

  await fireEvent.press(exportButton);
  await fireEvent.press(exportButton);

  await waitFor(() => expect(exportButton).toBeEnabled());
  expect(app.device.printedHtml).toHaveLength(1);
});

test("the printed HTML inlines its photo and has no file URL", async () => {
  const app = await renderDocuments(WITH_PHOTO);

  await shareFile(app);

  expect(app.device.printedHtml[0]).toContain("data:image/jpeg;base64,/9j/");
  expect(app.device.printedHtml[0]).not.toContain("file://");
});

test("a PDF opens after an update has moved the document directory", async () => {
  const app = await renderDocuments();
  const { bytes } = await shareFile(app);
  await app.terminate();
  app.device.moveDocumentDirectory();
  await app.launch();

  for (const name of [/^Flat 12/, "Documents", "History", /^Defect report, No\./]) {
    await pressButton(app, name);
  }

  await waitFor(() => expect(app.device.openedPdfs).toMatchObject([{ bytes }]));
});
