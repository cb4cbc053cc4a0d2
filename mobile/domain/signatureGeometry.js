import { toAbsolutePoint } from "./geometry";
import { getStrokePath } from "./strokes";

/** Strokes are stored relative to a box of these proportions. */
export const SIGNATURE_BOX = { width: 600, height: 300 };

const INK_MARGIN = 8;
// Keeps small initials from being enlarged to the height of a full signature.
const MIN_INK_HEIGHT = 160;

export function getSignaturePath(strokes) {
  return strokes.map((points) => getStrokePath(points, SIGNATURE_BOX)).join("");
}

/** Returns the SVG viewBox around the ink, so that a signature sits on its line. */
export function getInkViewBox(strokes) {
  const points = strokes.flat().map((point) => toAbsolutePoint(point, SIGNATURE_BOX));
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const left = Math.min(SIGNATURE_BOX.width, ...xValues) - INK_MARGIN;
  const right = Math.max(left, ...xValues) + INK_MARGIN;
  const bottom = Math.max(0, ...yValues) + INK_MARGIN;
  const top = Math.min(bottom - MIN_INK_HEIGHT, ...yValues) - INK_MARGIN;
  return [left, top, right - left, bottom - top].map(Math.round).join(" ");
}
