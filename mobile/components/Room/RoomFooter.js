import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import SwitchRow from "../ui/SwitchRow";

export default function RoomFooter({ isDone, onAddCustomDefect, onDoneChange }) {
  const { t } = useTranslation("inspection");
  return (
    <View style={styles.footer}>
      <Button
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
