import { ALL_LEVELS, GLAZED_ROOMS } from "../../scopes.js";

export const BALCONY_DOOR = {
  id: "balcony_door",
  name: { en: "Balcony door", ru: "Балконная дверь" },
  finishLevels: ALL_LEVELS,
  roomTypes: GLAZED_ROOMS,
  synonyms: {
    en: "patio, French, sliding, slider, bifold",
    ru: "балконный блок, раздвижная, портал",
  },
  defects: [
    {
      id: "doors.balcony_binds",
      text: {
        en: "Balcony door sticks or will not lock",
        ru: "Балконная дверь заедает или не запирается",
      },
      severity: "major",
      synonyms: {
        en: "stiff, dropped, won't close, won't open, needs adjusting, misaligned",
        ru: "не закрывается, провисла, цепляет порог, регулировка",
      },
    },
    {
      id: "doors.balcony_draught",
      text: {
        en: "Draught or leak at the balcony door",
        ru: "Балконная дверь продувается или протекает",
      },
      severity: "major",
      synonyms: {
        en: "gap, seal missing, water ingress",
        ru: "дует, щель, уплотнитель, прижим, промерзает",
      },
    },
    {
      id: "doors.balcony_damaged",
      text: {
        en: "Balcony door or its threshold damaged",
        ru: "Балконная дверь или её порог повреждены",
      },
      severity: "minor",
      normIds: ["uk.joinery_undamaged"],
      synonyms: {
        en: "scratched frame, dented, chipped, track",
        ru: "царапины, сколы, вмятины, трещина, сэндвич-панель",
      },
    },
    {
      id: "doors.balcony_catch",
      text: {
        en: "Balcony door handle or catch missing or loose",
        ru: "Ручка или защёлка балконной двери неисправна",
      },
      severity: "minor",
      synonyms: { en: "pull, broken", ru: "нет ручки-ракушки, фиксатора, магнита, болтается" },
    },
  ],
};
