import { StyleSheet, View } from "react-native";

import { getBounds, toAbsolutePoint } from "../../domain/geometry";
import { getHandlePoints } from "../../domain/markupEditing";
import { borderWidths, colors, radii, shadows, spacing } from "../../styles/tokens";

const HANDLE_SIZE = 18;

/** Outlines the selected `shape` and shows the handles that resize it. */
export default function SelectionFrame({ shape, canvasSize }) {
  const toCanvasPoint = (point) => toAbsolutePoint(point, canvasSize);
  const handlePoints = getHandlePoints(shape).map(toCanvasPoint);
  const { left, top, right, bottom } = getBounds(shape.points.map(toCanvasPoint));
  const padding = handlePoints.length > 0 ? 0 : spacing.sm;
  const frame = {
    left: left - padding,
    top: top - padding,
    width: right - left + 2 * padding,
    height: bottom - top + 2 * padding,
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {shape.kind !== "arrow" && <View style={[styles.frame, frame]} />}
      {handlePoints.map(([x, y], index) => (
        <View key={index} style={[styles.handle, { left: x, top: y }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  frame: {
    position: "absolute",
    borderWidth: borderWidths.thick,
    borderStyle: "dashed",
    borderColor: colors.primary,
  },
  handle: {
    ...shadows.raised,
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderWidth: borderWidths.thick,
    borderColor: colors.white,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
