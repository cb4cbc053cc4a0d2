import { clamp, minBy, range, windowed } from "es-toolkit";

import {
  getBounds,
  getDistance,
  getDistanceToSegment,
  toAbsolutePoint,
  toFraction,
  toRelativePoint,
} from "./geometry";

// A "drawing" is `{ shapes, selectedIndex }`. Distances are in points on a canvas of `canvasSize`.

const MAX_TAP_DISTANCE = 8;
const TOUCH_RADIUS = 22;
const DEFAULT_SHAPE_SIZE = 72;
const ELLIPSE_SEGMENT_COUNT = 32;

export function isTap(points, canvasSize) {
  const [start, ...rest] = points.map((point) => toAbsolutePoint(point, canvasSize));
  return rest.every((point) => getDistance(start, point) <= MAX_TAP_DISTANCE);
}

/** Returns the relative points that can be dragged to resize `shape`. */
export function getHandlePoints({ kind, points }) {
  return kind === "freehand" ? [] : points;
}

function getOutline({ kind, points }, canvasSize) {
  const absolutePoints = points.map((point) => toAbsolutePoint(point, canvasSize));
  if (kind !== "ellipse") return absolutePoints;
  const { left, top, right, bottom } = getBounds(absolutePoints);
  return range(ELLIPSE_SEGMENT_COUNT + 1).map((index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [
      (left + right + (right - left) * Math.cos(angle)) / 2,
      (top + bottom + (bottom - top) * Math.sin(angle)) / 2,
    ];
  });
}

function findNearestIndex(distances) {
  const nearestIndex = minBy(range(distances.length), (index) => distances[index]);
  return distances[nearestIndex] <= TOUCH_RADIUS ? nearestIndex : null;
}

function findShapeIndex(shapes, touchPoint, canvasSize) {
  const distances = shapes.map((shape) => {
    const segments = windowed(getOutline(shape, canvasSize), 2);
    return Math.min(...segments.map((segment) => getDistanceToSegment(touchPoint, ...segment)));
  });
  return findNearestIndex(distances);
}

function findHandleIndex(shape, touchPoint, canvasSize) {
  const distances = getHandlePoints(shape).map((point) =>
    getDistance(touchPoint, toAbsolutePoint(point, canvasSize)),
  );
  return findNearestIndex(distances);
}

/** Moves `points` by the displacement of `strokePoints`, as far as they all stay on the image. */
function movePoints(points, strokePoints) {
  const [[startX, startY], [endX, endY]] = [strokePoints[0], strokePoints.at(-1)];
  const { left, top, right, bottom } = getBounds(points);
  const deltaX = clamp(endX - startX, -left, 1 - right);
  const deltaY = clamp(endY - startY, -top, 1 - bottom);
  return points.map(([x, y]) => [toFraction(x + deltaX), toFraction(y + deltaY)]);
}

function replacePoints(shapes, shapeIndex, points) {
  return {
    shapes: shapes.map((shape, index) => (index === shapeIndex ? { ...shape, points } : shape)),
    selectedIndex: shapeIndex,
  };
}

function addShape(shapes, { tool, color }, points) {
  return { shapes: [...shapes, { kind: tool, color, points }], selectedIndex: null };
}

/** Returns a circle around the touch, or an arrow to it from the side of the image's center. */
function getDefaultPoints(kind, [x, y], canvasSize) {
  const radius = DEFAULT_SHAPE_SIZE / 2;
  const tailX = x < canvasSize.width / 2 ? x + DEFAULT_SHAPE_SIZE : x - DEFAULT_SHAPE_SIZE;
  const tailY = y < canvasSize.height / 2 ? y + DEFAULT_SHAPE_SIZE : y - DEFAULT_SHAPE_SIZE;
  const start = kind === "arrow" ? [tailX, tailY] : [x - radius, y - radius];
  const end = kind === "arrow" ? [x, y] : [x + radius, y + radius];
  return [start, end].map((point) => toRelativePoint(point, canvasSize));
}

/** An ellipse fills the stroke's bounds, so a diagonal drag and a loop both draw one. */
function getShapePoints(kind, strokePoints) {
  if (kind === "freehand") return strokePoints;
  if (kind === "arrow") return [strokePoints[0], strokePoints.at(-1)];
  const { left, top, right, bottom } = getBounds(strokePoints);
  return [
    [left, top],
    [right, bottom],
  ];
}

function applyTap({ shapes, selectedIndex }, settings, touchPoint, canvasSize) {
  const touchedIndex = findShapeIndex(shapes, touchPoint, canvasSize);
  const hasDefaultShape = settings.tool === "arrow" || settings.tool === "ellipse";
  if (touchedIndex === null && selectedIndex === null && hasDefaultShape) {
    return addShape(shapes, settings, getDefaultPoints(settings.tool, touchPoint, canvasSize));
  }
  return { shapes, selectedIndex: touchedIndex };
}

/**
 * Returns `drawing` after a stroke of relative `points` with `settings` ({ tool, color }). A tap
 * selects, deselects or adds a shape. A drag resizes or moves the selected shape if it starts on
 * it; otherwise it draws, or with the "select" tool moves the shape that it starts on.
 */
export function applyStroke(drawing, settings, points, canvasSize) {
  const { shapes, selectedIndex } = drawing;
  const touchPoint = toAbsolutePoint(points[0], canvasSize);
  if (isTap(points, canvasSize)) return applyTap(drawing, settings, touchPoint, canvasSize);

  const moveShape = (index) =>
    replacePoints(shapes, index, movePoints(shapes[index].points, points));

  if (selectedIndex !== null) {
    const shape = shapes[selectedIndex];
    const handleIndex = findHandleIndex(shape, touchPoint, canvasSize);
    if (handleIndex !== null) {
      const resizedPoints = shape.points.flatMap((point, index) =>
        index === handleIndex ? movePoints([point], points) : [point],
      );
      return replacePoints(shapes, selectedIndex, resizedPoints);
    }
    if (findShapeIndex([shape], touchPoint, canvasSize) !== null) return moveShape(selectedIndex);
  }

  if (settings.tool === "select") {
    const touchedIndex = findShapeIndex(shapes, touchPoint, canvasSize);
    return touchedIndex === null ? { shapes, selectedIndex: null } : moveShape(touchedIndex);
  }
  return addShape(shapes, settings, getShapePoints(settings.tool, points));
}

export function recolorSelection({ shapes, selectedIndex }, color) {
  return {
    shapes: shapes.map((shape, index) => (index === selectedIndex ? { ...shape, color } : shape)),
    selectedIndex,
  };
}

export function deleteSelection({ shapes, selectedIndex }) {
  return { shapes: shapes.filter((_, index) => index !== selectedIndex), selectedIndex: null };
}

/** Selects the newest shape, and then each earlier one in turn. */
export function cycleSelection({ shapes, selectedIndex }) {
  if (shapes.length === 0) return { shapes, selectedIndex: null };
  return { shapes, selectedIndex: ((selectedIndex ?? 0) + shapes.length - 1) % shapes.length };
}
