import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import SectionLabel from "./SectionLabel";

/** The frame of a form control: its label above, and its error or hint below. */
export default function Field({ label, hideLabel = false, error, hint, children, style }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <SectionLabel>{label}</SectionLabel>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color={colors.danger} style={styles.note}>
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" muted style={styles.note}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  note: { marginTop: -spacing.xxs, paddingHorizontal: spacing.xs },
});
