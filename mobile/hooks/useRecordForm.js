import { zodResolver } from "@hookform/resolvers/zod";
import { pick } from "es-toolkit";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useAsyncAction } from "./useAsyncAction";

/**
 * A validated form that creates a record, or edits `record`. `submitForm()` calls
 * `onSave({ values, changes, seenValues })`, where `changes` holds only the fields that the user
 * edited and `seenValues` holds their values when the form opened, whatever a pull stored since.
 */
export function useRecordForm({ schema, record, defaultValues, onSave }) {
  const [seenRecord] = useState(record ?? {});
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const changedFields = Object.keys(formState.dirtyFields);

  const [submitForm, isSaving] = useAsyncAction(() =>
    handleSubmit((values) =>
      onSave({
        values,
        changes: pick(values, changedFields),
        seenValues: pick(seenRecord, changedFields),
      }),
    )(),
  );

  return { control, hasChanges: changedFields.length > 0, submitForm, isSaving };
}
