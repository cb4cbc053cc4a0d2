import { PortalProvider } from "@gorhom/portal";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SheetRegistryContext } from "../../context/SheetContext";

/** Draws sheets above `children`, which are hidden from screen readers while a sheet is open. */
export default function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistryContext value={registerSheet}>
      <View style={styles.container}>
        <PortalProvider>
          <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.container}>
            {children}
          </View>
        </PortalProvider>
      </View>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
