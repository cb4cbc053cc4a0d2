import simplify from "simplify-js";

import { formatPoint, toAbsolutePoint } from "./geometry";
import { MAX_POINTS_PER_STROKE } from "./limits";

// As a fraction of the surface: well under one point on a phone.
const MIN_TOLERANCE = 0.0005;

/** Drops the relative points that add no visible detail, and more if the limit requires it. */
export function simplifyStroke(points, tolerance = MIN_TOLERANCE) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  const keptPoints = simplify(vertices, tolerance, true).map(({ x, y }) => [x, y]);
  return keptPoints.length <= MAX_POINTS_PER_STROKE
    ? keptPoints
    : simplifyStroke(points, tolerance * 1.5);
}

/** Returns SVG path data for relative `points`. With a round line cap, one point is a dot. */
export function getStrokePath(points, size) {
  const [start, ...rest] = points.map((point) => formatPoint(toAbsolutePoint(point, size)));
  return `M${start}L${rest.length > 0 ? rest.join("L") : start}`;
}
