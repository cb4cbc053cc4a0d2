import { Portal } from "@gorhom/portal";
import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard } from "react-native";

import { InsideSheetContext } from "../../context/SheetContext";
import SheetPanel from "./SheetPanel";

/**
 * A modal bottom sheet; see SheetPanel for its props. Its children are mounted only while it is
 * `visible` and its page is focused, so state that must outlive a pushed page belongs to the caller.
 */
export default function Sheet({ visible, ...panelProps }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();

  // The keyboard of a field on the page would cover the sheet.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible || !isFocused) return null;

  // A Portal renders outside the page's tree, so the page's navigation context is provided again.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <InsideSheetContext value>
            <SheetPanel {...panelProps} />
          </InsideSheetContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
