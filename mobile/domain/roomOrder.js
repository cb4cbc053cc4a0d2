import { sortBy, uniq } from "es-toolkit";

/** Groups `rooms` as the Project screen lists them: each zone stands where its first room does. */
export function groupRoomsByZone(rooms) {
  const orderedRooms = sortBy(rooms, ["order", "id"]);
  return uniq(orderedRooms.map((room) => room.zone)).map((zone) => ({
    zone,
    rooms: orderedRooms.filter((room) => room.zone === zone),
  }));
}

export function sortRooms(rooms) {
  return groupRoomsByZone(rooms).flatMap((group) => group.rooms);
}
