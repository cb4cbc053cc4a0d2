import { range, sumBy, uniq } from "es-toolkit";

import { layoutPinPages } from "../../domain/pinLabelLayout";
import { clusterPins, getPinKind, getPinSymbolPath, PIN_KINDS } from "../../domain/pins";

const A4_PORTRAIT_PLAN = { width: 515, height: 680 };
const A4_LANDSCAPE_PLAN = { width: 515, height: 364 };
const LEADER_FRACTIONS = range(40).map((index) => index / 40);

/** Scatters pins over a square of side `spread` at `origin`, with a low-discrepancy sequence. */
function buildDefects(count, { origin = 0, spread = 1 } = {}) {
  return range(count).map((index) => ({
    label: `D-${Math.floor(index / 10) + 1}.${(index % 10) + 1}`,
    severity: "major",
    status: "open",
    pin: {
      x: origin + ((index * 0.7549) % 1) * spread,
      y: origin + ((index * 0.5698) % 1) * spread,
    },
  }));
}

function countPairs(pins, predicate) {
  return pins.flatMap((first) =>
    pins.filter((second) => first !== second && predicate(first, second)),
  ).length;
}

function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function containsPoint(box, { x, y }, margin = 0) {
  return hasOverlap(box, { x: x - margin, y: y - margin, width: 2 * margin, height: 2 * margin });
}

describe.each([
  ["spread over a portrait plan", A4_PORTRAIT_PLAN, {}],
  ["spread over a landscape plan", A4_LANDSCAPE_PLAN, {}],
  ["in one small room", A4_LANDSCAPE_PLAN, { origin: 0.4, spread: 0.15 }],
  ["on one spot in a corner", A4_LANDSCAPE_PLAN, { origin: 1, spread: 0 }],
])("120 pins %s", (_, planSize, distribution) => {
  const defects = buildDefects(120, distribution);
  const pages = layoutPinPages(defects, planSize);
  const pins = pages.flat();
  const countCollisions = (predicate) => sumBy(pages, (page) => countPairs(page, predicate));

  test("are each printed once, on the exact spot", () => {
    const expectedSpots = defects.map(({ label, pin }) =>
      [label, pin.x * planSize.width, pin.y * planSize.height].join(),
    );

    const spots = pins.map(({ defect, x, y }) => [defect.label, x, y].join());
    expect(spots.sort()).toEqual(expectedSpots.sort());
  });

  test("have labels that do not overlap", () => {
    expect(countCollisions((first, second) => hasOverlap(first.labelBox, second.labelBox))).toBe(0);
  });

  test("have labels that cover no spot", () => {
    expect(countCollisions(({ labelBox }, spot) => containsPoint(labelBox, spot, 3))).toBe(0);
  });

  test("have labels that stay on the plan", () => {
    const isOutside = ({ labelBox: { x, y, width, height } }) =>
      x < 0 || y < 0 || x + width > planSize.width || y + height > planSize.height;

    expect(pins.filter(isOutside)).toEqual([]);
  });
});

test.each([
  ["spread over the plan", {}],
  ["in one small room", { origin: 0.4, spread: 0.15 }],
])("120 pins %s fit on one page", (_, distribution) => {
  expect(layoutPinPages(buildDefects(120, distribution), A4_LANDSCAPE_PLAN)).toHaveLength(1);
});

test.each([
  [120, "spread over the plan", {}],
  [15, "in one small room", { origin: 0.4, spread: 0.15 }],
])("no leader of %i pins %s passes under another label", (pinCount, _, distribution) => {
  const coversLeader = ({ labelBox }, { x, y, leaderEnd }) =>
    LEADER_FRACTIONS.some((fraction) =>
      containsPoint(labelBox, {
        x: x + (leaderEnd.x - x) * fraction,
        y: y + (leaderEnd.y - y) * fraction,
      }),
    );

  const [pins] = layoutPinPages(buildDefects(pinCount, distribution), A4_LANDSCAPE_PLAN);

  expect(countPairs(pins, coversLeader)).toBe(0);
});

test("no page has more than 120 pins", () => {
  const pages = layoutPinPages(buildDefects(300), A4_PORTRAIT_PLAN);

  expect(pages.map((page) => page.length)).toEqual([120, 120, 60]);
});

test("a plan too narrow for 120 labels gets more pages and loses no pin", () => {
  const pages = layoutPinPages(buildDefects(120), { width: 515, height: 60 });

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flat()).toHaveLength(120);
});

test("defects without a pin need no page", () => {
  expect(layoutPinPages([{ label: "D-1.1", pin: null }], A4_PORTRAIT_PLAN)).toEqual([]);
});

test("each kind of pin has its own symbol", () => {
  const paths = PIN_KINDS.map((kind) => getPinSymbolPath(kind, { x: 0, y: 0 }, 10));

  expect(uniq(paths)).toHaveLength(PIN_KINDS.length);
});

test("a fixed defect's pin no longer shows its severity", () => {
  expect(getPinKind({ severity: "critical", status: "fixed" })).toBe("fixed");
});

describe("clusterPins", () => {
  const markerSize = { width: 50, height: 30 };
  const minor = { severity: "minor", status: "open", pin: { x: 0.5, y: 0.5 } };
  const critical = { severity: "critical", status: "open", pin: { x: 0.55, y: 0.5 } };

  test("overlapping pins form one cluster, led by the most severe", () => {
    const clusters = clusterPins([minor, critical], { width: 400, height: 400 }, markerSize);

    expect(clusters).toEqual([[critical, minor]]);
  });

  test("zooming in separates a cluster", () => {
    const clusters = clusterPins([minor, critical], { width: 1600, height: 1600 }, markerSize);

    expect(clusters).toEqual([[critical], [minor]]);
  });
});
