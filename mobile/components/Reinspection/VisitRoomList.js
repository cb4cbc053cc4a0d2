import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useVisitActions, useVisitEntries } from "../../hooks/useVisits";
import { spacing } from "../../styles/tokens";
import EmptyState from "../ui/EmptyState";
import QueryState from "../ui/QueryState";
import VisitDefectCard from "./VisitDefectCard";
import VisitNoteSheet from "./VisitNoteSheet";

/** The defects that `visit` covers in one room, below `header`. */
export default function VisitRoomList({ visit, roomId, isEditable, header }) {
  const { t } = useTranslation("reinspection");
  const navigation = useNavigation();
  const query = useVisitEntries(visit, roomId);
  const { setResult, setNote } = useVisitActions();
  const [noteDefectId, setNoteDefectId] = useState(null);
  const noteEntry = query.data?.find(({ defect }) => defect.id === noteDefectId);
  const visitId = visit.id;

  const handleResultChange = useCallback(
    ({ defect }, result) => setResult({ visitId, defectId: defect.id }, result),
    [setResult, visitId],
  );
  const handleAddPhoto = useCallback(
    ({ defect }) => navigation.navigate("Camera", { defectId: defect.id }),
    [navigation],
  );
  const handleEditNote = useCallback(
    ({ defect, visitResult }) => {
      // A defect that arrived by sync during the visit has no result to hold the note yet.
      if (!visitResult) setNote({ visitId, defectId: defect.id }, "");
      setNoteDefectId(defect.id);
    },
    [setNote, visitId],
  );

  const renderCard = ({ item }) => (
    <VisitDefectCard
      entry={item}
      isEditable={isEditable}
      onResultChange={handleResultChange}
      onEditNote={handleEditNote}
      onAddPhoto={handleAddPhoto}
    />
  );

  function renderEntries(entries) {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t("emptyRoom.title")}
          message={isEditable && t("emptyRoom.message")}
        />
      );
    }
    return (
      <FlashList
        data={entries}
        keyExtractor={({ defect }) => defect.id}
        renderItem={renderCard}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <>
      <QueryState query={query}>{renderEntries}</QueryState>
      {noteEntry?.visitResult && (
        <VisitNoteSheet
          defect={noteEntry.defect}
          visitResult={noteEntry.visitResult}
          onClose={() => setNoteDefectId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
