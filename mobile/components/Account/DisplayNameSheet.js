import { useTranslation } from "react-i18next";

import { displayNameSchema } from "../../domain/accountSchemas";
import { useAccountActions } from "../../hooks/useAccountActions";
import { useAccountForm } from "../../hooks/useAccountForm";
import Sheet from "../ui/Sheet";
import DisplayNameField from "./DisplayNameField";
import SubmitButton from "./SubmitButton";

/** Mount it only while open. */
export default function DisplayNameSheet({ user, onClose }) {
  const { t } = useTranslation("account");
  const { saveDisplayName } = useAccountActions();
  const form = useAccountForm({
    schema: displayNameSchema,
    defaultValues: { displayName: user.displayName },
    onSubmit: async ({ displayName }) => {
      await saveDisplayName(displayName);
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t("title")}
      subtitle={user.email}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
    >
      <DisplayNameField
        control={form.control}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t("common:actions.save")} />
    </Sheet>
  );
}
