import Svg, { Path } from "react-native-svg";

import { getPinSymbolPath } from "../../domain/pins";

const SYMBOL_SIZE = 12;
const SYMBOL_RADIUS = 4.5;
const CENTER = { x: SYMBOL_SIZE / 2, y: SYMBOL_SIZE / 2 };

export default function PinSymbol({ kind, color }) {
  return (
    <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
      <Path d={getPinSymbolPath(kind, CENTER, SYMBOL_RADIUS)} fill={color} />
    </Svg>
  );
}
