import { ALL_ROOMS, UNFINISHED_LEVELS } from "../../scopes.js";

export const SLAB = {
  id: "slab",
  name: { en: "Concrete slab", ru: "Перекрытие" },
  finishLevels: UNFINISHED_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "soffit, plank", ru: "плита перекрытия, бетон, монолит" },
  defects: [
    {
      id: "ceiling.slab_voids",
      text: {
        en: "Chips or honeycombing in the slab",
        ru: "Сколы, выбоины или раковины в перекрытии",
      },
      severity: "minor",
      synonyms: {
        en: "voids, spalling, pits",
        ru: "каверны, непровибрированный бетон, не заделаны",
      },
    },
    {
      id: "ceiling.slab_lumps",
      text: {
        en: "Concrete or mortar lumps on the ceiling",
        ru: "Наплывы бетона или раствора на потолке",
      },
      severity: "minor",
      synonyms: {
        en: "fins, snots, grout runs at joints",
        ru: "потёки в швах, на рустах, наросты",
      },
    },
    {
      id: "ceiling.slab_joints",
      text: { en: "Slab joints unfilled or cracked", ru: "Русты не заделаны или треснули" },
      severity: "major",
      synonyms: { en: "gap between planks", ru: "швы между плитами, стык плит, щель, заделка" },
    },
    {
      id: "ceiling.slab_step",
      text: { en: "Step between ceiling slabs", ru: "Перепад между плитами перекрытия" },
      severity: "major",
      unit: "mm",
      synonyms: { en: "offset, misaligned, formwork ridge", ru: "уступ, ступенька от опалубки" },
    },
    {
      id: "ceiling.slab_rebar",
      text: { en: "Reinforcement exposed in the ceiling", ru: "Оголена арматура в перекрытии" },
      severity: "major",
      synonyms: {
        en: "rebar, steel showing, rust stains, no cover",
        ru: "торчит, защитный слой, ржавые пятна, коррозия",
      },
    },
    {
      id: "ceiling.slab_crack",
      text: { en: "Crack in the ceiling slab", ru: "Трещина в плите перекрытия" },
      severity: "critical",
      unit: "mm",
      synonyms: { en: "structural, beam, deflection", ru: "балка, ригель, прогиб, сквозная" },
    },
    {
      id: "ceiling.slab_opening",
      text: { en: "Opening through the slab not sealed", ru: "Не заделано отверстие в перекрытии" },
      severity: "major",
      synonyms: {
        en: "hole around riser, pipe penetration",
        ru: "дыра к соседям, проход стояка, технологическое, сквозное",
      },
    },
    {
      id: "ceiling.formwork_left",
      text: {
        en: "Formwork, nails or wire left in the ceiling",
        ru: "В потолке остались опалубка, гвозди или проволока",
      },
      severity: "minor",
      synonyms: {
        en: "shuttering, timber, plastic embedded",
        ru: "остатки фанеры, плёнка, мусор в бетоне, следы смазки, масляные пятна",
      },
    },
    {
      id: "ceiling.slab_flatness",
      text: { en: "Underside of the slab not flat", ru: "Неровная поверхность перекрытия" },
      severity: "major",
      unit: "mm",
      normIds: ["de.unfinished_surface_flatness"],
      synonyms: { en: "uneven, sagging", ru: "кривая плита, провис, отклонение от плоскости" },
    },
  ],
};
