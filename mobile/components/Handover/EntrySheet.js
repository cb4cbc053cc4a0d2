import { useTranslation } from "react-i18next";

import { useConfirm } from "../../hooks/useConfirm";
import { useHandoverEntryForm } from "../../hooks/useHandover";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Sheet from "../ui/Sheet";

/** Adds, edits or deletes one entry of an EntrySection. */
export default function EntrySheet({ keyPrefix, Fields, entry, onClose, ...formOptions }) {
  const { t } = useTranslation("handover");
  const confirm = useConfirm();
  const { control, hasChanges, submitForm, isSaving, deleteEntry } = useHandoverEntryForm({
    ...formOptions,
    entry,
    onDone: onClose,
  });
  const deleteLabel = t("common:actions.delete");

  async function handleDelete() {
    const title = t(`${keyPrefix}.deleteTitle`);
    if (await confirm({ title, confirmLabel: deleteLabel, isDestructive: true }))
      await deleteEntry();
  }

  return (
    <Sheet
      visible
      title={t(`${keyPrefix}.sheetTitle`)}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
    >
      <Fields control={control} />
      <ButtonRow>
        {entry.id && <Button variant="danger" label={deleteLabel} onPress={handleDelete} />}
        <Button label={t("common:actions.save")} busy={isSaving} onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
