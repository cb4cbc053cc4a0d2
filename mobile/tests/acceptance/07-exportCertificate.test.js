import { getPrintedText } from "../documents/printedText";
import { renderDocuments, shareFile } from "../documents/renderDocuments";
import { findButton, selectOption } from "../support/screenActions";

test("7. with one open defect the certificate is preset to accepted with defects and is shared", async () => {
  const app = await renderDocuments({ defects: [{ status: "open" }] });

  await selectOption(app, "Acceptance certificate");
  expect(await findButton("Verdict, Accepted with defects")).toBeOnTheScreen();
  const { mimeType, bytes } = await shareFile(app);

  expect(mimeType).toBe("application/pdf");
  expect(getPrintedText(bytes.toString())).toMatch(/Acceptance certificate.*Accepted with defects/);
});
