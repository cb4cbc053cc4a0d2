import { ALL_LEVELS, ALL_ROOMS, UNFINISHED_LEVELS } from "../../scopes.js";

export const DAMP = {
  id: "damp",
  name: { en: "Damp and insulation", ru: "Сырость и утепление" },
  finishLevels: ALL_LEVELS,
  roomTypes: ALL_ROOMS,
  synonyms: { en: "", ru: "" },
  defects: [
    {
      id: "walls.damp",
      text: { en: "Damp patch on the wall", ru: "Мокрое пятно или следы протечки на стене" },
      severity: "major",
      unit: "percent",
      synonyms: {
        en: "wet, moisture, water stain, rising damp, water ingress, leak, tide mark, corner",
        ru: "сырая стена, намокание, влага, потёки, разводы, течёт фасад, сырой угол",
      },
    },
    {
      id: "walls.mould",
      text: { en: "Mould on the wall", ru: "Плесень на стене" },
      severity: "critical",
      synonyms: {
        en: "black spots, mildew in corner, bathroom",
        ru: "грибок, чёрные точки в углу, биопоражение, в ванной",
      },
    },
    {
      id: "walls.cold_wall",
      text: { en: "Cold spot or draught at a wall", ru: "Промерзание или продувание стены, угла" },
      severity: "major",
      unit: "celsius",
      synonyms: {
        en: "thermal bridge, heat loss, freezing corner, condensation, thermal imaging, cold bridge",
        ru: "промерзание, холодная, сквозняк, дует, мостик холода, иней, конденсат, тепловизор, теплопотери, термомост, изморозь",
      },
    },
    {
      id: "walls.salt_stains",
      text: { en: "Salt or rust stains on the wall", ru: "Высолы или ржавые пятна на стене" },
      severity: "minor",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "efflorescence, white deposit, brown or yellow marks",
        ru: "белый налёт, соль, ржавчина, жёлтые, масляные пятна",
      },
    },
    {
      id: "walls.insulation",
      text: {
        en: "Wall insulation missing or damaged",
        ru: "Утеплитель стены отсутствует или повреждён",
      },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "cavity, mineral wool, vapour barrier, not insulated",
        ru: "теплоизоляция, минвата, пенопласт, пароизоляция, не утеплена",
      },
    },
    {
      id: "walls.panel_joint",
      text: { en: "Panel joint not sealed", ru: "Не заделан межпанельный шов" },
      severity: "major",
      finishLevels: UNFINISHED_LEVELS,
      synonyms: {
        en: "precast, open seam, movement joint",
        ru: "стык панелей, герметизация, щель, трещина",
      },
    },
  ],
};
