import { FINISHED_ONLY, KITCHEN_ROOMS } from "../../scopes.js";

export const KITCHEN = {
  id: "kitchen",
  name: { en: "Kitchen units", ru: "Кухонная мебель" },
  finishLevels: FINISHED_ONLY,
  roomTypes: KITCHEN_ROOMS,
  synonyms: { en: "cabinet, cupboard", ru: "кухня, гарнитур, шкафчик" },
  defects: [
    {
      id: "other.cabinet_alignment",
      text: {
        en: "Cabinet doors misaligned or not closing",
        ru: "Фасады перекошены или не закрываются",
      },
      severity: "minor",
      normIds: ["uk.fitted_furniture"],
      synonyms: {
        en: "cupboard door needs adjusting, uneven gaps, rubs, catches, won't open, warped",
        ru: "дверцы не отрегулированы, разные зазоры, задевают, провисли",
      },
    },
    {
      id: "other.cabinet_damaged",
      text: {
        en: "Cabinet scratched, chipped or swollen",
        ru: "Царапины, сколы или вздутие на мебели",
      },
      severity: "minor",
      normIds: ["uk.fitted_furniture"],
      synonyms: {
        en: "cupboard door damaged, dented, end panel, carcass, edging peeling, paint marks, stain",
        ru: "повреждён фасад, корпус, кромка отклеилась, разбух, пятна",
      },
    },
    {
      id: "other.drawer",
      text: { en: "Drawer sticks or will not close", ru: "Ящик заедает или не закрывается" },
      severity: "minor",
      normIds: ["uk.fitted_furniture"],
      synonyms: {
        en: "runner, slide, front loose, misaligned, catches, won't open, broken",
        ru: "выдвижной, направляющие, не выдвигается, перекошен",
      },
    },
    {
      id: "other.cabinet_hardware",
      text: {
        en: "Cabinet handle or hinge loose or missing",
        ru: "Мебельные ручки, петли не закреплены или отсутствуют",
      },
      severity: "minor",
      synonyms: {
        en: "knob crooked, soft close not working, bumpers, screw caps",
        ru: "фурнитура, доводчик не работает, заглушки",
      },
    },
    {
      id: "other.cabinet_loose",
      text: { en: "Cabinet not secure or not level", ru: "Шкаф не закреплён или висит криво" },
      severity: "major",
      synonyms: {
        en: "wall unit loose, crooked, island moves, gap to wall",
        ru: "навесной, тумба шатается, не по уровню",
      },
    },
    {
      id: "other.cabinet_parts",
      text: {
        en: "Cabinet door, shelf or panel missing",
        ru: "Не хватает дверцы, полки или панели",
      },
      severity: "minor",
      synonyms: {
        en: "kitchen unfinished, filler, pelmet, cornice, shelf pins, unit not fitted",
        ru: "кухня не собрана, не установлена, нет фасада, доборной планки",
      },
    },
    {
      id: "other.cabinet_shade",
      text: {
        en: "Cabinet fronts differ in colour or style",
        ru: "Фасады отличаются по цвету или модели",
      },
      severity: "minor",
      synonyms: { en: "mismatched doors, wrong kitchen, shade", ru: "разнотон, другой оттенок" },
    },
    {
      id: "other.plinth",
      text: {
        en: "Kitchen plinth loose, damaged or missing",
        ru: "Цоколь кухни отходит или отсутствует",
      },
      severity: "minor",
      synonyms: { en: "kickboard, toe kick, gap", ru: "не закреплён, щель, повреждён" },
    },
    {
      id: "other.cabinet_cutouts",
      text: { en: "Rough holes inside a cabinet", ru: "Неаккуратные вырезы в корпусе шкафа" },
      severity: "minor",
      synonyms: {
        en: "back panel cut-out around pipes, under sink",
        ru: "отверстия под трубы, задняя стенка",
      },
    },
    {
      id: "other.worktop_damaged",
      text: {
        en: "Worktop scratched, chipped or stained",
        ru: "Столешница поцарапана, сколота или в пятнах",
      },
      severity: "major",
      normIds: ["uk.fitted_furniture"],
      synonyms: {
        en: "cracked, damaged, swollen, edging, quartz, granite",
        ru: "царапины, трещина, разбухла, кромка",
      },
    },
    {
      id: "other.worktop_joint",
      text: {
        en: "Worktop joint open or edge not sealed",
        ru: "Стык столешницы разошёлся или не загерметизирован",
      },
      severity: "minor",
      synonyms: {
        en: "seam, gap to wall, sealant missing, not flush, step",
        ru: "щель у стены, нет герметика, перепад, шов",
      },
    },
    {
      id: "other.worktop_level",
      text: { en: "Worktop loose or not level", ru: "Столешница не закреплена или не по уровню" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "sloping, bowed, uneven overhang, missing",
        ru: "шатается, уклон, прогиб, криво",
      },
    },
    {
      id: "other.splashback",
      text: {
        en: "Splashback or upstand damaged or missing",
        ru: "Кухонный фартук повреждён или отсутствует",
      },
      severity: "minor",
      synonyms: {
        en: "loose, scratched, cracked, gap, not sealed",
        ru: "бортик, стеновая панель, плинтус столешницы отходит",
      },
    },
  ],
};
