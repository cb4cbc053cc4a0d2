import { DECORATED_ROOMS, FINISHED_ONLY } from "../../scopes.js";

export const WALLPAPER = {
  id: "wallpaper",
  name: { en: "Wallpaper", ru: "Обои" },
  finishLevels: FINISHED_ONLY,
  roomTypes: DECORATED_ROOMS,
  synonyms: {
    en: "paper, wallcovering",
    ru: "обойное полотно, оклейка, поклейка, флизелин, стеклохолст",
  },
  defects: [
    {
      id: "walls.wallpaper_peeling",
      text: { en: "Wallpaper peeling", ru: "Обои отклеиваются" },
      severity: "minor",
      normIds: ["ru.wallpaper_finish"],
      synonyms: {
        en: "lifting edge, loose, coming away",
        ru: "отслоение, отходят, непроклей, не приклеены",
      },
    },
    {
      id: "walls.wallpaper_bubbles",
      text: { en: "Bubbles or creases in wallpaper", ru: "Пузыри или складки на обоях" },
      severity: "minor",
      normIds: ["ru.wallpaper_finish"],
      synonyms: { en: "wrinkles, blisters, air pockets", ru: "вздутия, морщины, замятины" },
    },
    {
      id: "walls.wallpaper_seams",
      text: { en: "Wallpaper seams open or overlapping", ru: "Видны стыки обоев" },
      severity: "minor",
      synonyms: {
        en: "visible joins, gap between strips",
        ru: "швы разошлись, нахлёст, зазор между полотнами",
      },
    },
    {
      id: "walls.wallpaper_stains",
      text: { en: "Stains or paste on wallpaper", ru: "Пятна или клей на обоях" },
      severity: "minor",
      normIds: ["ru.wallpaper_finish"],
      synonyms: {
        en: "glue marks, dirty, paint",
        ru: "грязные, загрязнения, разводы, следы краски",
      },
    },
    {
      id: "walls.wallpaper_torn",
      text: { en: "Wallpaper torn or badly trimmed", ru: "Обои порваны или неровно подрезаны" },
      severity: "minor",
      synonyms: {
        en: "ripped, scratched, damaged, cut short, patched",
        ru: "задиры, царапины, повреждены, подрезка, доклейки, заплатки, вставки",
      },
    },
    {
      id: "walls.wallpaper_mismatch",
      text: {
        en: "Wallpaper pattern or shade does not match",
        ru: "Не совпадает рисунок или тон обоев",
      },
      severity: "minor",
      synonyms: {
        en: "misaligned, different colour, batch",
        ru: "разнотон, смещение узора, разный цвет, оттенок",
      },
    },
    {
      id: "walls.wallpaper_lumps",
      text: { en: "Lumps under wallpaper", ru: "Неровности и сор под обоями" },
      severity: "minor",
      synonyms: { en: "grit, debris, bumps", ru: "бугорки, мусор, песок, просвечивает основание" },
    },
    {
      id: "walls.wallpaper_missing",
      text: { en: "Part of the wall not papered", ru: "Участок стены не оклеен обоями" },
      severity: "minor",
      synonyms: {
        en: "wallpaper missing, unfinished",
        ru: "нет обоев, не поклеены, за радиатором",
      },
    },
    {
      id: "walls.wallpaper_corner_overlap",
      text: { en: "Wallpaper overlaps on an outside corner", ru: "Нахлёст обоев на внешнем углу" },
      severity: "minor",
      normIds: ["ru.wallpaper_corners"],
      synonyms: { en: "external corner join", ru: "стык на наружном углу" },
    },
  ],
};
