import { ROOM_TYPES } from "./enums";

const LIVING_ROOM_TYPES = ["kitchen", "living_room", "bedroom"];

export const PRESET_ROOM_TYPES = ROOM_TYPES.filter((roomType) => roomType !== "other");
export const PRESET_ZONE_IDS = ["living", "service"];

/** The room types of each apartment template, in list order. */
export const APARTMENT_TEMPLATES = {
  studio: ["kitchen", "living_room", "bathroom", "hall"],
  oneBedroom: ["kitchen", "living_room", "bedroom", "bathroom", "hall", "balcony"],
  twoBedrooms: [
    "kitchen",
    "living_room",
    "bedroom",
    "bedroom",
    "bathroom",
    "toilet",
    "hall",
    "balcony",
  ],
  threeBedrooms: [
    "kitchen",
    "living_room",
    "bedroom",
    "bedroom",
    "bedroom",
    "bathroom",
    "toilet",
    "hall",
    "storage",
    "balcony",
  ],
};

function getPresetZoneId(roomType) {
  if (roomType === "other") return null;
  return LIVING_ROOM_TYPES.includes(roomType) ? "living" : "service";
}

function getUnusedName(baseName, rooms) {
  const usedNames = new Set(rooms.map((room) => room.name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number += 1) name = `${baseName} ${number}`;
  return name;
}

/**
 * Returns `{ roomType, name, zone }` for each of `roomTypes`. A repeated name gets a number, and a
 * room joins the zone of a similar room, which the user may have renamed.
 */
export function buildPresetRooms(roomTypes, existingRooms, { getRoomName, getZoneName }) {
  const rooms = [...existingRooms];
  for (const roomType of roomTypes) {
    const zoneId = getPresetZoneId(roomType);
    const similarRoom = rooms.find((room) => getPresetZoneId(room.roomType) === zoneId);
    const name = getUnusedName(getRoomName(roomType), rooms);
    rooms.push({ roomType, name, zone: similarRoom?.zone ?? getZoneName(zoneId) });
  }
  return rooms.slice(existingRooms.length);
}
