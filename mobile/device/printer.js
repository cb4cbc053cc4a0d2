import { printToFileAsync } from "expo-print";

import { PAGE_HEIGHT_POINTS, PAGE_MARGIN_POINTS, PAGE_WIDTH_POINTS } from "./pageFormat";
import { writeWithStorageCheck } from "./storageErrors";

const PAGE_OPTIONS = {
  width: PAGE_WIDTH_POINTS,
  height: PAGE_HEIGHT_POINTS,
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
  // Android would otherwise scale the document's text by the phone's font size setting.
  textZoom: 100,
};

/** Prints `html`, whose images and fonts must be inline, to a temporary A4 PDF. */
export async function printToPdf(html) {
  const { uri } = await writeWithStorageCheck(() => printToFileAsync({ html, ...PAGE_OPTIONS }));
  return { uri };
}
