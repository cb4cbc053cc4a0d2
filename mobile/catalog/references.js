import { getCatalogDefect } from "./catalogDefects.js";
import { findNorm, formatNormRef } from "./norms/index.js";

/** Returns the limit and reference fields of a DefectRecord, empty where no norm applies. */
export function getReferenceFields(catalogDefectId, referenceSet) {
  const normIds = getCatalogDefect(catalogDefectId, "en")?.normIds ?? [];
  const norm = findNorm(normIds, referenceSet);
  return {
    limitMin: norm?.limitMin ?? null,
    limitMax: norm?.limitMax ?? null,
    limitExclusive: norm?.limitExclusive ?? false,
    limitBasis: norm?.basis ?? null,
    limitCaveat: norm?.caveat ?? null,
    normRef: norm ? formatNormRef(norm) : "",
  };
}
