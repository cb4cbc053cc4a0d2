import { HALL_ROOMS, OTHER_ROOMS, PLASTERED_LEVELS } from "../../scopes.js";

export const LOFT = {
  id: "loft",
  name: { en: "Loft", ru: "Чердак" },
  finishLevels: PLASTERED_LEVELS,
  roomTypes: HALL_ROOMS,
  synonyms: { en: "attic, roof space", ru: "мансарда, подкровельное пространство" },
  defects: [
    {
      id: "ceiling.loft_hatch",
      text: {
        en: "Loft hatch badly fitted or not sealed",
        ru: "Чердачный люк перекошен или не утеплён",
      },
      severity: "minor",
      synonyms: {
        en: "access door won't close, draught, not insulated, catch, ladder, damaged, manhole",
        ru: "не закрывается, дует, щель, лестница",
      },
    },
    {
      id: "ceiling.loft_insulation",
      text: {
        en: "Loft insulation missing or badly laid",
        ru: "Утеплитель чердака отсутствует или сдвинут",
      },
      severity: "major",
      roomTypes: OTHER_ROOMS,
      unit: "mm",
      synonyms: {
        en: "gaps, thin, disturbed, batts, not insulated",
        ru: "теплоизоляция, минвата, пропуски",
      },
    },
    {
      id: "ceiling.roof_timbers",
      text: {
        en: "Roof timbers damaged or not braced",
        ru: "Стропила повреждены или не раскреплены",
      },
      severity: "critical",
      roomTypes: OTHER_ROOMS,
      synonyms: {
        en: "truss cut, rafter cracked, joist, bracing missing, loose straps, rot",
        ru: "балки, фермы, трещина, гниль, связи",
      },
    },
    {
      id: "ceiling.roof_membrane",
      text: {
        en: "Roof underlay torn or loft damp",
        ru: "Подкровельная плёнка порвана или чердак сырой",
      },
      severity: "major",
      roomTypes: OTHER_ROOMS,
      synonyms: {
        en: "felt, membrane, sarking, hole, daylight, condensation, eaves ventilation blocked",
        ru: "мембрана, гидроизоляция кровли, конденсат",
      },
    },
  ],
};
