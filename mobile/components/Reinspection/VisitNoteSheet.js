import { useTranslation } from "react-i18next";

import { getDefectText } from "../../domain/defects";
import { MAX_LENGTHS } from "../../domain/limits";
import { useAutosavedField } from "../../hooks/useAutosavedField";
import Sheet from "../ui/Sheet";
import TextField from "../ui/TextField";

export default function VisitNoteSheet({ defect, visitResult, onClose }) {
  const { t, i18n } = useTranslation("reinspection");
  const noteField = useAutosavedField("visitResults", visitResult, "note");
  return (
    <Sheet
      visible
      title={t("note.title", { label: defect.label })}
      subtitle={getDefectText(defect, i18n.language)}
      closeLabel={t("common:actions.done")}
      hasUnsavedChanges={Boolean(noteField.error)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        hideLabel
        multiline
        label={t("note.label")}
        placeholder={t("note.placeholder")}
        hint={t("note.hint")}
        maxLength={MAX_LENGTHS.visitNote}
        {...noteField}
      />
    </Sheet>
  );
}
