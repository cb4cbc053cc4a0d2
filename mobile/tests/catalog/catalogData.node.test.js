import { difference, uniq } from "es-toolkit";

import { listCatalogDefects } from "../../catalog/catalogDefects";
import { CATEGORIES } from "../../catalog/categories";
import { GROUPS_BY_CATEGORY } from "../../catalog/defects";
import { NORMS } from "../../catalog/norms";
import { UNIT_IDS } from "../../catalog/units";
import { CATEGORY_IDS, FINISH_LEVELS, LANGUAGES, ROOM_TYPES, SEVERITIES } from "../../domain/enums";

const groups = Object.values(GROUPS_BY_CATEGORY).flat();
const defects = groups.flatMap((group) => group.defects);
const entries = CATEGORY_IDS.flatMap((categoryId) => listCatalogDefects(categoryId, "en"));
const linkedNormIds = entries.flatMap((entry) => entry.normIds);
const normNotes = Object.values(NORMS)
  .flatMap(({ basis, caveat }) => [basis, caveat])
  .filter(Boolean);

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isTranslated({ en = "", ru = "" }) {
  return /[a-z]/i.test(en) && /[а-я]/i.test(ru);
}

describe("categories", () => {
  test("are the domain's categories, in its order", () => {
    expect(CATEGORIES.map((category) => category.id)).toEqual(CATEGORY_IDS);
  });

  test.each(CATEGORY_IDS)("%s has at least 20 defects", (categoryId) => {
    expect(listCatalogDefects(categoryId, "en").length).toBeGreaterThanOrEqual(20);
  });

  test.each(CATEGORY_IDS)("%s repeats no group id", (categoryId) => {
    expect(listDuplicates(GROUPS_BY_CATEGORY[categoryId].map((group) => group.id))).toEqual([]);
  });
});

describe("defects", () => {
  test("number at least 300", () => {
    expect(entries.length).toBeGreaterThanOrEqual(300);
  });

  test("repeat no id", () => {
    expect(listDuplicates(defects.map((defect) => defect.id))).toEqual([]);
  });

  test.each(LANGUAGES)("repeat no text in %s", (language) => {
    expect(listDuplicates(defects.map((defect) => defect.text[language]))).toEqual([]);
  });

  test("have ids that fit a record's catalogDefectId", () => {
    expect(defects.filter((defect) => !/^[a-z_.]{1,80}$/.test(defect.id))).toEqual([]);
  });

  test.each([
    ["defaultSeverity", SEVERITIES],
    ["finishLevels", FINISH_LEVELS],
    ["roomTypes", ROOM_TYPES],
    ["unit", [null, ...UNIT_IDS]],
  ])("use only known values for %s", (field, allowedValues) => {
    expect(
      difference(
        entries.flatMap((entry) => entry[field]),
        allowedValues,
      ),
    ).toEqual([]);
  });
});

test.each([
  ["category name", CATEGORIES.map((category) => category.name)],
  ["group name", groups.map((group) => group.name)],
  ["defect text", defects.map((defect) => defect.text)],
  ["synonym list", defects.map((defect) => defect.synonyms)],
  ["norm basis and caveat", normNotes],
])("every %s is in English and Russian", (_, translations) => {
  expect(translations.filter((translation) => !isTranslated(translation))).toEqual([]);
});

describe("norms", () => {
  test("no defect links to an unknown norm", () => {
    expect(difference(linkedNormIds, Object.keys(NORMS))).toEqual([]);
  });

  test("every norm is linked from a defect", () => {
    expect(difference(Object.keys(NORMS), linkedNormIds)).toEqual([]);
  });

  test("a defect links to at most one norm of a reference set", () => {
    const ambiguousEntries = entries.filter(
      ({ normIds }) => uniq(normIds.map((normId) => normId.split(".")[0])).length < normIds.length,
    );

    expect(ambiguousEntries).toEqual([]);
  });

  test("a defect with a limit is measured in millimetres, as the limit is", () => {
    const entriesWithLimit = entries.filter(({ normIds }) =>
      normIds.some((normId) => "limitMin" in NORMS[normId] || "limitMax" in NORMS[normId]),
    );

    expect(uniq(entriesWithLimit.map((entry) => entry.unit))).toEqual(["mm"]);
  });
});
