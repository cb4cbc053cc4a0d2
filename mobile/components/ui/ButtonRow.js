import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";

/** Places buttons side by side, and stacks them when their labels do not fit on one line. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
