import { range } from "es-toolkit";

import { toRelativePoint } from "../../domain/geometry";
import { MAX_POINTS_PER_STROKE } from "../../domain/limits";
import { getMarkupPaths } from "../../domain/markupGeometry";
import { getStrokePath, simplifyStroke } from "../../domain/strokes";
import { markupColors } from "../../styles/tokens";

const PORTRAIT = { width: 1500, height: 2000 };
const LANDSCAPE = { width: 2000, height: 1500 };
const START = [0.2, 0.4];
const END = [0.6, 0.8];

function getColoredPath(kind, imageSize) {
  return getMarkupPaths([{ kind, color: "yellow", points: [START, END] }], imageSize).at(-1);
}

describe("getMarkupPaths", () => {
  test.each([
    ["portrait", PORTRAIT, "M300 800L900 1600"],
    ["landscape", LANDSCAPE, "M400 600L1200 1200"],
  ])("an arrow runs from its tail to its tip on a %s image", (_, imageSize, expectedShaft) => {
    expect(getColoredPath("arrow", imageSize).d).toContain(expectedShaft);
  });

  test("an ellipse fills the box between its two points", () => {
    expect(getColoredPath("ellipse", PORTRAIT).d).toBe(
      "M300 1200A300 400 0 0 0 900 1200A300 400 0 0 0 300 1200Z",
    );
  });

  test("a shape is painted in its color over a wider outline", () => {
    const shape = { kind: "freehand", color: "white", points: [START, END] };
    const [outline, path] = getMarkupPaths([shape], PORTRAIT);

    expect(path.stroke).toBe(markupColors.white);
    expect(outline.strokeWidth).toBeGreaterThan(path.strokeWidth);
  });

  test("the stroke width does not depend on the image's orientation", () => {
    expect(getColoredPath("arrow", PORTRAIT).strokeWidth).toBe(
      getColoredPath("arrow", LANDSCAPE).strokeWidth,
    );
  });

  test.each(["arrow", "ellipse", "freehand"])("a zero-size %s has numeric path data", (kind) => {
    const [path] = getMarkupPaths([{ kind, color: "red", points: [START, START] }], PORTRAIT);

    expect(path.d).toMatch(/^[MLAZ\d .]+$/);
  });
});

describe("strokes", () => {
  test("a touch outside the surface is clamped to its edge", () => {
    expect(toRelativePoint([-20, 2400], PORTRAIT)).toEqual([0, 1]);
  });

  test("a touch is rounded to four decimals", () => {
    expect(toRelativePoint([500, 1000], PORTRAIT)).toEqual([0.3333, 0.5]);
  });

  test("a straight stroke keeps only its ends", () => {
    expect(simplifyStroke([START, [0.3, 0.5], [0.4, 0.6], END])).toEqual([START, END]);
  });

  test("a long scribble is reduced to the limit without losing its end", () => {
    const points = range(5000).map((index) => [index / 5000, 0.5 + 0.4 * Math.sin(index / 20)]);

    const simplifiedPoints = simplifyStroke(points);

    expect(simplifiedPoints.length).toBeLessThanOrEqual(MAX_POINTS_PER_STROKE);
    expect(simplifiedPoints.at(-1)).toEqual(points.at(-1));
  });

  test("a stroke of one point is a zero-length line", () => {
    expect(getStrokePath([START], PORTRAIT)).toBe("M300 800L300 800");
  });
});
