import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import Button from "../ui/Button";
import DateField from "../ui/DateField";
import Sheet from "../ui/Sheet";

/** Asks for a visit's date and passes it to `onSubmit` as a local date. */
export default function VisitDateSheet({ initialDate, submitLabel, onSubmit, ...sheetProps }) {
  const { t } = useTranslation("reinspection");
  const [visitDate, setVisitDate] = useState(initialDate);
  const [submitDate, isSubmitting] = useAsyncAction(() => onSubmit(visitDate));
  return (
    <Sheet visible {...sheetProps}>
      <DateField label={t("visitDate")} value={visitDate} onChange={setVisitDate} />
      <Button label={submitLabel} busy={isSubmitting} onPress={submitDate} />
    </Sheet>
  );
}
