import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { moveRoom, moveZoneUp } from "../../domain/roomOrder";
import { useRoomOutline } from "../../hooks/useRoomOutline";
import { sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import SectionLabel from "../ui/SectionLabel";
import DraggableRoomRow from "./DraggableRoomRow";

export default function RoomOutline({ projectId, rooms }) {
  const { t } = useTranslation("projects");
  const { outline, saveOutline } = useRoomOutline(projectId, rooms);

  function handleMoveRoom(fromIndex, toIndex) {
    saveOutline(moveRoom(outline, fromIndex, toIndex));
  }

  function renderItem({ item, index }) {
    if (item.room) {
      return (
        <DraggableRoomRow
          room={item.room}
          canMoveUp={index > 1}
          canMoveDown={index < outline.length - 1}
          onMove={(offset) => handleMoveRoom(index, index + offset)}
        />
      );
    }
    const name = item.zone || t("zones.none");
    return (
      <View style={styles.zoneHeader}>
        <SectionLabel role="heading" style={styles.zoneName}>
          {name}
        </SectionLabel>
        {index > 0 && (
          <Button
            variant="text"
            compact
            label={t("reorder.moveZoneUp")}
            aria-label={t("reorder.moveUp", { name })}
            onPress={() => saveOutline(moveZoneUp(outline, index))}
          />
        )}
      </View>
    );
  }

  return (
    <ReorderableList
      data={outline}
      keyExtractor={(item) => item.key}
      renderItem={renderItem}
      onReorder={({ from, to }) => handleMoveRoom(from, to)}
      ListFooterComponent={
        <AppText variant="caption" muted style={styles.hint}>
          {t("reorder.hint")}
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  zoneHeader: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  zoneName: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
