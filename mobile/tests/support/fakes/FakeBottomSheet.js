import { View } from "react-native";

/** The real sheet needs native layout to open. Fire "close" on this one for a swipe down. */
export default function FakeBottomSheet({ children, onClose }) {
  return (
    <View testID="bottom-sheet" onClose={onClose}>
      {children}
    </View>
  );
}
