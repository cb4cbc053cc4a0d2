import { projectSchema } from "../../domain/schemas";
import { formatDecimal, parseDecimal } from "../../utils/numbers";

const { areaM2, title } = projectSchema.shape;
const getErrorCode = (schema, text) => schema.safeParse(text).error?.issues[0].message;

test.each([
  ["54.2", 54.2],
  ["54,2", 54.2],
  [" 54,2 ", 54.2],
  ["0,318", 0.318],
  [",5", 0.5],
  ["54,", 54],
  ["1 054,2", 1054.2],
  ["1\u00a0054,2", 1054.2],
  ["−3", -3],
  ["  ", null],
])("the typed number %j is %j", (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ["abc", "notANumber"],
  ["5 4", "notANumber"],
  ["1,054.2", "notANumber"],
  ["1e3", "notANumber"],
  ["-1", "notPositive"],
  ["0", "notPositive"],
  ["100001", "tooLarge"],
])("the area %j is refused as %s", (text, expectedCode) => {
  expect(getErrorCode(areaM2, text)).toBe(expectedCode);
});

test("a number is shown with a decimal comma in Russian", () => {
  expect(formatDecimal(1054.2, "ru")).toBe("1054,2");
});

test("a length limit counts an emoji as one character", () => {
  expect(getErrorCode(title, "🔑".repeat(80))).toBeUndefined();
  expect(getErrorCode(title, "🔑".repeat(81))).toBe("tooLong");
});

test("a title of spaces is empty", () => {
  expect(getErrorCode(title, " \u00a0\n")).toBe("required");
});

test("characters that the server cannot store are removed", () => {
  expect(title.parse("Flat\0 12\ud83d 🔑")).toBe("Flat 12 🔑");
});
