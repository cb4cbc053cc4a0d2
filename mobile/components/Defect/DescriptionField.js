import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_LENGTHS } from "../../domain/limits";
import { colors, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import TextField from "../ui/TextField";

/** The defect's text as a title that turns into its editor. `field` is from useAutosavedField. */
export default function DescriptionField({ field }) {
  const { t } = useTranslation("inspection");
  const [isEditing, setIsEditing] = useState(false);

  function handleBlur() {
    field.onBlur();
    setIsEditing(Boolean(field.error));
  }

  if (isEditing || field.error) {
    return (
      <TextField
        {...field}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t("fields.description")}
        maxLength={MAX_LENGTHS.defectText}
        onBlur={handleBlur}
      />
    );
  }

  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="title" selectable style={styles.title}>
        {field.value}
      </AppText>
      <IconButton
        icon="create-outline"
        label={t("detail.editDescription")}
        color={colors.textMuted}
        onPress={() => setIsEditing(true)}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row" },
  title: { flex: 1 },
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
