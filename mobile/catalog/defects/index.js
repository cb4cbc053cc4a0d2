import { CEILING_GROUPS } from "./ceiling/index.js";
import { DOORS_GROUPS } from "./doors/index.js";
import { ELECTRICS_GROUPS } from "./electrics/index.js";
import { FLOOR_GROUPS } from "./floor/index.js";
import { HEATING_GROUPS } from "./heating/index.js";
import { OTHER_GROUPS } from "./other/index.js";
import { PLUMBING_GROUPS } from "./plumbing/index.js";
import { VENTILATION_GROUPS } from "./ventilation/index.js";
import { WALLS_GROUPS } from "./walls/index.js";
import { WINDOWS_GROUPS } from "./windows/index.js";

export const GROUPS_BY_CATEGORY = {
  walls: WALLS_GROUPS,
  floor: FLOOR_GROUPS,
  ceiling: CEILING_GROUPS,
  windows: WINDOWS_GROUPS,
  doors: DOORS_GROUPS,
  electrics: ELECTRICS_GROUPS,
  plumbing: PLUMBING_GROUPS,
  heating: HEATING_GROUPS,
  ventilation: VENTILATION_GROUPS,
  other: OTHER_GROUPS,
};
