import { colors, markupColors } from "../styles/tokens";
import { formatPoint, getBounds, getDistance, toAbsolutePoint } from "./geometry";
import { getStrokePath } from "./strokes";

// An arrow's points are its tail and tip. An ellipse's are two opposite corners of its bounds.

const STROKE_WIDTH_PER_IMAGE_SIDE = 0.01;
const OUTLINE_WIDTH_PER_STROKE_WIDTH = 1.5;
const OUTLINE_OPACITY = 0.45;
const ARROWHEAD_LENGTH_PER_STROKE_WIDTH = 5.5;
const ARROWHEAD_ANGLE = Math.PI / 6;

function getStrokeWidth({ width, height }) {
  return Math.ceil(Math.max(width, height) * STROKE_WIDTH_PER_IMAGE_SIDE);
}

function getArrowPath(points, imageSize) {
  const tail = toAbsolutePoint(points[0], imageSize);
  const tip = toAbsolutePoint(points.at(-1), imageSize);
  const direction = Math.atan2(tip[1] - tail[1], tip[0] - tail[0]);
  const headLength = Math.min(
    getStrokeWidth(imageSize) * ARROWHEAD_LENGTH_PER_STROKE_WIDTH,
    getDistance(tail, tip) / 2,
  );
  const [leftEnd, rightEnd] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map((angle) => [
    tip[0] - headLength * Math.cos(direction + angle),
    tip[1] - headLength * Math.sin(direction + angle),
  ]);
  const shaft = [tail, tip].map(formatPoint).join("L");
  const head = [leftEnd, tip, rightEnd].map(formatPoint).join("L");
  return `M${shaft}M${head}`;
}

function getEllipsePath(points, imageSize) {
  const corners = points.map((point) => toAbsolutePoint(point, imageSize));
  const { left, top, right, bottom } = getBounds(corners);
  const radii = formatPoint([(right - left) / 2, (bottom - top) / 2]);
  const [start, end] = [left, right].map((x) => formatPoint([x, (top + bottom) / 2]));
  return `M${start}A${radii} 0 0 0 ${end}A${radii} 0 0 0 ${start}Z`;
}

const PATH_BUILDERS = { arrow: getArrowPath, ellipse: getEllipsePath, freehand: getStrokePath };

/**
 * Returns the SVG paths of `shapes` in image pixels and paint order, for screens and documents.
 * A dark outline under each shape keeps it visible on a white wall and in black-and-white print.
 */
export function getMarkupPaths(shapes, imageSize) {
  const strokeWidth = getStrokeWidth(imageSize);
  const outlineWidth = strokeWidth * OUTLINE_WIDTH_PER_STROKE_WIDTH;
  return shapes.flatMap(({ kind, color, points }) => {
    const d = PATH_BUILDERS[kind](points, imageSize);
    return [
      { d, stroke: colors.black, strokeWidth: outlineWidth, strokeOpacity: OUTLINE_OPACITY },
      { d, stroke: markupColors[color], strokeWidth, strokeOpacity: 1 },
    ];
  });
}
