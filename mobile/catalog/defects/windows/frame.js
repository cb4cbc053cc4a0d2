import { ALL_LEVELS, ALL_ROOMS, GLAZED_ROOMS, UNFINISHED_LEVELS } from "../../scopes.js";

export const FRAME = {
  id: "frame",
  name: { en: "Frame", ru: "Рама" },
  finishLevels: ALL_LEVELS,
  roomTypes: GLAZED_ROOMS,
  synonyms: {
    en: "profile, uPVC, PVC, aluminium",
    ru: "профиль, оконный блок, импост, пластиковый, алюминиевый",
  },
  defects: [
    {
      id: "windows.frame_scratched",
      text: {
        en: "Window frame scratched, chipped or dented",
        ru: "Царапины, сколы или вмятины на профиле",
      },
      severity: "minor",
      roomTypes: ALL_ROOMS,
      normIds: ["uk.joinery_undamaged"],
      synonyms: {
        en: "damaged sash, scuffs",
        ru: "повреждена рама, створка, задиры, потёртости, прожог, заусенцы, механические повреждения",
      },
    },
    {
      id: "windows.frame_coating",
      text: { en: "Frame coating patchy or peeling", ru: "Дефект окраски или ламинации профиля" },
      severity: "minor",
      synonyms: {
        en: "paint, wood stain, foil, colour mismatch, discoloured, not painted, varnish",
        ru: "плёнка на створке ободрана, отслоение покрытия, разнотон, пожелтел, краска",
      },
    },
    {
      id: "windows.frame_cracked",
      text: {
        en: "Window frame cracked or drilled through",
        ru: "Трещина или лишнее отверстие в профиле",
      },
      severity: "major",
      normIds: ["uk.joinery_undamaged"],
      synonyms: {
        en: "split weld, hole, broken, rotten",
        ru: "лопнул сварной шов рамы, створки, просверлен, дыра, непровар",
      },
    },
    {
      id: "windows.frame_joints",
      text: { en: "Gap or step at a frame joint", ru: "Зазор или уступ в стыке профилей" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "open mitre, corner, mullion",
        ru: "щели в соединениях рамы, импоста, перепад лицевых поверхностей",
      },
    },
    {
      id: "windows.out_of_plumb",
      text: {
        en: "Window out of plumb or level",
        ru: "Отклонение окна от вертикали или горизонтали",
      },
      severity: "major",
      unit: "mm",
      normIds: ["ru.window_plumb"],
      synonyms: {
        en: "crooked, not level, not square, leaning frame",
        ru: "стоит криво, завал рамы, не по уровню, перекос",
      },
    },
    {
      id: "windows.frame_bowed",
      text: { en: "Window frame or sash bowed", ru: "Рама или створка изогнута" },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "warped, twisted",
        ru: "деформация профиля, прогиб, саблевидность, выгнута, прямолинейность, изгиб, разность диагоналей",
      },
    },
    {
      id: "windows.glazing_bead",
      text: {
        en: "Glazing bead missing, loose or damaged",
        ru: "Штапик отсутствует, отходит или повреждён",
      },
      severity: "minor",
      synonyms: {
        en: "beading gap, short, scratched",
        ru: "зазор в стыке штапиков, царапины, короткий, не защёлкнут",
      },
    },
    {
      id: "windows.film",
      text: { en: "Protective film left on the window", ru: "Не снята защитная плёнка с окна" },
      severity: "minor",
      synonyms: { en: "tape not removed", ru: "не удалена, прикипела, остатки" },
    },
    {
      id: "windows.frame_loose",
      text: { en: "Window frame not securely fixed", ru: "Оконный блок не закреплён" },
      severity: "critical",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "loose, moves, fixings missing, rattles, packers",
        ru: "рама шатается, не хватает анкеров, крепежа, пластин, нет подставочного профиля, опорных колодок",
      },
    },
    {
      id: "windows.trim",
      text: { en: "Window trim loose, missing or untidy", ru: "Нащельник отсутствует или отходит" },
      severity: "minor",
      synonyms: {
        en: "cover strip, architrave, gap, damaged",
        ru: "наличник окна, уголок, декоративная планка",
      },
    },
    {
      id: "windows.guarding",
      text: {
        en: "Opening window too low and not guarded",
        ru: "Низкое открывающееся окно без ограждения",
      },
      severity: "critical",
      unit: "mm",
      normIds: ["uk.window_guarding"],
      synonyms: {
        en: "guarding height, fall risk, barrier",
        ru: "высота защитного ограждения, панорамное, риск выпадения",
      },
    },
  ],
};
