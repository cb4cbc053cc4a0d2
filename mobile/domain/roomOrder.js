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

// An outline is the flat list that the user reorders: a `{ zone }` item, then its `{ room }` items.

export function buildOutline(rooms) {
  return groupRoomsByZone(rooms).flatMap((group) => [
    { key: `zone:${group.zone}`, zone: group.zone },
    ...group.rooms.map((room) => ({ key: room.id, room })),
  ]);
}

/** Moves the room at `fromIndex`. Index 0 always holds a zone, so a room goes no higher than 1. */
export function moveRoom(outline, fromIndex, toIndex) {
  const items = outline.filter((item, index) => index !== fromIndex);
  items.splice(Math.max(1, toIndex), 0, outline[fromIndex]);
  return items;
}

/** Swaps the zone at `zoneIndex`, with its rooms, and the zone before it. */
export function moveZoneUp(outline, zoneIndex) {
  const zoneIndexes = outline.flatMap((item, index) => (item.room ? [] : [index]));
  const position = zoneIndexes.indexOf(zoneIndex);
  const startIndex = zoneIndexes[position - 1];
  const endIndex = zoneIndexes[position + 1] ?? outline.length;
  return [
    ...outline.slice(0, startIndex),
    ...outline.slice(zoneIndex, endIndex),
    ...outline.slice(startIndex, zoneIndex),
    ...outline.slice(endIndex),
  ];
}

/** Returns a Map from room id to the zone that the room is listed under, in list order. */
function getZonesByRoomId(outline) {
  const zonesByRoomId = new Map();
  let currentZone = "";
  for (const item of outline) {
    if (item.room) zonesByRoomId.set(item.room.id, currentZone);
    else currentZone = item.zone;
  }
  return zonesByRoomId;
}

/** Returns `{ order, zone? }` by room id. `zone` is present only where it changed. */
export function getOutlineChanges(previousOutline, outline) {
  const previousZones = getZonesByRoomId(previousOutline);
  return Object.fromEntries(
    Array.from(getZonesByRoomId(outline), ([roomId, zone], order) => [
      roomId,
      zone === previousZones.get(roomId) ? { order } : { order, zone },
    ]),
  );
}
