import { ALL_LEVELS, ALL_ROOMS, FINISHED_ONLY } from "../../scopes.js";

export const OPERATION = {
  id: "operation",
  name: { en: "Opening and closing", ru: "Открывание" },
  finishLevels: FINISHED_ONLY,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "internal", ru: "межкомнатная, полотно" },
  defects: [
    {
      id: "doors.binds",
      text: { en: "Door sticks or rubs the frame", ru: "Дверь задевает коробку" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "binding, catching, stiff, hard to open or close, needs adjusting, dropped, won't open",
        ru: "трёт, цепляет, туго открывается, плохо закрывается, провисла, регулировка, не открывается",
      },
    },
    {
      id: "doors.will_not_latch",
      text: { en: "Door will not close or latch", ru: "Дверь не закрывается или не защёлкивается" },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "not latching, doesn't stay shut, strike plate misaligned, keep, catch",
        ru: "защёлка, язычок не попадает в ответную планку, не фиксируется",
      },
    },
    {
      id: "doors.drags",
      text: { en: "Door drags on the floor", ru: "Дверь задевает пол" },
      severity: "major",
      synonyms: {
        en: "rubs on carpet, scrapes tiles, needs trimming",
        ru: "цепляет ламинат, порог, шаркает",
      },
    },
    {
      id: "doors.uneven_gaps",
      text: {
        en: "Uneven gap around the door",
        ru: "Неравномерный зазор между полотном и коробкой",
      },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.door_installation"],
      synonyms: {
        en: "not hanging square, misaligned, margins, crooked, double doors not aligned, not flush",
        ru: "перекос двери, щель, неплотный притвор",
      },
    },
    {
      id: "doors.rattles",
      text: { en: "Door rattles when shut", ru: "Закрытая дверь люфтит" },
      severity: "minor",
      synonyms: { en: "play in latch, loose in frame, bangs", ru: "болтается, стучит, дребезжит" },
    },
    {
      id: "doors.swings",
      text: { en: "Door swings by itself", ru: "Дверь сама открывается или закрывается" },
      severity: "minor",
      synonyms: {
        en: "won't stay open, closes on its own, ghosting",
        ru: "самопроизвольное открывание",
      },
    },
    {
      id: "doors.undercut",
      text: {
        en: "Gap under the door too large or too small",
        ru: "Зазор под дверью слишком велик или мал",
      },
      severity: "minor",
      unit: "mm",
      synonyms: {
        en: "undercut, bottom clearance, cut short",
        ru: "щель снизу, между полотном и полом, переток",
      },
    },
    {
      id: "doors.wrong_swing",
      text: {
        en: "Door opens the wrong way or hits something",
        ru: "Дверь открывается не в ту сторону или упирается",
      },
      severity: "major",
      finishLevels: ALL_LEVELS,
      synonyms: {
        en: "hinged on wrong side, handing, clashes with radiator, obstructed",
        ru: "неправильное открывание, направление, бьётся, мешает, двери сталкиваются",
      },
    },
    {
      id: "doors.sliding",
      text: {
        en: "Sliding or folding door runs badly",
        ru: "Раздвижная или складная дверь заедает",
      },
      severity: "major",
      synonyms: {
        en: "pocket, bifold, off track, rollers, sticks",
        ru: "купе, гармошка, ролики, направляющая",
      },
    },
  ],
};
