import { APPLIANCES } from "./appliances.js";
import { BALCONY } from "./balcony.js";
import { FURNITURE } from "./furniture.js";
import { GENERAL } from "./general.js";
import { KITCHEN } from "./kitchen.js";
import { OUTSIDE } from "./outside.js";
import { STAIRS } from "./stairs.js";

export const OTHER_GROUPS = [GENERAL, KITCHEN, APPLIANCES, FURNITURE, BALCONY, STAIRS, OUTSIDE];
