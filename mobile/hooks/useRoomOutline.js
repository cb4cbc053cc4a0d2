import { useState } from "react";

import { updateRooms } from "../database/rooms";
import { buildOutline, getOutlineChanges } from "../domain/roomOrder";
import { useDatabase } from "./useDatabase";
import { useToast } from "./useToast";

/**
 * Holds the outline being reordered. `saveOutline` shows the new one at once, as a drop requires,
 * and restores the previous one if the write fails.
 */
export function useRoomOutline(projectId, rooms) {
  const database = useDatabase();
  const { showError } = useToast();
  const [outline, setOutline] = useState(() => buildOutline(rooms));

  async function saveOutline(nextOutline) {
    setOutline(nextOutline);
    try {
      await updateRooms(database, projectId, getOutlineChanges(outline, nextOutline));
    } catch (error) {
      setOutline(outline);
      showError(error);
    }
  }

  return { outline, saveOutline };
}
