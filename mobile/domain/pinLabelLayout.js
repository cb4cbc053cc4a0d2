import { chunk, partition, range, sortBy } from "es-toolkit";

import { getPinKind, getPinSymbolPath, getPinText } from "./pins";

// A printed pin is a symbol on its exact `spot` and a label at a nearby `center`, joined by a
// leader line. No label covers a spot or another label. A leader passes under another label only
// where a cluster leaves no alternative.

const { abs } = Math;

const MAX_PINS_PER_PAGE = 120;
const DEFAULT_FONT_SIZE = 7;
const DIRECTION_COUNT = 24;
const RING_COUNT = 20;

// Multiples of the font size.
const CHARACTER_WIDTH_EM = 0.56;
const LABEL_PADDING_EM = 0.5;
const LABEL_HEIGHT_EM = 1.45;
const LABEL_GAP_EM = 0.2;
const SYMBOL_RADIUS_EM = 0.4;
const SPOT_CLEARANCE_EM = 0.7;
const MIN_LEADER_LENGTH_EM = 0.9;
const RING_STEP_EM = 1.7;
const NEIGHBORHOOD_EM = 5;

function getMetrics(defects, fontSize) {
  const characterCount = Math.max(...defects.map((defect) => getPinText(defect).length));
  const width = (characterCount * CHARACTER_WIDTH_EM + LABEL_PADDING_EM) * fontSize;
  const height = LABEL_HEIGHT_EM * fontSize;
  // An extent is the half-size of a box.
  const getLabelExtent = (marginEm) => ({
    x: width / 2 + marginEm * fontSize,
    y: height / 2 + marginEm * fontSize,
  });
  return {
    fontSize,
    labelExtent: getLabelExtent(0),
    spotExtent: getLabelExtent(SPOT_CLEARANCE_EM),
    leaderExtent: getLabelExtent(LABEL_GAP_EM),
    firstRingExtent: getLabelExtent(MIN_LEADER_LENGTH_EM),
    overlapExtent: { x: width + LABEL_GAP_EM * fontSize, y: height + LABEL_GAP_EM * fontSize },
  };
}

function isInBox(point, center, extent) {
  return abs(point.x - center.x) < extent.x && abs(point.y - center.y) < extent.y;
}

/** The separating axis test for a segment and a box. */
function crossesBox(start, end, center, extent) {
  const halfX = (end.x - start.x) / 2;
  const halfY = (end.y - start.y) / 2;
  const offsetX = start.x + halfX - center.x;
  const offsetY = start.y + halfY - center.y;
  return (
    abs(offsetX) < extent.x + abs(halfX) &&
    abs(offsetY) < extent.y + abs(halfY) &&
    abs(offsetX * halfY - offsetY * halfX) < extent.x * abs(halfY) + extent.y * abs(halfX)
  );
}

/** Returns the candidate offsets from a spot to its label's center, nearest first. */
function listLabelOffsets({ firstRingExtent, fontSize }) {
  const offsets = range(DIRECTION_COUNT).flatMap((directionIndex) => {
    const angle = (2 * Math.PI * directionIndex) / DIRECTION_COUNT;
    const [unitX, unitY] = [Math.sin(angle), -Math.cos(angle)];
    const firstDistance = Math.min(firstRingExtent.x / abs(unitX), firstRingExtent.y / abs(unitY));
    return range(RING_COUNT).map((ringIndex) => {
      const distance = firstDistance + ringIndex * RING_STEP_EM * fontSize;
      return { x: unitX * distance, y: unitY * distance, distance };
    });
  });
  return sortBy(offsets, ["distance"]);
}

/** Spots with the most neighbors are labeled first, before other labels block their leaders. */
function sortByDensity(spots, fontSize) {
  const extent = { x: NEIGHBORHOOD_EM * fontSize, y: NEIGHBORHOOD_EM * fontSize };
  const neighborCounts = new Map(
    spots.map((spot) => [spot, spots.filter((other) => isInBox(other, spot, extent)).length]),
  );
  return sortBy(spots, [(spot) => -neighborCounts.get(spot)]);
}

/** Returns a Map from each of `spots` that can be labeled to its label's center. */
function positionLabels(spots, planSize, metrics) {
  const { fontSize, labelExtent, spotExtent, leaderExtent, overlapExtent } = metrics;
  const planCenter = { x: planSize.width / 2, y: planSize.height / 2 };
  const planExtent = { x: planCenter.x - labelExtent.x, y: planCenter.y - labelExtent.y };
  const offsets = listLabelOffsets(metrics);
  const labels = [];

  const isFree = (center) =>
    isInBox(center, planCenter, planExtent) &&
    !labels.some((label) => isInBox(label.center, center, overlapExtent)) &&
    !spots.some((spot) => isInBox(spot, center, spotExtent));
  const hidesLeader = (spot, center) =>
    labels.some(
      (label) =>
        crossesBox(spot, center, label.center, leaderExtent) ||
        crossesBox(label.spot, label.center, center, leaderExtent),
    );

  for (const spot of sortByDensity(spots, fontSize)) {
    const getCenter = (offset) => ({ x: spot.x + offset.x, y: spot.y + offset.y });
    const findOffset = (isAcceptable) => offsets.find((offset) => isAcceptable(getCenter(offset)));
    const bestOffset =
      findOffset((center) => !hidesLeader(spot, center) && isFree(center)) ?? findOffset(isFree);
    if (bestOffset) labels.push({ spot, center: getCenter(bestOffset) });
  }
  // On a plan with no free position at all, one label covers its spot, so that paging terminates.
  if (labels.length === 0) labels.push({ spot: spots[0], center: spots[0] });
  return new Map(labels.map(({ spot, center }) => [spot, center]));
}

function buildPin({ defect, x, y }, center, { labelExtent, fontSize }) {
  const kind = getPinKind(defect);
  return {
    defect,
    kind,
    text: getPinText(defect),
    x,
    y,
    symbolPath: getPinSymbolPath(kind, { x, y }, SYMBOL_RADIUS_EM * fontSize),
    labelBox: {
      x: center.x - labelExtent.x,
      y: center.y - labelExtent.y,
      width: 2 * labelExtent.x,
      height: 2 * labelExtent.y,
    },
    leaderEnd: center,
  };
}

/** Spots that get no label are printed on a further copy of the plan. */
function layoutPages(spots, planSize, metrics) {
  if (spots.length === 0) return [];
  const centersBySpot = positionLabels(spots, planSize, metrics);
  const [labeledSpots, remainingSpots] = partition(spots, (spot) => centersBySpot.has(spot));
  return [
    labeledSpots.map((spot) => buildPin(spot, centersBySpot.get(spot), metrics)),
    ...layoutPages(remainingSpots, planSize, metrics),
  ];
}

/**
 * Lays out the pins of `defects` on a plan printed at `width` by `height`. Returns one list of
 * pins for each copy of the plan to print. All lengths are in the unit of `fontSize`.
 */
export function layoutPinPages(defects, { width, height, fontSize = DEFAULT_FONT_SIZE }) {
  const pinnedDefects = defects.filter((defect) => defect.pin);
  return chunk(pinnedDefects, MAX_PINS_PER_PAGE).flatMap((pageDefects) => {
    const spots = pageDefects.map((defect) => ({
      defect,
      x: defect.pin.x * width,
      y: defect.pin.y * height,
    }));
    return layoutPages(spots, { width, height }, getMetrics(pageDefects, fontSize));
  });
}
