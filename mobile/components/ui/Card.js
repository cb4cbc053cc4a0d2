import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/tokens";

export default function Card({ padded = true, style, ...viewProps }) {
  return <View style={[styles.card, padded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
});
