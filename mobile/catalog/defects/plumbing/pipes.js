import {
  ALL_LEVELS,
  ALL_ROOMS,
  PLUMBED_ROOMS,
  UNFINISHED_LEVELS,
  WET_ROOMS,
} from "../../scopes.js";

export const PIPES = {
  id: "pipes",
  name: { en: "Pipes and supply", ru: "Трубы и водоснабжение" },
  finishLevels: ALL_LEVELS,
  roomTypes: PLUMBED_ROOMS,
  synonyms: { en: "water", ru: "водопровод" },
  defects: [
    {
      id: "plumbing.pipe_leak",
      text: { en: "Leak from a water pipe or valve", ru: "Течь трубы или крана на водопроводе" },
      severity: "critical",
      roomTypes: ALL_ROOMS,
      normIds: ["uk.services_tested"],
      synonyms: {
        en: "dripping joint, fitting, stopcock, burst, flexible hose, riser, meter",
        ru: "протечка стояка, соединения, фитинга, подводки, счётчика, капает, лужа, свищ, резьба, прокладка, прорвало, прорыв",
      },
    },
    {
      id: "plumbing.no_water",
      text: { en: "No water supply", ru: "Нет воды" },
      severity: "critical",
      synonyms: {
        en: "not connected, cold tap dry, turned off",
        ru: "не подана холодная вода, отключена, не идёт",
      },
    },
    {
      id: "plumbing.no_hot_water",
      text: {
        en: "No hot water, or the wrong temperature",
        ru: "Нет горячей воды или её температура не в норме",
      },
      severity: "major",
      unit: "celsius",
      synonyms: {
        en: "no hot water, lukewarm, runs cold, slow to heat, scalding, shower not hot",
        ru: "ГВС, еле тёплая, долго идёт холодная, кипяток",
      },
    },
    {
      id: "plumbing.low_pressure",
      text: { en: "Low water pressure", ru: "Слабый напор воды" },
      severity: "major",
      unit: "l_per_min",
      synonyms: { en: "weak flow, trickle at tap or shower", ru: "низкое давление, тонкая струя" },
    },
    {
      id: "plumbing.stop_valve",
      text: {
        en: "Stop valve seized, broken or missing",
        ru: "Запорный кран не перекрывает или отсутствует",
      },
      severity: "major",
      synonyms: {
        en: "stopcock, stop tap, isolation, shutoff, stiff, won't turn, handle, not labelled",
        ru: "шаровой, вводной, отсекающий вентиль заклинило, не закрывается, не держит, нет ручки, сломан",
      },
    },
    {
      id: "plumbing.no_access",
      text: {
        en: "No access to valves or meters",
        ru: "Нет доступа к кранам, счётчикам или ревизии",
      },
      severity: "major",
      synonyms: {
        en: "stopcock hidden, boxed in, inaccessible, hard to reach",
        ru: "зашиты, закрыты коробом, затруднён, не подобраться",
      },
    },
    {
      id: "plumbing.pipe_loose",
      text: { en: "Pipes loose or crooked", ru: "Трубы не закреплены или идут криво" },
      severity: "minor",
      synonyms: {
        en: "not clipped, unsupported, brackets missing, untidy pipework, exposed, waste or drain pipe",
        ru: "нет хомутов, креплений, стояк шатается, отклонение от вертикали, канализационная труба",
      },
    },
    {
      id: "plumbing.pipe_damaged",
      text: {
        en: "Water pipe rusty, kinked or damaged",
        ru: "Труба водоснабжения ржавая или повреждена",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "corroded fitting, crushed, hose",
        ru: "коррозия стояка, кранов, перегиб, вмятина, не окрашена",
      },
    },
    {
      id: "plumbing.pipe_insulation",
      text: {
        en: "Pipes not insulated or sweating",
        ru: "Нет теплоизоляции или конденсат на трубах",
      },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "lagging missing, insulation torn, condensation, frozen",
        ru: "изоляция стояка порвана, не утеплены, потеют",
      },
    },
    {
      id: "plumbing.pipe_penetration",
      text: {
        en: "Pipe entry not sleeved or sealed",
        ru: "Проход трубы без гильзы или не заделан",
      },
      severity: "minor",
      synonyms: {
        en: "hole around waste under sink, gap, collar, escutcheon missing",
        ru: "отверстие вокруг стояка, нет отражателя, противопожарной муфты",
      },
    },
    {
      id: "plumbing.water_meter",
      text: {
        en: "Water meter missing, faulty or unsealed",
        ru: "Счётчик воды отсутствует, неисправен или без пломбы",
      },
      severity: "major",
      synonyms: {
        en: "not working, backwards, wrong serial number, seal, damaged",
        ru: "водомер не крутится, не работает, не опломбирован, поверка, номер, разбит, показания",
      },
    },
    {
      id: "plumbing.pipe_noise",
      text: { en: "Pipes bang or hum", ru: "Трубы шумят или стучат" },
      severity: "minor",
      synonyms: { en: "water hammer, knocking, noisy, vibrating", ru: "гул, гидроудар, свист" },
    },
    {
      id: "plumbing.outlets",
      text: {
        en: "Water or waste connection missing or misplaced",
        ru: "Нет вывода воды или канализации по проекту",
      },
      severity: "major",
      synonyms: {
        en: "washing machine, dishwasher point, hookup, wrong position, not capped, laundry, standpipe",
        ru: "не выполнена разводка, под стиральную машину, водорозетка, отвод, смещены",
      },
    },
    {
      id: "plumbing.filter",
      text: {
        en: "Strainer or pressure valve missing or faulty",
        ru: "Нет фильтра, редуктора или обратного клапана",
      },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "filter, reducing, check valve, backflow, gauge, softener",
        ru: "грубой очистки, регулятор давления, манометр, неисправен",
      },
    },
    {
      id: "plumbing.dirty_water",
      text: { en: "Water discoloured or smelly", ru: "Вода ржавая, мутная или с запахом" },
      severity: "major",
      synonyms: { en: "brown, cloudy, dirty, taste", ru: "грязная, жёлтая из крана" },
    },
    {
      id: "plumbing.fire_hose",
      text: { en: "Fire hose tap or kit missing", ru: "Нет пожарного крана или рукава" },
      severity: "major",
      roomTypes: WET_ROOMS,
      synonyms: {
        en: "first aid firefighting",
        ru: "шланг, устройство внутриквартирного пожаротушения",
      },
    },
  ],
};
