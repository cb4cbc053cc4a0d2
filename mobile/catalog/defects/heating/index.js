import { BOILER } from "./boiler.js";
import { CONTROLS } from "./controls.js";
import { PIPES } from "./pipes.js";
import { RADIATORS } from "./radiators.js";
import { TOWEL_RAIL } from "./towelRail.js";

export const HEATING_GROUPS = [RADIATORS, CONTROLS, PIPES, TOWEL_RAIL, BOILER];
