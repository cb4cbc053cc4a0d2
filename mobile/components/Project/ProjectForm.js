import { useTranslation } from "react-i18next";

import { FINISH_LEVELS, PROPERTY_TYPES, REFERENCE_SETS } from "../../domain/enums";
import { MAX_LENGTHS } from "../../domain/limits";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useProjectForm } from "../../hooks/useProjectForm";
import Button from "../ui/Button";
import DateField from "../ui/DateField";
import FormField from "../ui/FormField";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";
import SelectField from "../ui/SelectField";

/** Edits `project`, or creates one when it is undefined. */
export default function ProjectForm({ project, onSaved }) {
  const { t } = useTranslation("projects");
  const { control, hasChanges, submitForm, isSaving } = useProjectForm(project, handleSaved);
  const releaseGuard = useDiscardGuard(hasChanges);

  function handleSaved(savedProject) {
    releaseGuard();
    onSaved(savedProject);
  }

  return (
    <Screen
      title={project ? t("form.editTitle") : t("form.newTitle")}
      footer={<Button label={t("common:actions.save")} busy={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("form.title")}
        placeholder={t("form.titlePlaceholder")}
        hint={project ? undefined : t("form.titleHint")}
        maxLength={MAX_LENGTHS.projectTitle}
        autoFocus={!project}
      />
      <FormTextField
        control={control}
        name="address"
        label={t("form.address")}
        maxLength={MAX_LENGTHS.address}
        autoComplete="street-address"
      />
      <FormField
        component={SegmentedControl}
        control={control}
        name="propertyType"
        label={t("form.propertyType")}
        options={PROPERTY_TYPES.map((value) => ({
          value,
          label: t(`common:propertyType.${value}`),
        }))}
      />
      <FormField
        component={DateField}
        control={control}
        name="inspectionDate"
        label={t("form.inspectionDate")}
      />
      <FormTextField
        control={control}
        name="clientName"
        label={t("form.clientName")}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contractorName"
        label={t("form.contractorName")}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="areaM2" label={t("form.area")} inputMode="decimal" />
      <FormField
        component={SelectField}
        control={control}
        name="finishLevel"
        label={t("form.finishLevel")}
        hint={t("form.finishLevelHint")}
        options={FINISH_LEVELS.map((value) => ({
          value,
          label: t(`common:finishLevel.${value}`),
          description: t(`form.finishLevels.${value}`),
        }))}
      />
      <FormField
        component={SelectField}
        control={control}
        name="referenceSet"
        label={t("form.referenceSet")}
        hint={t("form.referenceSetHint")}
        options={REFERENCE_SETS.map((value) => ({
          value,
          label: t(`common:referenceSet.${value}`),
        }))}
      />
    </Screen>
  );
}
