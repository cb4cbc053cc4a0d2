import { ALL_LEVELS, ALL_ROOMS, PLASTERED_LEVELS, UNFINISHED_LEVELS } from "../../scopes.js";

export const PLASTER = {
  id: "plaster",
  name: { en: "Plaster", ru: "Штукатурка" },
  finishLevels: ALL_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "plastering, skim, plasterwork", ru: "штукатурный слой, шпаклёвка" },
  defects: [
    {
      id: "walls.uneven_plaster",
      text: { en: "Uneven plaster", ru: "Неровная штукатурка" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.plaster_flatness", "uk.wall_flatness", "de.finished_surface_flatness"],
      synonyms: {
        en: "wall not flat, bowed wall, hump, dip, belly, poor plastering, straightedge",
        ru: "кривые стены, неровности плавного очертания, отклонение от плоскости, яма, бугор, волны, просвет под правилом, рейка",
      },
    },
    {
      id: "walls.plaster_crack",
      text: { en: "Crack in plaster", ru: "Трещина в штукатурке" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "cracked wall, hairline, crazing, shrinkage, settlement, above door or window, settling",
        ru: "трещины на стене, усадочные, волосяные, паутинка, над проёмом, усадка, трещина над дверью, над окном",
      },
    },
    {
      id: "walls.hollow_plaster",
      text: { en: "Hollow-sounding plaster", ru: "Штукатурка бухтит или отслаивается" },
      severity: "major",
      synonyms: {
        en: "blown, drummy, boss, debonded, loose, coming away, falling off",
        ru: "отслоение, пустоты при простукивании, отходит, отваливается, вздутие",
      },
    },
    {
      id: "walls.out_of_plumb",
      text: { en: "Wall out of plumb", ru: "Отклонение стены от вертикали" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.plaster_plumb", "uk.wall_plumb"],
      synonyms: {
        en: "leaning, not vertical, not straight, crooked partition",
        ru: "завал стены, завалена, наклон, не по уровню, кривая перегородка, отвес",
      },
    },
    {
      id: "walls.corner_out_of_square",
      text: { en: "Corner out of square", ru: "Угол не выведен под 90°" },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.wall_corners"],
      synonyms: {
        en: "not square, right angle, wonky internal corner, room shape, arch, recess",
        ru: "непрямой угол, кривые углы, развёрнут, завален, градусов, геометрия, лузга, диагонали комнаты",
      },
    },
    {
      id: "walls.dent",
      text: { en: "Dent, chip or hole in the wall", ru: "Вмятина, скол или выбоина на стене" },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "damaged plaster, gouge, knock, scratch, drywall hole",
        ru: "повреждение штукатурки, царапины, дырка, задиры, механические повреждения",
      },
    },
    {
      id: "walls.rough_plaster",
      text: {
        en: "Rough finish or visible patch repair",
        ru: "Раковины, борозды или наплывы шпаклёвки",
      },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "trowel marks, sanding marks, not sanded, filler, spackle, pinholes, pitting, making good, texture, blemishes, imperfections, poor workmanship",
        ru: "шероховатая шпаклёвка, не зашкурена, поры, риски, следы инструмента, наплывы, заплатка, следы ремонта, следы шпателя, набрызг",
      },
    },
    {
      id: "walls.junction_crack",
      text: {
        en: "Shrinkage crack at a corner or junction",
        ru: "Трещина в углу или на примыкании",
      },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      unit: "mm",
      normIds: ["uk.junction_crack"],
      synonyms: {
        en: "wall meets ceiling, settlement, drying out, gap in corner",
        ru: "усадочная, стык стены и потолка, щель в углу",
      },
    },
    {
      id: "walls.corner_bead",
      text: {
        en: "Outside corner chipped or bead showing",
        ru: "Наружный угол сколот или виден уголок",
      },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "corner bead, angle bead, external corner, arris, damaged edge, cracked",
        ru: "усёнок, перфоуголок, малярный уголок торчит, отбит угол",
      },
    },
    {
      id: "walls.plaster_missing",
      text: { en: "Plaster missing or unfinished", ru: "Участок стены не оштукатурен" },
      severity: "major",
      synonyms: {
        en: "not plastered, bare patch, not skimmed, behind radiator, thin skim, drywall missing, alcove",
        ru: "нет штукатурки, не зашпаклёвано, пропуски, за радиатором, отделка не завершена, тонкий слой, отсутствует отделка",
      },
    },
    {
      id: "walls.crumbling_plaster",
      text: { en: "Plaster soft or crumbling", ru: "Штукатурка осыпается" },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "powdery, dusty, friable, weak, not primed",
        ru: "крошится, рыхлая, мелит, непрочная, не загрунтована, грунтовка",
      },
    },
    {
      id: "walls.guide_beads",
      text: {
        en: "Guide beads or mesh showing in plaster",
        ru: "Не удалены маяки или видна сетка",
      },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "screed rails left in, rusty bead, reinforcing mesh",
        ru: "штукатурные маяки, ржавые маячки, армирующая сетка торчит",
      },
    },
    {
      id: "walls.pipe_hole",
      text: {
        en: "Hole around a pipe or cable not filled",
        ru: "Не заделано отверстие или штроба",
      },
      severity: "minor",
      synonyms: {
        en: "gap around pipework, penetration not sealed, chase, make good, oversized cut-out, hole behind toilet or sink",
        ru: "дыра вокруг трубы, проход коммуникаций, технологические отверстия, штраба, заделка",
      },
    },
  ],
};
