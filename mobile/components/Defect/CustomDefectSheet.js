import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDefectPath } from "../../domain/defects";
import { MAX_LENGTHS, MAX_PHOTOS_PER_DEFECT } from "../../domain/limits";
import { useDraftEditor } from "../../hooks/useDraftEditor";
import { spacing } from "../../styles/tokens";
import PhotoLimitNote from "../Photo/PhotoLimitNote";
import PhotoStrip from "../Photo/PhotoStrip";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import TextField from "../ui/TextField";
import CategoryPicker from "./CategoryPicker";
import SeverityPicker from "./SeverityPicker";

const THUMBNAIL_SIZE = 64;

export default function CustomDefectSheet({ initialDraft, room, canChooseCategory, onClose }) {
  const { t, i18n } = useTranslation("inspection");
  const editor = useDraftEditor(initialDraft, onClose);
  const { draft, textField } = editor;
  const isAtPhotoLimit = draft.photos.length >= MAX_PHOTOS_PER_DEFECT;

  return (
    <Sheet
      visible
      swipeToClose={false}
      title={t("custom.title")}
      subtitle={formatDefectPath(room, draft, i18n.language)}
      onCancel={editor.cancelDraft}
      onClose={editor.dismissDraft}
    >
      <TextField
        multiline
        hideLabel
        autoFocus={textField.value === ""}
        label={t("fields.description")}
        placeholder={t("custom.placeholder")}
        maxLength={MAX_LENGTHS.defectText}
        {...textField}
      />
      {canChooseCategory && (
        <CategoryPicker
          value={draft.categoryId}
          onChange={(categoryId) => editor.updateDraft({ categoryId })}
        />
      )}
      <SeverityPicker
        compact
        value={draft.severity}
        onChange={(severity) => editor.updateDraft({ severity })}
      />
      <View style={styles.photos}>
        <PhotoStrip photos={draft.photos} height={THUMBNAIL_SIZE} />
        <Button
          variant="secondary"
          icon="camera"
          label={t("custom.quickShot")}
          disabled={isAtPhotoLimit}
          onPress={editor.takeQuickShot}
          style={styles.quickShotButton}
        />
      </View>
      {isAtPhotoLimit && <PhotoLimitNote />}
      <Button label={t("custom.submit")} busy={editor.isPublishing} onPress={editor.publishDraft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", gap: spacing.sm },
  quickShotButton: { flexGrow: 1, minHeight: THUMBNAIL_SIZE, maxWidth: "100%" },
});
