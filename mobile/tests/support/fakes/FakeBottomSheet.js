import { useImperativeHandle } from "react";
import { View } from "react-native";

/**
 * The real sheet needs native layout to open and close, and the library's mock neither renders a
 * footer nor reports closing. Fire "close" on it for a swipe down.
 */
export default function FakeBottomSheet({ ref, children, footerComponent: Footer, onClose }) {
  useImperativeHandle(ref, () => ({ close: onClose, expand() {}, snapToIndex() {} }));

  return (
    <View testID="bottom-sheet" onClose={onClose}>
      {children}
      {Footer && <Footer />}
    </View>
  );
}
