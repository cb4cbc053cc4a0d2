import { DECORATED_ROOMS, FINISHED_ONLY } from "../../scopes.js";

export const BOARDS = {
  id: "boards",
  name: { en: "Laminate and wood", ru: "Ламинат и паркет" },
  finishLevels: FINISHED_ONLY,
  roomTypes: DECORATED_ROOMS,
  synonyms: {
    en: "hardwood, engineered, parquet, plank, floorboard, timber, LVT",
    ru: "доска, ламели, инженерная, кварцвинил",
  },
  defects: [
    {
      id: "floor.board_damaged",
      text: {
        en: "Floorboards scratched or chipped",
        ru: "Царапины или сколы на ламинате, паркете",
      },
      severity: "minor",
      synonyms: {
        en: "dented laminate, damaged floor, cracked, gouge",
        ru: "вмятины, повреждения пола, потёртости, трещина",
      },
    },
    {
      id: "floor.board_gaps",
      text: { en: "Gaps between floorboards", ru: "Щели между досками пола" },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "joints opening, laminate separating",
        ru: "зазоры, ламинат разошёлся, стыки, замки",
      },
    },
    {
      id: "floor.board_swollen",
      text: { en: "Floorboards swollen or lifting", ru: "Ламинат или паркет вздулся" },
      severity: "major",
      normIds: ["ru.floor_covering_finish"],
      synonyms: {
        en: "buckling, cupping, warped, peaking, raised edges, bubbling",
        ru: "вздутие, разбух, встал домиком, коробится, поднялся",
      },
    },
    {
      id: "floor.board_step",
      text: { en: "Step between floorboards", ru: "Уступ между досками пола" },
      severity: "minor",
      unit: "mm",
      normIds: ["ru.floor_covering_step"],
      synonyms: {
        en: "lipping, proud edge, not flush",
        ru: "перепад, ступенька на стыке ламината",
      },
    },
    {
      id: "floor.board_short",
      text: {
        en: "Boards cut short at a wall or frame",
        ru: "Покрытие не доходит до стены или коробки",
      },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "gap at edge, around pipes, badly cut laminate",
        ru: "короткая подрезка ламината, щель у двери, у трубы",
      },
    },
    {
      id: "floor.expansion_gap",
      text: { en: "No expansion gap at the floor edge", ru: "Нет компенсационного зазора у стены" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "laid tight, movement joint",
        ru: "ламинат уложен в упор, вплотную, температурный, деформационный",
      },
    },
    {
      id: "floor.board_shade",
      text: {
        en: "Floorboards differ in shade or finish",
        ru: "Разнотон или дефекты лака на полу",
      },
      severity: "minor",
      synonyms: {
        en: "colour mismatch, patchy varnish, sanding marks, wrong pattern",
        ru: "разный цвет, оттенок, рисунок, разбежка",
      },
    },
    {
      id: "floor.parquet_flatness",
      text: {
        en: "Parquet, plank or linoleum floor not flat",
        ru: "Неровный паркет, дощатый пол или линолеум",
      },
      severity: "major",
      unit: "mm",
      normIds: ["ru.board_floor_flatness", "uk.floor_flatness", "de.floor_flatness"],
      synonyms: { en: "uneven solid wood", ru: "отклонение от плоскости, просвет" },
    },
  ],
};
