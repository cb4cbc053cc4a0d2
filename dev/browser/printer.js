import { fetchBlob } from "./blobs";

const HTML_COMMENT_PATTERN = /^%HTML (.+)$/m;
const NOTICE = "Made in the browser preview. Open this document there to print it.";

/**
 * A page cannot print to a file. This returns a one-line PDF that carries `html` in a comment, so
 * it can be stored and synced, and the stand-in viewer can show and print the real document.
 */
export async function printToPdf(html) {
  const pageContent = `BT /F1 12 Tf 60 780 Td (${NOTICE}) Tj ET`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] >>",
    "<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>",
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
  ];

  let body = `%PDF-1.4\n%HTML ${encodeURI(html)}\n`;
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  const parts = [body, crossReferences, trailer, `startxref\n${body.length}\n%%EOF\n`];
  return { uri: URL.createObjectURL(new Blob(parts, { type: "application/pdf" })) };
}

/** Resolves with the HTML in a file from `printToPdf`, or with null for any other file. */
export async function readEmbeddedHtml(uri) {
  const match = HTML_COMMENT_PATTERN.exec(await (await fetchBlob(uri)).text());
  return match && decodeURI(match[1]);
}
