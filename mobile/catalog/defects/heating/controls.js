import {
  ALL_LEVELS,
  ALL_ROOMS,
  FINISHED_ONLY,
  INDOOR_ROOMS,
  PLASTERED_LEVELS,
} from "../../scopes.js";

export const CONTROLS = {
  id: "controls",
  name: { en: "Valves and controls", ru: "Краны и регуляторы" },
  finishLevels: ALL_LEVELS,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "heating.room_cold",
      text: { en: "Room too cold or too hot", ru: "В помещении слишком холодно или жарко" },
      severity: "major",
      roomTypes: ALL_ROOMS,
      unit: "celsius",
      synonyms: {
        en: "low air temperature, won't warm up, overheating, freezing",
        ru: "низкая температура воздуха, холодная комната, квартира, перетоп",
      },
    },
    {
      id: "heating.no_heating",
      text: { en: "Heating not working", ru: "Отопление не работает" },
      severity: "critical",
      synonyms: {
        en: "no heat, central heating off, not commissioned",
        ru: "нет отопления, тепла, не запущено, отключено, холодный стояк",
      },
    },
    {
      id: "heating.valve_head",
      text: {
        en: "Radiator thermostat missing or broken",
        ru: "Термоголовка отсутствует или сломана",
      },
      severity: "minor",
      synonyms: {
        en: "TRV, thermostatic valve head, knob, cap, loose, not working",
        ru: "нет терморегулятора на батарее, не работает, не регулируется",
      },
    },
    {
      id: "heating.valve_seized",
      text: {
        en: "Heating valve seized or missing",
        ru: "Кран отопления заклинило или он отсутствует",
      },
      severity: "major",
      synonyms: {
        en: "radiator valve stuck, won't turn, lockshield, isolation, zone valve faulty",
        ru: "запорная арматура, вентиль не перекрывает, не крутится, нет крана на радиаторе",
      },
    },
    {
      id: "heating.thermostat",
      text: {
        en: "Room thermostat faulty, loose or missing",
        ru: "Комнатный термостат неисправен или отсутствует",
      },
      severity: "major",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "programmer, timer, controller not working, wrong zone, display blank, crooked",
        ru: "терморегулятор не работает, не закреплён, датчик температуры",
      },
    },
    {
      id: "heating.underfloor",
      text: { en: "Underfloor heating not working", ru: "Тёплый пол не работает" },
      severity: "major",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "UFH, radiant, heated floor, cold spots",
        ru: "не греет, греет неравномерно, подогрев",
      },
    },
  ],
};
