import { StyleSheet, View } from "react-native";

import { contentColumn, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";

export default function TabHeader({ title, actions }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: sizes.header,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
