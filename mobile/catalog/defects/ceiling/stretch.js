import { FINISHED_ONLY, INDOOR_ROOMS } from "../../scopes.js";

export const STRETCH = {
  id: "stretch",
  name: { en: "Stretch and suspended", ru: "Натяжной и подвесной" },
  finishLevels: FINISHED_ONLY,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "false, dropped", ru: "" },
  defects: [
    {
      id: "ceiling.stretch_sagging",
      text: {
        en: "Stretch ceiling sagging or wrinkled",
        ru: "Натяжной потолок провис или в складках",
      },
      severity: "major",
      normIds: ["ru.stretch_ceiling_finish"],
      synonyms: {
        en: "creases, slack, flapping",
        ru: "морщины, волны, полотно плохо натянуто, заломы, хлопает",
      },
    },
    {
      id: "ceiling.stretch_torn",
      text: { en: "Stretch ceiling cut or torn", ru: "Порез или прокол натяжного потолка" },
      severity: "major",
      normIds: ["ru.stretch_ceiling_finish"],
      synonyms: {
        en: "hole, puncture, split seam",
        ru: "полотно порвано, дыра, царапина, шов разошёлся",
      },
    },
    {
      id: "ceiling.stretch_marks",
      text: {
        en: "Marks or uneven colour on a stretch ceiling",
        ru: "Пятна или разнотон на натяжном потолке",
      },
      severity: "minor",
      normIds: ["ru.stretch_ceiling_finish"],
      synonyms: { en: "dirty, stains", ru: "грязное полотно, разводы, полосы, следы краски" },
    },
    {
      id: "ceiling.stretch_trim",
      text: {
        en: "Gap or loose trim at the edge of a stretch ceiling",
        ru: "Щель у стены или отошла вставка потолка",
      },
      severity: "minor",
      normIds: ["ru.stretch_ceiling_finish"],
      synonyms: {
        en: "perimeter insert missing, profile",
        ru: "маскировочная лента, заглушка, багет, профиль, зазор, нет вставки",
      },
    },
    {
      id: "ceiling.stretch_collar",
      text: {
        en: "Ring or pipe collar missing in a stretch ceiling",
        ru: "Нет термокольца или обвода трубы в потолке",
      },
      severity: "minor",
      normIds: ["ru.stretch_ceiling_openings"],
      synonyms: {
        en: "opening for light, reinforcing",
        ru: "обход стояка отопления, кольцо светильника, накладка",
      },
    },
    {
      id: "ceiling.suspended_panels",
      text: {
        en: "Ceiling panels damaged, loose or missing",
        ru: "Панели потолка повреждены или не закреплены",
      },
      severity: "minor",
      synonyms: {
        en: "ceiling tile, slats, grid uneven, sagging, gaps",
        ru: "реечный, кассетный, рейки погнуты, щели, армстронг, отсутствует",
      },
    },
  ],
};
