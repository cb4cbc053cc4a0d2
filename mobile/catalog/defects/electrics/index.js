import { ALARMS } from "./alarms.js";
import { CONSUMER_UNIT } from "./consumerUnit.js";
import { LIGHTING } from "./lighting.js";
import { SOCKETS } from "./sockets.js";
import { WIRING } from "./wiring.js";

export const ELECTRICS_GROUPS = [SOCKETS, LIGHTING, WIRING, CONSUMER_UNIT, ALARMS];
