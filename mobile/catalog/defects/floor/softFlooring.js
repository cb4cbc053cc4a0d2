import { CARPETED_ROOMS, DRY_ROOMS, FINISHED_ONLY } from "../../scopes.js";

export const SOFT_FLOORING = {
  id: "soft_flooring",
  name: { en: "Carpet and vinyl", ru: "Линолеум и ковролин" },
  finishLevels: FINISHED_ONLY,
  roomTypes: DRY_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "floor.carpet_loose",
      text: { en: "Carpet loose or rucked", ru: "Ковролин не натянут или идёт волнами" },
      severity: "minor",
      roomTypes: CARPETED_ROOMS,
      synonyms: {
        en: "rippled, wrinkled, lumpy, lifting, needs stretching, underlay",
        ru: "складки, бугры, отходит, подложка",
      },
    },
    {
      id: "floor.carpet_edges",
      text: {
        en: "Carpet cut short or seam showing",
        ru: "Ковролин не доходит до стены или виден шов",
      },
      severity: "minor",
      roomTypes: CARPETED_ROOMS,
      synonyms: {
        en: "gap at edge, frayed, visible join, gripper rods, tacks, badly fitted",
        ru: "щель, стык, край осыпается",
      },
    },
    {
      id: "floor.carpet_damaged",
      text: { en: "Carpet stained or damaged", ru: "Пятна или повреждения на ковролине" },
      severity: "minor",
      roomTypes: CARPETED_ROOMS,
      synonyms: {
        en: "dirty, paint marks, torn, pulled thread, burn, hole, shade",
        ru: "грязный, порван, затяжки, прожжён",
      },
    },
    {
      id: "floor.vinyl_bubbles",
      text: { en: "Vinyl bubbling or lifting", ru: "Линолеум вздулся или идёт волнами" },
      severity: "minor",
      normIds: ["ru.floor_covering_finish"],
      synonyms: {
        en: "wrinkled, peeling, loose, lumps",
        ru: "пузыри, складки, не приклеен, отходит",
      },
    },
    {
      id: "floor.vinyl_damaged",
      text: {
        en: "Vinyl torn, dented or open at a seam",
        ru: "Линолеум порван, продавлен или разошёлся",
      },
      severity: "minor",
      synonyms: {
        en: "cut, scratched, gap at join",
        ru: "порез, вмятины, царапины, дыра, стык, шов не проварен",
      },
    },
  ],
};
