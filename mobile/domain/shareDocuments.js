import { uniqBy, uniqWith } from "es-toolkit";

import { isSameDocument } from "./documentExports";

/** The option for a report of the project as it is when shared, whether or not one exists yet. */
export const CURRENT_REPORT_KEY = "currentReport";

/** Returns the first part of the latest document of each type. `documentExports` is newest first. */
export function listLatestDocuments(documentExports) {
  return uniqBy(documentExports, (part) => part.type);
}

/**
 * Lists the documents that a share can include, as `{ key, type, parts, isCurrent, isDefault }`.
 * The defaults are the current report, which comes first, and the latest of each other type.
 * `currentParts` are those of `documentExports` that still show what the project holds.
 */
export function listDocumentOptions(documentExports, currentParts) {
  const latestDocuments = listLatestDocuments(documentExports);
  const options = uniqWith(documentExports, isSameDocument).map((firstPart) => ({
    key: firstPart.id,
    type: firstPart.type,
    parts: documentExports.filter((part) => isSameDocument(part, firstPart)),
    isCurrent: currentParts.some((part) => part.id === firstPart.id),
    isDefault: firstPart.type !== "report" && latestDocuments.includes(firstPart),
  }));
  const currentReport = options.find(({ type, isCurrent }) => type === "report" && isCurrent);
  return [
    {
      key: CURRENT_REPORT_KEY,
      type: "report",
      parts: currentReport?.parts ?? [],
      isCurrent: true,
      isDefault: true,
    },
    ...options.filter((option) => option !== currentReport),
  ];
}

/** Counts the documents of `share`. The parts of one report count once. */
export function countSharedDocuments({ documentExports }, { documentExportIds }) {
  const laterParts = documentExports.filter(
    ({ id, partNumber }) => partNumber > 1 && documentExportIds.includes(id),
  );
  return documentExportIds.length - laterParts.length;
}

/** Whether the project has edits, here or on the server, or documents that are newer than `share`. */
export function hasChangedSinceShare({ hasUnsyncedWork, documentExports }, share) {
  const hasNewDocument = documentExports.some(
    ({ id, createdAt }) => createdAt > share.createdAt && !share.documentExportIds.includes(id),
  );
  return share.projectChanged || hasUnsyncedWork || hasNewDocument;
}
