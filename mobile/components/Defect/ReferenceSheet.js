import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getUnitLabel, UNIT_IDS } from "../../catalog/units";
import { MAX_LENGTHS } from "../../domain/limits";
import { useReferenceForm } from "../../hooks/useReferenceForm";
import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FilterChips from "../ui/FilterChips";
import FormField from "../ui/FormField";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";
import { getMeasurementKeyboardType } from "./measurementKeyboard";

export default function ReferenceSheet({ project, defect, onClose }) {
  const { t, i18n } = useTranslation("inspection");
  const { control, hasChanges, submitForm, isSaving, canRestore, restoreReference } =
    useReferenceForm({ project, defect, onSaved: onClose });
  const unitId = useWatch({ control, name: "measuredUnit" });
  const unitOptions = [
    { value: "", label: t("reference.noUnit") },
    ...UNIT_IDS.map((value) => ({ value, label: getUnitLabel(value, i18n.language) })),
  ];

  return (
    <Sheet
      visible
      title={t("reference.title")}
      subtitle={t("reference.subtitle")}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
    >
      <Field label={t("reference.unit")}>
        <FormField
          wrap
          component={FilterChips}
          control={control}
          name="measuredUnit"
          label={t("reference.unit")}
          options={unitOptions}
        />
      </Field>
      <View style={styles.limits}>
        {["limitMin", "limitMax"].map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`reference.${name}`)}
            placeholder={t("common:notSet")}
            keyboardType={getMeasurementKeyboardType(unitId)}
            style={styles.limitField}
          />
        ))}
      </View>
      <FormTextField
        multiline
        control={control}
        name="normRef"
        label={t("reference.normRef")}
        placeholder={t("reference.normRefPlaceholder")}
        maxLength={MAX_LENGTHS.normRef}
      />
      <View>
        <Button label={t("common:actions.save")} busy={isSaving} onPress={submitForm} />
        {canRestore && (
          <Button variant="text" label={t("reference.restore")} onPress={restoreReference} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  limits: { flexDirection: "row", gap: spacing.md },
  limitField: { flex: 1 },
});
