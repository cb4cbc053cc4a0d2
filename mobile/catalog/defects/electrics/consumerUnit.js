import { ALL_LEVELS, FINISHED_ONLY, OTHER_ROOMS, SERVICE_ROOMS } from "../../scopes.js";

export const CONSUMER_UNIT = {
  id: "consumer_unit",
  name: { en: "Consumer unit and meter", ru: "Щиток и счётчик" },
  finishLevels: ALL_LEVELS,
  roomTypes: SERVICE_ROOMS,
  synonyms: {
    en: "fusebox, fuseboard, electrical panel, switchboard, distribution board, breaker box",
    ru: "электрощит, квартирный щит",
  },
  defects: [
    {
      id: "electrics.no_supply",
      text: { en: "No power to the home", ru: "Нет электричества в квартире" },
      severity: "critical",
      unit: "volts",
      synonyms: {
        en: "supply not connected, mains off, low voltage",
        ru: "нет напряжения, не подано питание, обесточена, света",
      },
    },
    {
      id: "electrics.labels",
      text: { en: "Circuits not labelled", ru: "Автоматы не подписаны" },
      severity: "minor",
      synonyms: {
        en: "breakers mislabelled, wrong labels, schedule, diagram missing, fusebox",
        ru: "нет маркировки, схемы щита, не промаркированы группы",
      },
    },
    {
      id: "electrics.rcd",
      text: { en: "RCD missing or fails its test", ru: "УЗО отсутствует или не срабатывает" },
      severity: "critical",
      synonyms: {
        en: "residual current protection, won't trip, won't reset, not working, surge",
        ru: "дифавтомат, дифзащита, кнопка тест, не работает",
      },
    },
    {
      id: "electrics.breaker_trips",
      text: { en: "Breaker keeps tripping", ru: "Выбивает автомат" },
      severity: "critical",
      synonyms: {
        en: "RCD trips, fuse blows, short circuit, power cuts out",
        ru: "срабатывает УЗО, короткое замыкание, отключается, вырубает",
      },
    },
    {
      id: "electrics.breaker_wrong",
      text: {
        en: "Breaker missing, faulty or wrongly rated",
        ru: "Автомат отсутствует, неисправен или не того номинала",
      },
      severity: "major",
      synonyms: {
        en: "oversized, amps, loose, not working",
        ru: "не соответствует проекту, не включается, не закреплён",
      },
    },
    {
      id: "electrics.panel_damaged",
      text: {
        en: "Consumer unit damaged, loose or dirty",
        ru: "Щиток повреждён, не закреплён или загрязнён",
      },
      severity: "major",
      synonyms: {
        en: "door won't close, cracked, crooked, debris, gap around, fusebox",
        ru: "дверца не закрывается, сломана, криво, мусор, пыль, царапины, щель",
      },
    },
    {
      id: "electrics.panel_open",
      text: { en: "Consumer unit cover or blanks missing", ru: "В щитке нет крышки или заглушек" },
      severity: "critical",
      synonyms: {
        en: "open knockouts, holes, live parts exposed, fusebox",
        ru: "открыты токоведущие части, шины, нет пластрона",
      },
    },
    {
      id: "electrics.panel_height",
      text: {
        en: "Consumer unit too high or too low",
        ru: "Щиток установлен слишком высоко или низко",
      },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.consumer_unit_height"],
      synonyms: { en: "height, out of reach, access", ru: "высота, нет доступа" },
    },
    {
      id: "electrics.meter",
      text: {
        en: "Electricity meter missing, faulty or unsealed",
        ru: "Электросчётчик отсутствует, неисправен или без пломбы",
      },
      severity: "major",
      synonyms: {
        en: "smart meter not working, display, wrong serial number, seal",
        ru: "счётчик электроэнергии не работает, не опломбирован, номер, показания",
      },
    },
    {
      id: "electrics.solar",
      text: {
        en: "Solar panels or car charger not working",
        ru: "Солнечные панели или зарядная станция не работают",
      },
      severity: "major",
      finishLevels: FINISHED_ONLY,
      roomTypes: OTHER_ROOMS,
      synonyms: {
        en: "PV, inverter, EV, not connected, not commissioned, missing",
        ru: "инвертор, зарядка электромобиля",
      },
    },
  ],
};
