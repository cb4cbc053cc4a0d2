import { FINISHED_ONLY, WET_ROOMS } from "../../scopes.js";

export const TOILET = {
  id: "toilet",
  name: { en: "Toilet", ru: "Унитаз" },
  finishLevels: FINISHED_ONLY,
  roomTypes: WET_ROOMS,
  synonyms: { en: "bathroom", ru: "санузел" },
  defects: [
    {
      id: "plumbing.toilet_loose",
      text: { en: "Toilet loose or crooked", ru: "Унитаз шатается или стоит криво" },
      severity: "major",
      synonyms: {
        en: "pan rocks, cistern not fixed, not level",
        ru: "не закреплён, бачок, качается",
      },
    },
    {
      id: "plumbing.toilet_flush",
      text: { en: "Toilet will not flush properly", ru: "Не работает слив унитаза" },
      severity: "major",
      synonyms: {
        en: "weak flush, button sticks, handle broken, cistern slow to fill, not filling, blocked, not working",
        ru: "кнопка смыва заедает, западает, не смывает, бачок не набирается, засор",
      },
    },
    {
      id: "plumbing.toilet_runs",
      text: { en: "Toilet keeps running", ru: "Бачок постоянно пропускает воду" },
      severity: "major",
      synonyms: {
        en: "cistern overflowing, constantly filling, trickles into bowl, noisy",
        ru: "течёт в чашу унитаза, не держит, арматура, шумит",
      },
    },
    {
      id: "plumbing.toilet_leak",
      text: { en: "Leak at the toilet", ru: "Течь у унитаза" },
      severity: "critical",
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "pan connector, cistern, water on floor at base",
        ru: "подтекает гофра, манжета, выпуск, бачок",
      },
    },
    {
      id: "plumbing.toilet_seat",
      text: {
        en: "Toilet seat loose, damaged or missing",
        ru: "Сиденье унитаза шатается, сломано или отсутствует",
      },
      severity: "minor",
      synonyms: {
        en: "lid, soft close, won't stay up, scratched, crooked",
        ru: "крышка, стульчак, микролифт",
      },
    },
    {
      id: "plumbing.toilet_sealant",
      text: {
        en: "Toilet not sealed to the floor or wall",
        ru: "Нет герметика у основания унитаза",
      },
      severity: "minor",
      synonyms: {
        en: "sealant split, missing, gap at base",
        ru: "щель, примыкание к полу, силикон",
      },
    },
    {
      id: "plumbing.toilet_damaged",
      text: {
        en: "Toilet or cistern cracked or chipped",
        ru: "Скол или трещина на унитазе или бачке",
      },
      severity: "major",
      synonyms: { en: "scratched bowl, damaged tank", ru: "разбит, царапины на чаше" },
    },
  ],
};
