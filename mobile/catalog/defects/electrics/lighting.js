import { ALL_LEVELS, ALL_ROOMS, FINISHED_ONLY, LIVING_ROOMS } from "../../scopes.js";

export const LIGHTING = {
  id: "lighting",
  name: { en: "Lighting", ru: "Освещение" },
  finishLevels: FINISHED_ONLY,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "electrics.light_dead",
      text: { en: "Light not working", ru: "Не работает освещение" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "bulb blown, downlight out, won't turn on, no light, burnt out",
        ru: "не горит свет, лампочка перегорела, светильник не включается, нет света",
      },
    },
    {
      id: "electrics.light_missing",
      text: {
        en: "Light fitting or lighting point missing",
        ru: "Нет светильника или вывода под освещение",
      },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "no bulb, lamp holder, shade, not fitted, outside or balcony light",
        ru: "отсутствует патрон, лампочка, плафон, не подведено на балкон",
      },
    },
    {
      id: "electrics.light_loose",
      text: { en: "Light fitting loose or crooked", ru: "Светильник не закреплён или стоит криво" },
      severity: "minor",
      synonyms: {
        en: "downlight hanging, not flush, gap, ceiling rose, off centre, not aligned, position",
        ru: "точечный, спот выпадает, висит на проводе, не по центру, щель",
      },
    },
    {
      id: "electrics.light_flickers",
      text: { en: "Light flickers or buzzes", ru: "Свет мигает или гудит" },
      severity: "major",
      synonyms: {
        en: "flashing, humming, noisy, dim, LED, transformer",
        ru: "мерцает, моргает лампа, пищит, тусклый",
      },
    },
    {
      id: "electrics.light_damaged",
      text: {
        en: "Light fitting damaged, dirty or mismatched",
        ru: "Светильник повреждён или испачкан",
      },
      severity: "minor",
      synonyms: {
        en: "cracked shade, broken, paint on downlight, different colour bulbs",
        ru: "разбит плафон, патрон, царапины, в краске, разный цвет ламп",
      },
    },
    {
      id: "electrics.ceiling_fan",
      text: {
        en: "Ceiling fan wobbles or does not work",
        ru: "Потолочный вентилятор качается или не работает",
      },
      severity: "minor",
      roomTypes: LIVING_ROOMS,
      synonyms: { en: "noisy, unbalanced blades", ru: "лопасти, шумит" },
    },
  ],
};
