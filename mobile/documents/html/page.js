import { PAGE_MARGIN_POINTS } from "../../device/pageFormat";
import { colors } from "../../styles/tokens";
import { html, trustHtml } from "./html";
import { IOS_CONDITION, IOS_PRINT_STYLES } from "./iosStyles";
import { DOCUMENT_STYLES } from "./styles";

const PAGE_WIDTH_PIXELS = 794;

/** Escapes every code point, so that `text` can end neither the string nor the style element. */
function toCssString(text) {
  const escapes = Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)}`);
  return `"${escapes.join("")}"`;
}

function renderFontFace(weight, base64) {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face {
    font-family: Inter; font-weight: ${weight}; font-display: swap; src: ${source};
  }`;
}

function renderPageRule(leftFooter, rightFooter) {
  const footerStyle = `color: ${colors.textMuted}; font: 9px Inter, sans-serif;`;
  const pageNumber = `counter(page) " / " counter(pages)`;
  return `@page {
    size: A4;
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-left { ${footerStyle} content: ${toCssString(leftFooter)}; }
    @bottom-right { ${footerStyle} content: ${toCssString(`${rightFooter} · `)} ${pageNumber}; }
  }`;
}

/** Returns a complete, self-contained HTML page as a string. */
export function renderPage({ language, title, leftFooter, rightFooter, fonts, body }) {
  const rules = [
    renderFontFace(400, fonts.regular),
    renderFontFace(700, fonts.bold),
    DOCUMENT_STYLES,
    // WebKit would add the page rule's margin to the one that iOS gets as a print option.
    `@supports not ${IOS_CONDITION} { ${renderPageRule(leftFooter, rightFooter)} }`,
    `@supports ${IOS_CONDITION} { @media print { ${IOS_PRINT_STYLES} } }`,
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH_PIXELS}" />
        <title>${title}</title>
        ${trustHtml(`<style>${rules.join("\n")}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
