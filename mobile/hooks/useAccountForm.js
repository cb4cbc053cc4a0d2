import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "../api/errors";
import { useAsyncAction } from "./useAsyncAction";

/** A form whose `onSubmit(values)` calls the server. A failed request becomes `errorMessage`. */
export function useAccountForm({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation("errors");
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.fieldErrors.some(({ field }) => field === "email")) {
        setError("email", { message: "account:errors.invalidEmail" });
      } else {
        setError("root", { message: error.code });
      }
    }
  }

  const [submitForm, isSubmitting] = useAsyncAction(() => handleSubmit(submitValues)());
  const { errors, isDirty } = formState;
  return {
    control,
    getValues,
    setFocus,
    hasChanges: isDirty,
    errorMessage: errors.root && t(errors.root.message),
    submitForm,
    isSubmitting,
  };
}
