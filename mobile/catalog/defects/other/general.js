import { ALL_LEVELS, ALL_ROOMS, HALL_ROOMS, PLASTERED_LEVELS } from "../../scopes.js";

export const GENERAL = {
  id: "general",
  name: { en: "Cleaning and handover", ru: "Уборка и передача" },
  finishLevels: ALL_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "other.rubbish",
      text: { en: "Building rubbish left behind", ru: "Не убран строительный мусор" },
      severity: "minor",
      synonyms: {
        en: "builders' debris, waste, leftover materials, tools, offcuts, packaging",
        ru: "остатки материалов, не вывезен, хлам, мешки, инструмент",
      },
    },
    {
      id: "other.not_cleaned",
      text: { en: "Room left dirty", ru: "Грязь, не выполнена уборка" },
      severity: "minor",
      synonyms: {
        en: "not cleaned, dust, final builders clean, mess, cleaning",
        ru: "грязь, пыль в квартире, не убрано, клининг",
      },
    },
    {
      id: "other.damp_air",
      text: { en: "Home damp or musty", ru: "Сырость и повышенная влажность" },
      severity: "major",
      unit: "percent",
      synonyms: {
        en: "high humidity, not dried out, condensation, smell, mould",
        ru: "дом не просох, затхлый запах, влажный воздух",
      },
    },
    {
      id: "other.area",
      text: {
        en: "Area or dimensions differ from the contract",
        ru: "Площадь или размеры не соответствуют договору",
      },
      severity: "major",
      unit: "m2",
      synonyms: {
        en: "room smaller than plan, wrong size, square metres, footage, measurements",
        ru: "меньше метраж, расхождение, обмер, БТИ, больше",
      },
    },
    {
      id: "other.layout",
      text: { en: "Layout differs from the plan", ru: "Планировка не соответствует проекту" },
      severity: "major",
      synonyms: {
        en: "wall in wrong place, partition missing, drawings, unexpected boxing",
        ru: "перегородка смещена, отсутствует, не по плану, лишний короб, нет перегородки, не возведена",
      },
    },
    {
      id: "other.specification",
      text: {
        en: "Finish or materials not as specified",
        ru: "Отделка или материалы не по договору",
      },
      severity: "major",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "wrong colour, substituted, extras, upgrade missing, spec",
        ru: "замена материалов, не соответствует, дешевле, другой цвет",
      },
    },
    {
      id: "other.sound",
      text: { en: "Poor sound insulation", ru: "Плохая звукоизоляция" },
      severity: "major",
      unit: "decibels",
      synonyms: {
        en: "noise from neighbours, neighbors, lift, street, soundproofing, acoustic, thin walls, hear",
        ru: "шумоизоляция, слышно соседей, слышимость, шум лифта, насосов, с улицы",
      },
    },
    {
      id: "other.chemical_smell",
      text: { en: "Chemical smell in the room", ru: "Химический запах в помещении" },
      severity: "major",
      synonyms: {
        en: "fumes, solvent, ammonia, formaldehyde, air quality",
        ru: "аммиак, формальдегид, фенол, растворитель",
      },
    },
    {
      id: "other.documents",
      text: {
        en: "Keys, manuals or certificates missing",
        ru: "Не переданы ключи, паспорта или инструкции",
      },
      severity: "minor",
      roomTypes: HALL_ROOMS,
      synonyms: {
        en: "fob, remote, warranty, documents, paperwork, handover pack",
        ru: "нет документов на счётчики, комплект ключей, гарантия, брелок",
      },
    },
    {
      id: "other.fire_stopping",
      text: {
        en: "Fire stopping or sprinkler defective",
        ru: "Нарушена противопожарная заделка или спринклер",
      },
      severity: "critical",
      synonyms: {
        en: "firestopping missing, gap in compartment or party wall, cavity barrier, collar, head cover, firewall",
        ru: "огнезащита, проходки, отсечка, пожаротушение, ороситель",
      },
    },
    {
      id: "other.pests",
      text: { en: "Signs of pests", ru: "Следы насекомых или грызунов" },
      severity: "major",
      synonyms: {
        en: "mice, rats, insects, ants, cockroaches, termites, birds, nest, droppings, rodents, vermin",
        ru: "тараканы, мыши, крысы, мошки, голуби, помёт",
      },
    },
  ],
};
