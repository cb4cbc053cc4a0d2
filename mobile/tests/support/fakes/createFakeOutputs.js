import { basename } from "node:path";

import { readFile, writeTemporaryFile } from "./createFakeFileStore";

/** The services that send something out of the app. Each call is recorded on `device`. */
export function createFakeOutputs(device) {
  const describeFile = (uri) => ({ uri, fileName: basename(uri), bytes: readFile(device, uri) });

  async function recordHaptic(type) {
    device.hapticEvents.push(type);
  }

  return {
    printer: {
      // The file has a PDF's header and trailer around the HTML, so a test can read its content.
      async printToPdf(html) {
        device.printedHtml.push(html);
        const bytes = Buffer.from(`%PDF-1.4\n${html}\n%%EOF\n`);
        return { uri: writeTemporaryFile(device, "print.pdf", bytes) };
      },
    },
    shareSheet: {
      async shareFile(uri, options) {
        device.sharedFiles.push({ ...describeFile(uri), ...options });
      },
      async shareText(text) {
        device.sharedTexts.push(text);
      },
    },
    pdfViewer: {
      async openPdf(uri) {
        device.openedPdfs.push(describeFile(uri));
      },
    },
    haptics: {
      playSelection: () => recordHaptic("selection"),
      playImpact: () => recordHaptic("impact"),
      playSuccess: () => recordHaptic("success"),
    },
    crashReporter: {
      recordError(error) {
        device.recordedErrors.push(error);
      },
    },
    splashScreen: {
      hide() {
        device.isSplashVisible = false;
      },
    },
    async openSettings() {
      device.settingsOpenCount += 1;
    },
  };
}
