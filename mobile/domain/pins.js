import { range, sortBy } from "es-toolkit";

import { isOutstanding } from "./defects";
import { formatPoint } from "./geometry";

/** Most urgent first. */
export const PIN_KINDS = ["critical", "major", "minor", "fixed"];
export const PIN_TONES = { critical: "critical", major: "major", minor: "minor", fixed: "success" };

const CIRCLE_VERTEX_COUNT = 24;

// Polygons around the origin with a radius of about 1. They tell the kinds apart without color.
const SYMBOL_VERTICES = {
  critical: [
    [0, -1.1],
    [1.15, 0.9],
    [-1.15, 0.9],
  ],
  major: [
    [0, -1.15],
    [1.15, 0],
    [0, 1.15],
    [-1.15, 0],
  ],
  minor: range(CIRCLE_VERTEX_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [0.85 * Math.cos(angle), 0.85 * Math.sin(angle)];
  }),
  fixed: [
    [-1.2, 0.1],
    [-0.75, -0.35],
    [-0.35, 0.05],
    [0.75, -1],
    [1.2, -0.55],
    [-0.35, 0.95],
  ],
};

export function getPinKind(defect) {
  return isOutstanding(defect) ? defect.severity : "fixed";
}

/** Returns "1.3" for the defect D-1.3. */
export function getPinText(defect) {
  return defect.label.replace("D-", "");
}

/** Returns SVG path data for the filled symbol of `kind`, centered on `x` and `y`. */
export function getPinSymbolPath(kind, { x, y }, radius) {
  const vertices = SYMBOL_VERTICES[kind].map(([offsetX, offsetY]) =>
    formatPoint([x + offsetX * radius, y + offsetY * radius]),
  );
  return `M${vertices.join("L")}Z`;
}

/**
 * Groups the pinned `defects` whose markers of `markerSize` would overlap on a plan shown at
 * `planSize`. A cluster is drawn at its first defect, which is its most urgent one.
 */
export function clusterPins(defects, planSize, markerSize) {
  const clusters = [];
  for (const defect of sortBy(defects, [(item) => PIN_KINDS.indexOf(getPinKind(item))])) {
    const cluster = clusters.find(
      ([{ pin }]) =>
        Math.abs(pin.x - defect.pin.x) * planSize.width < markerSize.width &&
        Math.abs(pin.y - defect.pin.y) * planSize.height < markerSize.height,
    );
    if (cluster) cluster.push(defect);
    else clusters.push([defect]);
  }
  return clusters;
}
