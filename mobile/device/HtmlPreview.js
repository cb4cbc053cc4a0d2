import { WebView } from "react-native-webview";

// iOS would turn serial and contract numbers into phone links.
const DATA_DETECTOR_TYPES = ["none"];

export default function HtmlPreview({ html, style, accessibilityLabel }) {
  return (
    <WebView
      source={{ html }}
      containerStyle={style}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      textZoom={100}
    />
  );
}
