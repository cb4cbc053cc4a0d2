import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { verificationCodeSchema } from "../../domain/accountSchemas";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useSignIn } from "../../hooks/useSignIn";
import { useToast } from "../../hooks/useToast";
import { spacing, typography } from "../../styles/tokens";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";
import SubmitButton from "./SubmitButton";

export default function VerificationCodeSheet({ request, onSignedIn, onBack }) {
  const { t } = useTranslation("account");
  const { sendCode, confirmCode } = useSignIn();
  const { showToast } = useToast();
  const { purpose, email } = request;
  const form = useAccountForm({
    schema: verificationCodeSchema,
    defaultValues: { code: "" },
    onSubmit: async ({ code }) => {
      await confirmCode(request, code);
      onSignedIn();
    },
  });
  const [handleResend, isResending] = useAsyncAction(async () => {
    await sendCode(request);
    showToast(t("code.resent"), "success");
  });

  return (
    <Sheet
      visible
      title={t("code.title")}
      subtitle={t(`code.${purpose}.message`, { email })}
      closeLabel={t("common:actions.back")}
      onClose={onBack}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t("fields.code")}
        hint={t("fields.codeHint")}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        inputStyle={styles.code}
      />
      <SubmitButton form={form} label={t(`code.${purpose}.action`)} />
      <Button
        variant="text"
        compact
        label={t("code.resend")}
        busy={isResending}
        onPress={handleResend}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, letterSpacing: spacing.sm, textAlign: "center" },
});
