import { extractPdfPages, renderPdfPage } from "./pdf";

const DETAIL_DPI = 200;

/** Returns a detailed PNG of the last page that contains `text`. */
export function renderPdfPageWith(pdfBytes, text) {
  const pageIndex = extractPdfPages(pdfBytes).findLastIndex((page) => page.includes(text));
  if (pageIndex === -1) throw new Error(`no PDF page contains text="${text}"`);
  return renderPdfPage(pdfBytes, pageIndex + 1, DETAIL_DPI);
}
