import { ALL_LEVELS, BOILER_ROOMS, FINISHED_ONLY, LIVING_ROOMS } from "../../scopes.js";

export const BOILER = {
  id: "boiler",
  name: { en: "Boiler and gas", ru: "Котёл и газ" },
  finishLevels: ALL_LEVELS,
  roomTypes: BOILER_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "heating.boiler_faulty",
      text: {
        en: "Boiler or heat pump missing or not working",
        ru: "Не работает или отсутствует котёл, тепловой насос",
      },
      severity: "critical",
      synonyms: {
        en: "error code, lockout, won't fire, cuts out, noisy, not commissioned, HIU",
        ru: "не запускается, ошибка, не подключён, шумит, не установлен",
      },
    },
    {
      id: "heating.boiler_leak",
      text: { en: "Boiler leaks or loses pressure", ru: "Котёл течёт или теряет давление" },
      severity: "critical",
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "low pressure, dropping, expansion vessel",
        ru: "падает давление, капает, расширительный бак",
      },
    },
    {
      id: "heating.water_heater",
      text: { en: "Water heater faulty or leaking", ru: "Водонагреватель неисправен или течёт" },
      severity: "major",
      synonyms: {
        en: "hot water cylinder, tank, immersion, not working, not strapped, dented",
        ru: "бойлер, колонка не греет, не работает, не закреплён",
      },
    },
    {
      id: "heating.flue",
      text: { en: "Flue loose or not sealed", ru: "Дымоход не закреплён или негерметичен" },
      severity: "critical",
      synonyms: {
        en: "gap around boiler flue, chimney, fumes, terminal, fireplace",
        ru: "коаксиальная труба, щель, дымоудаление, камин",
      },
    },
    {
      id: "heating.discharge_pipe",
      text: {
        en: "Condensate or relief pipe badly fitted",
        ru: "Отвод конденсата или сброс клапана не выполнен",
      },
      severity: "major",
      synonyms: {
        en: "discharge, tundish, overflow, not connected, not insulated, dripping",
        ru: "предохранительный клапан, дренаж котла",
      },
    },
    {
      id: "heating.gas_leak",
      text: { en: "Smell of gas", ru: "Запах газа" },
      severity: "critical",
      synonyms: { en: "gas leak", ru: "утечка газа" },
    },
    {
      id: "heating.gas_supply",
      text: {
        en: "Gas pipe, valve or meter unfinished",
        ru: "Газовая труба, кран или счётчик не смонтированы",
      },
      severity: "major",
      synonyms: {
        en: "no gas supply, not connected, loose, not sleeved, not capped",
        ru: "газ не подключён, нет газа, не закреплена, нет пломбы",
      },
    },
    {
      id: "heating.fireplace",
      text: { en: "Fireplace damaged or not working", ru: "Камин повреждён или не работает" },
      severity: "major",
      finishLevels: FINISHED_ONLY,
      roomTypes: LIVING_ROOMS,
      synonyms: {
        en: "fire won't light, wood burner, hearth, mantel, surround, damper, cracked, gap",
        ru: "печь, топка, портал, трещина",
      },
    },
  ],
};
