import { upperFirst } from "es-toolkit";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { loadSearchIndex, searchCatalog } from "../../catalog/searchCatalog";
import { buildSearchSections } from "../../domain/checklist";
import SectionedList from "../Defect/SectionedList";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ChecklistRow from "./ChecklistRow";

export default function SearchResults({
  searchText,
  defects,
  savedDefects,
  actions,
  onLongPress,
  onAddCustomDefect,
}) {
  const { t, i18n } = useTranslation("inspection");
  const { language } = i18n;
  const listRef = useRef(null);
  const entries = useMemo(() => searchCatalog(searchText, language), [searchText, language]);

  // Building the index would otherwise stall the first keystroke.
  useEffect(() => {
    loadSearchIndex();
  }, []);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  if (searchText === "") {
    return <EmptyState icon="search" title={t("search.introTitle")} message={t("search.intro")} />;
  }

  const sections = buildSearchSections({ searchText, entries, defects, savedDefects, language });
  const handleAddCustomDefect = () => onAddCustomDefect(upperFirst(searchText));

  if (sections.length === 0) {
    return (
      <EmptyState
        icon="create-outline"
        title={t("search.noMatchTitle")}
        message={t("search.noMatch", { searchText })}
        actionIcon="add"
        actionLabel={t("search.addCustom")}
        onAction={handleAddCustomDefect}
      />
    );
  }

  return (
    <SectionedList
      ref={listRef}
      sections={sections.map((section) => ({ ...section, title: t(`sections.${section.kind}`) }))}
      renderRow={(row) => <ChecklistRow row={row} actions={actions} onLongPress={onLongPress} />}
      footer={
        <Button
          compact
          variant="dashed"
          icon="add"
          label={t("search.addCustom")}
          onPress={handleAddCustomDefect}
        />
      }
    />
  );
}
