import { ALL_LEVELS, ALL_ROOMS, UNFINISHED_LEVELS } from "../../scopes.js";

export const WIRING = {
  id: "wiring",
  name: { en: "Wiring", ru: "Проводка" },
  finishLevels: ALL_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "electrical", ru: "электромонтаж, разводка" },
  defects: [
    {
      id: "electrics.bare_wires",
      text: { en: "Bare wires exposed", ru: "Оголённые провода" },
      severity: "critical",
      synonyms: {
        en: "live cable ends, not insulated, not terminated, uncapped, sticking out",
        ru: "не заизолированы концы, торчат, без изоляции, нет клемм",
      },
    },
    {
      id: "electrics.cable_loose",
      text: { en: "Cable loose or not clipped", ru: "Кабель не закреплён или не защищён" },
      severity: "minor",
      synonyms: {
        en: "hanging, trailing, untidy wires, conduit, trunking missing",
        ru: "провода висят, болтаются, без гофры, кабель-канал, открытая проводка",
      },
    },
    {
      id: "electrics.cable_damaged",
      text: { en: "Cable damaged", ru: "Повреждён кабель" },
      severity: "critical",
      synonyms: {
        en: "cut, nicked, pinched, insulation, sheath",
        ru: "перебит провод, нарушена изоляция, обрыв",
      },
    },
    {
      id: "electrics.junction_box",
      text: {
        en: "Junction box open or joints unsafe",
        ru: "Распаечная коробка открыта или провода на скрутках",
      },
      severity: "major",
      synonyms: {
        en: "cover missing, lid, twisted splice, loose connection",
        ru: "распределительная, распредкоробка без крышки, скрутка, плохой контакт",
      },
    },
    {
      id: "electrics.cable_incomplete",
      text: {
        en: "Wiring unfinished or tails too short",
        ru: "Разводка не выполнена или выводы короткие",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "cable missing, not run, first fix",
        ru: "нет проводки, не проложен, не выведен кабель, концы",
      },
    },
    {
      id: "electrics.cable_size",
      text: {
        en: "Cable too thin or not as designed",
        ru: "Сечение кабеля не соответствует проекту",
      },
      severity: "critical",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "undersized, wrong gauge, size, aluminium",
        ru: "занижено, тонкий провод, алюминиевый, марка",
      },
    },
  ],
};
