import { clamp, round } from "es-toolkit";

// A point is [x, y]. A relative point holds fractions from 0 to 1 of an image's width and height.

// A fifth of a pixel in a 2000 px image.
const FRACTION_DECIMALS = 4;

export function toFraction(value) {
  return round(clamp(value, 0, 1), FRACTION_DECIMALS);
}

export function toRelativePoint([x, y], { width, height }) {
  return [toFraction(x / width), toFraction(y / height)];
}

export function toAbsolutePoint([x, y], { width, height }) {
  return [x * width, y * height];
}

export function getDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function getDistanceToSegment([x, y], [startX, startY], [endX, endY]) {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (x - startX) * deltaX + (y - startY) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return getDistance([x, y], [startX + fraction * deltaX, startY + fraction * deltaY]);
}

export function getBounds(points) {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Formats a coordinate pair for SVG path data. */
export function formatPoint([x, y]) {
  return `${round(x, 2)} ${round(y, 2)}`;
}
