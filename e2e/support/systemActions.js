import { readFile } from "node:fs/promises";

const EXPORT_TIMEOUT_MS = 90_000;

/** What the user does in the stand-ins for the phone's own dialogs. */
export function createSystemActions(page) {
  const shareSheet = page.getByRole("dialog", { name: /^(Share sheet|PDF viewer)$/ });

  return {
    async answerDialog(buttonLabel) {
      const dialog = page.getByRole("alertdialog");
      await dialog.getByRole("button", { name: buttonLabel, exact: true }).click();
    },

    /** `date` is YYYY-MM-DD. */
    async pickDate(date) {
      await page.locator("dialog input[type=date]").fill(date);
      await page.locator("dialog button.primary").click();
    },

    /** Taps `locator`, which opens the gallery, and picks the files with the given bytes. */
    async pickFromGallery(locator, buffers) {
      const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), locator.click()]);
      await fileChooser.setFiles(
        buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
      );
    },

    /** Waits for the share sheet or the PDF viewer, closes it and resolves with its file. */
    async takeSharedFile() {
      await shareSheet.waitFor({ timeout: EXPORT_TIMEOUT_MS });
      const fileName = await shareSheet.getByRole("paragraph").textContent();
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        shareSheet.getByRole("button", { name: "Download" }).click(),
      ]);
      return { fileName, bytes: await readFile(await download.path()) };
    },

    async takeSharedText() {
      const text = await shareSheet.getByRole("paragraph").textContent();
      await shareSheet.getByRole("button", { name: "Close" }).click();
      return text;
    },
  };
}
