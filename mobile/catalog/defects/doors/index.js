import { BALCONY_DOOR } from "./balconyDoor.js";
import { ENTRANCE } from "./entrance.js";
import { FRAME } from "./frame.js";
import { HARDWARE } from "./hardware.js";
import { LEAF } from "./leaf.js";
import { OPERATION } from "./operation.js";

export const DOORS_GROUPS = [OPERATION, LEAF, HARDWARE, FRAME, ENTRANCE, BALCONY_DOOR];
