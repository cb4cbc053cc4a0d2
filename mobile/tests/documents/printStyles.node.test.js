import { IOS_CONDITION } from "../../documents/html/iosStyles";
import { renderPage } from "../../documents/html/page";

const html = renderPage({
  language: "en",
  title: "Defect report",
  leftFooter: "Flat 12",
  rightFooter: "Defect report",
  fonts: { regular: "", bold: "" },
  body: [],
});

test("iOS does not get the page margin a second time from the styles", () => {
  expect(html.match(/^.*@page/gm)).toEqual([`@supports not ${IOS_CONDITION} { @page`]);
});

test("text is printed even if a font has not loaded yet", () => {
  expect(html.match(/@font-face {[^}]*}/g)).toEqual(
    Array(2).fill(expect.stringContaining("font-display: swap")),
  );
});
