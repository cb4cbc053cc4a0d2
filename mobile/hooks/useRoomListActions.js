import { useTranslation } from "react-i18next";

import { updateRecord } from "../database/records";
import { createPresetRooms, deleteRoom } from "../database/rooms";
import { useAsyncAction, useRunAction } from "./useAsyncAction";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";

/** Returns `addPresetRooms(roomTypes)`, which names the rooms and zones in the app's language. */
export function useAddPresetRooms(projectId) {
  const { t } = useTranslation("projects");
  const database = useDatabase();
  const [addPresetRooms] = useAsyncAction((roomTypes) =>
    createPresetRooms(database, projectId, roomTypes, {
      getRoomName: (roomType) => t(`roomTypes.${roomType}`),
      getZoneName: (zoneId) => t(`zones.${zoneId}`),
    }),
  );
  return addPresetRooms;
}

/** Returns `getActions(room)`, the quick actions of a room with `defectCount`. */
export function useRoomListActions() {
  const { t } = useTranslation("projects");
  const database = useDatabase();
  const { fileStore, haptics } = useDeviceServices();
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function handleToggleDone(room) {
    await updateRecord(database, "rooms", room.id, { done: !room.done });
    haptics.playSelection();
  }

  async function handleDelete(room) {
    const isConfirmed = await confirm({
      title: t("deleteRoom.title", { name: room.name }),
      message:
        room.defectCount > 0
          ? t("deleteRoom.message", { count: room.defectCount })
          : t("deleteRoom.emptyMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRoom(database, fileStore, room);
  }

  return (room) => [
    {
      name: "toggleDone",
      label: room.done ? t("roomActions.reopen") : t("roomActions.markDone"),
      icon: room.done ? "arrow-undo-outline" : "checkmark-circle-outline",
      tone: room.done ? "neutral" : "success",
      onPress: () => runAction(() => handleToggleDone(room)),
    },
    {
      name: "delete",
      label: t("common:actions.delete"),
      icon: "trash-outline",
      tone: "danger",
      destructive: true,
      onPress: () => runAction(() => handleDelete(room)),
    },
  ];
}
