import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CATEGORIES } from "../../catalog/categories";
import Checkbox from "../ui/Checkbox";
import Sheet from "../ui/Sheet";

/** Chooses the room's tabs. A category with defects, and the last one left, cannot be hidden. */
export default function CategoriesSheet({ room, tabs, onChange, onClose }) {
  const { t, i18n } = useTranslation("inspection");
  // Held here, so that a quick second tap builds on the first before it has been read back.
  const [hiddenIds, setHiddenIds] = useState(room.hiddenCategoryIds);
  const shownCount = CATEGORIES.filter(({ id }) => !hiddenIds.includes(id)).length;

  function handleChange(categoryId, isShown) {
    const nextHiddenIds = isShown
      ? hiddenIds.filter((id) => id !== categoryId)
      : [...hiddenIds, categoryId];
    setHiddenIds(nextHiddenIds);
    onChange(nextHiddenIds);
  }

  return (
    <Sheet
      visible
      padded={false}
      title={t("categories.title")}
      subtitle={t("categories.subtitle")}
      closeLabel={t("common:actions.done")}
      onClose={onClose}
    >
      <View>
        {CATEGORIES.map(({ id, name }) => {
          const defectCount = tabs.find((tab) => tab.id === id)?.defectCount ?? 0;
          const hasDefects = defectCount > 0;
          const isShown = !hiddenIds.includes(id);
          return (
            <Checkbox
              key={id}
              label={name[i18n.language]}
              description={hasDefects ? t("common:defectCount", { count: defectCount }) : undefined}
              checked={isShown || hasDefects}
              disabled={hasDefects || (isShown && shownCount === 1)}
              onChange={(checked) => handleChange(id, checked)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
