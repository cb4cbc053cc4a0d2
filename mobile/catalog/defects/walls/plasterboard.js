import {
  FINISHED_ONLY,
  INDOOR_ROOMS,
  LIVING_ROOMS,
  PLASTERED_LEVELS,
  PLUMBED_ROOMS,
  UNFINISHED_LEVELS,
  WET_ROOMS,
} from "../../scopes.js";

export const PLASTERBOARD = {
  id: "plasterboard",
  name: { en: "Plasterboard", ru: "Гипсокартон" },
  finishLevels: PLASTERED_LEVELS,
  roomTypes: INDOOR_ROOMS,
  synonyms: {
    en: "drywall, dry lining, stud, partition",
    ru: "ГКЛ, перегородка, обшивка, каркас, фальшстена",
  },
  defects: [
    {
      id: "walls.nail_pops",
      text: { en: "Nail or screw pops", ru: "Проступают шляпки саморезов" },
      severity: "minor",
      synonyms: { en: "popped fixings, screw heads showing", ru: "крепёж, шурупы торчат" },
    },
    {
      id: "walls.board_joint",
      text: {
        en: "Plasterboard joint shows or is cracked",
        ru: "Виден или треснул стык гипсокартона",
      },
      severity: "minor",
      unit: "mm",
      normIds: ["uk.board_joint"],
      synonyms: { en: "visible seam, ridge, line", ru: "шов между листами, трещина" },
    },
    {
      id: "walls.joint_tape",
      text: { en: "Joint tape showing or lifting", ru: "Армирующая лента видна или отходит" },
      severity: "minor",
      normIds: ["uk.joint_tape"],
      synonyms: { en: "scrim, peeling, bubbling, poor taping", ru: "серпянка, отслоение" },
    },
    {
      id: "walls.partition_loose",
      text: {
        en: "Partition or lining moves when pushed",
        ru: "Перегородка шатается или прогибается",
      },
      severity: "major",
      synonyms: {
        en: "wobbly wall, flexes, loose board, flimsy, creaks, rattles",
        ru: "зыбкая стена, не закреплена, играет",
      },
    },
    {
      id: "walls.framing",
      text: {
        en: "Wall framing missing, cut or badly fixed",
        ru: "Каркас перегородки собран с нарушениями",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "studs, noggins, blocking, timber frame, spacing, bowed",
        ru: "шаг стоек, профиль не закреплён, нет закладных",
      },
    },
    {
      id: "walls.boxing",
      text: {
        en: "Pipe boxing unfinished or out of square",
        ru: "Короб не закончен или собран криво",
      },
      severity: "minor",
      normIds: ["uk.wall_corners"],
      synonyms: {
        en: "boxing in, casing, bulkhead, pipes not boxed",
        ru: "зашивка стояка, сантехнический короб, шахта, ниша",
      },
    },
    {
      id: "walls.access_panel",
      text: {
        en: "Access panel missing or badly fitted",
        ru: "Ревизионный люк отсутствует или заедает",
      },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      roomTypes: PLUMBED_ROOMS,
      synonyms: {
        en: "inspection hatch, cover, won't open, loose",
        ru: "сантехнический лючок, не открывается, не закрывается, перекошен",
      },
    },
    {
      id: "walls.wrong_board",
      text: {
        en: "Wrong type of board in a wet or fire-rated wall",
        ru: "Обшивка не влагостойкая или не огнестойкая",
      },
      severity: "major",
      roomTypes: WET_ROOMS,
      synonyms: {
        en: "not moisture resistant, backer board, shower wall not tanked, fireboard",
        ru: "обычный гипсокартон вместо влагостойкого, ГКЛВ",
      },
    },
    {
      id: "walls.panelling",
      text: {
        en: "Wall panelling or moulding loose or damaged",
        ru: "Стеновые панели, молдинги отходят или повреждены",
      },
      severity: "minor",
      finishLevels: FINISHED_ONLY,
      roomTypes: LIVING_ROOMS,
      synonyms: {
        en: "paneling, wainscot, dado, shower wall panel, gap, scratched",
        ru: "вагонка, декоративные рейки, щели, царапины",
      },
    },
  ],
};
