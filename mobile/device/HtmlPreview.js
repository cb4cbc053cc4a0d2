import { WebView } from "react-native-webview";

export default function HtmlPreview({ html, style, accessibilityLabel, onLoad }) {
  return (
    <WebView
      source={{ html }}
      containerStyle={style}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      onLoad={onLoad}
    />
  );
}
