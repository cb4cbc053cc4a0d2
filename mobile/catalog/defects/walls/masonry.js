import { ALL_LEVELS, ALL_ROOMS, SHELL_ONLY, UNFINISHED_LEVELS } from "../../scopes.js";

export const MASONRY = {
  id: "masonry",
  name: { en: "Concrete and masonry", ru: "Бетон и кладка" },
  finishLevels: SHELL_ONLY,
  roomTypes: ALL_ROOMS,
  synonyms: {
    en: "blockwork, brickwork, block, brick, pillar, pier",
    ru: "монолит, блоки, кирпич, газобетон, пеноблок, пазогребень, ПГП, перегородка, колонна, пилон, газоблок, газосиликат, керамзитоблок",
  },
  defects: [
    {
      id: "walls.structural_crack",
      text: { en: "Wide or through crack in the wall", ru: "Сквозная или широкая трещина в стене" },
      severity: "critical",
      finishLevels: ALL_LEVELS,
      unit: "mm",
      synonyms: {
        en: "structural, diagonal, stepped, subsidence, movement, load-bearing, cracked concrete, foundation",
        ru: "трещина в кладке, в монолите, несущая, наружная стена, диагональная, раскрытие, газоблок, газобетон, осадка дома, фундамент",
      },
    },
    {
      id: "walls.masonry_joints",
      text: { en: "Mortar joints not filled", ru: "Пустые швы в кладке" },
      severity: "major",
      synonyms: {
        en: "gaps, voids, missing mortar, perps, daylight",
        ru: "пустошовка, не заполнены раствором, щели между блоками, пустоты",
      },
    },
    {
      id: "walls.partition_gap",
      text: {
        en: "Gap where a wall meets the slab or another wall",
        ru: "Щель в примыкании стены",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      unit: "mm",
      synonyms: {
        en: "open junction, partition not sealed, head of wall, party wall",
        ru: "зазор между перегородкой и перекрытием, не заделан стык, не запенен, деформационный шов",
      },
    },
    {
      id: "walls.concrete_voids",
      text: { en: "Honeycombing or chips in concrete", ru: "Раковины и сколы в бетоне стены" },
      severity: "major",
      synonyms: {
        en: "voids, spalling, blowholes, poorly compacted",
        ru: "каверны, выбоины, непровибрированный бетон, поры, дефекты бетонирования",
      },
    },
    {
      id: "walls.wall_step",
      text: { en: "Step where two wall sections meet", ru: "Перепад на стыке стен" },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      unit: "mm",
      synonyms: {
        en: "offset, misaligned, not flush, formwork ridge, column",
        ru: "уступ между монолитом и кладкой, ступенька, выступ, след опалубки",
      },
    },
    {
      id: "walls.masonry_flatness",
      text: { en: "Bare wall not flat", ru: "Неровная кладка или монолит" },
      severity: "major",
      unit: "mm",
      normIds: ["de.unfinished_surface_flatness"],
      synonyms: {
        en: "uneven blockwork, bulging, bowed",
        ru: "кривая стена, блоки выступают, отклонение от плоскости",
      },
    },
    {
      id: "walls.rebar",
      text: { en: "Reinforcement exposed in the wall", ru: "Оголена арматура в стене" },
      severity: "major",
      synonyms: {
        en: "rebar, steel sticking out, no cover, rusty",
        ru: "торчит, защитный слой, коррозия, проволока, закладные",
      },
    },
    {
      id: "walls.mortar_lumps",
      text: {
        en: "Mortar or concrete lumps on the wall",
        ru: "Наплывы раствора или бетона на стене",
      },
      severity: "minor",
      synonyms: {
        en: "snots, splashes, fins, foam residue",
        ru: "брызги, потёки, остатки пены, клея",
      },
    },
    {
      id: "walls.broken_blocks",
      text: { en: "Blocks or bricks broken", ru: "Сколы и разрушение блоков" },
      severity: "major",
      synonyms: {
        en: "chipped, cracked, damaged, crumbling, loose brick",
        ru: "битый кирпич, повреждены, крошится, выбоины",
      },
    },
    {
      id: "walls.tie_holes",
      text: { en: "Formwork tie holes left open", ru: "Не заделаны отверстия от опалубки" },
      severity: "major",
      synonyms: { en: "through hole in wall", ru: "сквозное отверстие, дыра, тяжи" },
    },
    {
      id: "walls.masonry_bond",
      text: {
        en: "Poor bond or uneven mortar joints",
        ru: "Нарушена перевязка или толщина швов кладки",
      },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "coursing, thick bed joint, wall ties missing",
        ru: "разные швы, нет армирования, связей, анкеровки",
      },
    },
    {
      id: "walls.lintel",
      text: {
        en: "Lintel missing or poorly supported",
        ru: "Перемычка отсутствует или мало опирание",
      },
      severity: "critical",
      synonyms: { en: "bearing, beam over opening, sagging", ru: "над проёмом, прогиб, уголок" },
    },
  ],
};
