/** MaterialCommunityIcons names by room type. */
export const ROOM_ICONS = {
  kitchen: "countertop-outline",
  living_room: "sofa-outline",
  bedroom: "bed-outline",
  bathroom: "bathtub-outline",
  toilet: "toilet",
  hall: "door",
  balcony: "balcony",
  storage: "wardrobe-outline",
  other: "floor-plan",
};
