import { BASINS } from "./basins.js";
import { BATH } from "./bath.js";
import { DRAINS } from "./drains.js";
import { PIPES } from "./pipes.js";
import { TAPS } from "./taps.js";
import { TOILET } from "./toilet.js";

export const PLUMBING_GROUPS = [PIPES, DRAINS, TAPS, BASINS, TOILET, BATH];
