import { chunk } from "es-toolkit";

import { applyStroke, cycleSelection } from "../../domain/markupEditing";

const CANVAS_SIZE = { width: 400, height: 400 };

const toPoints = (...coordinates) => chunk(coordinates, 2);
const ARROW = { kind: "arrow", color: "red", points: toPoints(0.2, 0.2, 0.6, 0.2) };
const ELLIPSE = { kind: "ellipse", color: "red", points: toPoints(0.4, 0.5, 0.8, 0.9) };

function drawWith(tool, points, { shapes = [], selectedIndex = null } = {}) {
  return applyStroke({ shapes, selectedIndex }, { tool, color: "red" }, points, CANVAS_SIZE);
}

test("a curved drag makes a straight arrow between its ends", () => {
  const { shapes } = drawWith("arrow", toPoints(0.2, 0.2, 0.4, 0.5, 0.6, 0.2));

  expect(shapes).toEqual([ARROW]);
});

test("a loop around a defect makes the ellipse that fits it", () => {
  const { shapes } = drawWith(
    "ellipse",
    toPoints(0.6, 0.5, 0.8, 0.7, 0.6, 0.9, 0.4, 0.7, 0.6, 0.5),
  );

  expect(shapes).toEqual([ELLIPSE]);
});

test("a tap with the arrow tool adds an arrow that points at the tap", () => {
  const { shapes } = drawWith("arrow", [[0.02, 0.98]]);

  expect(shapes[0].points).toEqual(toPoints(0.2, 0.8, 0.02, 0.98));
});

test("a tap with the pen adds nothing", () => {
  expect(drawWith("freehand", [[0.5, 0.5]]).shapes).toEqual([]);
});

test("a tap near a shape's outline selects it", () => {
  const drawing = drawWith("arrow", [[0.82, 0.7]], { shapes: [ARROW, ELLIPSE] });

  expect(drawing).toEqual({ shapes: [ARROW, ELLIPSE], selectedIndex: 1 });
});

test("a tap beside the selected shape only deselects it", () => {
  const drawing = drawWith("arrow", [[0.9, 0.9]], { shapes: [ARROW], selectedIndex: 0 });

  expect(drawing).toEqual({ shapes: [ARROW], selectedIndex: null });
});

test("dragging the selected arrow's tip moves only the tip", () => {
  const stroke = toPoints(0.6, 0.2, 0.7, 0.5);

  const { shapes } = drawWith("arrow", stroke, { shapes: [ARROW], selectedIndex: 0 });

  expect(shapes[0].points).toEqual(toPoints(0.2, 0.2, 0.7, 0.5));
});

test("a shape dragged past the edge stops there and keeps its size", () => {
  const { shapes } = drawWith("select", toPoints(0.3, 0.2, 1, 0.2), { shapes: [ARROW] });

  expect(shapes[0].points).toEqual(toPoints(0.6, 0.2, 1, 0.2));
});

test("a drag that starts on an unselected shape draws a new one", () => {
  const { shapes } = drawWith("arrow", toPoints(0.4, 0.2, 0.4, 0.8), { shapes: [ARROW] });

  expect(shapes).toEqual([ARROW, { ...ARROW, points: toPoints(0.4, 0.2, 0.4, 0.8) }]);
});

test.each([
  [null, 1],
  [1, 0],
  [0, 1],
])("the selection cycles from index %s to %s", (selectedIndex, expectedIndex) => {
  const drawing = cycleSelection({ shapes: [ARROW, ELLIPSE], selectedIndex });

  expect(drawing.selectedIndex).toBe(expectedIndex);
});
