import Svg, { Circle, Path, Rect } from "react-native-svg";

import { colors, sizes } from "../../styles/tokens";

export default function Logo() {
  return (
    <Svg aria-hidden width={sizes.logo} height={sizes.logo} viewBox="0 0 44 44">
      <Rect width={44} height={44} rx={10} fill={colors.primary} />
      <Path
        d="M22 9.5 34 18.5V34H10V18.5Z"
        fill={colors.white}
        stroke={colors.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={22} r={3.6} fill={colors.primary} />
      <Path d="M20.7 24h2.6l1.2 7h-5Z" fill={colors.primary} />
    </Svg>
  );
}
