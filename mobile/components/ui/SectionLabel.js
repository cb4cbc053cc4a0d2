import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import AppText from "./AppText";

export default function SectionLabel({ style, ...textProps }) {
  return <AppText variant="label" muted style={[styles.label, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
});
