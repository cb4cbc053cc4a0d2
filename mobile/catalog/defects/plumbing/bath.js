import { BATH_ROOMS, FINISHED_ONLY } from "../../scopes.js";

export const BATH = {
  id: "bath",
  name: { en: "Bath and shower", ru: "Ванна и душ" },
  finishLevels: FINISHED_ONLY,
  roomTypes: BATH_ROOMS,
  synonyms: { en: "bathroom", ru: "санузел" },
  defects: [
    {
      id: "plumbing.bath_sealant",
      text: {
        en: "Bath or shower sealant missing or poor",
        ru: "Стык ванны или поддона не загерметизирован",
      },
      severity: "major",
      synonyms: {
        en: "silicone gap, split, mouldy, messy, tray not sealed, reseal",
        ru: "нет герметика, щель между ванной и стеной, примыкание, плесень, бордюр",
      },
    },
    {
      id: "plumbing.bath_damaged",
      text: {
        en: "Bath or shower tray chipped or scratched",
        ru: "Скол или царапины на ванне или поддоне",
      },
      severity: "major",
      synonyms: {
        en: "cracked, dented, damaged enamel",
        ru: "повреждена эмаль, акрил, трещина, вмятина",
      },
    },
    {
      id: "plumbing.bath_loose",
      text: {
        en: "Bath or shower tray moves or is not level",
        ru: "Ванна или поддон стоит неустойчиво либо не по уровню",
      },
      severity: "major",
      synonyms: {
        en: "creaks, flexes, loose, not supported",
        ru: "не закреплена, качается, скрипит, прогибается, ножки",
      },
    },
    {
      id: "plumbing.shower_leak",
      text: { en: "Bath or shower leaks", ru: "Течь ванны или душа" },
      severity: "critical",
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "water escapes under screen, door, tray, enclosure, waste",
        ru: "протекает кабина, поддон, сифон под ванной, вода на полу",
      },
    },
    {
      id: "plumbing.screen_faulty",
      text: {
        en: "Shower screen or door loose or damaged",
        ru: "Душевое ограждение шатается или повреждено",
      },
      severity: "major",
      synonyms: {
        en: "won't close, sticks, misaligned, seal, gap, scratched glass, enclosure, cubicle",
        ru: "дверца кабины не закрывается, шторка, стекло, царапины, уплотнитель, ролики",
      },
    },
    {
      id: "plumbing.screen_missing",
      text: { en: "Shower screen or door missing", ru: "Нет душевого ограждения" },
      severity: "major",
      synonyms: {
        en: "enclosure not fitted, curtain rail",
        ru: "не установлена шторка, дверца, перегородка, кабина",
      },
    },
    {
      id: "plumbing.shower_faulty",
      text: { en: "Shower or diverter not working", ru: "Душ или переключатель не работает" },
      severity: "major",
      synonyms: {
        en: "thermostatic valve, temperature control, stiff, electric shower, cold",
        ru: "дивертор, не переключается, термостат, гигиенический",
      },
    },
    {
      id: "plumbing.shower_head",
      text: {
        en: "Shower head, hose or rail loose or dripping",
        ru: "Лейка, шланг или штанга душа неисправны",
      },
      severity: "minor",
      synonyms: {
        en: "showerhead leaking, riser, holder, bracket, arm, missing, damaged, crooked",
        ru: "течёт, не закреплена стойка, держатель, нет лейки",
      },
    },
    {
      id: "plumbing.ponding",
      text: { en: "Water pools in the shower or bath", ru: "Вода застаивается в душе или ванне" },
      severity: "major",
      synonyms: {
        en: "standing water, ponding, poor fall to floor drain, wet room slope",
        ru: "нет уклона к трапу, лужа, стоит",
      },
    },
    {
      id: "plumbing.bath_panel",
      text: {
        en: "Bath panel loose, damaged or missing",
        ru: "Экран ванны не закреплён, повреждён или отсутствует",
      },
      severity: "minor",
      synonyms: {
        en: "side panel cracked, gap, badly fitted",
        ru: "панель под ванной, щель, криво",
      },
    },
    {
      id: "plumbing.bath_bonding",
      text: { en: "Metal bath not earthed", ru: "Ванна не заземлена" },
      severity: "critical",
      synonyms: {
        en: "equipotential bonding missing",
        ru: "нет заземления, уравнивание потенциалов, КУП, ДСУП",
      },
    },
  ],
};
