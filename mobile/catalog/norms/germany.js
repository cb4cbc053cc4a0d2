const HIGH_POINTS_BASIS = {
  en: "gap between high points 1 m apart",
  ru: "просвет между выступами на расстоянии 1 м",
};

export const GERMAN_NORMS = {
  "de.floor_flatness": {
    document: "DIN 18202:2019-07",
    clause: "Tabelle 3, Zeile 3",
    limitMax: 4,
    basis: HIGH_POINTS_BASIS,
    caveat: {
      en: "2 mm for high points 0.1 m apart, 10 mm for 4 m. Tighter limits apply only where the contract says so.",
      ru: "2 мм при расстоянии между выступами 0,1 м и 10 мм при 4 м. Более строгие допуски действуют, только если указаны в договоре.",
    },
  },
  "de.finished_surface_flatness": {
    document: "DIN 18202:2019-07",
    clause: "Tabelle 3, Zeile 6",
    limitMax: 5,
    basis: HIGH_POINTS_BASIS,
    caveat: {
      en: "3 mm for high points 0.1 m apart, 10 mm for 4 m. Tighter limits apply only where the contract says so.",
      ru: "3 мм при расстоянии между выступами 0,1 м и 10 мм при 4 м. Более строгие допуски действуют, только если указаны в договоре.",
    },
  },
  "de.unfinished_surface_flatness": {
    document: "DIN 18202",
    clause: "Tabelle 3, Zeile 5",
    limitMax: 10,
    basis: HIGH_POINTS_BASIS,
    caveat: {
      en: "5 mm for high points 0.1 m apart, 15 mm for 4 m. The edition is not confirmed.",
      ru: "5 мм при расстоянии между выступами 0,1 м и 15 мм при 4 м. Редакция не подтверждена.",
    },
  },
};
