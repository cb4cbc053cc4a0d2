import { countBy, groupBy, partition } from "es-toolkit";

import { isRelevantDefect, listCatalogDefects } from "../catalog/catalogDefects";
import { getCategoryName } from "../catalog/categories";
import { matchesSearch } from "../utils/text";
import { getDefectText } from "./defects";
import { CATEGORY_IDS } from "./enums";

// A checklist row is { key, source, text, defects }. `defects` are its occurrences in the room, and
// `source` is { catalogDefectId }, { savedDefectId }, or null for a custom defect.

/** A category that only a newer app version knows is shown under "other". */
export function getTabId({ categoryId }) {
  return CATEGORY_IDS.includes(categoryId) ? categoryId : "other";
}

/** Returns `{ id, defectCount }` for each tab. A category that holds a defect is never hidden. */
export function listCategoryTabs({ project, room, defects }) {
  const defectCounts = countBy(defects, getTabId);
  const isOffered = (id) => !project.readOnly && !room.hiddenCategoryIds.includes(id);
  return CATEGORY_IDS.map((id) => ({ id, defectCount: defectCounts[id] ?? 0 })).filter(
    ({ id, defectCount }) => defectCount > 0 || isOffered(id),
  );
}

function buildRow(idFieldName, { id, categoryId, text }, defects) {
  return {
    key: id,
    source: { [idFieldName]: id },
    text,
    defects: defects.filter(
      (defect) => defect[idFieldName] === id && defect.categoryId === categoryId,
    ),
  };
}

const buildCatalogRow = (entry, defects) => buildRow("catalogDefectId", entry, defects);
const buildSavedRow = (savedDefect, defects) => buildRow("savedDefectId", savedDefect, defects);

/** Returns a row for each of `defects` that none of `checkableRows` lists. */
function buildCustomRows(defects, checkableRows, language) {
  const listedDefects = new Set(checkableRows.flatMap((row) => row.defects));
  return defects
    .filter((defect) => !listedDefects.has(defect))
    .map((defect) => ({
      key: defect.id,
      source: null,
      text: getDefectText(defect, language),
      defects: [defect],
    }));
}

function buildCatalogSections(kind, entries, defects) {
  return Object.values(groupBy(entries, (entry) => entry.groupId)).map((groupEntries) => ({
    key: `${kind}:${groupEntries[0].groupId}`,
    kind,
    groupName: groupEntries[0].groupName,
    rows: groupEntries.map((entry) => buildCatalogRow(entry, defects)),
  }));
}

const isChecked = (row) => row.defects.length > 0;
const listRows = (sections) => sections.flatMap((section) => section.rows);

/**
 * Returns one tab's `sections` ({ key, kind, groupName, rows }) in the order custom, saved, typical,
 * rare. "Rare" entries do not fit `finishLevel` and `roomType`: the `rareCount` unchecked ones are
 * listed only with `includeRare`. Every defect of the tab appears in exactly one row.
 */
export function buildChecklist({
  categoryId,
  defects,
  savedDefects,
  language,
  finishLevel,
  roomType,
  includeRare = false,
  checkedOnly = false,
}) {
  const isInTab = (record) => getTabId(record) === categoryId;
  const tabDefects = defects.filter(isInTab);
  const [typicalEntries, rareEntries] = partition(
    listCatalogDefects(categoryId, language),
    (entry) => isRelevantDefect(entry, { finishLevel, roomType }),
  );
  const savedRows = savedDefects.filter(isInTab).map((saved) => buildSavedRow(saved, tabDefects));
  const rareSections = buildCatalogSections("rare", rareEntries, tabDefects);
  const checkableSections = [
    { key: "saved", kind: "saved", rows: savedRows },
    ...buildCatalogSections("typical", typicalEntries, tabDefects),
    ...rareSections,
  ];

  const customRows = buildCustomRows(tabDefects, listRows(checkableSections), language);

  const sections = [{ key: "custom", kind: "custom", rows: customRows }, ...checkableSections]
    .map((section) => {
      const isCollapsed = checkedOnly || (section.kind === "rare" && !includeRare);
      return isCollapsed ? { ...section, rows: section.rows.filter(isChecked) } : section;
    })
    .filter((section) => section.rows.length > 0);

  return { sections, rareCount: listRows(rareSections).filter((row) => !isChecked(row)).length };
}

/**
 * Returns the sections of a search in a room: its custom defects and the saved defects that match
 * `searchText`, then the catalog's `entries`. A row's `caption` names its category.
 */
export function buildSearchSections({ searchText, entries, defects, savedDefects, language }) {
  const isMatch = (row) => matchesSearch([row.text], searchText);
  const catalogRows = entries.map((entry) => ({
    ...buildCatalogRow(entry, defects),
    caption: `${getCategoryName(entry.categoryId, language)} · ${entry.groupName}`,
  }));
  const savedRows = savedDefects.map((savedDefect) => ({
    ...buildSavedRow(savedDefect, defects),
    caption: getCategoryName(savedDefect.categoryId, language),
  }));
  const customRows = buildCustomRows(defects, [...savedRows, ...catalogRows], language);

  return [
    { key: "custom", kind: "custom", rows: customRows.filter(isMatch) },
    { key: "saved", kind: "saved", rows: savedRows.filter(isMatch) },
    { key: "catalog", kind: "catalog", rows: catalogRows },
  ].filter((section) => section.rows.length > 0);
}
