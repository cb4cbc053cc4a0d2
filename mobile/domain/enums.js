export const LANGUAGES = ["en", "ru"];

export const PROJECT_STATUSES = ["draft", "in_progress", "completed", "archived"];
export const PROPERTY_TYPES = ["apartment", "studio", "other"];
export const FINISH_LEVELS = ["shell", "pre_finish", "finished"];
export const REFERENCE_SETS = ["none", "RU", "UK", "DE"];

export const ROOM_TYPES = [
  "kitchen",
  "living_room",
  "bedroom",
  "bathroom",
  "toilet",
  "hall",
  "balcony",
  "storage",
  "other",
];

/** In display order, which is also the order in which defects are numbered. */
export const CATEGORY_IDS = [
  "walls",
  "floor",
  "ceiling",
  "windows",
  "doors",
  "electrics",
  "plumbing",
  "heating",
  "ventilation",
  "other",
];
export const SEVERITIES = ["minor", "major", "critical"];
export const DEFECT_STATUSES = ["open", "fixed", "disputed"];
export const VISIT_RESULTS = ["fixed", "not_fixed"];

export const MARKUP_KINDS = ["arrow", "ellipse", "freehand"];
export const MARKUP_COLORS = ["red", "yellow", "blue", "white"];

export const METER_KINDS = ["electricity", "cold_water", "hot_water", "heat", "gas", "other"];
export const DOCUMENT_TYPES = ["report", "certificate", "reinspection"];
export const SIGNABLE_DOCUMENT_TYPES = ["certificate", "reinspection"];
export const PARTIES = ["client", "developer", "inspector"];
export const VERDICTS = ["accepted", "accepted_with_defects", "rejected"];
