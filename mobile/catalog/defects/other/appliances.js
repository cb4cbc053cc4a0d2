import { FINISHED_ONLY, KITCHEN_ROOMS } from "../../scopes.js";

export const APPLIANCES = {
  id: "appliances",
  name: { en: "Appliances", ru: "Бытовая техника" },
  finishLevels: FINISHED_ONLY,
  roomTypes: KITCHEN_ROOMS,
  synonyms: { en: "kitchen, integrated", ru: "встроенная" },
  defects: [
    {
      id: "other.cooker_faulty",
      text: { en: "Oven or hob not working", ru: "Плита или духовка не работает" },
      severity: "major",
      synonyms: {
        en: "burner won't ignite, not heating, not connected, microwave, induction",
        ru: "варочная панель, духовой шкаф, конфорка, электроплита не греет, не подключена, микроволновка",
      },
    },
    {
      id: "other.washer_faulty",
      text: {
        en: "Dishwasher or washing machine faulty or leaking",
        ru: "Посудомоечная или стиральная машина неисправна",
      },
      severity: "major",
      synonyms: {
        en: "not working, not draining, not plumbed in, washer, dryer, noisy",
        ru: "посудомойка, стиралка течёт, не работает, не сливает, не подключена",
      },
    },
    {
      id: "other.fridge_faulty",
      text: { en: "Fridge or freezer not working", ru: "Холодильник не работает" },
      severity: "major",
      synonyms: {
        en: "not cooling, noisy, ice maker, leaking",
        ru: "морозильник не морозит, шумит",
      },
    },
    {
      id: "other.disposal",
      text: { en: "Waste disposal unit not working", ru: "Измельчитель отходов не работает" },
      severity: "minor",
      synonyms: { en: "garbage disposer jammed, garburator, leaking", ru: "диспоузер" },
    },
    {
      id: "other.appliance_damaged",
      text: { en: "Appliance scratched or dented", ru: "Царапины или вмятины на технике" },
      severity: "minor",
      synonyms: {
        en: "oven, hob, fridge, dishwasher, microwave, hood damaged, cracked, chipped",
        ru: "скол на варочной панели, электроплите, духовке, холодильнике",
      },
    },
    {
      id: "other.appliance_fit",
      text: {
        en: "Appliance loose or badly fitted",
        ru: "Техника не закреплена или встроена криво",
      },
      severity: "minor",
      synonyms: {
        en: "oven, hob, dishwasher, fridge, microwave not secured, not level, door catches, misaligned",
        ru: "духовка, посудомойка, холодильник шатается, дверца задевает",
      },
    },
    {
      id: "other.appliance_missing",
      text: {
        en: "Appliance missing or the wrong model",
        ru: "Техника отсутствует или другой модели",
      },
      severity: "major",
      synonyms: {
        en: "oven, hob, fridge, dishwasher, microwave, washing machine, hood not installed",
        ru: "нет электроплиты, плиты, духовки, холодильника, не установлена",
      },
    },
  ],
};
