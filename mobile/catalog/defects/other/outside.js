import { ALL_LEVELS, OTHER_ROOMS } from "../../scopes.js";

export const OUTSIDE = {
  id: "outside",
  name: { en: "Outside and shared areas", ru: "Снаружи и общие зоны" },
  finishLevels: ALL_LEVELS,
  roomTypes: OTHER_ROOMS,
  synonyms: { en: "external, exterior", ru: "" },
  defects: [
    {
      id: "other.gutter",
      text: {
        en: "Gutter leaking, blocked or loose",
        ru: "Водосточный жёлоб течёт, забит или провис",
      },
      severity: "major",
      synonyms: {
        en: "guttering overflowing, sagging, eavestrough, end cap missing, rainwater",
        ru: "водосток, не закреплён",
      },
    },
    {
      id: "other.downpipe",
      text: {
        en: "Downpipe loose or misses its drain",
        ru: "Водосточная труба не закреплена или не доведена до слива",
      },
      severity: "major",
      synonyms: {
        en: "rainwater pipe not connected, leaking, misaligned, gully, missing",
        ru: "водосток, ливневая, ливнёвка, дождеприёмник",
      },
    },
    {
      id: "other.roof",
      text: {
        en: "Roof tiles or flashing damaged or missing",
        ru: "Кровля или её примыкания повреждены",
      },
      severity: "major",
      synonyms: {
        en: "slipped slate, shingles, ridge, verge, lead, chimney, loose, cracked, dormer, gable, coping, parapet",
        ru: "крыша, черепица, конёк, парапет, отсутствует",
      },
    },
    {
      id: "other.fascia",
      text: {
        en: "Fascia or soffit loose or damaged",
        ru: "Подшивка свеса кровли отходит или повреждена",
      },
      severity: "minor",
      synonyms: {
        en: "eaves, bargeboard, canopy, porch, gap, missing",
        ru: "софиты, карниз, лобовая доска, козырёк",
      },
    },
    {
      id: "other.brickwork",
      text: {
        en: "Outside brickwork chipped, stained or badly pointed",
        ru: "Дефекты наружной кирпичной кладки",
      },
      severity: "minor",
      synonyms: {
        en: "pointing, mortar missing, holes, cracked bricks, efflorescence, splashes, movement joint",
        ru: "облицовочный кирпич, расшивка швов, высолы, сколы",
      },
    },
    {
      id: "other.air_bricks",
      text: {
        en: "Air bricks, weep holes or damp course covered",
        ru: "Продухи закрыты или нарушена отсечка цоколя",
      },
      severity: "major",
      synonyms: {
        en: "airbrick blocked, weep vents missing, DPC bridged, ground level too high",
        ru: "гидроизоляция фундамента, засыпаны",
      },
    },
    {
      id: "other.paving",
      text: {
        en: "Path, drive or patio uneven or cracked",
        ru: "Просадка или трещины дорожки, отмостки, крыльца",
      },
      severity: "minor",
      synonyms: {
        en: "paving slabs loose, driveway sinking, tarmac, kerb, sidewalk, steps, damaged, stained, pavers sunken, curb, ramp, doorstep, slippery",
        ru: "тротуарная плитка, асфальт, брусчатка, бордюр",
      },
    },
    {
      id: "other.garden_drainage",
      text: {
        en: "Ground waterlogged or outside drain faulty",
        ru: "Вода стоит на участке или не работает дренаж",
      },
      severity: "major",
      synonyms: {
        en: "garden flooding, poor grading, standing water, gully blocked, manhole cover broken, soakaway, septic",
        ru: "лужи во дворе, ливневая канализация, люк, колодец",
      },
    },
    {
      id: "other.landscaping",
      text: { en: "Garden or landscaping unfinished", ru: "Благоустройство не закончено" },
      severity: "minor",
      synonyms: {
        en: "turf, sod, grass dead, uneven lawn, rubble in soil, plants missing",
        ru: "газон, двор, озеленение, площадка",
      },
    },
    {
      id: "other.fence",
      text: {
        en: "Fence or gate loose, damaged or missing",
        ru: "Забор, калитка шатаются, повреждены или отсутствуют",
      },
      severity: "minor",
      synonyms: {
        en: "fencing panel, post leaning, latch, won't close, boundary wall",
        ru: "ограда, столб, не закрывается",
      },
    },
    {
      id: "other.outside_tap",
      text: {
        en: "Outside tap leaking, loose or missing",
        ru: "Уличный кран течёт или отсутствует",
      },
      severity: "minor",
      synonyms: { en: "hose bib, garden, not working", ru: "поливочный" },
    },
    {
      id: "other.garage",
      text: {
        en: "Garage door or parking space defective",
        ru: "Дефект гаражных ворот или машино-места",
      },
      severity: "major",
      synonyms: {
        en: "opener not working, dented, won't close, gap, EV charger, bay marking",
        ru: "паркинг, парковка, гараж, разметка",
      },
    },
    {
      id: "other.common_areas",
      text: {
        en: "Lift, lobby or mailbox unfinished or faulty",
        ru: "Недоделки в подъезде или не работает лифт",
      },
      severity: "minor",
      synonyms: {
        en: "elevator not working, communal corridor, common area, bin store, postbox",
        ru: "места общего пользования, МОП, почтовый ящик, холл, пандус, тамбур",
      },
    },
    {
      id: "other.basement",
      text: {
        en: "Basement or storeroom damp or flooded",
        ru: "Сырость или вода в подвале, кладовой",
      },
      severity: "major",
      synonyms: {
        en: "cellar, crawlspace, water, sump pump, foundation leak",
        ru: "вода в подвале, паркинге, подтопление, келлер",
      },
    },
    {
      id: "other.meter_box",
      text: {
        en: "Outside meter box damaged or loose",
        ru: "Наружный шкаф учёта повреждён или не закреплён",
      },
      severity: "minor",
      synonyms: {
        en: "gas or electric meter cupboard door broken, not sealed",
        ru: "ящик счётчика, дверца",
      },
    },
  ],
};
