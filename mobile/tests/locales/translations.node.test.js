import { flattenObject, isString, pickBy, uniq } from "es-toolkit";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { i18n, resources } from "../../locales";

const APP_DIRECTORY = path.resolve(__dirname, "../..");
const LANGUAGES = Object.keys(resources);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /(?<={{)\w+/g;
const LITERAL_KEY = /(?<=\bt\(\s*")[^"]+/g;

/** Returns `{ "namespace.key": text }`. */
function getTexts(language) {
  return pickBy(flattenObject(resources[language]), isString);
}

function listBaseKeys(language) {
  return uniq(Object.keys(getTexts(language)).map((key) => key.replace(PLURAL_SUFFIX, ""))).sort();
}

function listPlaceholders(language) {
  const placeholders = Object.entries(getTexts(language)).flatMap(([key, text]) =>
    (text.match(PLACEHOLDER) ?? [])
      .filter((name) => name !== "count")
      .map((name) => `${key.replace(PLURAL_SUFFIX, "")} {{${name}}}`),
  );
  return uniq(placeholders).sort();
}

test("English and Russian have the same keys", () => {
  expect(listBaseKeys("ru")).toEqual(listBaseKeys("en"));
});

test("English and Russian have the same placeholders", () => {
  expect(listPlaceholders("ru")).toEqual(listPlaceholders("en"));
});

test.each(LANGUAGES)("%s has no empty text", (language) => {
  const emptyEntries = Object.entries(getTexts(language)).filter(([, text]) => text.trim() === "");

  expect(emptyEntries).toEqual([]);
});

test.each(LANGUAGES)("%s has every plural form", (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const texts = getTexts(language);
  const expectedKeys = LANGUAGES.flatMap((code) => Object.keys(getTexts(code)))
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(uniq(expectedKeys).filter((key) => !(key in texts))).toEqual([]);
});

test("every literal key in the source is defined in a namespace", () => {
  const definedKeys = new Set(listBaseKeys("en"));
  const isDefined = (key) =>
    key.includes(":")
      ? definedKeys.has(key.replace(":", "."))
      : Object.keys(resources.en).some((namespace) => definedKeys.has(`${namespace}.${key}`));
  const usedKeys = globSync(
    `${APP_DIRECTORY}/{components,documents,hooks,navigation,pages}/**/*.js`,
  ).flatMap((filePath) => readFileSync(filePath, "utf8").match(LITERAL_KEY) ?? []);

  expect(usedKeys).toContain("common:actions.save");
  expect(usedKeys.filter((key) => !isDefined(key))).toEqual([]);
});

test.each([
  [1, "1 дефект"],
  [3, "3 дефекта"],
  [11, "11 дефектов"],
  [21, "21 дефект"],
])("a count of %d reads %s in Russian", (count, expectedText) => {
  expect(i18n.t("defectCount", { count, lng: "ru" })).toBe(expectedText);
});
