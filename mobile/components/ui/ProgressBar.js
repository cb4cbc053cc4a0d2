import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "../../styles/tokens";

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({ progress, label, color = colors.primary }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.progressBar,
    alignSelf: "stretch",
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: { height: "100%", borderRadius: radii.round },
});
