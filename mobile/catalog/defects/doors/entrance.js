import { ALL_LEVELS, HALL_ROOMS } from "../../scopes.js";

export const ENTRANCE = {
  id: "entrance",
  name: { en: "Entrance door", ru: "Входная дверь" },
  finishLevels: ALL_LEVELS,
  roomTypes: HALL_ROOMS,
  synonyms: { en: "front, back, external, composite", ru: "металлическая, стальная" },
  defects: [
    {
      id: "doors.entrance_damaged",
      text: {
        en: "Entrance door scratched or dented",
        ru: "Царапины или вмятины на входной двери",
      },
      severity: "major",
      normIds: ["uk.joinery_undamaged"],
      synonyms: {
        en: "chipped, damaged frame, cracked panel",
        ru: "сколы, повреждено полотно, коробка, панель МДФ, деформация, механические повреждения",
      },
    },
    {
      id: "doors.entrance_finish",
      text: {
        en: "Entrance door dirty, rusty or badly painted",
        ru: "Входная дверь грязная, ржавая или плохо окрашена",
      },
      severity: "minor",
      synonyms: {
        en: "paint peeling, mortar splashes, film left, marks",
        ru: "коррозия, следы раствора, краски, окалины, непрокрас, отслоение покрытия, плёнка",
      },
    },
    {
      id: "doors.entrance_seal",
      text: {
        en: "Door seal damaged or missing",
        ru: "Уплотнитель двери повреждён или отсутствует",
      },
      severity: "major",
      synonyms: {
        en: "weatherstripping, draught excluder, sweep, torn, loose",
        ru: "резинка порвана, отклеился, отходит",
      },
    },
    {
      id: "doors.entrance_draught",
      text: {
        en: "Draught or water at the entrance door",
        ru: "Входная дверь продувается или промерзает",
      },
      severity: "major",
      synonyms: {
        en: "daylight, gap, leaks rain under door, not sealing, cold air",
        ru: "дует, сквозняк, неплотно прилегает, слабый прижим, щель, конденсат",
      },
    },
    {
      id: "doors.entrance_plumb",
      text: {
        en: "Entrance door out of plumb or level",
        ru: "Отклонение входной двери от вертикали",
      },
      severity: "major",
      unit: "mm",
      normIds: ["ru.entrance_door_plumb", "uk.door_installation"],
      synonyms: {
        en: "crooked frame, leaning",
        ru: "завал коробки, перекос, установлена криво, не по уровню",
      },
    },
    {
      id: "doors.entrance_joint",
      text: {
        en: "Entrance door frame not sealed or fixed",
        ru: "Монтажный шов входной двери не заделан",
      },
      severity: "major",
      synonyms: {
        en: "gap around frame, foam, sealant missing, loose, reveal unfinished, fixing caps",
        ru: "не запенена, пустоты в пене, щель у коробки, откосы, не закреплена, анкеры, нет заглушек",
      },
    },
    {
      id: "doors.threshold",
      text: { en: "Door threshold damaged or loose", ru: "Порог двери повреждён или не закреплён" },
      severity: "minor",
      synonyms: {
        en: "sill, step, scratched, dented, gap, too high, missing",
        ru: "вмятина, царапины, прогибается, щель под порогом, высокий",
      },
    },
    {
      id: "doors.closer",
      text: {
        en: "Door closer missing or badly adjusted",
        ru: "Доводчик отсутствует или не отрегулирован",
      },
      severity: "major",
      synonyms: { en: "slams, not self closing, not working", ru: "дверь хлопает, не работает" },
    },
    {
      id: "doors.viewer",
      text: {
        en: "Door viewer, chain or number missing or faulty",
        ru: "Глазок, цепочка или номер повреждены или отсутствуют",
      },
      severity: "minor",
      synonyms: {
        en: "letterbox, peephole, spyhole, letter plate, mail slot, knocker, missing, loose, broken, crooked",
        ru: "нет глазка, мутный, цепочка, номерок",
      },
    },
    {
      id: "doors.fire_door",
      text: {
        en: "Fire door gaps, seals or label defective",
        ru: "Нарушена огнестойкость противопожарной двери",
      },
      severity: "critical",
      unit: "mm",
      synonyms: {
        en: "intumescent strip, smoke seal missing, not fire rated, certification",
        ru: "зазоры, терморасширяющаяся лента, нет шильдика, маркировки",
      },
    },
  ],
};
