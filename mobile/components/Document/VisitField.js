import { useTranslation } from "react-i18next";

import { numberVisits } from "../../domain/visitSummary";
import { formatDate } from "../../utils/dates";
import SelectField from "../ui/SelectField";

export default function VisitField({ visits, visitId, onChange }) {
  const { t, i18n } = useTranslation("documents");
  const options = numberVisits(visits).map(({ id, number, visitDate }) => ({
    value: id,
    label: t("options.visitName", { number, date: formatDate(visitDate, i18n.language) }),
  }));
  return (
    <SelectField label={t("options.visit")} options={options} value={visitId} onChange={onChange} />
  );
}
