import { useTranslation } from "react-i18next";

import { compareWithLimit } from "../../domain/defects";
import Chip from "../ui/Chip";

/** Says whether the measured value is within its limit. Empty when either is missing. */
export default function ComparisonChip({ defect, style }) {
  const { t } = useTranslation("inspection");
  const comparison = compareWithLimit(defect);
  if (comparison === null) return null;
  return (
    <Chip
      tone={comparison === "within" ? "success" : "danger"}
      label={t(`comparison.${comparison}`)}
      style={style}
    />
  );
}
