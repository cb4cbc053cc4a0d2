import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useLayoutSize } from "../../hooks/useLayoutSize";
import { colors, radii } from "../../styles/tokens";

const FRAME_SIDE_TO_VIEW_SIDE = 0.62;
const CORNER_RADIUS = radii.sheet;
const CORNER_ARM_LENGTH = 20;
const CORNER_STROKE_WIDTH = 4;

/** Returns the frame's four rounded corners, clockwise, as path data without the first command. */
function getCornerSegments({ width, height }) {
  const side = Math.min(width, height) * FRAME_SIDE_TO_VIEW_SIDE;
  const [left, top] = [(width - side) / 2, (height - side) / 2];
  const [right, bottom] = [left + side, top + side];
  const [arm, radius, inset] = [
    CORNER_ARM_LENGTH,
    CORNER_RADIUS,
    CORNER_ARM_LENGTH + CORNER_RADIUS,
  ];
  const arc = `a${radius},${radius} 0 0 1`;
  return [
    `${left},${top + inset} v${-arm} ${arc} ${radius},${-radius} h${arm}`,
    `${right - inset},${top} h${arm} ${arc} ${radius},${radius} v${arm}`,
    `${right},${bottom - inset} v${arm} ${arc} ${-radius},${radius} h${-arm}`,
    `${left + inset},${bottom} h${-arm} ${arc} ${-radius},${-radius} v${-arm}`,
  ];
}

/** Dims the viewfinder around a square that shows where to hold the code. */
export default function ScanFrame() {
  const [size, handleLayout] = useLayoutSize();
  const corners = size && getCornerSegments(size);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {corners && (
        <Svg width={size.width} height={size.height}>
          <Path
            d={`M0,0 H${size.width} V${size.height} H0 Z M${corners.join(" L")} Z`}
            fill={colors.backdrop}
            fillRule="evenodd"
          />
          <Path
            d={`M${corners.join(" M")}`}
            fill="none"
            stroke={colors.white}
            strokeWidth={CORNER_STROKE_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}
