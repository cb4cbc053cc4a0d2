import { useTranslation } from "react-i18next";

import FilterChips from "../ui/FilterChips";
import { listCategoryOptions } from "./defectOptions";

export default function CategoryPicker({ value, onChange }) {
  const { t, i18n } = useTranslation("inspection");
  return (
    <FilterChips
      wrap
      label={t("fields.category")}
      options={listCategoryOptions(i18n.language)}
      value={value}
      onChange={onChange}
    />
  );
}
