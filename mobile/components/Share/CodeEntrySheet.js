import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { shareCodeSchema } from "../../domain/shareCodes";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";

const formSchema = z.object({ shareId: shareCodeSchema });

/** Mount it only while open. It stays open under the import page, so that a typo can be corrected. */
export default function CodeEntrySheet({ onShareId, onClose }) {
  const { t } = useTranslation("share");
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { shareId: "" },
  });
  const submitForm = handleSubmit(({ shareId }) => onShareId(shareId));

  return (
    <Sheet visible title={t("entry.title")} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="shareId"
        label={t("entry.label")}
        hint={t("entry.hint")}
        placeholder={t("entry.placeholder")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t("entry.submit")} onPress={submitForm} />
    </Sheet>
  );
}
