// The order in which a visit goes through its rooms. Each room has the `counts` of its outcomes.

const hasUncheckedDefects = (room) => room.counts.not_checked > 0;
const hasEntries = (room) => Object.values(room.counts).some((count) => count > 0);

/** A visit that can be edited lists every room, because a new defect can be found in any. */
export function listVisitRooms(rooms, isEditable) {
  return isEditable ? rooms : rooms.filter(hasEntries);
}

/** A visit that can be edited resumes where defects are left to check. */
export function findInitialRoom(rooms, isEditable) {
  const resumedRoom = isEditable ? rooms.find(hasUncheckedDefects) : undefined;
  return resumedRoom ?? rooms.find(hasEntries) ?? rooms[0];
}

/** Returns the first room after `currentRoom` that has a defect left to check. */
export function findNextRoom(rooms, currentRoom) {
  return rooms.slice(rooms.indexOf(currentRoom) + 1).find(hasUncheckedDefects);
}
