import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "../../domain/limits";
import { useRejectionForm } from "../../hooks/useRejectionForm";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";

export default function RejectionSheet({ tree, language, onClose }) {
  const { t } = useTranslation("documents");
  const { control, hasChanges, submitForm, isSaving } = useRejectionForm(tree, language, onClose);

  return (
    <Sheet visible title={t("rejection.title")} hasUnsavedChanges={hasChanges} onClose={onClose}>
      <FormTextField
        control={control}
        name="rejectionReasons"
        label={t("rejection.reasons")}
        hint={t("rejection.hint")}
        maxLength={MAX_LENGTHS.rejectionReasons}
        multiline
      />
      <Button
        label={t(tree.project.rejected ? "common:actions.save" : "rejection.confirm")}
        busy={isSaving}
        onPress={submitForm}
      />
    </Sheet>
  );
}
