import { useTranslation } from "react-i18next";

import { DOCUMENT_TYPES } from "../../domain/enums";
import SegmentedControl from "../ui/SegmentedControl";

/** Calls `onChange({ type, visitId })`. The re-inspection report is offered once there is a visit. */
export default function DocumentTypePicker({ type, visits, onChange }) {
  const { t } = useTranslation("documents");
  const options =
    visits.length > 0
      ? DOCUMENT_TYPES.map((value) => ({ value, label: t(`shortType.${value}`) }))
      : ["report", "certificate"].map((value) => ({ value, label: t(`type.${value}`) }));

  function handleChange(value) {
    onChange({ type: value, visitId: value === "reinspection" ? visits.at(-1).id : null });
  }

  return (
    <SegmentedControl
      hideLabel
      label={t("typeLabel")}
      options={options}
      value={type}
      onChange={handleChange}
    />
  );
}
