import { BOARDS } from "./boards.js";
import { SCREED } from "./screed.js";
import { SKIRTING } from "./skirting.js";
import { SOFT_FLOORING } from "./softFlooring.js";
import { SURFACE } from "./surface.js";
import { TILE } from "./tile.js";

export const FLOOR_GROUPS = [SURFACE, SCREED, SKIRTING, BOARDS, TILE, SOFT_FLOORING];
