import { FINISHED_ONLY, PLUMBED_ROOMS, TILED_ROOMS, WET_ROOMS } from "../../scopes.js";

export const TILE = {
  id: "tile",
  name: { en: "Tile", ru: "Плитка" },
  finishLevels: FINISHED_ONLY,
  roomTypes: WET_ROOMS,
  synonyms: {
    en: "tiling, porcelain, ceramic, stone, bathroom, marble",
    ru: "напольная, керамогранит, кафель, санузел, мрамор",
  },
  defects: [
    {
      id: "floor.tile_damaged",
      text: { en: "Floor tile cracked or chipped", ru: "Скол или трещина на напольной плитке" },
      severity: "major",
      roomTypes: TILED_ROOMS,
      synonyms: { en: "broken, scratched", ru: "разбита, царапины, повреждена" },
    },
    {
      id: "floor.tile_hollow",
      text: { en: "Floor tile hollow or loose", ru: "Пустоты под напольной плиткой" },
      severity: "major",
      roomTypes: TILED_ROOMS,
      normIds: ["ru.floor_tile_bond"],
      synonyms: {
        en: "drummy, rocking, lifting, debonded",
        ru: "бухтит, отслоение, шатается, отходит, простукивание",
      },
    },
    {
      id: "floor.tile_lippage",
      text: { en: "Step between floor tiles", ru: "Уступ между напольными плитками" },
      severity: "major",
      roomTypes: TILED_ROOMS,
      unit: "mm",
      normIds: ["ru.floor_tile_step", "uk.floor_tile_step"],
      synonyms: {
        en: "lippage, uneven, raised edge, proud, trip, lipping",
        ru: "перепад, ступенька, выступает",
      },
    },
    {
      id: "floor.grout",
      text: {
        en: "Floor grout missing, cracked or stained",
        ru: "Затирка на полу выкрошилась или в пятнах",
      },
      severity: "minor",
      roomTypes: TILED_ROOMS,
      synonyms: {
        en: "gaps, crumbling, not grouted, discoloured, dirty",
        ru: "швы не затёрты, не заполнены, нет затирки, трещины, грязные, цвет",
      },
    },
    {
      id: "floor.tile_joints",
      text: { en: "Floor tile joints uneven", ru: "Разная ширина или смещение швов на полу" },
      severity: "minor",
      roomTypes: TILED_ROOMS,
      unit: "mm",
      synonyms: {
        en: "grout lines crooked, misaligned, spacing, width varies",
        ru: "неровные швы плитки, гуляют, не совпадают",
      },
    },
    {
      id: "floor.tile_flatness",
      text: { en: "Tiled floor not flat", ru: "Неровный плиточный пол" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.floor_tile_flatness", "uk.floor_tile_flatness", "de.floor_flatness"],
      synonyms: {
        en: "uneven tiles, dip, hump",
        ru: "плитка уложена неровно, отклонение от плоскости, яма",
      },
    },
    {
      id: "floor.tile_layout",
      text: {
        en: "Floor tiles mismatched or badly cut",
        ru: "Разнотон или плохая подрезка плитки на полу",
      },
      severity: "minor",
      synonyms: {
        en: "different shade, colour, pattern, gap at edge",
        ru: "разный цвет, оттенок, рисунок, щель у стены",
      },
    },
    {
      id: "floor.perimeter_seal",
      text: { en: "Floor edge not sealed", ru: "Не загерметизирован стык пола и стены" },
      severity: "minor",
      roomTypes: PLUMBED_ROOMS,
      synonyms: {
        en: "silicone missing, perimeter sealant, gap at wall",
        ru: "нет герметика, щель, примыкание",
      },
    },
    {
      id: "floor.tile_joint_narrow",
      text: { en: "Floor tile joints too narrow", ru: "Слишком узкие швы напольной плитки" },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.floor_tile_joint_minimum"],
      synonyms: { en: "butted, tight", ru: "уложена без шва, встык" },
    },
  ],
};
