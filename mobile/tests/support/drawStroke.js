import { act, fireEvent, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

const SURFACE_SIZE = { width: 1000, height: 1000 };

/** Reports the layout that a phone would measure for `element`. */
export function reportLayout(element, { width, height }) {
  return fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** Drags a finger through the relative `points` of the DrawingSurface named `label`. */
export async function drawStroke(label, points) {
  await reportLayout(await screen.findByLabelText(label), SURFACE_SIZE);
  const events = points.map(([x, y]) => ({
    x: x * SURFACE_SIZE.width,
    y: y * SURFACE_SIZE.height,
  }));
  const gesture = createGestureController("drawing-gesture");
  await act(() => {
    gesture.begin(events[0]);
    gesture.activate(events[0]);
    events.forEach((event) => gesture.update(event));
  });
  await act(() => gesture.end(events.at(-1)));
}
