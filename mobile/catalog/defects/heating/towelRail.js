import { ALL_LEVELS, BATH_ROOMS } from "../../scopes.js";

export const TOWEL_RAIL = {
  id: "towel_rail",
  name: { en: "Towel rail", ru: "Полотенцесушитель" },
  finishLevels: ALL_LEVELS,
  roomTypes: BATH_ROOMS,
  synonyms: { en: "heated, warmer, bathroom", ru: "полотенчик, змеевик, сушилка" },
  defects: [
    {
      id: "heating.towel_rail_cold",
      text: { en: "Towel rail does not heat", ru: "Полотенцесушитель не греет" },
      severity: "major",
      synonyms: {
        en: "cold, not working, not connected",
        ru: "холодный, не работает, не подключён",
      },
    },
    {
      id: "heating.towel_rail_loose",
      text: {
        en: "Towel rail loose, crooked or missing",
        ru: "Полотенцесушитель шатается или отсутствует",
      },
      severity: "minor",
      synonyms: { en: "wobbly, not level, not fitted", ru: "не закреплён, криво, не установлен" },
    },
    {
      id: "heating.towel_rail_damaged",
      text: { en: "Towel rail scratched or rusty", ru: "Полотенцесушитель поцарапан или ржавеет" },
      severity: "minor",
      synonyms: { en: "dented, chrome peeling, marks", ru: "царапины, вмятина, коррозия, грязный" },
    },
    {
      id: "heating.towel_rail_leak",
      text: { en: "Towel rail leaks", ru: "Полотенцесушитель течёт" },
      severity: "critical",
      normIds: ["uk.services_tested"],
      synonyms: { en: "dripping valve", ru: "течь, капает" },
    },
  ],
};
