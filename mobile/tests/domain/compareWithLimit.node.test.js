import { compareWithLimit } from "../../domain/defects";

const NO_LIMIT = { measuredUnit: "mm", limitMin: null, limitMax: null, limitExclusive: false };

test.each([
  [5, { limitMax: 5 }, "within"],
  [5.1, { limitMax: 5 }, "over"],
  [-7, { limitMax: 5 }, "over"],
  [-7, { limitMax: 5, measuredUnit: "celsius" }, "within"],
  [100, { limitMax: 100, limitExclusive: true }, "over"],
  [450, { limitMin: 450, limitMax: 1200 }, "within"],
  [449, { limitMin: 450, limitMax: 1200 }, "under"],
  [0, { limitMax: 0 }, "within"],
  [5, {}, null],
  [null, { limitMax: 5 }, null],
])("a measured %s against %j is %s", (measuredValue, limitFields, expectedComparison) => {
  expect(compareWithLimit({ ...NO_LIMIT, ...limitFields, measuredValue })).toBe(expectedComparison);
});
