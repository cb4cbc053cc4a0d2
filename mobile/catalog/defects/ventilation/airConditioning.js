import { ALL_LEVELS, FINISHED_ONLY, GLAZED_ROOMS, HABITABLE_ROOMS } from "../../scopes.js";

export const AIR_CONDITIONING = {
  id: "air_conditioning",
  name: { en: "Air conditioning", ru: "Кондиционирование" },
  finishLevels: FINISHED_ONLY,
  roomTypes: HABITABLE_ROOMS,
  synonyms: { en: "AC, aircon, HVAC", ru: "кондиционер, сплит-система, фанкойл" },
  defects: [
    {
      id: "ventilation.ac_faulty",
      text: {
        en: "Air conditioner not cooling or noisy",
        ru: "Кондиционер не охлаждает или шумит",
      },
      severity: "major",
      unit: "celsius",
      synonyms: {
        en: "not working, blows warm, remote, rattles",
        ru: "не работает, не холодит, не включается, пульт",
      },
    },
    {
      id: "ventilation.ac_leak",
      text: { en: "Air conditioner drips", ru: "Кондиционер течёт" },
      severity: "major",
      synonyms: { en: "condensate drain leak, blocked", ru: "капает, дренаж, конденсат" },
    },
    {
      id: "ventilation.ac_provision",
      text: {
        en: "Air conditioner mount or pipe run missing or damaged",
        ru: "Повреждена или отсутствует корзина, трасса кондиционера",
      },
      severity: "minor",
      finishLevels: ALL_LEVELS,
      roomTypes: GLAZED_ROOMS,
      synonyms: {
        en: "outdoor unit, condenser, bracket loose, line set insulation",
        ru: "нет корзины, наружный блок, кронштейн, помята, не закреплена",
      },
    },
  ],
};
