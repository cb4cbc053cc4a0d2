import { useTranslation } from "react-i18next";

import { credentialsSchema, registrationSchema } from "../../domain/accountSchemas";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useSignIn } from "../../hooks/useSignIn";
import Sheet from "../ui/Sheet";
import DisplayNameField from "./DisplayNameField";
import EmailField from "./EmailField";
import PasswordField from "./PasswordField";
import SubmitButton from "./SubmitButton";

/** The first step of creating an account or resetting a password, by `request.purpose`. */
export default function CodeRequestSheet({ request, onCodeSent, onBack }) {
  const { t } = useTranslation("account");
  const { sendCode } = useSignIn();
  const { purpose, ...defaultValues } = request;
  const isRegistration = purpose === "registration";
  const form = useAccountForm({
    schema: isRegistration ? registrationSchema : credentialsSchema,
    defaultValues,
    onSubmit: async (values) => {
      await sendCode({ ...values, purpose });
      onCodeSent(values);
    },
  });

  return (
    <Sheet
      visible
      title={t(`codeRequest.${purpose}.title`)}
      subtitle={t("codeRequest.subtitle")}
      closeLabel={t("common:actions.back")}
      onClose={() => onBack(form.getValues())}
    >
      {isRegistration && (
        <DisplayNameField
          control={form.control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("email")}
        />
      )}
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField
        isNew
        control={form.control}
        label={t(isRegistration ? "fields.password" : "fields.newPassword")}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t("codeRequest.action")} />
    </Sheet>
  );
}
