import { ALL_LEVELS, DECORATED_ROOMS } from "../../scopes.js";

export const RADIATORS = {
  id: "radiators",
  name: { en: "Radiators", ru: "Радиаторы" },
  finishLevels: ALL_LEVELS,
  roomTypes: DECORATED_ROOMS,
  synonyms: { en: "", ru: "батарея, прибор отопления" },
  defects: [
    {
      id: "heating.radiator_damaged",
      text: { en: "Radiator dented or scratched", ru: "Вмятины, царапины или сколы на радиаторе" },
      severity: "minor",
      synonyms: {
        en: "chipped, damaged, bent fins",
        ru: "помята крышка, кожух, решётка, повреждена эмаль, погнуты рёбра, ламели, механические повреждения",
      },
    },
    {
      id: "heating.radiator_loose",
      text: { en: "Radiator loose on the wall", ru: "Радиатор не закреплён" },
      severity: "major",
      synonyms: {
        en: "wobbly, bracket missing, broken, coming off",
        ru: "шатается, болтается, нет кронштейна",
      },
    },
    {
      id: "heating.radiator_cold",
      text: {
        en: "Radiator cold or heats unevenly",
        ru: "Радиатор не греет или греет неравномерно",
      },
      severity: "major",
      unit: "celsius",
      synonyms: {
        en: "not working, not heating, not hot, not warm, needs bleeding, air, balancing, lukewarm, airlock",
        ru: "холодная батарея, не работает, завоздушен, еле тёплая, воздушная пробка",
      },
    },
    {
      id: "heating.radiator_leak",
      text: { en: "Leak at a radiator or its valve", ru: "Течь радиатора или его крана" },
      severity: "critical",
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "dripping, weeping, wet floor, bleed valve",
        ru: "батарея течёт, капает, мокрые следы, потёки, кран Маевского, соединение",
      },
    },
    {
      id: "heating.radiator_level",
      text: { en: "Radiator not level", ru: "Радиатор установлен не по уровню" },
      severity: "minor",
      unit: "mm",
      synonyms: { en: "crooked, sloping", ru: "висит криво, перекос, отклонение от горизонтали" },
    },
    {
      id: "heating.radiator_dirty",
      text: {
        en: "Radiator dirty, rusty or splashed with paint",
        ru: "Радиатор загрязнён или ржавеет",
      },
      severity: "minor",
      synonyms: {
        en: "plaster, marks, debris inside, packaging film left",
        ru: "в краске, растворе, грязная батарея, мусор, коррозия, не снята плёнка",
      },
    },
    {
      id: "heating.radiator_parts",
      text: {
        en: "Radiator grille, panel or cap loose or missing",
        ru: "Нет решётки, кожуха или заглушки радиатора",
      },
      severity: "minor",
      synonyms: {
        en: "end cover, top, bleed valve",
        ru: "крышка, экран, боковая панель не закреплена, воздухоотводчик, кран Маевского",
      },
    },
    {
      id: "heating.radiator_missing",
      text: {
        en: "Radiator missing or not as specified",
        ru: "Радиатор отсутствует или не по проекту",
      },
      severity: "major",
      synonyms: {
        en: "not fitted, not connected, undersized, wrong size",
        ru: "нет батареи, не подключён, меньше секций, другая модель, мощность",
      },
    },
    {
      id: "heating.radiator_position",
      text: { en: "Radiator badly positioned", ru: "Нарушены отступы радиатора" },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "too close to wall, floor or sill, off centre, wrong place, clearance",
        ru: "расстояние до пола, стены, подоконника, вплотную, не по центру окна, смещён, упирается",
      },
    },
  ],
};
