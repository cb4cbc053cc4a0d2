import { chunk, clamp, minBy, range } from "es-toolkit";

import { getDistance, toAbsolutePoint } from "./geometry";
import { getPinKind, getPinSymbolPath, getPinText } from "./pins";

// A printed pin is a symbol on the exact spot and a label joined to it by a leader line. Labels
// take the cells of a grid, so they cannot overlap however close the spots are.

const MAX_PINS_PER_PAGE = 120;
const DEFAULT_FONT_SIZE = 7;

// Multiples of the font size.
const CHARACTER_WIDTH_EM = 0.58;
const LABEL_PADDING_EM = 0.6;
const LABEL_HEIGHT_EM = 1.45;
const LABEL_GAP_EM = 0.55;
const SYMBOL_RADIUS_EM = 0.4;
const SPOT_CLEARANCE_EM = 0.75;

function getMetrics(defects, fontSize) {
  const characterCount = Math.max(...defects.map((defect) => getPinText(defect).length));
  return {
    labelWidth: (characterCount * CHARACTER_WIDTH_EM + LABEL_PADDING_EM) * fontSize,
    labelHeight: LABEL_HEIGHT_EM * fontSize,
    gap: LABEL_GAP_EM * fontSize,
    symbolRadius: SYMBOL_RADIUS_EM * fontSize,
    clearance: SPOT_CLEARANCE_EM * fontSize,
  };
}

function listCellCenters(planLength, minCellLength) {
  const cellCount = Math.max(1, Math.floor(planLength / minCellLength));
  return range(cellCount).map((index) => ((index + 0.5) * planLength) / cellCount);
}

/** Returns the centers of the grid cells in which a label covers none of `spots`. */
function listFreeCells(spots, planSize, { labelWidth, labelHeight, gap, clearance }) {
  const columnCenters = listCellCenters(planSize.width, labelWidth + gap);
  return listCellCenters(planSize.height, labelHeight + gap).flatMap((y) => {
    const rowSpots = spots.filter(([, spotY]) => Math.abs(spotY - y) < labelHeight / 2 + clearance);
    return columnCenters
      .filter((x) => rowSpots.every(([spotX]) => Math.abs(spotX - x) >= labelWidth / 2 + clearance))
      .map((x) => [x, y]);
  });
}

function assignNearestCells(spots, freeCells) {
  const remainingCells = [...freeCells];
  return spots.map(([x, y]) => {
    const nearestCell = minBy(remainingCells, (cell) => {
      const deltaX = cell[0] - x;
      const deltaY = cell[1] - y;
      return deltaX * deltaX + deltaY * deltaY;
    });
    remainingCells.splice(remainingCells.indexOf(nearestCell), 1);
    return nearestCell;
  });
}

/** Swaps cells while that shortens the leaders. Two leaders that cross always get shorter. */
function uncrossLeaders(spots, cells) {
  const distances = spots.map((spot) => cells.map((cell) => getDistance(spot, cell)));
  const cellIndexes = range(spots.length);
  let hasSwapped = true;
  while (hasSwapped) {
    hasSwapped = false;
    for (let first = 1; first < spots.length; first++) {
      for (let second = 0; second < first; second++) {
        const firstCellIndex = cellIndexes[first];
        const secondCellIndex = cellIndexes[second];
        const currentLength = distances[first][firstCellIndex] + distances[second][secondCellIndex];
        const swappedLength = distances[first][secondCellIndex] + distances[second][firstCellIndex];
        if (swappedLength < currentLength) {
          cellIndexes[first] = secondCellIndex;
          cellIndexes[second] = firstCellIndex;
          hasSwapped = true;
        }
      }
    }
  }
  return cellIndexes.map((cellIndex) => cells[cellIndex]);
}

function buildPin(defect, [x, y], [centerX, centerY], { labelWidth, labelHeight, symbolRadius }) {
  const kind = getPinKind(defect);
  const left = centerX - labelWidth / 2;
  const top = centerY - labelHeight / 2;
  // The leader ends inside the label, so that it also meets a rounded corner.
  const inset = labelHeight / 2;
  return {
    defect,
    kind,
    text: getPinText(defect),
    x,
    y,
    symbolPath: getPinSymbolPath(kind, { x, y }, symbolRadius),
    labelBox: { x: left, y: top, width: labelWidth, height: labelHeight },
    leaderEnd: { x: clamp(x, left + inset, left + labelWidth - inset), y: centerY },
  };
}

/** Returns one page, or several if the plan has too few free cells for all of `defects`. */
function layoutPages(defects, planSize, fontSize) {
  const metrics = getMetrics(defects, fontSize);
  const spots = defects.map(({ pin }) => toAbsolutePoint([pin.x, pin.y], planSize));
  const freeCells = listFreeCells(spots, planSize, metrics);
  const hasEnoughCells = freeCells.length >= spots.length;
  if (!hasEnoughCells && defects.length > 1) {
    const halves = chunk(defects, Math.ceil(defects.length / 2));
    return halves.flatMap((half) => layoutPages(half, planSize, fontSize));
  }
  const cells = hasEnoughCells
    ? uncrossLeaders(spots, assignNearestCells(spots, freeCells))
    : spots;
  return [defects.map((defect, index) => buildPin(defect, spots[index], cells[index], metrics))];
}

/**
 * Lays out the pins of `defects` on a plan printed at `width` by `height`. Returns one list of
 * pins for each copy of the plan to print. All lengths are in the unit of `fontSize`.
 */
export function layoutPinPages(defects, { width, height, fontSize = DEFAULT_FONT_SIZE }) {
  const pinnedDefects = defects.filter((defect) => defect.pin);
  return chunk(pinnedDefects, MAX_PINS_PER_PAGE).flatMap((pageDefects) =>
    layoutPages(pageDefects, { width, height }, fontSize),
  );
}
