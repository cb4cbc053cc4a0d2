import { ALL_ROOMS, DRY_ROOMS, FINISHED_ONLY, PLASTERED_LEVELS } from "../../scopes.js";

export const SURFACE = {
  id: "surface",
  name: { en: "Plaster and paint", ru: "Штукатурка и окраска" },
  finishLevels: PLASTERED_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "plasterboard, skim, paintwork", ru: "шпаклёвка, гипсокартон" },
  defects: [
    {
      id: "ceiling.crack",
      text: { en: "Crack in the ceiling", ru: "Трещина на потолке" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "hairline, shrinkage, settlement, cracked plaster",
        ru: "трещины в штукатурке, по русту, усадочные",
      },
    },
    {
      id: "ceiling.uneven",
      text: { en: "Uneven ceiling", ru: "Неровный потолок" },
      severity: "major",
      unit: "mm",
      normIds: ["uk.ceiling_flatness", "de.finished_surface_flatness"],
      synonyms: {
        en: "not flat, bowed, bulge, dip, wavy",
        ru: "кривой, волны, бугры, яма, перепады",
      },
    },
    {
      id: "ceiling.patchy_paint",
      text: { en: "Ceiling paint patchy or missed", ru: "Непрокрас или полосы на потолке" },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "needs touch up, not painted, roller marks, brush marks, runs, second coat, flashing, cutting in",
        ru: "разнотон, пятна краски, следы валика, потёки, просвечивает",
      },
    },
    {
      id: "ceiling.rough_finish",
      text: { en: "Rough finish or patch on the ceiling", ru: "Дефекты шпаклёвки на потолке" },
      severity: "minor",
      synonyms: {
        en: "trowel marks, sanding, visible repair, texture, artex, filler, unfinished plaster",
        ru: "раковины, следы шпателя, не зашкурен, не зашпаклёван, заплатка",
      },
    },
    {
      id: "ceiling.board_joint",
      text: { en: "Ceiling joint or tape showing", ru: "На потолке видны стыки листов или лента" },
      severity: "minor",
      synonyms: {
        en: "seam, ridge, scrim, tape lifting, peeling",
        ru: "швы гипсокартона, серпянка отходит",
      },
    },
    {
      id: "ceiling.nail_pops",
      text: { en: "Nail or screw pops in the ceiling", ru: "На потолке проступают саморезы" },
      severity: "minor",
      synonyms: { en: "popped fixings, screw heads showing", ru: "шляпки, крепёж" },
    },
    {
      id: "ceiling.wall_junction",
      text: {
        en: "Gap or crack where ceiling meets wall",
        ru: "Щель или трещина между потолком и стеной",
      },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.junction_crack"],
      synonyms: {
        en: "junction, corner, perimeter, truss uplift, uneven line",
        ru: "примыкание, зазор, стык, угол",
      },
    },
    {
      id: "ceiling.hole",
      text: { en: "Hole or damage in the ceiling", ru: "Отверстие или повреждение на потолке" },
      severity: "minor",
      synonyms: {
        en: "dent, chip, scratch, gap around pipe or light, oversized cut-out, not filled",
        ru: "дыра, скол, царапина, вмятина, не заделано вокруг трубы, стояка",
      },
    },
    {
      id: "ceiling.sagging",
      text: { en: "Ceiling sagging or coming down", ru: "Потолок провисает или обрушается" },
      severity: "critical",
      synonyms: { en: "collapsed, fallen, loose boards", ru: "обвалился, обрушение, рухнул, упал" },
    },
    {
      id: "ceiling.peeling_paint",
      text: {
        en: "Ceiling paint or plaster peeling",
        ru: "Краска или шпаклёвка на потолке отслаивается",
      },
      severity: "major",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "flaking, bubbling, blistering, falling",
        ru: "шелушится, осыпается, вздутие, пузыри",
      },
    },
    {
      id: "ceiling.marks",
      text: { en: "Marks or dirt on the ceiling", ru: "Загрязнения на потолке" },
      severity: "minor",
      synonyms: {
        en: "scuffs, stains, splashes, fingerprints",
        ru: "грязный, пятна, брызги, копоть",
      },
    },
    {
      id: "ceiling.coving",
      text: {
        en: "Coving cracked, loose or poorly jointed",
        ru: "Потолочный плинтус треснул, отходит или плохо состыкован",
      },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      roomTypes: DRY_ROOMS,
      synonyms: {
        en: "cornice, crown moulding, molding, gap, mitre, missing",
        ru: "галтель, карниз, молдинг, стыки, щель",
      },
    },
  ],
};
