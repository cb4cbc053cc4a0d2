import { ALL_LEVELS, ALL_ROOMS, GLAZED_ROOMS } from "../../scopes.js";

export const SASHES = {
  id: "sashes",
  name: { en: "Sashes and hardware", ru: "Створки и фурнитура" },
  finishLevels: ALL_LEVELS,
  roomTypes: GLAZED_ROOMS,
  synonyms: { en: "casement, opener", ru: "" },
  defects: [
    {
      id: "windows.sash_binds",
      text: {
        en: "Window sticks or needs adjusting",
        ru: "Створка цепляет раму, нужна регулировка",
      },
      severity: "major",
      roomTypes: ALL_ROOMS,
      synonyms: {
        en: "sash rubs, catches on frame, dropped, stiff, hard to open or close, misaligned",
        ru: "окно не отрегулировано, провисла, затирает, туго открывается, плохо закрывается, перекос, фурнитура заедает",
      },
    },
    {
      id: "windows.will_not_close",
      text: { en: "Window will not close or lock", ru: "Окно не закрывается или не запирается" },
      severity: "major",
      roomTypes: ALL_ROOMS,
      synonyms: {
        en: "not latching, broken lock, catch, keep, faulty mechanism, espagnolette",
        ru: "створка не фиксируется, сломан запор, замок, нет ответной планки, цапфы, шпингалет",
      },
    },
    {
      id: "windows.will_not_open",
      text: { en: "Window will not open or tilt", ru: "Окно не открывается или не откидывается" },
      severity: "major",
      synonyms: {
        en: "stuck, jammed, painted shut, tilt and turn not working, hits wall",
        ru: "не работает проветривание, микропроветривание, откидной механизм, заклинило, упирается в откос, глухая",
      },
    },
    {
      id: "windows.handle",
      text: {
        en: "Window handle loose, damaged or missing",
        ru: "Оконная ручка шатается, сломана или отсутствует",
      },
      severity: "minor",
      synonyms: {
        en: "broken, stiff, scratched, crank, winder, key missing",
        ru: "нет ручки, люфт, туго поворачивается, царапины",
      },
    },
    {
      id: "windows.hinges",
      text: { en: "Window hinge damaged, loose or noisy", ru: "Петли окна повреждены или скрипят" },
      severity: "major",
      synonyms: {
        en: "friction stay, bent, rusty hardware, creaks, screws missing",
        ru: "фурнитура не смазана, ржавая, хруст, щелчки, сломаны ножницы",
      },
    },
    {
      id: "windows.sash_swings",
      text: { en: "Sash will not stay open", ru: "Створка сама открывается или закрывается" },
      severity: "minor",
      synonyms: {
        en: "swings, drops, slams, balance spring",
        ru: "самопроизвольное открывание, не держится",
      },
    },
    {
      id: "windows.caps_missing",
      text: {
        en: "Hinge or drain caps missing",
        ru: "Нет накладок на петлях или дренажных колпачков",
      },
      severity: "minor",
      synonyms: { en: "cover caps, weep covers", ru: "декоративные заглушки, водоотводные" },
    },
    {
      id: "windows.restrictor",
      text: {
        en: "Window restrictor missing or not working",
        ru: "Нет детского замка или ограничителя",
      },
      severity: "critical",
      synonyms: {
        en: "child safety lock, limiter, broken",
        ru: "блокиратор, гребёнка, замок безопасности, не работает",
      },
    },
    {
      id: "windows.screen",
      text: {
        en: "Insect screen, blind or shutter faulty",
        ru: "Москитная сетка, жалюзи или рольставни неисправны",
      },
      severity: "minor",
      synonyms: {
        en: "flyscreen torn, missing, roller stuck, curtain rail loose, damaged, not working",
        ru: "порвана, отсутствует, штора, карниз, заедает",
      },
    },
  ],
};
