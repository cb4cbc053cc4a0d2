import {
  getCatalogDefect,
  isRelevantDefect,
  listCatalogDefects,
} from "../../catalog/catalogDefects";
import { getCategoryName } from "../../catalog/categories";
import { getUnitLabel } from "../../catalog/units";
import { CATEGORY_IDS, FINISH_LEVELS, ROOM_TYPES } from "../../domain/enums";

describe("look-up", () => {
  test("walls begin with uneven plaster, a major defect", () => {
    expect(listCatalogDefects("walls", "en")[0]).toMatchObject({
      text: "Uneven plaster",
      defaultSeverity: "major",
    });
  });

  test("an entry has its text and group name in the requested language", () => {
    expect(getCatalogDefect("walls.uneven_plaster", "ru")).toMatchObject({
      text: "Неровная штукатурка",
      groupName: "Штукатурка",
    });
  });

  test("an entry is the same object by id and in its list", () => {
    expect(getCatalogDefect("floor.uneven", "en")).toBe(listCatalogDefects("floor", "en")[0]);
  });

  test("an unknown id has no entry", () => {
    expect(getCatalogDefect("walls.removed", "en")).toBeNull();
  });

  test("an unknown category has no entries", () => {
    expect(listCatalogDefects("garden", "en")).toEqual([]);
  });

  test.each([
    ["plumbing", "Сантехника"],
    ["garden", "garden"],
  ])("category %s is named %s in Russian", (categoryId, expectedName) => {
    expect(getCategoryName(categoryId, "ru")).toBe(expectedName);
  });

  test.each([
    ["mm", "мм"],
    ["lux", "lux"],
    [null, ""],
  ])("unit %j is labelled %j in Russian", (unitId, expectedLabel) => {
    expect(getUnitLabel(unitId, "ru")).toBe(expectedLabel);
  });
});

describe("relevance", () => {
  test.each([
    ["walls.paint_runs", "finished", "bedroom", true],
    ["walls.paint_runs", "shell", "bedroom", false],
    ["plumbing.toilet_seat", "finished", "toilet", true],
    ["plumbing.toilet_seat", "finished", "kitchen", false],
    ["plumbing.toilet_seat", "finished", "other", true],
  ])("of %s in a %s room of type %s is %s", (id, finishLevel, roomType, expected) => {
    expect(isRelevantDefect(getCatalogDefect(id, "en"), { finishLevel, roomType })).toBe(expected);
  });

  test("a defect's finish levels replace those of its group", () => {
    expect(getCatalogDefect("walls.structural_crack", "en").finishLevels).toEqual(FINISH_LEVELS);
  });

  test.each(CATEGORY_IDS)("%s has a defect for every finish level and room type", (categoryId) => {
    const entries = listCatalogDefects(categoryId, "en");
    const scopes = FINISH_LEVELS.flatMap((finishLevel) =>
      ROOM_TYPES.map((roomType) => ({ finishLevel, roomType })),
    );

    const emptyScopes = scopes.filter(
      (scope) => !entries.some((entry) => isRelevantDefect(entry, scope)),
    );

    expect(emptyScopes).toEqual([]);
  });
});
