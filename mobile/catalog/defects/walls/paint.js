import { ALL_ROOMS, FINISHED_ONLY } from "../../scopes.js";

export const PAINT = {
  id: "paint",
  name: { en: "Paint", ru: "Окраска" },
  finishLevels: FINISHED_ONLY,
  roomTypes: ALL_ROOMS,
  synonyms: {
    en: "paintwork, decoration, emulsion, decorating",
    ru: "краска, покраска, малярные работы, ЛКП",
  },
  defects: [
    {
      id: "walls.paint_runs",
      text: { en: "Paint runs or drips", ru: "Потёки краски" },
      severity: "minor",
      normIds: ["ru.paint_finish", "uk.paint_finish"],
      synonyms: { en: "sags, dribbles, blobs", ru: "подтёки, наплывы, капли, брызги" },
    },
    {
      id: "walls.patchy_paint",
      text: { en: "Patchy colour", ru: "Пятна и полосы на окраске" },
      severity: "minor",
      normIds: ["ru.paint_finish", "uk.paint_finish"],
      synonyms: {
        en: "uneven paint, streaks, flashing, different shade, sheen, mismatched touch up, poor finish, blotchy, faded, imperfections",
        ru: "разнотон, неравномерная окраска, отличается оттенок, цвет, подкраска",
      },
    },
    {
      id: "walls.thin_paint",
      text: { en: "Missed or thin paint", ru: "Непрокрас" },
      severity: "minor",
      normIds: ["uk.paint_finish"],
      synonyms: {
        en: "needs touch up, not painted, second coat, poor coverage, mist coat, bare patch, holidays, repaint, missing paint, undercoat or primer showing",
        ru: "не окрашена стена, просвечивает основание, пропуски, проплешины, один слой, не докрашено, недокрас",
      },
    },
    {
      id: "walls.scuffs",
      text: { en: "Scuffs or marks on the wall", ru: "Загрязнения или потёртости на стене" },
      severity: "minor",
      synonyms: {
        en: "dirty, stains, scratches, pencil marks, fingerprints, handprints, scuffed paint",
        ru: "грязные стены, пятна, царапины, надписи, следы маркера, разметка",
      },
    },
    {
      id: "walls.peeling_paint",
      text: { en: "Paint peeling or blistering", ru: "Краска отслаивается или пузырится" },
      severity: "major",
      synonyms: {
        en: "flaking, bubbling, cracked paint, chipped paint",
        ru: "шелушится, облупилась, вздутие, трещины, сколы краски, облезает",
      },
    },
    {
      id: "walls.brush_marks",
      text: { en: "Brush marks or grit in the paint", ru: "Следы кисти или сор в краске" },
      severity: "minor",
      normIds: ["uk.paint_finish"],
      synonyms: {
        en: "roller marks, rough paint, nibs, hairs, orange peel, debris",
        ru: "следы валика, крупинки, ворс, шагрень, включения",
      },
    },
    {
      id: "walls.cutting_in",
      text: { en: "Untidy paint edge", ru: "Неровная граница окраски" },
      severity: "minor",
      synonyms: {
        en: "poor cutting in, wobbly line, bleed, overpainted, masking tape left",
        ru: "кривая отводка, линия стыка цветов, малярный скотч",
      },
    },
    {
      id: "walls.caulk",
      text: { en: "Caulk cracked or missing", ru: "Акриловый шов треснул или отсутствует" },
      severity: "minor",
      synonyms: {
        en: "decorator's caulking, filler gap, messy mastic",
        ru: "герметик на примыкании, щель",
      },
    },
  ],
};
