import { FLOOR_GROUPS } from "./floor/index.js";
import { WALLS_GROUPS } from "./walls/index.js";

export const GROUPS_BY_CATEGORY = {
  walls: WALLS_GROUPS,
  floor: FLOOR_GROUPS,
};
