import {
  ALL_LEVELS,
  ALL_ROOMS,
  DRY_ROOMS,
  FINISHED_ONLY,
  HABITABLE_ROOMS,
  OTHER_ROOMS,
} from "../../scopes.js";

export const SURFACE = {
  id: "surface",
  name: { en: "Level and surface", ru: "Плоскость и поверхность" },
  finishLevels: FINISHED_ONLY,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "flooring, subfloor", ru: "напольное покрытие, основание" },
  defects: [
    {
      id: "floor.uneven",
      text: { en: "Uneven floor", ru: "Неровный пол" },
      severity: "major",
      unit: "mm",
      normIds: ["uk.floor_flatness", "de.floor_flatness"],
      synonyms: {
        en: "not flat, dip, hump, ridge, bump under laminate or carpet",
        ru: "яма, бугор, перепад, кривой, неровности под ламинатом, просвет под правилом",
      },
    },
    {
      id: "floor.out_of_level",
      text: { en: "Floor out of level", ru: "Отклонение пола от горизонтали" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      unit: "mm",
      normIds: ["uk.floor_level"],
      synonyms: {
        en: "sloping, not level, runs off",
        ru: "уклон, наклон, завал, не по уровню, перепад высот стяжки",
      },
    },
    {
      id: "floor.creaks",
      text: { en: "Floor creaks", ru: "Пол скрипит" },
      severity: "major",
      roomTypes: DRY_ROOMS,
      synonyms: {
        en: "squeaky floorboards, cracking noise, clicking laminate",
        ru: "скрип ламината, паркета, хруст, щёлкает при ходьбе",
      },
    },
    {
      id: "floor.bounces",
      text: { en: "Floor flexes underfoot", ru: "Пол прогибается под ногой" },
      severity: "major",
      roomTypes: DRY_ROOMS,
      synonyms: {
        en: "bouncy, springy, spongy, soft spot, loose floorboard, laminate moves, joists",
        ru: "ламинат играет, пружинит, проминается, ходит, пустоты, проваливается",
      },
    },
    {
      id: "floor.stains",
      text: {
        en: "Paint, plaster or stains on the floor",
        ru: "Пятна, краска или раствор на полу",
      },
      severity: "minor",
      synonyms: {
        en: "dirty, splashes, glue residue, marks on laminate, tiles or vinyl",
        ru: "грязный, загрязнение ламината, плитки, линолеума, следы клея, затирки",
      },
    },
    {
      id: "floor.covering_missing",
      text: {
        en: "Flooring missing or unfinished",
        ru: "Покрытие пола не уложено или не закончено",
      },
      severity: "major",
      synonyms: {
        en: "not laid, incomplete, stops short, bare, tile or carpet not fitted, under units",
        ru: "нет ламината, плитки, линолеума, не доложено",
      },
    },
    {
      id: "floor.room_step",
      text: {
        en: "Step in floor level between rooms",
        ru: "Перепад уровня пола между помещениями",
      },
      severity: "major",
      finishLevels: ALL_LEVELS,
      unit: "mm",
      synonyms: {
        en: "height difference, trip hazard, lip at doorway",
        ru: "ступенька, разная высота, между комнатами, пол санузла выше",
      },
    },
    {
      id: "floor.damp",
      text: { en: "Floor damp or water-damaged", ru: "Пол сырой или залит водой" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      unit: "percent",
      synonyms: {
        en: "wet screed, moisture, puddle, mould, flooded, leak, wet carpet",
        ru: "мокрая стяжка, влажность, лужа, плесень, не просохла, следы залива",
      },
    },
    {
      id: "floor.cold",
      text: { en: "Floor cold or draughty", ru: "Пол холодный или промерзает" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      roomTypes: HABITABLE_ROOMS,
      unit: "celsius",
      synonyms: {
        en: "not insulated, insulation missing, thermal bridge",
        ru: "дует по полу, не утеплён, нет утеплителя",
      },
    },
    {
      id: "floor.hole",
      text: { en: "Hole in the floor not filled", ru: "Не заделано отверстие в полу" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "gap around pipe, opening, damaged subfloor, chipboard",
        ru: "дыра у стояка, вокруг трубы, штроба в стяжке",
      },
    },
    {
      id: "floor.fixings",
      text: {
        en: "Nails or screws sticking out of the floor",
        ru: "Из пола торчат гвозди или саморезы",
      },
      severity: "major",
      roomTypes: DRY_ROOMS,
      synonyms: { en: "protruding staples, sharp under carpet", ru: "крепёж выступает" },
    },
    {
      id: "floor.joists",
      text: {
        en: "Floor joists cut, cracked or unsupported",
        ru: "Лаги или балки пола повреждены, не имеют опоры",
      },
      severity: "critical",
      finishLevels: ALL_LEVELS,
      roomTypes: OTHER_ROOMS,
      synonyms: {
        en: "notched, hanger missing, beam, rotten",
        ru: "пропилены, трещина, гниль, прогиб",
      },
    },
  ],
};
