import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "../../domain/limits";
import { signatureSchema } from "../../domain/schemas";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSettings } from "../../hooks/useSettings";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";

const signerNameSchema = signatureSchema.pick({ signerName: true });

/** Mount it only while open. */
export default function SignerNameSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const { signerName, saveSetting } = useSettings();
  const { control, hasChanges, submitForm, isSaving } = useRecordForm({
    schema: signerNameSchema,
    defaultValues: { signerName },
    onSave: async ({ values }) => {
      await saveSetting("signerName", values.signerName);
      onClose();
    },
  });

  return (
    <Sheet visible title={t("signer.title")} hasUnsavedChanges={hasChanges} onClose={onClose}>
      <FormTextField
        control={control}
        name="signerName"
        label={t("signer.name")}
        hint={t("signer.hint")}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t("common:actions.save")} busy={isSaving} onPress={submitForm} />
    </Sheet>
  );
}
