import { FINISHED_ONLY, INDOOR_ROOMS } from "../../scopes.js";

export const SKIRTING = {
  id: "skirting",
  name: { en: "Skirting and thresholds", ru: "Плинтусы и порожки" },
  finishLevels: FINISHED_ONLY,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "trim, woodwork, MDF", ru: "" },
  defects: [
    {
      id: "floor.skirting_floor_gap",
      text: { en: "Gap under skirting", ru: "Зазор между плинтусом и полом" },
      severity: "minor",
      unit: "mm",
      normIds: ["ru.skirting_gap", "uk.skirting_gap"],
      synonyms: {
        en: "skirting board off the floor, draught",
        ru: "щель под плинтусом, не прилегает, дует",
      },
    },
    {
      id: "floor.skirting_wall_gap",
      text: { en: "Gap between skirting and wall", ru: "Зазор между плинтусом и стеной" },
      severity: "minor",
      unit: "mm",
      normIds: ["ru.skirting_gap"],
      synonyms: {
        en: "skirting board caulk cracked, not caulked, not sealed, bowed",
        ru: "щель, не прилегает, неплотное примыкание",
      },
    },
    {
      id: "floor.skirting_loose",
      text: { en: "Skirting loose or missing", ru: "Плинтус не закреплён или отсутствует" },
      severity: "minor",
      synonyms: {
        en: "skirting board coming away, beading, scotia, quarter round, end cap",
        ru: "отходит, отклеился, нет заглушки, уголка, соединителя",
      },
    },
    {
      id: "floor.skirting_damaged",
      text: { en: "Skirting chipped or badly finished", ru: "Плинтус повреждён или испачкан" },
      severity: "minor",
      synonyms: {
        en: "skirting board scratched, dented, split, swollen, not painted, rough paint, nail holes, marks",
        ru: "скол, царапины, трещина, вмятина, в краске, не окрашен, видны саморезы",
      },
    },
    {
      id: "floor.skirting_joints",
      text: {
        en: "Skirting crooked or poorly jointed",
        ru: "Плинтус стоит криво или разошлись стыки",
      },
      severity: "minor",
      normIds: ["uk.skirting_fit"],
      synonyms: {
        en: "skirting board mitre open, corner gap, not level, misaligned",
        ru: "щели в углах, запил, неровно",
      },
    },
    {
      id: "floor.threshold_strip",
      text: { en: "Threshold strip loose or missing", ru: "Порожек не закреплён или отсутствует" },
      severity: "minor",
      synonyms: {
        en: "transition strip, door bar, lifting, damaged, gap between floorings",
        ru: "порог, стык покрытий, стыковочный профиль, отходит, царапины, между плиткой и ламинатом",
      },
    },
  ],
};
