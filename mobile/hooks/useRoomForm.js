import { compact, pick, uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { updateRecord } from "../database/records";
import { createRoom, listRoomsByProject } from "../database/rooms";
import { PRESET_ZONE_IDS } from "../domain/roomPresets";
import { roomSchema } from "../domain/schemas";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useRecordForm } from "./useRecordForm";

const NEW_ROOM_VALUES = { name: "", zone: "", roomType: "other" };
const roomFormSchema = roomSchema.pick({ name: true, zone: true, roomType: true });

/** Edits `room`, or adds one to the project when it is undefined. */
export function useRoomForm({ projectId, room, onSaved }) {
  const database = useDatabase();

  async function saveRoom({ values, changes, seenValues }) {
    if (room) await updateRecord(database, "rooms", room.id, changes, seenValues);
    else await createRoom(database, { ...values, projectId });
    onSaved();
  }

  return useRecordForm({
    schema: roomFormSchema,
    record: room,
    defaultValues: room ? pick(room, Object.keys(NEW_ROOM_VALUES)) : NEW_ROOM_VALUES,
    onSave: saveRoom,
  });
}

/** Returns the preset zones and the zones that the project already uses. */
export function useZoneSuggestions(projectId) {
  const { t } = useTranslation("projects");
  const { data: rooms = [] } = useDatabaseQuery(["zoneSuggestions", projectId], (database) =>
    listRoomsByProject(database, projectId),
  );
  const presetZones = PRESET_ZONE_IDS.map((zoneId) => t(`zones.${zoneId}`));
  return uniq([...presetZones, ...compact(rooms.map((room) => room.zone))]);
}
