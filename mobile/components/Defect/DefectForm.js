import { useTranslation } from "react-i18next";

import { getDefectText } from "../../domain/defects";
import { MAX_LENGTHS } from "../../domain/limits";
import { useAutosavedField } from "../../hooks/useAutosavedField";
import { useDefectActions } from "../../hooks/useDefectActions";
import DefectPhotos from "../Photo/DefectPhotos";
import SegmentedControl from "../ui/SegmentedControl";
import SelectField from "../ui/SelectField";
import TextField from "../ui/TextField";
import { listCategoryOptions, listStatusOptions } from "./defectOptions";
import DescriptionField from "./DescriptionField";
import MeasurementField from "./MeasurementField";
import SaveIndicator from "./SaveIndicator";
import SeverityPicker from "./SeverityPicker";

/** The fields of a defect. Each edit is saved as it is made. */
export default function DefectForm({ project, defect, photoUsage }) {
  const { t, i18n } = useTranslation("inspection");
  const { updateDefect, changeStatus } = useDefectActions();

  const translatedText = getDefectText(defect, i18n.language);
  const textField = useAutosavedField("defects", defect, "text", { translatedText });
  const measuredField = useAutosavedField("defects", defect, "measuredValue");
  const locationField = useAutosavedField("defects", defect, "locationNote");
  const commentField = useAutosavedField("defects", defect, "comment");
  const isSaved = [textField, measuredField, locationField, commentField].every(
    (field) => !field.error,
  );

  return (
    <>
      <DescriptionField field={textField} />
      <DefectPhotos defect={defect} photoUsage={photoUsage} />
      <SeverityPicker
        value={defect.severity}
        onChange={(severity) => updateDefect(defect, { severity })}
      />
      <MeasurementField project={project} defect={defect} field={measuredField} />
      <TextField
        label={t("fields.location")}
        placeholder={t("fields.locationPlaceholder")}
        maxLength={MAX_LENGTHS.locationNote}
        {...locationField}
      />
      <TextField
        multiline
        label={t("fields.comment")}
        placeholder={t("fields.commentPlaceholder")}
        maxLength={MAX_LENGTHS.comment}
        {...commentField}
      />
      {defect.catalogDefectId === null && (
        <SelectField
          label={t("fields.category")}
          options={listCategoryOptions(i18n.language)}
          value={defect.categoryId}
          onChange={(categoryId) => updateDefect(defect, { categoryId })}
        />
      )}
      <SegmentedControl
        label={t("fields.status")}
        options={listStatusOptions(t)}
        value={defect.status}
        onChange={(status) => changeStatus(defect, status)}
      />
      <SaveIndicator isSaved={isSaved} />
    </>
  );
}
