import { FINISHED_ONLY, PLUMBED_ROOMS, WET_ROOMS } from "../../scopes.js";

export const TILE = {
  id: "tile",
  name: { en: "Tile", ru: "Плитка" },
  finishLevels: FINISHED_ONLY,
  roomTypes: WET_ROOMS,
  synonyms: {
    en: "tiling, splashback, bathroom, shower, kitchen",
    ru: "настенная, кафель, керамогранит, облицовка, фартук, санузел",
  },
  defects: [
    {
      id: "walls.tile_damaged",
      text: { en: "Wall tile cracked or chipped", ru: "Скол или трещина на настенной плитке" },
      severity: "major",
      roomTypes: PLUMBED_ROOMS,
      synonyms: {
        en: "broken, scratched glaze, drilled",
        ru: "разбита, царапины, повреждена глазурь",
      },
    },
    {
      id: "walls.tile_hollow",
      text: { en: "Wall tile loose or hollow", ru: "Пустоты под настенной плиткой" },
      severity: "major",
      roomTypes: PLUMBED_ROOMS,
      synonyms: {
        en: "drummy, debonded, falling off",
        ru: "бухтит, отслоение, отходит, отваливается, простукивание",
      },
    },
    {
      id: "walls.grout_missing",
      text: { en: "Wall grout missing or cracked", ru: "Затирка на стене выпала или отсутствует" },
      severity: "minor",
      roomTypes: PLUMBED_ROOMS,
      normIds: ["ru.wall_grout"],
      synonyms: {
        en: "gaps, holes, crumbling, not grouted, regrout, gaps between tiles",
        ru: "швы не затёрты, не заполнены, пропуски, трещины, выкрашивается",
      },
    },
    {
      id: "walls.tile_lippage",
      text: { en: "Step between wall tiles", ru: "Уступ между настенными плитками" },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "lippage, proud, not flush, sticking out, uneven, lipping",
        ru: "перепад, ступенька, выступает, неровно",
      },
    },
    {
      id: "walls.tile_joint_width",
      text: { en: "Wall tile joints vary in width", ru: "Разная ширина швов настенной плитки" },
      severity: "minor",
      unit: "mm",
      normIds: ["ru.wall_tile_joint_width"],
      synonyms: {
        en: "uneven grout lines, spacing, wide",
        ru: "неравномерные швы, гуляют, широкие",
      },
    },
    {
      id: "walls.tile_alignment",
      text: { en: "Wall tile joints out of line", ru: "Швы настенной плитки не совпадают" },
      severity: "minor",
      normIds: ["ru.wall_tile_joints", "uk.wall_tile_joints"],
      synonyms: {
        en: "crooked, misaligned, not straight, not level",
        ru: "смещение швов, кривая раскладка, неровные ряды",
      },
    },
    {
      id: "walls.grout_smears",
      text: { en: "Grout smeared or discoloured", ru: "Плитка испачкана затиркой или клеем" },
      severity: "minor",
      roomTypes: PLUMBED_ROOMS,
      synonyms: {
        en: "dirty tiles, haze, adhesive residue, messy, stained, paint, spacers left in joints",
        ru: "грязная, разводы, пятна, разный цвет затирки, неаккуратно, видны крестики",
      },
    },
    {
      id: "walls.tile_cuts",
      text: { en: "Tiles badly cut around fittings", ru: "Неаккуратная подрезка плитки" },
      severity: "minor",
      synonyms: {
        en: "rough cut, jagged edge, gap around pipe, sliver, oversized hole",
        ru: "рез, запил, отверстие больше накладки, щель у трубы",
      },
    },
    {
      id: "walls.tile_trim",
      text: {
        en: "Tile edge trim missing or untidy",
        ru: "Уголок плитки отсутствует или стоит криво",
      },
      severity: "minor",
      synonyms: {
        en: "edging strip, bead, sharp corner, mitre, loose",
        ru: "раскладка, профиль, открытый торец, острый край, отходит",
      },
    },
    {
      id: "walls.tile_missing",
      text: { en: "Wall tiling unfinished", ru: "Облицовка стены не закончена" },
      severity: "major",
      synonyms: { en: "tile missing, not tiled, incomplete", ru: "нет плитки, не уложена" },
    },
    {
      id: "walls.tile_flatness",
      text: { en: "Tiled wall not flat", ru: "Неровная плоскость облицовки" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.wall_tile_flatness", "de.finished_surface_flatness"],
      synonyms: { en: "uneven, bowed, bulging", ru: "кривая плитка, волна, просвет под правилом" },
    },
    {
      id: "walls.tile_plumb",
      text: { en: "Tiled wall out of plumb", ru: "Отклонение облицовки от вертикали" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.wall_tile_plumb"],
      synonyms: { en: "leaning, not vertical", ru: "завал плитки, не по уровню" },
    },
    {
      id: "walls.tile_shade",
      text: { en: "Wall tiles differ in shade or pattern", ru: "Разнотон настенной плитки" },
      severity: "minor",
      synonyms: {
        en: "mismatched colour, wrong tile, batch, upside down",
        ru: "разный цвет, оттенок, рисунок не совпадает",
      },
    },
    {
      id: "walls.tile_joint_narrow",
      text: { en: "Wall tile joints too narrow", ru: "Слишком узкие швы настенной плитки" },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.wall_tile_joint_minimum"],
      synonyms: { en: "butted, tight", ru: "уложена без шва, встык" },
    },
  ],
};
