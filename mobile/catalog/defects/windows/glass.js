import { ALL_LEVELS, ALL_ROOMS, GLAZED_ROOMS } from "../../scopes.js";

export const GLASS = {
  id: "glass",
  name: { en: "Glass", ru: "Стеклопакет" },
  finishLevels: ALL_LEVELS,
  roomTypes: GLAZED_ROOMS,
  synonyms: { en: "pane, double glazing, sealed unit", ru: "стекло" },
  defects: [
    {
      id: "windows.glass_scratched",
      text: { en: "Scratched glass", ru: "Царапины на стекле" },
      severity: "major",
      roomTypes: ALL_ROOMS,
      unit: "mm",
      normIds: ["ru.glass_blemishes", "uk.glass_scratch"],
      synonyms: { en: "scuffed window pane", ru: "поцарапан стеклопакет, потёртости" },
    },
    {
      id: "windows.glass_cracked",
      text: { en: "Cracked or broken glass", ru: "Стекло треснуло или разбито" },
      severity: "critical",
      roomTypes: ALL_ROOMS,
      normIds: ["uk.joinery_undamaged"],
      synonyms: { en: "smashed window pane", ru: "трещина стеклопакета, лопнул" },
    },
    {
      id: "windows.dirty",
      text: {
        en: "Paint, mortar or dirt on the window",
        ru: "Окно загрязнено краской или раствором",
      },
      severity: "minor",
      roomTypes: ALL_ROOMS,
      synonyms: {
        en: "dirty glass and frame, not cleaned, plaster, render, cement, stickers, glue, splashes",
        ru: "грязные окна, стёкла, профиль, рама, не отмыты, следы штукатурки, пены, скотча, наклейки",
      },
    },
    {
      id: "windows.glass_spatter",
      text: { en: "Weld or grinder burns on the glass", ru: "Окалины на стекле" },
      severity: "major",
      synonyms: {
        en: "spark marks, pitting, spatter",
        ru: "следы искр от сварки, болгарки, прожоги, точки",
      },
    },
    {
      id: "windows.glass_misted",
      text: { en: "Misting between the panes", ru: "Конденсат внутри стеклопакета" },
      severity: "major",
      synonyms: {
        en: "blown unit, failed seal, foggy, cloudy, condensation inside, moisture",
        ru: "разгерметизация, запотевает между стёклами, влага, мутный",
      },
    },
    {
      id: "windows.glass_dirty_inside",
      text: { en: "Dirt inside the sealed unit", ru: "Загрязнение внутри стеклопакета" },
      severity: "major",
      normIds: ["ru.glass_inner_faces"],
      synonyms: {
        en: "marks between panes, fingerprints, debris, smears",
        ru: "мусор, пыль, отпечатки, разводы между стёклами, в камере",
      },
    },
    {
      id: "windows.glass_chipped",
      text: { en: "Glass chipped at an edge or corner", ru: "Скол на кромке или углу стекла" },
      severity: "major",
      normIds: ["ru.glass_edges", "uk.joinery_undamaged"],
      synonyms: { en: "shelling", ru: "щербина, отбит угол стеклопакета" },
    },
    {
      id: "windows.glass_flaws",
      text: {
        en: "Bubbles or distortion in the glass",
        ru: "Пузыри, включения или искажения в стекле",
      },
      severity: "minor",
      normIds: ["ru.glass_blemishes"],
      synonyms: {
        en: "blemish, inclusion, coating flaw, tint",
        ru: "пороки, линза, свиль, дефект напыления, радужные пятна, инородные вкрапления",
      },
    },
    {
      id: "windows.wrong_glazing",
      text: {
        en: "Glazing missing or not as specified",
        ru: "Стеклопакет отсутствует или не по проекту",
      },
      severity: "major",
      synonyms: {
        en: "wrong glass, window not fitted, not frosted, obscure, not toughened, tempered, safety mark, triple, size, clear glass in bathroom, window missing, fitted upside down",
        ru: "нет окна, однокамерный вместо двухкамерного, не соответствует договору, другой размер, не закалённое",
      },
    },
  ],
};
