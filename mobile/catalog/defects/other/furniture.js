import { FINISHED_ONLY, WARDROBE_ROOMS, WET_ROOMS } from "../../scopes.js";

export const FURNITURE = {
  id: "furniture",
  name: { en: "Fitted furniture", ru: "Встроенная мебель" },
  finishLevels: FINISHED_ONLY,
  roomTypes: WARDROBE_ROOMS,
  synonyms: { en: "built-in, joinery", ru: "" },
  defects: [
    {
      id: "other.wardrobe_doors",
      text: {
        en: "Wardrobe doors stick or are misaligned",
        ru: "Двери шкафа заедают или перекошены",
      },
      severity: "minor",
      normIds: ["uk.fitted_furniture"],
      synonyms: {
        en: "sliding, off track, won't close, handle loose",
        ru: "шкаф-купе, гардеробная, ролики, не закрываются",
      },
    },
    {
      id: "other.wardrobe_damaged",
      text: {
        en: "Wardrobe damaged or unfinished",
        ru: "Встроенный шкаф повреждён или не доделан",
      },
      severity: "minor",
      normIds: ["uk.fitted_furniture"],
      synonyms: {
        en: "scratched, chipped, split, not painted, gap, missing, airing cupboard",
        ru: "гардеробная, царапины, сколы, трещина, щель",
      },
    },
    {
      id: "other.shelf",
      text: {
        en: "Shelf or hanging rail loose or missing",
        ru: "Полки, штанги не закреплены или отсутствуют",
      },
      severity: "minor",
      synonyms: {
        en: "wardrobe rod, shelving not level, sagging, pantry",
        ru: "в шкафу, кладовой, вешалка, прогибается",
      },
    },
    {
      id: "other.vanity",
      text: {
        en: "Vanity unit damaged or badly fitted",
        ru: "Тумба под раковину повреждена или шатается",
      },
      severity: "minor",
      roomTypes: WET_ROOMS,
      synonyms: {
        en: "bathroom cabinet door, drawer, loose, swollen, scratched, misaligned, gap",
        ru: "мебель в ванной, шкафчик разбух, скол, не закреплена",
      },
    },
    {
      id: "other.mirror",
      text: {
        en: "Mirror damaged, crooked or missing",
        ru: "Зеркало повреждено, висит криво или отсутствует",
      },
      severity: "minor",
      roomTypes: WET_ROOMS,
      synonyms: {
        en: "scratched, cracked, chipped, loose, demister",
        ru: "царапины, скол, трещина, не закреплено",
      },
    },
    {
      id: "other.accessories",
      text: {
        en: "Bathroom accessory loose or missing",
        ru: "Аксессуары санузла не закреплены или отсутствуют",
      },
      severity: "minor",
      roomTypes: WET_ROOMS,
      synonyms: {
        en: "toilet roll or paper holder, towel bar, ring, hook, grab rail, soap dish, crooked",
        ru: "держатель бумаги, крючок, полочка, мыльница",
      },
    },
  ],
};
