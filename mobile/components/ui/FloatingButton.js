import { StyleSheet } from "react-native";

import { radii, shadows, sizes, spacing } from "../../styles/tokens";
import Button from "./Button";

export default function FloatingButton({ label, icon, onPress }) {
  return <Button label={label} icon={icon} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: sizes.floatingButton,
    paddingRight: spacing.xl,
    borderRadius: radii.round,
  },
});
