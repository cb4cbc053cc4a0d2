/** A feature query that only WebKit on iOS satisfies. */
export const IOS_CONDITION = "(-webkit-touch-callout: none)";

/** Makes WebKit paginate a document as Chromium does. */
export const IOS_PRINT_STYLES = `
/* WebKit shrinks a wider body to fit, which gives it Chromium's printable area. */
body { min-width: 687px; }

/* WebKit ignores break-inside on a table row, so each row is a table of its own. */
table, thead, tbody { display: block; }
tr { display: table; width: 100%; table-layout: fixed; }

/* It also ignores break-after: avoid, so a heading reserves the height of its first row. */
h2:not(.page-title), .annex {
  --row-height: 130px;
  break-inside: avoid; padding-bottom: var(--row-height); margin-bottom: calc(7px - var(--row-height));
}
h2.annex, h2:has(+ .comparisons) { --row-height: 260px; }`;
