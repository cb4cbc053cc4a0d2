import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { getPinKind, PIN_TONES } from "../../domain/pins";
import { iconSizes, tones } from "../../styles/tokens";
import PinSymbol from "./PinSymbol";

/** Marks the exact `position` of a defect whose number is hidden in a cluster. */
export default function PinSpot({ defect, position: [left, top], style }) {
  const kind = getPinKind(defect);
  return (
    <Animated.View style={[styles.spot, { left, top }, style]}>
      <PinSymbol kind={kind} color={tones[PIN_TONES[kind]].fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spot: {
    position: "absolute",
    width: iconSizes.sm,
    height: iconSizes.sm,
    margin: -iconSizes.sm / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
