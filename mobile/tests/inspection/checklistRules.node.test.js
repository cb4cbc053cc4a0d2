import { isRelevantDefect, listCatalogDefects } from "../../catalog/catalogDefects";
import { buildChecklist, listCategoryTabs } from "../../domain/checklist";

const SHELL_KITCHEN = { finishLevel: "shell", roomType: "kitchen" };
const RARE_ENTRY_ID = "walls.paint_runs";

function buildDefect(fields) {
  return {
    id: "defect",
    categoryId: "walls",
    catalogDefectId: null,
    savedDefectId: null,
    text: "Recorded text",
    textTranslations: null,
    ...fields,
  };
}

function listRows(options) {
  const defaults = { categoryId: "walls", defects: [], savedDefects: [], language: "en" };
  const { sections } = buildChecklist({ ...defaults, ...SHELL_KITCHEN, ...options });
  return sections.flatMap((section) => section.rows);
}

const listRowKeys = (options) => listRows(options).map((row) => row.key);

test("the short list holds the entries that fit the finish level and room type", () => {
  const expectedKeys = listCatalogDefects("walls", "en")
    .filter((entry) => isRelevantDefect(entry, SHELL_KITCHEN))
    .map((entry) => entry.id);

  expect(listRowKeys()).toEqual(expectedKeys);
  expect(expectedKeys).not.toContain(RARE_ENTRY_ID);
});

test("the full list appends the other entries without moving the short list", () => {
  const shortKeys = listRowKeys();
  const fullKeys = listRowKeys({ includeRare: true });

  expect(fullKeys.slice(0, shortKeys.length)).toEqual(shortKeys);
  expect(fullKeys).toHaveLength(listCatalogDefects("walls", "en").length);
});

test("a checked entry is listed although it does not fit the room", () => {
  const defects = [buildDefect({ catalogDefectId: RARE_ENTRY_ID })];

  expect(listRowKeys({ defects })).toContain(RARE_ENTRY_ID);
});

test("custom defects come first, then saved defects, then the catalog", () => {
  const savedDefects = [{ id: "saved", categoryId: "walls", text: "Saved text" }];

  expect(listRowKeys({ defects: [buildDefect()], savedDefects }).slice(0, 3)).toEqual([
    "defect",
    "saved",
    "walls.uneven_plaster",
  ]);
});

test("a record with an unknown catalog id is listed with its own text", () => {
  const defects = [buildDefect({ catalogDefectId: "walls.from_a_newer_catalog" })];

  expect(listRows({ defects })[0]).toMatchObject({ text: "Recorded text", defects });
});

test("a record with an unknown category is listed under Other", () => {
  const defects = [buildDefect({ categoryId: "roof" })];

  expect(listRowKeys({ categoryId: "other", defects })).toContain("defect");
});

test("a hidden category gets its tab back when it holds a defect", () => {
  const tabs = listCategoryTabs({
    project: { readOnly: false },
    room: { hiddenCategoryIds: ["walls", "floor"] },
    defects: [buildDefect()],
  });

  expect(tabs.slice(0, 2)).toEqual([
    { id: "walls", defectCount: 1 },
    { id: "ceiling", defectCount: 0 },
  ]);
});
