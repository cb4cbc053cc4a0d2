import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "../../domain/limits";
import FormTextField from "../ui/FormTextField";

export default function DisplayNameField(fieldProps) {
  const { t } = useTranslation("account");
  return (
    <FormTextField
      name="displayName"
      label={t("fields.displayName")}
      maxLength={MAX_LENGTHS.name}
      autoComplete="name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
