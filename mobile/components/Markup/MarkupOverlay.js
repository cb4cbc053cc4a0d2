import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { getMarkupPaths } from "../../domain/markupGeometry";

const ASPECT_RATIO_MODES = { cover: "xMidYMid slice", contain: "xMidYMid meet" };

/** Draws `shapes` over an image of `width` by `height` pixels that fills the parent with `fit`. */
export default function MarkupOverlay({ shapes, width, height, fit = "contain" }) {
  if (shapes.length === 0) return null;
  return (
    <View testID="markup-overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={ASPECT_RATIO_MODES[fit]}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {getMarkupPaths(shapes, { width, height }).map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: "hidden", pointerEvents: "none" },
});
