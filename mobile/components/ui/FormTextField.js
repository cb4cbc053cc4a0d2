import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "./TextField";

/**
 * A TextField bound to a react-hook-form field. The field's error message is a translation key, in
 * the errors namespace unless it names another, and may interpolate `{{maxLength}}`.
 */
export default function FormTextField({ control, name, maxLength, ...textFieldProps }) {
  const { t } = useTranslation("errors");
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      maxLength={maxLength}
      error={error && t(error.message, { maxLength })}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
