import {
  ALL_LEVELS,
  FINISHED_ONLY,
  HABITABLE_ROOMS,
  INDOOR_ROOMS,
  PLASTERED_LEVELS,
  PLUMBED_ROOMS,
  UNFINISHED_LEVELS,
} from "../../scopes.js";

export const SOCKETS = {
  id: "sockets",
  name: { en: "Sockets and switches", ru: "Розетки и выключатели" },
  finishLevels: PLASTERED_LEVELS,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "electrical", ru: "электроточки" },
  defects: [
    {
      id: "electrics.socket_dead",
      text: { en: "Socket not working", ru: "Розетка не работает" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "dead outlet, no power, not wired, not connected, USB, shaver point, fused spur",
        ru: "нет напряжения, питания в розетках, не подключена, обесточена",
      },
    },
    {
      id: "electrics.plate_loose",
      text: { en: "Socket or switch loose", ru: "Розетка или выключатель не закреплены" },
      severity: "major",
      synonyms: {
        en: "faceplate wobbly, hanging, screws missing",
        ru: "шатается, болтается, выпадает из стены, люфт",
      },
    },
    {
      id: "electrics.plate_crooked",
      text: { en: "Socket or switch not level", ru: "Перекос розетки или выключателя" },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "crooked faceplate, misaligned, different heights",
        ru: "стоят криво, перекос рамки, не по уровню, на разной высоте",
      },
    },
    {
      id: "electrics.plate_gap",
      text: { en: "Gap around a socket or switch", ru: "Щель вокруг розетки или выключателя" },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      normIds: ["uk.fitting_gap"],
      synonyms: {
        en: "faceplate not flush, hole, rough plaster, overcut, making good",
        ru: "рамка не прилегает к стене, зазор, видно отверстие",
      },
    },
    {
      id: "electrics.plate_damaged",
      text: {
        en: "Socket or switch cover broken or missing",
        ru: "Сломана или отсутствует рамка розетки, выключателя",
      },
      severity: "major",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "cracked faceplate, damaged, blanking plate, screw caps",
        ru: "трещина, скол, нет крышки, накладки, клавиши",
      },
    },
    {
      id: "electrics.plate_marked",
      text: { en: "Paint or marks on a socket or switch", ru: "Розетка или выключатель испачканы" },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "dirty faceplate, stained, scratched",
        ru: "в краске, грязные, пятна, царапины",
      },
    },
    {
      id: "electrics.socket_draught",
      text: { en: "Draught through a socket or switch", ru: "Дует из розетки или выключателя" },
      severity: "minor",
      roomTypes: HABITABLE_ROOMS,
      synonyms: { en: "cold air, air leak", ru: "сквозняк, холод, продувание" },
    },
    {
      id: "electrics.switch_faulty",
      text: { en: "Switch not working", ru: "Выключатель не работает" },
      severity: "major",
      synonyms: {
        en: "light switch sticks, dimmer faulty, does nothing, pull cord, isolator",
        ru: "клавиша заедает, западает, не включает свет, диммер",
      },
    },
    {
      id: "electrics.switch_miswired",
      text: { en: "Switch wired wrongly", ru: "Выключатель подключён неправильно" },
      severity: "major",
      synonyms: {
        en: "incorrect wiring, two-way, three-way, upside down, reversed, controls wrong light",
        ru: "перепутаны клавиши, проходной, перевёрнут, включает другой свет",
      },
    },
    {
      id: "electrics.point_missing",
      text: { en: "Socket or switch missing", ru: "Нет розетки или выключателя по проекту" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "not fitted, fewer than on plan, cooker point",
        ru: "не установлена, не хватает, количество, вывод под плиту",
      },
    },
    {
      id: "electrics.point_position",
      text: {
        en: "Socket or switch in the wrong place",
        ru: "Неверное расположение розетки или выключателя",
      },
      severity: "minor",
      synonyms: {
        en: "position, location, behind door or radiator, not accessible",
        ru: "расположение не по проекту, смещена, за дверью, нет доступа",
      },
    },
    {
      id: "electrics.point_height",
      text: {
        en: "Socket or switch too high or too low",
        ru: "Неверная высота установки розетки или выключателя",
      },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.socket_height"],
      synonyms: { en: "wrong height, out of reach", ru: "слишком высоко, низко" },
    },
    {
      id: "electrics.earth",
      text: {
        en: "No earth or reversed polarity",
        ru: "Нет заземления или перепутаны фаза и ноль",
      },
      severity: "critical",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "not earthed, open ground, live and neutral swapped, socket miswired, bonding missing",
        ru: "розетка не заземлена, земля, полярность",
      },
    },
    {
      id: "electrics.overheating",
      text: {
        en: "Sparking, scorching or electric shock",
        ru: "Электроточка искрит, греется или бьёт током",
      },
      severity: "critical",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "socket or switch buzzing, hot, burnt, melted, burning smell, arcing",
        ru: "розетка оплавлена, подгорела, запах гари, трещит",
      },
    },
    {
      id: "electrics.near_water",
      text: {
        en: "Socket or light unprotected near water",
        ru: "Розетка или светильник без защиты рядом с водой",
      },
      severity: "critical",
      roomTypes: PLUMBED_ROOMS,
      synonyms: {
        en: "too close to sink, shower or hob, IP rating, bathroom zone, not waterproof",
        ru: "близко к ванне, мойке, нет влагозащиты, не влагозащищённая",
      },
    },
    {
      id: "electrics.back_box",
      text: {
        en: "Back box missing, loose or plastered over",
        ru: "Подрозетник отсутствует, выпадает или замазан",
      },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "pattress, electrical box, proud, buried",
        ru: "монтажная коробка не закреплена, выступает, утоплена, сломан",
      },
    },
  ],
};
