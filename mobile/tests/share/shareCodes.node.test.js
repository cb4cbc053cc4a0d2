import {
  formatShareCode,
  parseShareCode,
  parseShareLink,
  shareCodeSchema,
} from "../../domain/shareCodes";

const SHARE_ID = "7HQ0MXK1RTBW";

test.each([
  ["as displayed", "7HQ0 MXK1 RTBW"],
  ["in lower case", "7hq0mxk1rtbw"],
  ["with dashes", "7HQ0-MXK1—RTBW"],
  ["with surrounding whitespace", "\u00A0 7HQ0 MXK1 RTBW\n"],
  ["with the full stop that a double space types", "7HQ0. MXK1 RTBW"],
  ["with invisible characters", "\u200E7HQ0\u200BMXK1RTBW"],
  ["with O for zero and I for one", "7HQO MXKI RTBW"],
  ["with a lower-case L for one", "7hqo mxkl rtbw"],
  ["with Cyrillic look-alikes", "7НQО мхк1 RТВW"],
  ["in full-width characters", "７ＨＱ０ＭＸＫ１ＲＴＢＷ"],
  ["as a link", `https://keyday.example/s/${SHARE_ID}`],
  ["as a link with a query", `https://keyday.example/api/s/${SHARE_ID}/?language=ru`],
  ["as an app link", `keyday://shares/${SHARE_ID}`],
  ["as a whole message", `Flat 12: inspection results.\nhttps://keyday.example/s/${SHARE_ID}.`],
])("a code entered %s gives the share id", (_description, text) => {
  expect(parseShareCode(text)).toBe(SHARE_ID);
});

test.each([
  [" ", "required"],
  ["7HQ0 MXK1 RTB", "share:errors.codeLength"],
  ["7HQ0 MXK1 RTBWW", "share:errors.codeLength"],
  ["7HQ0 MXK1 RTBU", "share:errors.codeCharacters"],
  ["7HQ0 MXK1 RTBЖ", "share:errors.codeCharacters"],
  ["https://example.com/menu", "share:errors.foreignLink"],
])("the entry %j is refused with %s", (text, expectedMessage) => {
  expect(shareCodeSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  "WIFI:S:Showroom;T:WPA;P:password;;",
  "460123456789",
  `https://files.example/s/${SHARE_ID}/plan.pdf`,
  `https://files.example/s/${SHARE_ID}ABC`,
])("the QR content %s is not a share link", (text) => {
  expect(parseShareLink(text)).toBeNull();
});

test("a share id is displayed in groups of four", () => {
  expect(formatShareCode(SHARE_ID)).toBe("7HQ0 MXK1 RTBW");
});
