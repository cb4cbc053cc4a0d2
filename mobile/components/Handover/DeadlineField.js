import { addDays } from "date-fns/addDays";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { parseLocalDate, toLocalDate } from "../../utils/dates";
import DateField from "../ui/DateField";
import FilterChips from "../ui/FilterChips";

const PRESET_DAY_COUNTS = [30, 45, 60];

/** The remedy deadline, with presets that count from the inspection date. */
export default function DeadlineField({ project, onChange }) {
  const { t } = useTranslation("handover");
  const { inspectionDate, remedyDeadline } = project;
  const presets = PRESET_DAY_COUNTS.map((count) => ({
    value: toLocalDate(addDays(parseLocalDate(inspectionDate), count)),
    label: t("deadline.days", { count }),
  }));

  return (
    <View>
      <DateField
        clearable
        label={t("field.remedyDeadline")}
        value={remedyDeadline}
        onChange={onChange}
      />
      <FilterChips
        wrap
        label={t("deadline.presets")}
        options={presets}
        value={remedyDeadline}
        onChange={onChange}
      />
    </View>
  );
}
