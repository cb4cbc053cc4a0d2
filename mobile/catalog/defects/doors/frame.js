import { FINISHED_ONLY, INDOOR_ROOMS, UNFINISHED_LEVELS } from "../../scopes.js";

export const FRAME = {
  id: "frame",
  name: { en: "Frame and architraves", ru: "Коробка и наличники" },
  finishLevels: FINISHED_ONLY,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "woodwork, joinery", ru: "" },
  defects: [
    {
      id: "doors.architrave_joints",
      text: {
        en: "Gaps or steps at architrave joints",
        ru: "Щели или уступы в стыках наличников и доборов",
      },
      severity: "minor",
      normIds: ["uk.architrave_fit"],
      synonyms: {
        en: "open mitre, cracked corner, misaligned, crooked, uneven",
        ru: "зазор, ступенька, запил, криво, перепад",
      },
    },
    {
      id: "doors.architrave_loose",
      text: { en: "Architrave loose or missing", ru: "Наличник или добор отходит или отсутствует" },
      severity: "minor",
      normIds: ["uk.architrave_fit"],
      synonyms: {
        en: "moulding coming away, not fitted, short",
        ru: "не закреплён, нет наличников, обналичка, короткий",
      },
    },
    {
      id: "doors.frame_gap",
      text: {
        en: "Gap between door frame and wall or floor",
        ru: "Щель между коробкой и стеной или полом",
      },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "architrave not caulked, crack around frame, not sealed, cut short",
        ru: "зазор у наличника, плитки, не прилегает, примыкание",
      },
    },
    {
      id: "doors.frame_damaged",
      text: {
        en: "Door frame or architrave damaged",
        ru: "Коробка, наличник или добор повреждены",
      },
      severity: "minor",
      normIds: ["ru.door_faces", "uk.joinery_undamaged"],
      synonyms: {
        en: "chipped, scratched, dented, split, swollen",
        ru: "сколы, царапины, вмятины, трещина, разбух, отслоение плёнки",
      },
    },
    {
      id: "doors.frame_paint",
      text: {
        en: "Nail holes or poor paint on the door frame",
        ru: "Следы крепежа или плохая окраска коробки",
      },
      severity: "minor",
      synonyms: {
        en: "architrave not filled, pin holes, not painted, runs, knots bleeding, rough gloss, touch up, marks, bare wood",
        ru: "видны гвозди, саморезы на наличниках, нет заглушек, непрокрас, грязные",
      },
    },
    {
      id: "doors.frame_plumb",
      text: {
        en: "Door frame out of plumb or square",
        ru: "Отклонение дверной коробки от вертикали",
      },
      severity: "major",
      unit: "mm",
      normIds: ["uk.door_installation"],
      synonyms: {
        en: "crooked, leaning, head not level",
        ru: "дверь стоит криво, завал, перекос, не по уровню",
      },
    },
    {
      id: "doors.frame_loose",
      text: { en: "Door frame loose", ru: "Дверная коробка шатается" },
      severity: "major",
      normIds: ["uk.door_installation"],
      synonyms: { en: "moves, not fixed", ru: "не закреплена" },
    },
    {
      id: "doors.frame_joints",
      text: {
        en: "Open joint in the door or its frame",
        ru: "Зазор в соединениях полотна или коробки",
      },
      severity: "minor",
      unit: "mm",
      normIds: ["ru.door_joints"],
      synonyms: {
        en: "gap between stile and rail, panel shrinkage",
        ru: "щель, разошлись детали, царги",
      },
    },
    {
      id: "doors.opening",
      text: {
        en: "Doorway crooked or the wrong size",
        ru: "Нарушены размеры или геометрия дверного проёма",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      unit: "mm",
      synonyms: {
        en: "opening too narrow, width, height, out of square",
        ru: "кривой проём, ширина, высота, узкий, отклонение",
      },
    },
  ],
};
