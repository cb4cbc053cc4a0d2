import { AIR_CONDITIONING } from "./airConditioning.js";
import { AIRFLOW } from "./airflow.js";
import { FANS } from "./fans.js";
import { GRILLES } from "./grilles.js";

export const VENTILATION_GROUPS = [AIRFLOW, GRILLES, FANS, AIR_CONDITIONING];
