import { useState } from "react";
import { StyleSheet, View } from "react-native";

// A phone's WebView lays a document out at the width of A4 and scales it to fit.
const LAYOUT_WIDTH = 794;

export default function HtmlPreview({ ref, html, style, accessibilityLabel }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = size.width / LAYOUT_WIDTH;

  return (
    <View style={[styles.container, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          ref={ref}
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-modals allow-same-origin"
          width={LAYOUT_WIDTH}
          height={size.height / scale}
          style={{ position: "absolute", border: 0, scale, transformOrigin: "top left" }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
