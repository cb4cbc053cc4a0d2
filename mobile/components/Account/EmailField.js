import { useTranslation } from "react-i18next";

import FormTextField from "../ui/FormTextField";

export default function EmailField(fieldProps) {
  const { t } = useTranslation("account");
  return (
    <FormTextField
      name="email"
      label={t("fields.email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
