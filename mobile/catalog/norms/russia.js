const MINISTRY_ORDER = "Приказ Минстроя России № 91/пр от 19.02.2025";
const LEGAL_MINIMUM_CAVEAT = {
  en: "A legal minimum, looser than СП 71.13330. Known from news summaries only.",
  ru: "Установленный законом минимум, мягче СП 71.13330. Известен только по новостным обзорам.",
};
const PER_METRE_BASIS = { en: "per 1 m", ru: "на 1 м" };
const STRAIGHTEDGE_BASIS = { en: "under a 2 m straightedge", ru: "под рейкой 2 м" };

export const RUSSIAN_NORMS = {
  "ru.plaster_flatness": {
    document: MINISTRY_ORDER,
    limitMax: 5,
    basis: { en: "over 2 m", ru: "на 2 м" },
    caveat: LEGAL_MINIMUM_CAVEAT,
  },
  "ru.plaster_plumb": {
    document: "СП 71.13330.2017",
    clause: "табл. 7.4",
    limitMax: 10,
    basis: { en: "over the room height", ru: "на высоту помещения" },
    caveat: {
      en: "For improved-grade plaster, which is also limited to 2 mm per 1 m. Other grades have other limits.",
      ru: "Для улучшенной штукатурки; для неё же не более 2 мм на 1 м. У других категорий штукатурки допуски иные.",
    },
  },
  "ru.paint_finish": { document: "СП 71.13330.2017", clause: "табл. 7.7" },
  "ru.wallpaper_finish": {
    document: "СП 71.13330.2017",
    clause: "п. 7.6.15",
    basis: { en: "by eye", ru: "визуально" },
  },
  "ru.wallpaper_corners": { document: MINISTRY_ORDER, caveat: LEGAL_MINIMUM_CAVEAT },
  "ru.wall_grout": { document: MINISTRY_ORDER, caveat: LEGAL_MINIMUM_CAVEAT },
  "ru.wall_tile_plumb": {
    document: "СП 71.13330.2017",
    clause: "табл. 7.6",
    limitMax: 1.5,
    basis: PER_METRE_BASIS,
  },
  "ru.wall_tile_flatness": {
    document: "СП 71.13330.2017",
    clause: "табл. 7.6",
    limitMax: 2,
    basis: STRAIGHTEDGE_BASIS,
  },
  "ru.wall_tile_joint_width": {
    document: "СП 71.13330.2017",
    clause: "табл. 7.6",
    limitMax: 0.5,
    basis: { en: "deviation in width, plus or minus", ru: "отклонение ширины в любую сторону" },
  },
  "ru.wall_tile_joints": { document: "СП 71.13330.2017", clause: "п. 7.4.13" },
  "ru.stretch_ceiling_finish": { document: "СП 71.13330.2017", clause: "п. 7.8.2" },
  "ru.stretch_ceiling_openings": { document: "СП 71.13330.2017", clause: "п. 7.8.3" },
  "ru.screed_flatness": {
    document: "СП 71.13330.2017",
    clause: "табл. 8.5",
    limitMax: 2,
    basis: STRAIGHTEDGE_BASIS,
    caveat: {
      en: "For a screed under laminate, parquet or linoleum.",
      ru: "Для стяжки под ламинат, паркет или линолеум.",
    },
  },
  "ru.board_floor_flatness": {
    document: "СП 71.13330.2017",
    clause: "табл. 8.15",
    limitMax: 2,
    basis: STRAIGHTEDGE_BASIS,
    caveat: {
      en: "Does not cover laminate or engineered board.",
      ru: "Не распространяется на ламинат и инженерную доску.",
    },
  },
  "ru.floor_tile_flatness": {
    document: "СП 71.13330.2017",
    clause: "табл. 8.15",
    limitMax: 4,
    basis: STRAIGHTEDGE_BASIS,
  },
  "ru.floor_tile_step": {
    document: "СП 71.13330.2017",
    clause: "табл. 8.15",
    limitMax: 1,
    caveat: {
      en: "One further source gives another figure.",
      ru: "Ещё один источник приводит другое значение.",
    },
  },
  "ru.floor_tile_bond": {
    document: "СП 71.13330.2017",
    clause: "табл. 8.15",
    basis: { en: "by tapping", ru: "простукиванием" },
  },
  "ru.floor_covering_step": {
    document: "СП 71.13330.2017",
    clause: "табл. 8.15",
    limitMax: 0,
    basis: { en: "not permitted", ru: "не допускается" },
    caveat: {
      en: "For laminate, parquet or linoleum.",
      ru: "Для ламината, паркета или линолеума.",
    },
  },
  "ru.floor_covering_finish": { document: "СП 71.13330.2017", clause: "табл. 8.15" },
  "ru.floor_waterproofing": { document: "СП 29.13330.2011", clause: "п. 7.2" },
  "ru.skirting_gap": { document: MINISTRY_ORDER, limitMax: 4, caveat: LEGAL_MINIMUM_CAVEAT },
  "ru.window_plumb": {
    document: "ГОСТ 30971-2012",
    clause: "п. 5.2.4",
    limitMax: 1.5,
    basis: PER_METRE_BASIS,
    caveat: {
      en: "Also limited to 3 mm over the window height.",
      ru: "Кроме того, не более 3 мм на высоту окна.",
    },
  },
  "ru.glass_blemishes": {
    document: "ГОСТ 24866-2014",
    clause: "п. 5.1.1",
    caveat: {
      en: "The blemish limits depend on the type of glass.",
      ru: "Допустимые пороки зависят от вида стекла.",
    },
  },
  "ru.glass_edges": { document: "ГОСТ 24866-2014", clause: "п. 5.1.2" },
  "ru.glass_inner_faces": { document: "ГОСТ 24866-2014", clause: "п. 5.1.3" },
  "ru.door_joints": {
    document: "ГОСТ 475-2016",
    clause: "п. 5.3.7",
    limitMax: 0.3,
    caveat: {
      en: "For the fixed joints of a timber door set.",
      ru: "Для неподвижных соединений деревянного дверного блока.",
    },
  },
  "ru.door_bow": {
    document: "ГОСТ 475-2016",
    clause: "п. 5.3.4",
    limitMax: 2,
    basis: { en: "parts over 1600 and up to 2500 mm", ru: "для деталей свыше 1600 до 2500 мм" },
  },
  "ru.door_faces": { document: "ГОСТ 475-2016", clause: "п. 5.6.4" },
  "ru.entrance_door_plumb": {
    document: "ГОСТ 31173-2016",
    clause: "п. Г.6",
    limitMax: 1.5,
    basis: PER_METRE_BASIS,
    caveat: {
      en: "Also limited to 3 mm over the door height.",
      ru: "Кроме того, не более 3 мм на высоту двери.",
    },
  },
};
