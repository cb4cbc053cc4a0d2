import { ALL_LEVELS, GLAZED_ROOMS, HABITABLE_ROOMS, PLASTERED_LEVELS } from "../../scopes.js";

export const SILLS = {
  id: "sills",
  name: { en: "Sills and reveals", ru: "Подоконник, откосы и отлив" },
  finishLevels: PLASTERED_LEVELS,
  roomTypes: HABITABLE_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "windows.sill_damaged",
      text: {
        en: "Window sill scratched, chipped or stained",
        ru: "Подоконник поцарапан, сколот или в пятнах",
      },
      severity: "minor",
      synonyms: {
        en: "window board damaged, dented, cracked, swollen, rough paint, dirty",
        ru: "царапины, вмятина, трещина, грязный, вздутие плёнки",
      },
    },
    {
      id: "windows.sill_level",
      text: { en: "Window sill not level", ru: "Подоконник установлен не по уровню" },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "window board sloping, crooked, bowed",
        ru: "уклон, кривой, отклонение от горизонтали",
      },
    },
    {
      id: "windows.sill_loose",
      text: { en: "Window sill loose or missing", ru: "Подоконник не закреплён или отсутствует" },
      severity: "major",
      synonyms: {
        en: "window board flexes, moves, end cap",
        ru: "прогибается, шатается, нет торцевой заглушки",
      },
    },
    {
      id: "windows.sill_gap",
      text: { en: "Gap around the window sill", ru: "Щель у подоконника" },
      severity: "minor",
      synonyms: {
        en: "under window board, not sealed, crack, draught",
        ru: "зазор под подоконником, примыкание к раме, дует, не запенен",
      },
    },
    {
      id: "windows.reveal_damaged",
      text: {
        en: "Window reveal damaged or unfinished",
        ru: "Откос окна повреждён или не отделан",
      },
      severity: "minor",
      synonyms: {
        en: "dented, cracked, rough plaster, paint, loose lining",
        ru: "вмятина, трещина, царапины, скол на откосе, нет откосов, отходит, бухтит, непрокрас",
      },
    },
    {
      id: "windows.reveal_crooked",
      text: { en: "Window reveal out of square or plumb", ru: "Неровные откосы окна" },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "uneven, crooked, head not level",
        ru: "кривые, завал, разный угол рассвета, отклонение от вертикали",
      },
    },
    {
      id: "windows.outer_sill_loose",
      text: { en: "Outside sill loose or missing", ru: "Отлив не закреплён или отсутствует" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      roomTypes: GLAZED_ROOMS,
      synonyms: {
        en: "external flashing, drip cap, rattles, not sealed",
        ru: "наружный водоотлив болтается, гремит, щель, не загерметизирован",
      },
    },
    {
      id: "windows.outer_sill_damaged",
      text: {
        en: "Outside sill damaged or sloping inwards",
        ru: "Отлив помят, загрязнён или без уклона",
      },
      severity: "minor",
      finishLevels: ALL_LEVELS,
      roomTypes: GLAZED_ROOMS,
      synonyms: {
        en: "external stone sill chipped, cracked, dented, back fall",
        ru: "наружный водоотлив погнут, царапины, в растворе, контруклон, короткий",
      },
    },
  ],
};
