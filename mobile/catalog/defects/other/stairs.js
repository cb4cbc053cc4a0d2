import { OTHER_ROOMS, PLASTERED_LEVELS } from "../../scopes.js";

export const STAIRS = {
  id: "stairs",
  name: { en: "Stairs", ru: "Лестница" },
  finishLevels: PLASTERED_LEVELS,
  roomTypes: OTHER_ROOMS,
  synonyms: { en: "landing", ru: "" },
  defects: [
    {
      id: "other.stairs_creak",
      text: { en: "Stairs creak or move", ru: "Ступени скрипят или шатаются" },
      severity: "minor",
      synonyms: { en: "squeaky tread, loose step", ru: "скрип лестницы, не закреплены" },
    },
    {
      id: "other.handrail",
      text: {
        en: "Handrail or balustrade loose or missing",
        ru: "Перила лестницы шатаются или отсутствуют",
      },
      severity: "critical",
      synonyms: {
        en: "wobbly banister, newel post, spindle, baluster, railing",
        ru: "поручень, балясины, столб не закреплены",
      },
    },
    {
      id: "other.stairs_finish",
      text: {
        en: "Stairs damaged or poorly finished",
        ru: "Лестница повреждена или плохо отделана",
      },
      severity: "minor",
      synonyms: {
        en: "tread, nosing, stringer, newel, spindles, handrail chipped, cracked, scratched, rough, paint, splinters, cracked step",
        ru: "сколы, трещины, царапины на ступенях, перилах, не окрашена",
      },
    },
    {
      id: "other.stairs_gap",
      text: { en: "Gap or crack between stairs and wall", ru: "Щель между лестницей и стеной" },
      severity: "minor",
      synonyms: { en: "stringer shrinkage, string, caulk", ru: "трещина вдоль тетивы, косоура" },
    },
    {
      id: "other.stairs_uneven",
      text: {
        en: "Steps uneven or headroom too low",
        ru: "Ступени разной высоты или низкий проход",
      },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "riser height, going, tread not level, steep",
        ru: "неровные, подступенки, крутая лестница",
      },
    },
    {
      id: "other.stair_guarding",
      text: { en: "Stair or landing guarding too low", ru: "Ограждение лестницы слишком низкое" },
      severity: "critical",
      unit: "mm",
      normIds: ["uk.stair_guarding"],
      synonyms: { en: "balustrade height", ru: "высота перил" },
    },
  ],
};
