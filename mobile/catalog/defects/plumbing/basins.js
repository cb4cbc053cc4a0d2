import { FINISHED_ONLY, PLUMBED_ROOMS } from "../../scopes.js";

export const BASINS = {
  id: "basins",
  name: { en: "Basin and sink", ru: "Раковина и мойка" },
  finishLevels: FINISHED_ONLY,
  roomTypes: PLUMBED_ROOMS,
  synonyms: { en: "sanitaryware, bathroom, kitchen", ru: "умывальник, санфаянс, санузел, кухня" },
  defects: [
    {
      id: "plumbing.basin_damaged",
      text: {
        en: "Basin or sink chipped or scratched",
        ru: "Скол, трещина или царапины на раковине",
      },
      severity: "major",
      synonyms: {
        en: "cracked, dented, damaged pedestal",
        ru: "разбит умывальник, вмятина на мойке",
      },
    },
    {
      id: "plumbing.basin_loose",
      text: {
        en: "Basin or sink loose or not level",
        ru: "Раковина шатается или стоит не по уровню",
      },
      severity: "major",
      synonyms: {
        en: "wobbly pedestal, crooked, not fixed to wall",
        ru: "не закреплена, криво, пьедестал",
      },
    },
    {
      id: "plumbing.basin_sealant",
      text: { en: "Basin or sink not sealed", ru: "Нет герметика у раковины или мойки" },
      severity: "minor",
      synonyms: {
        en: "sealant missing, cracked, messy, gap behind",
        ru: "щель у стены, примыкание, силикон",
      },
    },
    {
      id: "plumbing.plug",
      text: {
        en: "Plug missing or will not hold water",
        ru: "Пробка слива отсутствует или не держит воду",
      },
      severity: "minor",
      synonyms: {
        en: "pop-up waste stuck, stopper not working, bath, basin",
        ru: "донный клапан не работает, заглушка ванны",
      },
    },
    {
      id: "plumbing.fixture_missing",
      text: {
        en: "Toilet, basin or bath missing or the wrong model",
        ru: "Сантехника не установлена или не по договору",
      },
      severity: "major",
      synonyms: {
        en: "sanitaryware not fitted, sink, shower, bidet not installed, not as specified",
        ru: "нет унитаза, раковины, ванны, мойки, другая модель, биде",
      },
    },
    {
      id: "plumbing.fixture_position",
      text: {
        en: "Toilet, basin or bath badly positioned",
        ru: "Неверное расположение унитаза, раковины или ванны",
      },
      severity: "major",
      unit: "mm",
      synonyms: {
        en: "too close to wall, off centre, clearance, wrong height, wrong place",
        ru: "унитаз, раковина близко к стене, смещена, высота, не по центру",
      },
    },
    {
      id: "plumbing.fixture_dirty",
      text: { en: "Sanitaryware dirty or stained", ru: "Сантехника загрязнена" },
      severity: "minor",
      synonyms: {
        en: "paint, grout, stickers on bath, toilet, basin, shower, rust marks",
        ru: "грязная ванна, унитаз, раковина, следы краски, затирки, ржавчина",
      },
    },
  ],
};
