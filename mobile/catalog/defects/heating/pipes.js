import {
  ALL_LEVELS,
  DRY_ROOMS,
  FINISHED_ONLY,
  SERVICE_ROOMS,
  UNFINISHED_LEVELS,
} from "../../scopes.js";

export const PIPES = {
  id: "pipes",
  name: { en: "Heating pipes", ru: "Трубы отопления" },
  finishLevels: ALL_LEVELS,
  roomTypes: DRY_ROOMS,
  synonyms: { en: "", ru: "стояк, подводка" },
  defects: [
    {
      id: "heating.pipe_collar",
      text: {
        en: "Pipe collar missing or hole left open",
        ru: "Нет накладки на выходе трубы отопления",
      },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      synonyms: {
        en: "radiator pipe cover, rose, escutcheon, gap in floor or wall",
        ru: "декоративные обводы, розетки, отражатели, не заделано отверстие в полу",
      },
    },
    {
      id: "heating.pipe_sleeve",
      text: { en: "Heating pipe has no sleeve", ru: "Труба отопления проложена без гильзы" },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "cast into screed or wall, conduit missing",
        ru: "нет гильз, замоноличена в стяжку, перекрытие, защитная гофра",
      },
    },
    {
      id: "heating.pipe_leak",
      text: {
        en: "Leak from a heating pipe or manifold",
        ru: "Течь трубы или коллектора отопления",
      },
      severity: "critical",
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "dripping joint, fitting, burst",
        ru: "протечка стояка, соединения, гребёнки, прорвало, прорыв",
      },
    },
    {
      id: "heating.pipe_paint",
      text: { en: "Heating pipes badly painted", ru: "Трубы отопления плохо окрашены" },
      severity: "minor",
      normIds: ["ru.paint_finish"],
      synonyms: {
        en: "paint runs, streaks, brush marks, splashes",
        ru: "потёки краски, непрокрас, следы кисти, грязные",
      },
    },
    {
      id: "heating.pipe_damaged",
      text: {
        en: "Heating pipe rusty, kinked or damaged",
        ru: "Труба отопления ржавая или повреждена",
      },
      severity: "major",
      synonyms: {
        en: "corroded, crushed, bent, not painted",
        ru: "коррозия стояка, сварного шва, залом, перегиб, вмятина",
      },
    },
    {
      id: "heating.pipe_loose",
      text: {
        en: "Heating pipes loose or crooked",
        ru: "Трубы отопления не закреплены или идут криво",
      },
      severity: "minor",
      synonyms: {
        en: "radiator pipework untidy, not clipped",
        ru: "стояк шатается, отклонение от вертикали, нет креплений",
      },
    },
    {
      id: "heating.pipe_insulation",
      text: {
        en: "Heating pipe insulation missing or torn",
        ru: "Теплоизоляция труб отопления нарушена",
      },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: { en: "lagging, not insulated, not lagged", ru: "нет изоляции, утеплитель порван" },
    },
    {
      id: "heating.noise",
      text: { en: "Heating knocks, ticks or gurgles", ru: "Шум или стук в системе отопления" },
      severity: "minor",
      synonyms: {
        en: "noisy radiator, pipes banging, pump humming",
        ru: "батарея шумит, булькает, журчит, щёлкает, свистит",
      },
    },
    {
      id: "heating.heat_meter",
      text: {
        en: "Heat meter missing, faulty or unsealed",
        ru: "Теплосчётчик отсутствует, неисправен или без пломбы",
      },
      severity: "major",
      roomTypes: SERVICE_ROOMS,
      synonyms: {
        en: "allocator, not working, display",
        ru: "счётчик тепла, отопления, распределитель, не работает, не опломбирован",
      },
    },
  ],
};
