import { GROUPS_BY_CATEGORY } from "./defects/index.js";
import { formatNormRef, NORMS } from "./norms/index.js";

/** Incremented with every released change to an entry or a norm. */
export const CATALOG_VERSION = 1;

const NO_ENTRIES = [];

function buildEntry(defect, group, categoryId, language) {
  const normIds = defect.normIds ?? [];
  return {
    id: defect.id,
    categoryId,
    text: defect.text[language],
    textTranslations: defect.text,
    groupId: group.id,
    groupName: group.name[language],
    defaultSeverity: defect.severity,
    normIds,
    normRef: normIds.map((normId) => formatNormRef(NORMS[normId])).join("; ") || null,
    finishLevels: defect.finishLevels ?? group.finishLevels,
    roomTypes: defect.roomTypes ?? group.roomTypes,
    unit: defect.unit ?? null,
  };
}

function buildCatalog(language) {
  const entriesByCategory = new Map(
    Object.entries(GROUPS_BY_CATEGORY).map(([categoryId, groups]) => [
      categoryId,
      groups.flatMap((group) =>
        group.defects.map((defect) => buildEntry(defect, group, categoryId, language)),
      ),
    ]),
  );
  const entries = [...entriesByCategory.values()].flat();
  return { entriesByCategory, entriesById: new Map(entries.map((entry) => [entry.id, entry])) };
}

const CATALOGS = { en: buildCatalog("en"), ru: buildCatalog("ru") };

/** Returns a category's entries in display order. Every call returns the same array. */
export function listCatalogDefects(categoryId, language) {
  return CATALOGS[language].entriesByCategory.get(categoryId) ?? NO_ENTRIES;
}

/** Returns null for an id that this catalog version does not have. */
export function getCatalogDefect(catalogDefectId, language) {
  return CATALOGS[language].entriesById.get(catalogDefectId) ?? null;
}

export function isRelevantDefect(entry, { finishLevel, roomType }) {
  return entry.finishLevels.includes(finishLevel) && entry.roomTypes.includes(roomType);
}
