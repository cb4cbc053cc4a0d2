import { getCategoryGuide, getPackingList, getSeverityGuide } from "../../catalog/guides";
import { CATEGORY_IDS, LANGUAGES, SEVERITIES } from "../../domain/enums";

const RUSSIAN_TEXT = expect.stringMatching(/[а-я]/);

test.each(CATEGORY_IDS)("the %s guide has each English step in Russian", (categoryId) => {
  const { steps } = getCategoryGuide(categoryId, "en");

  expect(getCategoryGuide(categoryId, "ru")).toEqual({
    title: RUSSIAN_TEXT,
    steps: steps.map(() => RUSSIAN_TEXT),
  });
});

test("an unknown category has no guide", () => {
  expect(getCategoryGuide("garden", "en")).toBeNull();
});

test("the packing list has each English item in Russian", () => {
  const expectedItems = getPackingList("en").map(({ id }) => ({
    id,
    name: RUSSIAN_TEXT,
    purpose: RUSSIAN_TEXT,
  }));

  expect(getPackingList("ru")).toEqual(expectedItems);
});

test.each(LANGUAGES)("every severity is explained in %s", (language) => {
  expect(getSeverityGuide(language)).toEqual(
    SEVERITIES.map((severity) => ({
      severity,
      description: expect.any(String),
      example: expect.any(String),
    })),
  );
});
