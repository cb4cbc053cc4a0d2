import { isEqual } from "es-toolkit";
import { memo, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { buildChecklist } from "../../domain/checklist";
import { spacing } from "../../styles/tokens";
import SectionedList from "../Defect/SectionedList";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import CategoryGuide from "./CategoryGuide";
import ChecklistRow from "./ChecklistRow";

/** One tab of a room. `defects` are those of this category. */
function CategoryChecklist({
  categoryId,
  defects,
  savedDefects,
  finishLevel,
  roomType,
  readOnly,
  actions,
  onLongPress,
}) {
  const { t, i18n } = useTranslation("inspection");
  const [includeRare, setIncludeRare] = useState(false);
  const { sections, rareCount } = buildChecklist({
    categoryId,
    defects,
    savedDefects,
    finishLevel,
    roomType,
    includeRare,
    language: i18n.language,
    checkedOnly: readOnly,
  });

  const listRef = useRef(null);
  const customCount = sections.find(({ kind }) => kind === "custom")?.rows.length ?? 0;
  const previousCustomCountRef = useRef(customCount);
  useEffect(() => {
    // A new custom defect is listed at the top, which may be out of view.
    if (customCount > previousCustomCountRef.current) listRef.current.scrollToTop();
    previousCustomCountRef.current = customCount;
  }, [customCount]);

  const footer = !readOnly && rareCount > 0 && (
    <>
      {sections.length === 0 && (
        <AppText variant="secondary" muted align="center" style={styles.emptyNote}>
          {t("room.nothingTypical")}
        </AppText>
      )}
      <Button
        compact
        variant="dashed"
        icon={includeRare ? "chevron-up" : "chevron-down"}
        label={includeRare ? t("room.hideRare") : t("room.showRare", { count: rareCount })}
        onPress={() => setIncludeRare(!includeRare)}
      />
    </>
  );

  return (
    <SectionedList
      ref={listRef}
      sections={sections.map((section) => ({
        ...section,
        title: t(`sections.${section.kind}`, { groupName: section.groupName }),
      }))}
      renderRow={(row) => (
        <ChecklistRow row={row} readOnly={readOnly} actions={actions} onLongPress={onLongPress} />
      )}
      header={!readOnly && <CategoryGuide categoryId={categoryId} />}
      footer={footer}
    />
  );
}

// Compared by value, so that a change in one tab renders no other.
export default memo(CategoryChecklist, isEqual);

const styles = StyleSheet.create({
  emptyNote: { padding: spacing.xl },
});
