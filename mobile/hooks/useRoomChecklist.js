import { readRoomChecklist } from "../database/roomChecklist";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useRoomChecklist(roomId) {
  return useDatabaseQuery(["roomChecklist", roomId], (database) =>
    readRoomChecklist(database, roomId),
  );
}
