import {
  ALL_LEVELS,
  ALL_ROOMS,
  GLAZED_ROOMS,
  PLASTERED_LEVELS,
  UNFINISHED_LEVELS,
} from "../../scopes.js";

export const SEALS = {
  id: "seals",
  name: { en: "Seals and draughts", ru: "Уплотнение и монтажный шов" },
  finishLevels: ALL_LEVELS,
  roomTypes: GLAZED_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "windows.draught",
      text: { en: "Draught from the window", ru: "Окно продувает" },
      severity: "major",
      roomTypes: ALL_ROOMS,
      synonyms: {
        en: "cold air, gap between sash and frame, whistling, wind noise, not sealing",
        ru: "дует из окна, сквозняк, слабый прижим створки, неплотно прилегает, щель, свистит, холод",
      },
    },
    {
      id: "windows.gasket",
      text: {
        en: "Window seal torn, loose or missing",
        ru: "Уплотнитель окна порван, замят или отсутствует",
      },
      severity: "major",
      synonyms: {
        en: "gasket, rubber, damaged, short, perished",
        ru: "резинка отходит, вышел из паза, разрыв, зазор, рассохся, в краске, контур уплотнения",
      },
    },
    {
      id: "windows.perimeter_sealant",
      text: {
        en: "Sealant around the window cracked or missing",
        ru: "Герметик вокруг окна треснул или отсутствует",
      },
      severity: "minor",
      finishLevels: PLASTERED_LEVELS,
      synonyms: {
        en: "gap between frame and wall, not sealed, messy mastic",
        ru: "щель между рамой и откосом, стеной, примыкание",
      },
    },
    {
      id: "windows.foam",
      text: { en: "Gaps in the foam around the frame", ru: "Пустоты в монтажном шве окна" },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "expanding foam missing, installation joint, not insulated",
        ru: "монтажная пена, не запенено, щели, пропуски, пена разрушается, не удалены монтажные клинья, излишки пены не обрезаны",
      },
    },
    {
      id: "windows.joint_tape",
      text: {
        en: "Vapour or weather tape missing or loose",
        ru: "Пароизоляция шва отсутствует или отходит",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "membrane, airtightness, flashing, foam exposed",
        ru: "пароизоляционная лента, гидроизоляция, ПСУЛ, пена не защищена, пена не закрыта",
      },
    },
    {
      id: "windows.leak",
      text: { en: "Water leaks in at the window", ru: "Окно протекает" },
      severity: "critical",
      synonyms: {
        en: "rain ingress, wet sill, puddle, water stain",
        ru: "течёт в дождь, вода на подоконнике, протечка витража, следы",
      },
    },
    {
      id: "windows.condensation",
      text: {
        en: "Condensation, frost or mould at the window",
        ru: "Конденсат, наледь или плесень на окне",
      },
      severity: "major",
      unit: "celsius",
      synonyms: {
        en: "wet glass, sweating, ice, cold frame, damp reveal",
        ru: "окна потеют, промерзание рамы, откоса, иней, грибок",
      },
    },
    {
      id: "windows.drain_slots",
      text: {
        en: "Frame drain slots blocked or missing",
        ru: "Дренажные отверстия забиты или отсутствуют",
      },
      severity: "minor",
      synonyms: {
        en: "weep holes, water or debris in track, channel",
        ru: "водоотводящие каналы, вода и мусор в фальце рамы",
      },
    },
  ],
};
