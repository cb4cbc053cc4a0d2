import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastContainer from "react-native-toast-notifications";

import { ToastContext } from "../../context/ToastContext";
import { sizes } from "../../styles/tokens";
import Toast from "./Toast";

function renderToast({ message, type }) {
  return <Toast message={message} type={type} />;
}

/** Shows toasts below the header, clear of footers and the keyboard. Touches pass through them. */
export default function AppToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  const containerRef = useRef(null);
  return (
    <ToastContext value={containerRef}>
      {children}
      <View testID="toast-layer" style={[StyleSheet.absoluteFill, styles.layer]}>
        <ToastContainer
          ref={containerRef}
          placement="top"
          offsetTop={insets.top + sizes.header}
          swipeEnabled={false}
          renderToast={renderToast}
        />
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});
