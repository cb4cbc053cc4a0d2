import { FINISHED_ONLY, INDOOR_ROOMS } from "../../scopes.js";

export const LEAF = {
  id: "leaf",
  name: { en: "Door leaf", ru: "Полотно" },
  finishLevels: FINISHED_ONLY,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "internal, slab, panel", ru: "межкомнатная" },
  defects: [
    {
      id: "doors.leaf_damaged",
      text: { en: "Door scratched, chipped or dented", ru: "Царапины, сколы или вмятины на двери" },
      severity: "minor",
      normIds: ["ru.door_faces", "uk.joinery_undamaged"],
      synonyms: {
        en: "damaged, cracked, split, hole, scuffed",
        ru: "повреждено полотно, трещина, потёртости, пробита, механические повреждения",
      },
    },
    {
      id: "doors.leaf_paint",
      text: { en: "Door paint poor or missing", ru: "Дверь плохо окрашена или испачкана" },
      severity: "minor",
      synonyms: {
        en: "not painted top or bottom edge, runs, brush marks, patchy varnish, touch up, dirty marks, rough, bare wood",
        ru: "непрокрас торца, потёки, пятна, грязная, следы краски, пены, разнотон",
      },
    },
    {
      id: "doors.leaf_peeling",
      text: {
        en: "Door facing peeling or swollen",
        ru: "Покрытие двери отслаивается или разбухло",
      },
      severity: "major",
      synonyms: {
        en: "veneer, edging, laminate lifting, bubbling",
        ru: "кромка, плёнка, шпон отклеивается, вздутие",
      },
    },
    {
      id: "doors.leaf_warped",
      text: { en: "Door or frame warped", ru: "Полотно или коробка искривлены" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.door_bow"],
      synonyms: { en: "bowed, twisted", ru: "дверь повело, покороблена, изогнута, деформация" },
    },
    {
      id: "doors.missing",
      text: {
        en: "Door missing or not as specified",
        ru: "Дверь не установлена или не по договору",
      },
      severity: "major",
      synonyms: {
        en: "not hung, wrong size, style, colour, type",
        ru: "нет двери, другая модель, цвет, размер, не соответствует",
      },
    },
    {
      id: "doors.glass",
      text: {
        en: "Door glass scratched, cracked or loose",
        ru: "Стекло двери повреждено или дребезжит",
      },
      severity: "major",
      synonyms: {
        en: "glazed panel, rattles, bead",
        ru: "царапины, трещина, окалины, вставка, зеркало, не закреплено",
      },
    },
  ],
};
