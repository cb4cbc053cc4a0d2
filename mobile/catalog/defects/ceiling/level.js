import { ALL_LEVELS, ALL_ROOMS } from "../../scopes.js";

export const LEVEL = {
  id: "level",
  name: { en: "Level and damp", ru: "Уровень и протечки" },
  finishLevels: ALL_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "ceiling.water_stain",
      text: { en: "Water stain on the ceiling", ru: "Следы протечки на потолке" },
      severity: "major",
      synonyms: {
        en: "damp patch, brown or yellow mark, water damage, old leak",
        ru: "жёлтые пятна, разводы, мокрое пятно, высолы, залитие",
      },
    },
    {
      id: "ceiling.leak",
      text: { en: "Water coming through the ceiling", ru: "Активная течь с потолка" },
      severity: "critical",
      synonyms: {
        en: "ceiling leak, roof leak, dripping, from flat above, rain",
        ru: "протечка кровли, крыши, капает, заливает сверху, дождь",
      },
    },
    {
      id: "ceiling.mould",
      text: { en: "Mould or condensation on the ceiling", ru: "Плесень или конденсат на потолке" },
      severity: "critical",
      synonyms: {
        en: "black spots, damp, frost, cold spot",
        ru: "грибок, сырость, промерзание, иней",
      },
    },
    {
      id: "ceiling.out_of_level",
      text: { en: "Ceiling out of level", ru: "Отклонение потолка от горизонтали" },
      severity: "major",
      unit: "mm",
      normIds: ["uk.ceiling_level"],
      synonyms: { en: "sloping, not level", ru: "уклон, завал, перепад высоты, не по уровню" },
    },
    {
      id: "ceiling.too_low",
      text: {
        en: "Ceiling lower than in the contract",
        ru: "Высота потолка меньше, чем в договоре",
      },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "low height, headroom",
        ru: "низкие потолки, занижена, ниже проектной, не соответствует",
      },
    },
  ],
};
