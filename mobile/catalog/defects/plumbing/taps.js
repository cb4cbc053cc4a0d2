import { FINISHED_ONLY, PLUMBED_ROOMS } from "../../scopes.js";

export const TAPS = {
  id: "taps",
  name: { en: "Taps", ru: "Смесители" },
  finishLevels: FINISHED_ONLY,
  roomTypes: PLUMBED_ROOMS,
  synonyms: { en: "kitchen, basin, bath, sink", ru: "кран" },
  defects: [
    {
      id: "plumbing.tap_loose",
      text: { en: "Tap loose or crooked", ru: "Смеситель шатается или стоит криво" },
      severity: "minor",
      synonyms: { en: "wobbly, spins, off centre, handle", ru: "не закреплён, люфт, не по уровню" },
    },
    {
      id: "plumbing.tap_drips",
      text: { en: "Tap drips or leaks", ru: "Смеситель течёт или капает" },
      severity: "major",
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "won't turn off, leaking at base",
        ru: "кран подтекает, не перекрывает воду",
      },
    },
    {
      id: "plumbing.tap_reversed",
      text: { en: "Hot and cold reversed", ru: "Перепутаны горячая и холодная вода" },
      severity: "major",
      synonyms: {
        en: "taps wrong way round, swapped, shower",
        ru: "наоборот, ГВС и ХВС, подключение",
      },
    },
    {
      id: "plumbing.tap_faulty",
      text: {
        en: "Tap stiff, missing or not working",
        ru: "Смеситель заедает, не работает или отсутствует",
      },
      severity: "major",
      synonyms: {
        en: "handle hard to turn, aerator, sprays, not fitted, sprayer",
        ru: "тугой рычаг, аэратор, излив, брызгает, не установлен",
      },
    },
    {
      id: "plumbing.tap_marked",
      text: { en: "Tap or chrome fitting scratched", ru: "Царапины или пятна на смесителе" },
      severity: "minor",
      synonyms: {
        en: "tarnished, damaged, chipped, rusty, dirty, limescale",
        ru: "повреждён хром, налёт, потёртости, ржавчина",
      },
    },
  ],
};
