import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "../../domain/limits";
import { useSavedDefectDeletion, useSavedDefectForm } from "../../hooks/useSavedDefects";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";
import CategoryPicker from "./CategoryPicker";
import SeverityPicker from "./SeverityPicker";

/** Edits `savedDefect`, or adds one to "My defects" when it is undefined. */
export default function SavedDefectSheet({ savedDefect, onClose }) {
  const { t } = useTranslation("inspection");
  const requestDeletion = useSavedDefectDeletion();
  const { control, hasChanges, submitForm, isSaving } = useSavedDefectForm({
    savedDefect,
    onSaved: onClose,
  });

  async function handleDelete() {
    if (await requestDeletion(savedDefect)) onClose();
  }

  return (
    <Sheet
      visible
      title={t(savedDefect ? "myDefects.edit" : "myDefects.add")}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t("fields.description")}
        placeholder={t("custom.placeholder")}
        maxLength={MAX_LENGTHS.defectText}
      />
      <Field label={t("fields.category")}>
        <FormField component={CategoryPicker} control={control} name="categoryId" />
      </Field>
      <FormField component={SeverityPicker} control={control} name="severity" />
      <ButtonRow>
        {savedDefect && (
          <Button variant="danger" label={t("common:actions.delete")} onPress={handleDelete} />
        )}
        <Button label={t("common:actions.save")} busy={isSaving} onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
