import { CATEGORIES } from "../../catalog/categories";
import { DEFECT_STATUSES } from "../../domain/enums";

export function listCategoryOptions(language) {
  return CATEGORIES.map(({ id, name }) => ({ value: id, label: name[language] }));
}

export function listStatusOptions(t) {
  return DEFECT_STATUSES.map((value) => ({ value, label: t(`common:defectStatus.${value}`) }));
}
