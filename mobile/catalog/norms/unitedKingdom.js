const STRAIGHTEDGE_BASIS = {
  en: "plus or minus, 2 m straightedge with equal offsets",
  ru: "в любую сторону, рейка 2 м на равных подкладках",
};
const MANUFACTURER_BASIS = {
  en: "unless the maker specifies otherwise",
  ru: "если изготовитель не указал иное",
};
const SHORT_SPAN_BASIS = { en: "per 1 m, spans up to 6 m", ru: "на 1 м при пролёте до 6 м" };
const LONG_SPAN_CAVEAT = {
  en: "For spans over 6 m the limit is 20 mm in total.",
  ru: "При пролёте более 6 м общий допуск составляет 20 мм.",
};
const APPROVED_DOCUMENT_K = "Approved Document K (England), 2013";
const APPROVED_DOCUMENT_M = "Approved Document M, Volume 1 (England), 2015 with 2016 amendments";

export const BRITISH_NORMS = {
  "uk.wall_flatness": {
    document: "NHBC Standards 2020",
    clause: "9.1.3",
    limitMax: 3,
    basis: STRAIGHTEDGE_BASIS,
    caveat: {
      en: "The 2019 edition gave 5 mm.",
      ru: "В редакции 2019 года допуск составлял 5 мм.",
    },
  },
  "uk.wall_plumb": {
    document: "NHBC Standards 2020",
    clause: "9.1.3",
    limitMax: 8,
    basis: { en: "walls up to 3 m high", ru: "для стен высотой до 3 м" },
  },
  "uk.board_joint": {
    document: "NHBC Standards 2020",
    clause: "9.1.3",
    limitMax: 3,
    basis: {
      en: "plus or minus, 450 mm straightedge with equal offsets",
      ru: "в любую сторону, рейка 450 мм на равных подкладках",
    },
  },
  "uk.joint_tape": { document: "NHBC Standards 2020", clause: "9.1.3" },
  "uk.wall_corners": { document: "NHBC Standards 2020", clause: "9.1.3" },
  "uk.fitting_gap": { document: "NHBC Standards 2020", clause: "9.1.3" },
  "uk.junction_crack": {
    document: "NHBC Standards 2019",
    clause: "9.1.3",
    limitMax: 2,
    basis: { en: "crack width", ru: "ширина трещины" },
    caveat: {
      en: "For shrinkage cracks at wall, floor or ceiling junctions.",
      ru: "Для усадочных трещин на примыканиях стен, пола и потолка.",
    },
  },
  "uk.paint_finish": {
    document: "NHBC Standards 2024",
    clause: "9.1.10",
    basis: { en: "from 2 m in daylight", ru: "с 2 м при дневном свете" },
  },
  "uk.wall_tile_joints": { document: "NHBC Standards 2025", clause: "9.1.7" },
  "uk.wall_tile_joint_minimum": {
    document: "NHBC Standards 2025",
    clause: "9.1.7",
    limitMin: 1.5,
    basis: MANUFACTURER_BASIS,
  },
  "uk.ceiling_level": {
    document: "NHBC Standards 2020",
    clause: "9.1.3",
    limitMax: 3,
    basis: SHORT_SPAN_BASIS,
    caveat: LONG_SPAN_CAVEAT,
  },
  "uk.ceiling_flatness": {
    document: "NHBC Standards 2020",
    clause: "9.1.3",
    limitMax: 5,
    basis: STRAIGHTEDGE_BASIS,
  },
  "uk.floor_level": {
    document: "NHBC Standards 2020",
    clause: "9.1.5",
    limitMax: 3,
    basis: SHORT_SPAN_BASIS,
    caveat: LONG_SPAN_CAVEAT,
  },
  "uk.floor_flatness": {
    document: "NHBC Standards 2020",
    clause: "9.1.5",
    limitMax: 5,
    basis: STRAIGHTEDGE_BASIS,
  },
  "uk.floor_tile_flatness": {
    document: "NHBC Standards 2025",
    clause: "9.1.7",
    limitMax: 3,
    basis: STRAIGHTEDGE_BASIS,
  },
  "uk.floor_tile_step": {
    document: "NHBC Standards 2025",
    clause: "9.1.7",
    limitMax: 1,
    basis: { en: "joints up to 6 mm", ru: "при швах до 6 мм" },
    caveat: {
      en: "For joints over 6 mm the limit is 2 mm.",
      ru: "При швах шире 6 мм допуск составляет 2 мм.",
    },
  },
  "uk.floor_tile_joint_minimum": {
    document: "NHBC Standards 2025",
    clause: "9.1.7",
    limitMin: 3,
    basis: MANUFACTURER_BASIS,
  },
  "uk.skirting_gap": {
    document: "NHBC Standards 2019",
    clause: "9.1.3",
    limitMax: 5,
    basis: { en: "floor without coverings", ru: "для пола без покрытия" },
  },
  "uk.skirting_fit": { document: "NHBC Standards 2020", clause: "9.4.4" },
  "uk.architrave_fit": { document: "NHBC Standards 2020", clause: "9.4.4" },
  "uk.door_installation": { document: "NHBC Standards 2018", clause: "6.7.4" },
  "uk.joinery_undamaged": { document: "NHBC Standards 2020", clause: "6.7.11" },
  "uk.glass_scratch": {
    document: "NHBC Standards 2019",
    clause: "9.1.6",
    limitMax: 25,
    basis: {
      en: "scratch length; in daylight, from inside, at 2 m or more (3 m if toughened, laminated or coated)",
      ru: "длина царапины; при дневном свете, изнутри, с 2 м и более (с 3 м для закалённого, многослойного стекла или стекла с покрытием)",
    },
    caveat: {
      en: "Only for fine scratches that are unobtrusive and not clustered.",
      ru: "Только для тонких малозаметных царапин без скоплений.",
    },
  },
  "uk.services_tested": { document: "NHBC Standards 2020", clause: "8.1.13" },
  "uk.fitted_furniture": {
    document: "NHBC Standards 2020",
    clause: "9.1.8",
    basis: { en: "from 0.5 m in daylight", ru: "с 0,5 м при дневном свете" },
  },
  "uk.balcony_guarding": { document: APPROVED_DOCUMENT_K, clause: "Diagram 3.1", limitMin: 1100 },
  "uk.stair_guarding": {
    document: APPROVED_DOCUMENT_K,
    clause: "Diagram 3.1",
    limitMin: 900,
    basis: { en: "single-family dwelling", ru: "в жилье на одну семью" },
  },
  "uk.window_guarding": {
    document: APPROVED_DOCUMENT_K,
    clause: "Diagram 3.1",
    limitMin: 800,
    caveat: {
      en: "Approved Document O may require 1100 mm.",
      ru: "Approved Document O может требовать 1100 мм.",
    },
  },
  "uk.guarding_opening": {
    document: APPROVED_DOCUMENT_K,
    clause: "3.3a",
    limitMax: 100,
    limitExclusive: true,
    basis: {
      en: "a sphere of this size must not pass",
      ru: "шар такого диаметра не должен проходить",
    },
    caveat: {
      en: "A 100 mm sphere must not pass, so exactly 100 mm is outside the limit.",
      ru: "Шар диаметром 100 мм не должен проходить, поэтому ровно 100 мм уже вне допуска.",
    },
  },
  "uk.socket_height": {
    document: APPROVED_DOCUMENT_M,
    clause: "1.18",
    limitMin: 450,
    limitMax: 1200,
    basis: { en: "centre height above the floor", ru: "от пола до центра" },
    caveat: { en: "For habitable rooms.", ru: "Для жилых комнат." },
  },
  "uk.consumer_unit_height": {
    document: APPROVED_DOCUMENT_M,
    clause: "1.18b",
    limitMin: 1350,
    limitMax: 1450,
    basis: { en: "switch height above the floor", ru: "от пола до выключателей" },
    caveat: {
      en: "One further source gives another figure.",
      ru: "Ещё один источник приводит другое значение.",
    },
  },
};
