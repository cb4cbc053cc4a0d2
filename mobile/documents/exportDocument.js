import { range } from "es-toolkit";
import pLimit from "p-limit";

import { createDocumentExports, createDocumentNumber } from "../database/documentExports";
import { storeNumbers } from "../database/storedNumbers";
import { AppError } from "../domain/errors";
import { getLocalPath } from "../sync/filePaths";
import { toLocalDate } from "../utils/dates";
import { findLatestExport, hashExport } from "./currentExport";
import { layOutDocument, renderPart } from "./documentLayout";
import { readDocumentSource } from "./documentSource";
import { buildFileName } from "./fileName";
import { formatPartLabel } from "./formatting";

// The fraction of a part's progress that reading its images takes; printing takes the rest.
const READING_PROGRESS_FRACTION = 0.6;

// One export at a time keeps one part in memory and gives each document its own number.
const enqueueExport = pLimit(1);

function readNumberedSource(database, options) {
  return database.write(async (transaction) => {
    await storeNumbers(transaction, options.projectId);
    const source = await readDocumentSource(transaction, options);
    if (source === null) {
      const { projectId, visitId } = options;
      throw new AppError(
        "recordMissing",
        `projectId=${projectId} or visitId=${visitId} is deleted`,
      );
    }
    return source;
  });
}

/** Returns the fields of the DocumentExport for one part of `layout`. */
function buildPartFields(id, { source, context, parts }, partNumber) {
  const { projectId, type, visitId, content, signatures } = source;
  const { language, issuedAt, documentNumber } = context;
  const partCount = parts.length;
  const partLabel = formatPartLabel({ partNumber, partCount }, language);
  return {
    id,
    projectId,
    type,
    visitId,
    documentNumber,
    language,
    partNumber,
    partCount,
    verdict: content.outcome?.verdict ?? null,
    signatureCount: signatures.filter((signature) => !signature.refused).length,
    createdAt: issuedAt,
    filePath: getLocalPath("documentExports", id),
    fileName: buildFileName({
      type,
      language,
      projectTitle: content.property.title,
      details: [toLocalDate(new Date(issuedAt)), documentNumber, partLabel],
      extension: "pdf",
    }),
  };
}

async function printParts(database, deviceServices, layout, contentHash, onProgress) {
  const { fileStore, printer } = deviceServices;
  const parts = range(1, layout.parts.length + 1).map((partNumber) => ({
    ...buildPartFields(database.createId(), layout, partNumber),
    contentHash,
  }));
  try {
    for (const { partNumber, filePath } of parts) {
      const reportProgress = (fraction) => onProgress?.((partNumber - 1 + fraction) / parts.length);
      const partHtml = await renderPart(deviceServices, layout, partNumber, (fraction) =>
        reportProgress(fraction * READING_PROGRESS_FRACTION),
      );
      const { uri } = await printer.printToPdf(partHtml);
      await fileStore.importFile(uri, filePath);
      reportProgress(1);
    }
    return await createDocumentExports(database, parts);
  } catch (error) {
    for (const { filePath } of parts) await fileStore.deleteFile(filePath);
    throw error;
  }
}

async function isReusable(fileStore, parts, contentHash) {
  if (parts[0]?.contentHash !== contentHash || parts.length !== parts[0].partCount) return false;
  const checks = parts.map(({ filePath }) => filePath !== null && fileStore.exists(filePath));
  return (await Promise.all(checks)).every(Boolean);
}

/**
 * Stores the project's numbers, prints a document and keeps it in the history. Resolves to its
 * DocumentExport records, one per part. If nothing has changed since the latest export, resolves
 * to that export's records without printing.
 *
 * `options` is `{ projectId, type, visitId?, language, signerName, includePhotos? }`.
 * `onProgress` receives a fraction from 0 to 1.
 */
export function exportDocument(database, deviceServices, options, onProgress) {
  return enqueueExport(async () => {
    const source = await readNumberedSource(database, options);
    const documentNumber = await createDocumentNumber(database, options.projectId);
    const layoutOptions = { ...options, documentNumber };
    const layout = await layOutDocument(database, deviceServices, source, layoutOptions);
    const contentHash = hashExport(source, {
      language: options.language,
      includePhotos: options.includePhotos ?? true,
      inspectorName: layout.context.inspectorName,
      company: source.company,
      missingImageIds: layout.missingImageIds,
    });

    const latestParts = await findLatestExport(database, options);
    if (await isReusable(deviceServices.fileStore, latestParts, contentHash)) return latestParts;
    return printParts(database, deviceServices, layout, contentHash, onProgress);
  });
}
