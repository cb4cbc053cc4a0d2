import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import { colors, fonts, sizes } from "../../styles/tokens";

const VIEW_BOX_WIDTH = 300;
const VIEW_BOX_HEIGHT = 216;
const WALLS_PATH =
  "M118 212H4V4H296V212H159M128 4V77M128 114V128H81M4 128H44M190 212V118H198M236 118H296";
const DOORS_PATH =
  "M128 77H165A37 37 0 0 1 128 114M81 128V165A37 37 0 0 1 44 128" +
  "M236 118V80A38 38 0 0 0 198 118M118 212V171A41 41 0 0 1 159 212";

/** With `hero`, the plan is drawn for a primary background and carries defect pins. */
export default function FloorPlanIllustration({ width = sizes.illustration, hero = false }) {
  const lineColor = hero ? colors.lineOnPrimary : colors.primaryBorder;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Rect
        x={4}
        y={4}
        width={292}
        height={208}
        fill={hero ? colors.primary : colors.primaryTint}
      />
      <G fill="none" stroke={lineColor} strokeLinecap="round" strokeLinejoin="round">
        <Path d={WALLS_PATH} strokeWidth={5} />
        <Path d={DOORS_PATH} strokeWidth={1.5} />
      </G>
      {hero && (
        <>
          <G stroke={colors.white} strokeWidth={3}>
            <Circle cx={56} cy={56} r={16.5} fill={colors.dangerIcon} />
            <Circle cx={240} cy={44} r={16.5} fill={colors.majorIcon} />
            <Circle cx={244} cy={166} r={16.5} fill={colors.successFill} />
            <Path d="m238 166 4.5 4.5 8-9" fill="none" strokeLinecap="round" />
          </G>
          <G fill={colors.white} fontFamily={fonts.bold} fontSize={15} textAnchor="middle">
            <Text x={56} y={61.5}>
              1
            </Text>
            <Text x={240} y={49.5}>
              2
            </Text>
          </G>
        </>
      )}
    </Svg>
  );
}
