import { Modal, StyleSheet, View } from "react-native";

import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import ButtonRow from "../components/ui/ButtonRow";
import { colors, radii, spacing } from "../styles/tokens";

// The iOS calendar needs 320 points, so the children get the card's full width.
const MAX_WIDTH = 344;

/** Frames a native control that has no dialog of its own. */
export default function ModalDialog({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          <AppText variant="heading" role="heading" style={styles.section}>
            {title}
          </AppText>
          <View style={styles.content}>{children}</View>
          <View style={styles.section}>
            <ButtonRow>
              <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
              <Button label={confirmLabel} onPress={onConfirm} />
            </ButtonRow>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.backdrop,
  },
  card: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  section: { padding: spacing.lg },
  content: { alignItems: "center" },
});
