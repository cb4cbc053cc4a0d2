import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getUnitLabel } from "../../catalog/units";
import { getLimitKind, hasReference } from "../../domain/defectReference";
import { sizes, spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import TextField from "../ui/TextField";
import ComparisonChip from "./ComparisonChip";
import { getMeasurementKeyboardType } from "./measurementKeyboard";
import ReferenceNote from "./ReferenceNote";
import ReferenceSheet from "./ReferenceSheet";

/** The measured value of `defect`, set against its limit. `field` is from useAutosavedField. */
export default function MeasurementField({ project, defect, field }) {
  const { t, i18n } = useTranslation("inspection");
  const [isEditingReference, setIsEditingReference] = useState(false);
  const hasValueField =
    field.value !== "" || defect.measuredUnit !== "" || getLimitKind(defect) !== null;
  const handleEdit = () => setIsEditingReference(true);

  return (
    <View style={styles.container}>
      {hasValueField && (
        <TextField
          label={t("fields.measured")}
          placeholder={t("fields.measuredPlaceholder")}
          keyboardType={getMeasurementKeyboardType(defect.measuredUnit)}
          suffix={getUnitLabel(defect.measuredUnit, i18n.language)}
          trailing={!field.error && <ComparisonChip defect={defect} style={styles.chip} />}
          inputStyle={styles.input}
          {...field}
        />
      )}
      {hasReference(defect) ? (
        <ReferenceNote defect={defect} onEdit={handleEdit} />
      ) : (
        <Button
          compact
          variant="dashed"
          icon="add"
          label={t(hasValueField ? "reference.addLimit" : "reference.addMeasurement")}
          onPress={handleEdit}
        />
      )}
      {isEditingReference && (
        <ReferenceSheet
          project={project}
          defect={defect}
          onClose={() => setIsEditingReference(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  input: { minWidth: sizes.touchTarget },
  chip: { maxWidth: "60%", marginVertical: spacing.xs },
});
