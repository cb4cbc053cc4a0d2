import { ALL_LEVELS, DRY_ROOMS, FINISHED_ONLY, HALL_ROOMS } from "../../scopes.js";

export const ALARMS = {
  id: "alarms",
  name: { en: "Alarms and low voltage", ru: "Датчики и слаботочные сети" },
  finishLevels: ALL_LEVELS,
  roomTypes: DRY_ROOMS,
  synonyms: { en: "", ru: "слаботочка" },
  defects: [
    {
      id: "electrics.smoke_alarm_missing",
      text: { en: "Smoke or CO alarm missing", ru: "Нет пожарного извещателя" },
      severity: "critical",
      synonyms: {
        en: "fire, heat, carbon monoxide detector not fitted",
        ru: "датчик дыма, дымовой, угарного газа, пожарная сигнализация отсутствует",
      },
    },
    {
      id: "electrics.smoke_alarm_faulty",
      text: {
        en: "Smoke or CO alarm faulty, loose or covered",
        ru: "Пожарный извещатель не работает или не закреплён",
      },
      severity: "critical",
      synonyms: {
        en: "fire, heat, carbon monoxide detector not working, beeping, chirping, battery, dust cap, not linked",
        ru: "датчик дыма пищит, висит, заклеен, колпачок, батарейка, сигнализация не подключена",
      },
    },
    {
      id: "electrics.intercom",
      text: { en: "Intercom missing or not working", ru: "Домофон отсутствует или не работает" },
      severity: "major",
      roomTypes: HALL_ROOMS,
      synonyms: {
        en: "entryphone, video door entry, buzzer, handset",
        ru: "трубка, видеодомофон, не подключён",
      },
    },
    {
      id: "electrics.doorbell",
      text: { en: "Doorbell missing or not working", ru: "Звонок отсутствует или не работает" },
      severity: "minor",
      roomTypes: HALL_ROOMS,
      synonyms: { en: "bell, chime, push button", ru: "дверной, кнопка звонка" },
    },
    {
      id: "electrics.data_point",
      text: {
        en: "TV, phone or internet point missing or dead",
        ru: "Нет ввода интернета или ТВ, либо он не работает",
      },
      severity: "minor",
      synonyms: {
        en: "aerial, antenna, coax, ethernet, data socket, network, broadband, fibre, telephone jack not working, not connected, no signal",
        ru: "телевизионная, антенна, телефонная, интернет-розетка, кабель не заведён, радио",
      },
    },
    {
      id: "electrics.security_system",
      text: {
        en: "Security alarm or smart control not working",
        ru: "Охранная система или «умный дом» не работает",
      },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      roomTypes: HALL_ROOMS,
      synonyms: {
        en: "burglar, intruder, motion sensor, camera, CCTV, keypad",
        ru: "сигнализация, датчик движения, протечки, камера, панель управления",
      },
    },
  ],
};
