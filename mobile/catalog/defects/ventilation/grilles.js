import { ALL_LEVELS, HABITABLE_ROOMS, INDOOR_ROOMS, PLASTERED_LEVELS } from "../../scopes.js";

export const GRILLES = {
  id: "grilles",
  name: { en: "Grilles and inlets", ru: "Решётки и клапаны" },
  finishLevels: ALL_LEVELS,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "air", ru: "" },
  defects: [
    {
      id: "ventilation.grille_missing",
      text: { en: "Vent grille missing", ru: "Нет вентиляционной решётки" },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      synonyms: { en: "cover not fitted, external cowl, terminal", ru: "не установлен диффузор" },
    },
    {
      id: "ventilation.grille_damaged",
      text: {
        en: "Vent grille loose, damaged or dirty",
        ru: "Решётка не закреплена, повреждена или грязная",
      },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "cover crooked, cracked, gap around, paint, not flush",
        ru: "болтается, сломана, криво, щель, в краске",
      },
    },
    {
      id: "ventilation.inlet_faulty",
      text: {
        en: "Trickle vent stuck, broken or blocked",
        ru: "Приточный клапан сломан или не открывается",
      },
      severity: "minor",
      roomTypes: HABITABLE_ROOMS,
      synonyms: {
        en: "air inlet won't open, won't close, loose, whistles, draught, not working",
        ru: "приточка, КИВ, бризер, проветриватель не работает, не закрывается, забит, дует, повреждён",
      },
    },
    {
      id: "ventilation.inlet_missing",
      text: { en: "Trickle vent or air inlet missing", ru: "Нет приточного клапана" },
      severity: "major",
      roomTypes: HABITABLE_ROOMS,
      synonyms: {
        en: "no fresh air supply, stuffy room, window vent",
        ru: "нет притока воздуха, душно, приточка, КИВ не установлен",
      },
    },
  ],
};
