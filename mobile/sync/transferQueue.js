import pLimit from "p-limit";

import { AppError } from "../domain/errors";

const PARALLEL_TRANSFER_COUNT = 3;
// Without a connection every remaining file would otherwise wait for its own timeout.
const MAX_CONSECUTIVE_CONNECTION_FAILURES = 2 * PARALLEL_TRANSFER_COUNT;

/** `photoCount` is the part of `totalCount` that is photos; `errorCode` is the last failure's. */
export const EMPTY_TRANSFER_SUMMARY = {
  totalCount: 0,
  photoCount: 0,
  doneCount: 0,
  failedCount: 0,
  errorCode: null,
};

function affectsEveryFile(error) {
  if (!(error instanceof AppError)) return true;
  return ["signInRequired", "cancelled"].includes(error.kind) || error.code === "storageFull";
}

/**
 * Runs `transferFile(file)` for each of `files`, a few at a time, and returns `previousSummary` with
 * their counts added. One file's failure stops no other. A failure that would repeat for every file
 * is thrown once the running transfers have ended.
 */
export async function transferFiles(
  files,
  transferFile,
  onProgress,
  previousSummary = EMPTY_TRANSFER_SUMMARY,
) {
  const summary = { ...previousSummary };
  summary.totalCount += files.length;
  summary.photoCount += files.filter((file) => file.collectionName === "photos").length;
  let connectionFailureCount = 0;
  let fatalError = null;

  async function attemptTransfer(file) {
    if (connectionFailureCount >= MAX_CONSECUTIVE_CONNECTION_FAILURES) return false;
    try {
      await transferFile(file);
      connectionFailureCount = 0;
      return true;
    } catch (error) {
      if (affectsEveryFile(error)) fatalError ??= error;
      else summary.errorCode = error.code;
      if (error.kind === "offline") connectionFailureCount += 1;
      return false;
    }
  }

  onProgress({ ...summary });
  await pLimit(PARALLEL_TRANSFER_COUNT).map(files, async (file) => {
    if (fatalError) return;
    if (await attemptTransfer(file)) summary.doneCount += 1;
    else if (!fatalError) summary.failedCount += 1;
    onProgress({ ...summary });
  });
  if (fatalError) throw fatalError;
  return summary;
}
