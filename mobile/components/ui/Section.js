import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import Button from "./Button";
import SectionLabel from "./SectionLabel";

/** A titled block of a page, with an optional text action opposite the title. */
export default function Section({ title, actionLabel, onAction, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionLabel role="heading" style={styles.title}>
          {title}
        </SectionLabel>
        {onAction && (
          <Button
            variant="text"
            compact
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { zIndex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  // The negative margin keeps the full touch target without making the header taller.
  action: { marginVertical: -spacing.lg, paddingHorizontal: spacing.xs },
});
