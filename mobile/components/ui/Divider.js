import { StyleSheet, View } from "react-native";

import { borderWidths, colors } from "../../styles/tokens";

export default function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: borderWidths.thin, backgroundColor: colors.divider },
});
