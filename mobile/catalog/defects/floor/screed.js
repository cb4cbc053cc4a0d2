import { ALL_LEVELS, ALL_ROOMS, SHELL_ONLY, UNFINISHED_LEVELS, WET_ROOMS } from "../../scopes.js";

export const SCREED = {
  id: "screed",
  name: { en: "Screed and slab", ru: "Стяжка и плита" },
  finishLevels: UNFINISHED_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "concrete, subfloor", ru: "наливной пол, бетон, основание" },
  defects: [
    {
      id: "floor.screed_uneven",
      text: { en: "Uneven screed", ru: "Неровная стяжка" },
      severity: "major",
      unit: "mm",
      normIds: ["ru.screed_flatness", "uk.floor_flatness", "de.floor_flatness"],
      synonyms: {
        en: "not flat, dips, humps",
        ru: "перепады, ямы, бугры, волны, отклонение от плоскости, просвет под рейкой",
      },
    },
    {
      id: "floor.screed_crack",
      text: { en: "Crack in the screed", ru: "Трещина в стяжке" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "cracked concrete floor, shrinkage",
        ru: "усадочные трещины на полу, растрескивание",
      },
    },
    {
      id: "floor.screed_hollow",
      text: { en: "Screed hollow or lifting", ru: "Стяжка бухтит или отслаивается" },
      severity: "major",
      synonyms: {
        en: "debonded, drummy, curling, rocking",
        ru: "пустоты, отслоение, простукивание, вздулась, играет",
      },
    },
    {
      id: "floor.screed_crumbling",
      text: { en: "Screed crumbling or dusting", ru: "Стяжка крошится или пылит" },
      severity: "major",
      synonyms: {
        en: "weak, soft, friable, breaking up",
        ru: "рыхлая, непрочная, осыпается, разрушение, керамзит",
      },
    },
    {
      id: "floor.screed_pits",
      text: { en: "Pits or footprints in the screed", ru: "Раковины, выбоины или следы на стяжке" },
      severity: "minor",
      synonyms: {
        en: "holes, rough, gouges, chips, trowel marks",
        ru: "ямки, сколы, отпечатки обуви, борозды, каверны",
      },
    },
    {
      id: "floor.mortar_lumps",
      text: { en: "Mortar lumps on the floor", ru: "Наплывы раствора на полу" },
      severity: "minor",
      synonyms: {
        en: "droppings, hardened concrete, plaster splashes",
        ru: "застывший бетон, остатки штукатурки, наросты на плите",
      },
    },
    {
      id: "floor.edge_strip",
      text: {
        en: "Screed edge strip missing or untrimmed",
        ru: "Демпферная лента отсутствует или не срезана",
      },
      severity: "minor",
      synonyms: {
        en: "perimeter insulation, isolation, expansion joint",
        ru: "кромочная лента, демпфер, деформационный шов, зазор у стены",
      },
    },
    {
      id: "floor.waterproofing",
      text: {
        en: "Floor waterproofing missing or broken",
        ru: "Гидроизоляция пола отсутствует или нарушена",
      },
      severity: "critical",
      finishLevels: ALL_LEVELS,
      roomTypes: WET_ROOMS,
      normIds: ["ru.floor_waterproofing"],
      synonyms: {
        en: "tanking, membrane torn, wet room, bathroom",
        ru: "санузел, обмазочная, пропуски, не заведена на стены, повреждена, отслаивается",
      },
    },
    {
      id: "floor.screed_missing",
      text: { en: "Screed missing or too thin", ru: "Стяжка не залита или слишком тонкая" },
      severity: "major",
      synonyms: {
        en: "unfinished, pipes or mesh showing, thickness",
        ru: "нет стяжки, толщина, видны трубы, торчит сетка, гофра",
      },
    },
    {
      id: "floor.slab_damaged",
      text: {
        en: "Floor slab cracked or rebar exposed",
        ru: "Трещина или открытая арматура в плите пола",
      },
      severity: "critical",
      finishLevels: SHELL_ONLY,
      synonyms: {
        en: "reinforcement, structural, hole, spalling, lifting eyes",
        ru: "перекрытие, торчит, оголена, скол, сквозное отверстие, монтажные петли не срезаны",
      },
    },
  ],
};
