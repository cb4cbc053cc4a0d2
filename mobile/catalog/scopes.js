export const ALL_LEVELS = ["shell", "pre_finish", "finished"];
export const SHELL_ONLY = ["shell"];
export const UNFINISHED_LEVELS = ["shell", "pre_finish"];
export const PLASTERED_LEVELS = ["pre_finish", "finished"];
export const FINISHED_ONLY = ["finished"];

// A room of type "other" can be any space, so every room scope includes that type.
export const OTHER_ROOMS = ["other"];
export const KITCHEN_ROOMS = ["kitchen", "other"];
export const BATH_ROOMS = ["bathroom", "other"];
export const HALL_ROOMS = ["hall", "other"];
export const BALCONY_ROOMS = ["balcony", "other"];
export const SERVICE_ROOMS = ["hall", "storage", "other"];
export const BOILER_ROOMS = ["kitchen", "storage", "other"];
export const WARDROBE_ROOMS = ["bedroom", ...SERVICE_ROOMS];
export const WET_ROOMS = ["bathroom", "toilet", "other"];
export const PLUMBED_ROOMS = ["kitchen", ...WET_ROOMS];
export const TILED_ROOMS = ["hall", "balcony", ...PLUMBED_ROOMS];
export const LIVING_ROOMS = ["living_room", "bedroom", "other"];
export const CARPETED_ROOMS = ["hall", ...LIVING_ROOMS];
export const HABITABLE_ROOMS = ["kitchen", ...LIVING_ROOMS];
export const GLAZED_ROOMS = ["balcony", ...HABITABLE_ROOMS];
export const DECORATED_ROOMS = ["hall", ...HABITABLE_ROOMS];
export const DRY_ROOMS = ["storage", ...DECORATED_ROOMS];
export const INDOOR_ROOMS = ["bathroom", "toilet", ...DRY_ROOMS];
export const ALL_ROOMS = ["balcony", ...INDOOR_ROOMS];
