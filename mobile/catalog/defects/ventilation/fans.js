import { FINISHED_ONLY, KITCHEN_ROOMS, PLUMBED_ROOMS, SERVICE_ROOMS } from "../../scopes.js";

export const FANS = {
  id: "fans",
  name: { en: "Fans", ru: "Вентиляторы" },
  finishLevels: FINISHED_ONLY,
  roomTypes: PLUMBED_ROOMS,
  synonyms: { en: "bathroom, kitchen", ru: "принудительная вытяжка" },
  defects: [
    {
      id: "ventilation.fan_dead",
      text: { en: "Extractor fan not working", ru: "Вытяжной вентилятор не работает" },
      severity: "major",
      synonyms: {
        en: "won't turn on, not wired, no power, isolator",
        ru: "не включается, не крутится, не подключён, неисправен механизм",
      },
    },
    {
      id: "ventilation.fan_noisy",
      text: { en: "Fan or vent noisy", ru: "Вентилятор или вентиляция шумит" },
      severity: "minor",
      unit: "decibels",
      synonyms: {
        en: "extractor rattles, loud, vibrates, hums",
        ru: "гудит, дребезжит, свист, вой",
      },
    },
    {
      id: "ventilation.fan_timer",
      text: {
        en: "Fan timer or humidity sensor faulty",
        ru: "Таймер или датчик вентилятора неисправен",
      },
      severity: "minor",
      synonyms: {
        en: "runs constantly, won't turn off, overrun, humidistat, boost, stays on",
        ru: "не выключается, датчик влажности",
      },
    },
    {
      id: "ventilation.fan_missing",
      text: { en: "Extractor fan missing or loose", ru: "Вентилятор отсутствует или не закреплён" },
      severity: "major",
      synonyms: { en: "not fitted, hanging, cover broken, gap", ru: "не установлен, болтается" },
    },
    {
      id: "ventilation.hood",
      text: {
        en: "Cooker hood faulty or not ducted",
        ru: "Кухонная вытяжка не работает или не подключена",
      },
      severity: "major",
      roomTypes: KITCHEN_ROOMS,
      synonyms: {
        en: "range hood not working, not vented outside, filter missing, light, noisy, loose, crooked",
        ru: "зонт, нет фильтра, шумит, подсветка",
      },
    },
    {
      id: "ventilation.heat_recovery",
      text: {
        en: "Ventilation unit faulty or not commissioned",
        ru: "Вентустановка неисправна или не налажена",
      },
      severity: "major",
      roomTypes: SERVICE_ROOMS,
      synonyms: {
        en: "MVHR, HRV, ERV, MEV, heat recovery not working, dirty filter, not balanced, noisy",
        ru: "рекуператор, приточная установка не работает, грязный фильтр",
      },
    },
  ],
};
