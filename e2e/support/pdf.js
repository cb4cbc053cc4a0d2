import { execFileSync } from "node:child_process";

import { saveArtifact } from "./screenshots";

const PAGE_IMAGE_DPI = 80;
const DETAIL_DPI = 200;

export async function printHtmlToPdf(browser, html) {
  const page = await browser.newPage({ offline: true });
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const bytes = await page.pdf({ format: "A4", preferCSSPageSize: true, printBackground: true });
  await page.close();
  return bytes;
}

function runPoppler(command, commandArguments, pdfBytes) {
  return execFileSync(command, commandArguments, { input: pdfBytes, maxBuffer: Infinity });
}

/** Returns the text of each page in content order, with whitespace collapsed. */
export function extractPdfPages(pdfBytes) {
  const pages = runPoppler("pdftotext", ["-raw", "-", "-"], pdfBytes).toString().split("\f");
  return pages.slice(0, -1).map((text) => text.replace(/\s+/g, " ").trim());
}

export function extractPdfText(pdfBytes) {
  return extractPdfPages(pdfBytes).join(" ");
}

/** Returns a PNG of one page. `pageNumber` starts at 1. */
function renderPdfPage(pdfBytes, pageNumber, dpi = PAGE_IMAGE_DPI) {
  const options = ["-png", "-singlefile", "-r", String(dpi), "-f", String(pageNumber)];
  return runPoppler("pdftoppm", [...options, "-"], pdfBytes);
}

/** Returns a detailed PNG of the last page that contains `text`. */
export function renderPdfPageWith(pdfBytes, text) {
  const pageIndex = extractPdfPages(pdfBytes).findLastIndex((page) => page.includes(text));
  if (pageIndex === -1) throw new Error(`no PDF page contains text="${text}"`);
  return renderPdfPage(pdfBytes, pageIndex + 1, DETAIL_DPI);
}

/** Writes `name`.pdf, and `name`-page-N.png for each page, to build/screenshots/. */
export async function savePdf(name, pdfBytes) {
  await saveArtifact(`${name}.pdf`, pdfBytes);
  for (const pageIndex of extractPdfPages(pdfBytes).keys()) {
    const pageNumber = pageIndex + 1;
    await saveArtifact(`${name}-page-${pageNumber}.png`, renderPdfPage(pdfBytes, pageNumber));
  }
}
