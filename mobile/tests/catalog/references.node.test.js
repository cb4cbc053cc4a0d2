import { getReferenceFields } from "../../catalog/references";

const EMPTY_FIELDS = {
  limitMin: null,
  limitMax: null,
  limitExclusive: false,
  limitBasis: null,
  limitCaveat: null,
  normRef: "",
};

test.each([
  ["RU", 2, "СП 71.13330.2017, табл. 8.5"],
  ["UK", 5, "NHBC Standards 2020, 9.1.5"],
  ["DE", 4, "DIN 18202:2019-07, Tabelle 3, Zeile 3"],
])("the %s set has its own limit and reference for a screed", (referenceSet, limitMax, normRef) => {
  expect(getReferenceFields("floor.screed_uneven", referenceSet)).toMatchObject({
    limitMax,
    normRef,
  });
});

test("a limit carries its basis and caveat", () => {
  expect(getReferenceFields("floor.parquet_flatness", "RU")).toMatchObject({
    limitBasis: { en: "under a 2 m straightedge" },
    limitCaveat: { en: "Does not cover laminate or engineered board." },
  });
});

test("a range has both limits", () => {
  expect(getReferenceFields("electrics.point_height", "UK")).toMatchObject({
    limitMin: 450,
    limitMax: 1200,
  });
});

test("the limit for an opening in guarding is exclusive", () => {
  expect(getReferenceFields("other.railing_gaps", "UK")).toMatchObject({
    limitMax: 100,
    limitExclusive: true,
  });
});

test("a limit of zero is kept", () => {
  expect(getReferenceFields("floor.board_step", "RU").limitMax).toBe(0);
});

test("a requirement without a figure gives only the reference", () => {
  expect(getReferenceFields("walls.paint_runs", "RU")).toEqual({
    ...EMPTY_FIELDS,
    normRef: "СП 71.13330.2017, табл. 7.7",
  });
});

test("a norm without a known clause cites only its document", () => {
  expect(getReferenceFields("walls.uneven_plaster", "RU").normRef).toBe(
    "Приказ Минстроя России № 91/пр от 19.02.2025",
  );
});

test.each([
  ["no reference set", "walls.uneven_plaster", "none"],
  ["a set with no norm for the defect", "walls.paint_runs", "DE"],
  ["an unknown catalog id", "walls.removed", "RU"],
  ["a custom defect", null, "UK"],
])("%s gives empty fields", (_, catalogDefectId, referenceSet) => {
  expect(getReferenceFields(catalogDefectId, referenceSet)).toEqual(EMPTY_FIELDS);
});
