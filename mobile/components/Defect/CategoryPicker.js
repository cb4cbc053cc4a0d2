import { useTranslation } from "react-i18next";

import { CATEGORIES } from "../../catalog/categories";
import FilterChips from "../ui/FilterChips";

export default function CategoryPicker({ value, onChange }) {
  const { t, i18n } = useTranslation("inspection");
  return (
    <FilterChips
      wrap
      label={t("fields.category")}
      options={CATEGORIES.map(({ id, name }) => ({ value: id, label: name[i18n.language] }))}
      value={value}
      onChange={onChange}
    />
  );
}
