import { LEVEL } from "./level.js";
import { LOFT } from "./loft.js";
import { SLAB } from "./slab.js";
import { STRETCH } from "./stretch.js";
import { SURFACE } from "./surface.js";

export const CEILING_GROUPS = [SURFACE, LEVEL, SLAB, STRETCH, LOFT];
