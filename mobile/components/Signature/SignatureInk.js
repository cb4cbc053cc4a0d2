import Svg, { Path } from "react-native-svg";

import { getSignaturePath } from "../../domain/signatureGeometry";
import { colors } from "../../styles/tokens";

/** `strokeWidth` and `viewBox` are in the units of SIGNATURE_BOX. */
export default function SignatureInk({ strokes, strokeWidth, ...svgProps }) {
  return (
    <Svg aria-hidden {...svgProps}>
      <Path
        d={getSignaturePath(strokes)}
        fill="none"
        stroke={colors.ink}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
