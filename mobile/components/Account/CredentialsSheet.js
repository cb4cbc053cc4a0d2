import { useTranslation } from "react-i18next";

import { credentialsSchema } from "../../domain/accountSchemas";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useSignIn } from "../../hooks/useSignIn";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Sheet from "../ui/Sheet";
import EmailField from "./EmailField";
import PasswordField from "./PasswordField";
import SubmitButton from "./SubmitButton";

export default function CredentialsSheet({ email, onRequestCode, onSignedIn, onClose }) {
  const { t } = useTranslation("account");
  const { signIn } = useSignIn();
  const form = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email, password: "" },
    onSubmit: async (credentials) => {
      await signIn(credentials);
      onSignedIn();
    },
  });
  const requestCode = (purpose) => onRequestCode({ purpose, email: form.getValues("email") });

  return (
    <Sheet
      visible
      title={t("signIn.title")}
      subtitle={t("signIn.subtitle")}
      hasUnsavedChanges={form.hasChanges}
      onCancel={onClose}
      onClose={onClose}
    >
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t("signIn.action")} />
      <ButtonRow>
        <Button
          variant="text"
          compact
          label={t("signIn.createAccount")}
          onPress={() => requestCode("registration")}
        />
        <Button
          variant="text"
          compact
          label={t("signIn.forgotPassword")}
          onPress={() => requestCode("password_reset")}
        />
      </ButtonRow>
    </Sheet>
  );
}
