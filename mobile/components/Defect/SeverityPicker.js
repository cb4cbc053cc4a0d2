import { useTranslation } from "react-i18next";

import { getSeverityGuide } from "../../catalog/guides";
import SegmentedControl from "../ui/SegmentedControl";

/** Unless `compact`, it has a label and says what the chosen severity means. */
export default function SeverityPicker({ value, onChange, compact = false }) {
  const { t, i18n } = useTranslation("inspection");
  const guides = getSeverityGuide(i18n.language);
  return (
    <SegmentedControl
      label={t("fields.severity")}
      hideLabel={compact}
      hint={compact ? undefined : guides.find(({ severity }) => severity === value).description}
      options={guides.map(({ severity }) => ({
        value: severity,
        label: t(`common:severity.${severity}`),
        tone: severity,
      }))}
      value={value}

      onChange={onChange}
    />
  );
}
