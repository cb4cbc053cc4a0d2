import { ALL_LEVELS, FINISHED_ONLY, PLUMBED_ROOMS, UNFINISHED_LEVELS } from "../../scopes.js";

export const DRAINS = {
  id: "drains",
  name: { en: "Drains", ru: "Канализация" },
  finishLevels: ALL_LEVELS,
  roomTypes: PLUMBED_ROOMS,
  synonyms: { en: "waste, bathroom, kitchen", ru: "слив, водоотведение, санузел, кухня" },
  defects: [
    {
      id: "plumbing.waste_leak",
      text: { en: "Leak under the sink or basin", ru: "Течь под раковиной или мойкой" },
      severity: "critical",
      finishLevels: FINISHED_ONLY,
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "trap, waste pipe dripping, U-bend, P-trap, wet cupboard",
        ru: "течёт сифон, слив, гофра, выпуск подтекает",
      },
    },
    {
      id: "plumbing.slow_drain",
      text: { en: "Drain slow or blocked", ru: "Вода плохо уходит, засор" },
      severity: "major",
      synonyms: {
        en: "sink, basin, bath or shower not draining, clogged, gurgling, backing up, won't empty",
        ru: "забит слив раковины, ванны, душа, медленно, булькает, не сливается, канализация не работает",
      },
    },
    {
      id: "plumbing.drain_smell",
      text: { en: "Smell from the drains", ru: "Запах канализации" },
      severity: "major",
      synonyms: {
        en: "sewer gas, sewage, foul odour in bathroom, dry trap, sink or shower smells",
        ru: "пахнет стоками, воняет в санузле, гидрозатвор",
      },
    },
    {
      id: "plumbing.soil_pipe_leak",
      text: {
        en: "Soil or waste pipe cracked or leaking",
        ru: "Канализационная труба течёт или повреждена",
      },
      severity: "critical",
      synonyms: {
        en: "stack, sewer, joint, broken",
        ru: "трещина стояка, тройника, раструба, крестовины, протечка",
      },
    },
    {
      id: "plumbing.waste_disconnected",
      text: { en: "Waste or overflow not connected", ru: "Слив или перелив не подключён" },
      severity: "critical",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "trap missing, loose pipe under sink or bath",
        ru: "нет сифона, не присоединён к канализации",
      },
    },
    {
      id: "plumbing.drain_fall",
      text: { en: "Waste pipe has no fall", ru: "Нет уклона канализационной трубы" },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      unit: "mm_per_m",
      synonyms: {
        en: "back fall, wrong slope, sagging, runs uphill",
        ru: "контруклон, обратный, провисает, лежак",
      },
    },
    {
      id: "plumbing.drain_cap",
      text: { en: "Drain outlet not capped", ru: "Нет заглушки на выводе канализации" },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "open pipe, cap missing, cleanout cover",
        ru: "открыт раструб, не заглушен, крышка ревизии",
      },
    },
  ],
};
