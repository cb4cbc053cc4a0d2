import { isEqual } from "es-toolkit";
import { useRef, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { toRelativePoint } from "../../domain/geometry";
import { simplifyStroke } from "../../domain/strokes";
import { useLayoutSize } from "../../hooks/useLayoutSize";

/**
 * Reports each finger stroke to `onStrokeEnd` as simplified points relative to its own box; a tap
 * has one point. `children` is a function that draws the stroke in progress, or null.
 */
export default function DrawingSurface({ label, onStrokeEnd, children, ...viewProps }) {
  const [size, handleLayout] = useLayoutSize();
  const [activePoints, setActivePoints] = useState(null);
  // Touch events can arrive faster than renders.
  const pointsRef = useRef([]);

  function handleTouch({ x, y }) {
    const point = toRelativePoint([x, y], size);
    if (isEqual(point, pointsRef.current.at(-1))) return;
    pointsRef.current = [...pointsRef.current, point];
    setActivePoints(pointsRef.current);
  }

  function handleRelease() {
    const points = pointsRef.current;
    pointsRef.current = [];
    setActivePoints(null);
    if (points.length > 0) onStrokeEnd(simplifyStroke(points));
  }

  const gesture = usePanGesture({
    testID: "drawing-gesture",
    enabled: size !== null,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: handleTouch,
    onActivate: handleTouch,
    onUpdate: handleTouch,
    onFinalize: handleRelease,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} onLayout={handleLayout} {...viewProps}>
        {children(activePoints)}
      </View>
    </GestureDetector>
  );
}
