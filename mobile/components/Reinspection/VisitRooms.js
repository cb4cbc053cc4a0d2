import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { borderWidths, colors, contentColumn, spacing } from "../../styles/tokens";
import Banner from "../ui/Banner";
import EmptyState from "../ui/EmptyState";
import ReadOnlyBanner from "../ui/ReadOnlyBanner";
import VisitCounters from "./VisitCounters";
import VisitRoomList from "./VisitRoomList";
import VisitRoomTabs from "./VisitRoomTabs";

/** The body of a visit's page: its counters, the tabs of `rooms` and the selected room's defects. */
export default function VisitRooms({ project, visit, counts, rooms, roomId, onSelectRoom }) {
  const { t } = useTranslation("reinspection");

  function renderBanner() {
    if (project.readOnly) return <ReadOnlyBanner style={styles.banner} />;
    if (visit.isOpen) return null;
    return <Banner tone="success" message={t("finishedBanner")} style={styles.banner} />;
  }

  if (rooms.length === 0) {
    return <EmptyState icon="checkmark-done" tone="success" title={t("emptyVisit")} />;
  }
  return (
    <>
      <View style={styles.header}>
        <View style={contentColumn}>
          <VisitCounters counts={counts} />
        </View>
        <VisitRoomTabs rooms={rooms} selectedRoomId={roomId} onSelect={onSelectRoom} />
      </View>
      <View style={styles.list}>
        <VisitRoomList
          key={roomId}
          visit={visit}
          roomId={roomId}
          isEditable={visit.isOpen && !project.readOnly}
          header={renderBanner()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  list: { ...contentColumn, flex: 1 },
  banner: { marginBottom: spacing.md },
});
