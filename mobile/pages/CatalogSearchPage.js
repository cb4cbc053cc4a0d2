import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import CustomDefectSheet from "../components/Defect/CustomDefectSheet";
import QuickActionsSheet from "../components/Defect/QuickActionsSheet";
import SearchResults from "../components/Room/SearchResults";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import SearchField from "../components/ui/SearchField";
import { useChecklistActions } from "../hooks/useChecklistActions";
import { useOpenDraft } from "../hooks/useOpenDraft";
import { useRoomChecklist } from "../hooks/useRoomChecklist";
import { spacing } from "../styles/tokens";

export default function CatalogSearchPage({ route }) {
  const { roomId, categoryId } = route.params;
  const { t } = useTranslation("inspection");
  const query = useRoomChecklist(roomId);
  const actions = useChecklistActions(roomId);
  const { openDraft, startDraft, closeDraft } = useOpenDraft(roomId);
  const [quickActionsDefectId, setQuickActionsDefectId] = useState(null);
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText.trim());
  const subtitle =
    query.data &&
    `${query.data.room.name} · ${t("common:defectCount", { count: query.data.defects.length })}`;

  return (
    <Screen scroll={false} title={t("search.title")} subtitle={subtitle}>
      <SearchField
        autoFocus
        label={t("search.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <QueryState query={query}>
        {({ room, defects, savedDefects }) => (
          <>
            <SearchResults
              searchText={deferredSearchText}
              defects={defects}
              savedDefects={savedDefects}
              actions={actions}
              onLongPress={setQuickActionsDefectId}
              onAddCustomDefect={(text) => startDraft({ categoryId, text })}
            />
            {openDraft && (
              <CustomDefectSheet
                key={openDraft.id}
                canChooseCategory
                initialDraft={openDraft}
                room={room}
                onClose={closeDraft}
              />
            )}
          </>
        )}
      </QueryState>
      {quickActionsDefectId && (
        <QuickActionsSheet
          defectId={quickActionsDefectId}
          onClose={() => setQuickActionsDefectId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
