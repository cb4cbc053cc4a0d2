import { ALL_LEVELS, FINISHED_ONLY, INDOOR_ROOMS } from "../../scopes.js";

export const HARDWARE = {
  id: "hardware",
  name: { en: "Handles, locks and hinges", ru: "Ручки, замки и петли" },
  finishLevels: FINISHED_ONLY,
  roomTypes: INDOOR_ROOMS,
  synonyms: { en: "ironmongery, hardware", ru: "фурнитура" },
  defects: [
    {
      id: "doors.handle_loose",
      text: { en: "Door handle loose or stiff", ru: "Дверная ручка шатается или заедает" },
      severity: "minor",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "wobbly, droops, doesn't spring back, crooked, not working, broken",
        ru: "люфт, болтается, не возвращается, провисла, сломана, не работает",
      },
    },
    {
      id: "doors.handle_missing",
      text: { en: "Door handle or lock part missing", ru: "Нет дверной ручки или деталей замка" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "no handle, latch, escutcheon, strike plate, cylinder, thumb turn not fitted",
        ru: "отсутствует накладка, ответная планка, личинка, завёртка, броненакладка",
      },
    },
    {
      id: "doors.lock",
      text: { en: "Lock stiff or will not lock", ru: "Замок заедает или не запирается" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      normIds: ["uk.door_installation"],
      synonyms: {
        en: "key won't turn, lock not working, broken, bathroom privacy thumb turn, bolt, won't unlock, keyhole, fitted upside down",
        ru: "замок не работает, не закрывается, ключ не поворачивается, задвижка, ночная, завёртка, ригель, личинка, щеколда, регулировка",
      },
    },
    {
      id: "doors.hinge_loose",
      text: {
        en: "Hinge loose or screws missing",
        ru: "Петли не закреплены или не хватает саморезов",
      },
      severity: "major",
      normIds: ["uk.door_installation"],
      synonyms: {
        en: "missing hinge, pin, badly recessed, broken",
        ru: "шатается петля, нет крепежа, сломана",
      },
    },
    {
      id: "doors.hinge_squeaks",
      text: { en: "Door hinges squeak", ru: "Дверные петли скрипят" },
      severity: "minor",
      finishLevels: ALL_LEVELS,
      synonyms: { en: "creaking, noisy", ru: "скрип двери, не смазаны" },
    },
    {
      id: "doors.hardware_marked",
      text: {
        en: "Handle or hinges scratched or painted over",
        ru: "Фурнитура двери поцарапана или в краске",
      },
      severity: "minor",
      synonyms: {
        en: "paint on hinges, tarnished, rusty, damaged, mismatched",
        ru: "царапины на ручке, петлях, замке, ржавчина, потёртости",
      },
    },
    {
      id: "doors.rough_mortise",
      text: { en: "Rough cut-out for a lock or hinge", ru: "Неаккуратная врезка замка или петель" },
      severity: "minor",
      synonyms: {
        en: "mortise, chiselled, splintered, latch plate proud",
        ru: "сколы, щели вокруг ответной планки, выборка",
      },
    },
    {
      id: "doors.door_stop",
      text: { en: "Door stop missing or loose", ru: "Дверной упор отсутствует или не закреплён" },
      severity: "minor",
      synonyms: {
        en: "doorstop, stopper, bumper, handle hits wall",
        ru: "ограничитель, стопор, отбойник, ручка бьёт в стену",
      },
    },
  ],
};
