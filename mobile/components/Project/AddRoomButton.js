import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PRESET_ROOM_TYPES } from "../../domain/roomPresets";
import { useAddPresetRooms } from "../../hooks/useRoomListActions";
import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import EditRoomSheet from "./EditRoomSheet";
import { ROOM_ICONS } from "./roomIcons";
import RoomPresetTile from "./RoomPresetTile";

export default function AddRoomButton({ projectId }) {
  const { t } = useTranslation("projects");
  const addPresetRooms = useAddPresetRooms(projectId);
  const [openSheetName, setOpenSheetName] = useState(null);

  function handleClose() {
    setOpenSheetName(null);
  }

  function handleAddPreset(roomType) {
    handleClose();
    addPresetRooms([roomType]);
  }

  return (
    <>
      <Button
        variant="dashed"
        icon="add"
        label={t("rooms.add")}
        onPress={() => setOpenSheetName("presets")}
      />
      <Sheet visible={openSheetName === "presets"} title={t("rooms.add")} onClose={handleClose}>
        <View style={styles.grid}>
          {PRESET_ROOM_TYPES.map((roomType) => (
            <RoomPresetTile
              key={roomType}
              icon={ROOM_ICONS[roomType]}
              label={t(`roomTypes.${roomType}`)}
              onPress={() => handleAddPreset(roomType)}
            />
          ))}
          <RoomPresetTile
            icon="pencil-outline"
            label={t("rooms.customName")}
            onPress={() => setOpenSheetName("form")}
          />
        </View>
      </Sheet>
      {openSheetName === "form" && <EditRoomSheet projectId={projectId} onClose={handleClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
