import { useTranslation } from "react-i18next";

import { DOCUMENT_TYPES } from "../../domain/enums";
import FilterChips from "../ui/FilterChips";
import SegmentedControl from "../ui/SegmentedControl";

/** Calls `onChange({ type, visitId })`. The re-inspection report is offered once there is a visit. */
export default function DocumentTypePicker({ type, visits, onChange }) {
  const { t } = useTranslation("documents");
  const hasVisits = visits.length > 0;
  const options = DOCUMENT_TYPES.filter((value) => value !== "reinspection" || hasVisits).map(
    (value) => ({ value, label: t(`type.${value}`) }),
  );

  function handleChange(value) {
    onChange({ type: value, visitId: value === "reinspection" ? visits.at(-1).id : null });
  }

  const pickerProps = { label: t("typeLabel"), options, value: type, onChange: handleChange };
  // Three of these names do not fit side by side on a phone.
  return hasVisits ? (
    <FilterChips wrap {...pickerProps} />
  ) : (
    <SegmentedControl hideLabel {...pickerProps} />
  );
}
