import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CATEGORIES } from "../catalog/categories";
import SavedDefectSheet from "../components/Defect/SavedDefectSheet";
import SectionedList from "../components/Defect/SectionedList";
import EmptyState from "../components/ui/EmptyState";
import FloatingButton from "../components/ui/FloatingButton";
import ListRow from "../components/ui/ListRow";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import SeverityChip from "../components/ui/SeverityChip";
import SwipeableRow from "../components/ui/SwipeableRow";
import { getTabId } from "../domain/checklist";
import { useSavedDefectDeletion, useSavedDefects } from "../hooks/useSavedDefects";
import { sizes } from "../styles/tokens";

export default function MyDefectsPage() {
  const { t, i18n } = useTranslation("inspection");
  const query = useSavedDefects();
  const requestDeletion = useSavedDefectDeletion();
  // The props of the open sheet, or null.
  const [sheetProps, setSheetProps] = useState(null);
  const handleAdd = () => setSheetProps({});

  function renderRow(savedDefect) {
    const deleteAction = {
      name: "delete",
      label: t("common:actions.delete"),
      icon: "trash-outline",
      tone: "danger",
      onPress: () => requestDeletion(savedDefect),
    };
    return (
      <SwipeableRow recordId={savedDefect.id} actions={[deleteAction]}>
        {(accessibilityProps) => (
          <ListRow
            title={savedDefect.text}
            aria-label={`${savedDefect.text}, ${t(`common:severity.${savedDefect.severity}`)}`}
            badge={<SeverityChip severity={savedDefect.severity} />}
            onPress={() => setSheetProps({ savedDefect })}
            {...accessibilityProps}
          />
        )}
      </SwipeableRow>
    );
  }

  function renderSavedDefects(savedDefects) {
    if (savedDefects.length === 0) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t("myDefects.emptyTitle")}
          message={t("myDefects.empty")}
          actionIcon="add"
          actionLabel={t("myDefects.add")}
          onAction={handleAdd}
        />
      );
    }
    const sections = CATEGORIES.map(({ id, name }) => ({
      key: id,
      title: name[i18n.language],
      rows: savedDefects.filter((savedDefect) => getTabId(savedDefect) === id),
    })).filter((section) => section.rows.length > 0);
    return (
      <>
        <SectionedList
          sections={sections}
          renderRow={renderRow}
          contentContainerStyle={styles.list}
        />
        <FloatingButton icon="add" label={t("myDefects.add")} onPress={handleAdd} />
      </>
    );
  }

  return (
    <Screen scroll={false} title={t("sections.saved")} subtitle={t("myDefects.subtitle")}>
      <QueryState query={query}>{renderSavedDefects}</QueryState>
      {sheetProps && <SavedDefectSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: sizes.floatingButton },
});
