import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import SwitchRow from "../ui/SwitchRow";

// Below this width only a compact button fits beside the switch.
const MIN_REGULAR_WIDTH = 360;

export default function RoomFooter({ isDone, onAddCustomDefect, onDoneChange }) {
  const { t } = useTranslation("inspection");
  const { width } = useWindowDimensions();
  return (
    <View style={styles.footer}>
      <Button
        compact={width < MIN_REGULAR_WIDTH}
        icon="add"
        label={t("custom.title")}
        onPress={onAddCustomDefect}
        style={styles.button}
      />
      <SwitchRow
        compact
        label={t("room.done")}
        value={isDone}
        onChange={onDoneChange}
        style={styles.switchRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap-reverse", columnGap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%", gap: spacing.xs, paddingHorizontal: spacing.sm },
  switchRow: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.sm },
});
