import { FRAME } from "./frame.js";
import { GLASS } from "./glass.js";
import { SASHES } from "./sashes.js";
import { SEALS } from "./seals.js";
import { SILLS } from "./sills.js";

export const WINDOWS_GROUPS = [GLASS, SASHES, FRAME, SEALS, SILLS];
