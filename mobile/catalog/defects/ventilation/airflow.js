import { ALL_LEVELS, ALL_ROOMS, PLUMBED_ROOMS } from "../../scopes.js";

export const AIRFLOW = {
  id: "airflow",
  name: { en: "Airflow and ducts", ru: "Тяга и каналы" },
  finishLevels: ALL_LEVELS,
  roomTypes: PLUMBED_ROOMS,
  synonyms: { en: "air", ru: "воздуховод, вентшахта, вентблок" },
  defects: [
    {
      id: "ventilation.no_extract",
      text: {
        en: "Weak or no airflow at the extract vent",
        ru: "Тяга в вентканале слабая или отсутствует",
      },
      severity: "major",
      unit: "m_per_s",
      synonyms: {
        en: "ventilation not working, poor suction, not extracting, not pulling, steam lingers",
        ru: "вентиляция не работает, нет тяги, вытяжка не тянет, воздухообмен",
      },
    },
    {
      id: "ventilation.backdraught",
      text: { en: "Air blows in from the extract vent", ru: "Обратная тяга" },
      severity: "major",
      unit: "m_per_s",
      synonyms: {
        en: "backdraught, backdraft, reverse flow, cold draught from fan, flap, damper",
        ru: "из вытяжки дует в квартиру, опрокидывание, обратный клапан",
      },
    },
    {
      id: "ventilation.duct_blocked",
      text: { en: "Air duct blocked", ru: "Вентканал засорён или перекрыт" },
      severity: "major",
      synonyms: {
        en: "debris, rubble, vent covered, taped, painted over",
        ru: "мусор в шахте, забит, заклеен, замурован",
      },
    },
    {
      id: "ventilation.duct_damaged",
      text: {
        en: "Air duct disconnected, crushed or leaking",
        ru: "Воздуховод повреждён или негерметичен",
      },
      severity: "major",
      synonyms: {
        en: "ducting loose, kinked, torn, not connected, vents into loft, fan not vented outside, not ducted",
        ru: "щели, трещина, скол в вентблоке, коробе, не подключён, смещение, помят",
      },
    },
    {
      id: "ventilation.vent_missing",
      text: {
        en: "Vent opening missing or misplaced",
        ru: "Вентиляционное отверстие отсутствует или смещено",
      },
      severity: "major",
      synonyms: {
        en: "no ventilation, wrong position, dryer vent, rough hole",
        ru: "нет вытяжки, не прорезано, не по проекту, неровное, размер",
      },
    },
    {
      id: "ventilation.smells",
      text: { en: "Smells come in from other flats", ru: "Запахи из соседних квартир" },
      severity: "major",
      roomTypes: ALL_ROOMS,
      synonyms: {
        en: "cooking odour, cigarette smoke from neighbours, vent",
        ru: "пахнет из вентиляции, от соседей, табак, еда, из подъезда",
      },
    },
    {
      id: "ventilation.duct_condensation",
      text: {
        en: "Condensation drips from a duct or vent",
        ru: "Конденсат или вода из вентиляции",
      },
      severity: "major",
      synonyms: {
        en: "fan leaking water, duct not insulated",
        ru: "капает, течёт из вытяжки, не утеплён",
      },
    },
  ],
};
