import { differenceBy } from "es-toolkit";

import { resetSyncHistory } from "../database/pushBatches";
import { readSyncAccount } from "../database/syncAccounts";
import { listFilesToDownload, listFilesToUpload } from "../database/syncFiles";
import { countRefusedRecords } from "../database/unsyncedWork";
import { downloadRecordFile } from "./downloads";
import { pullChanges, pullPage } from "./pull";
import { pushChanges } from "./push";
import { EMPTY_TRANSFER_SUMMARY, transferFiles } from "./transferQueue";
import { uploadRecordFile } from "./uploads";

export const SYNC_STEPS = ["push", "upload", "pull", "download", "done"];

export const INITIAL_SYNC_PROGRESS = {
  step: "push",
  sentCount: 0,
  refusedCount: 0,
  receivedCount: 0,
  uploads: EMPTY_TRANSFER_SUMMARY,
  downloads: EMPTY_TRANSFER_SUMMARY,
};

async function runSteps(context, onProgress) {
  const { database } = context;
  let progress = INITIAL_SYNC_PROGRESS;

  function reportProgress(changes) {
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }
  const countSent = (count) => reportProgress({ sentCount: progress.sentCount + count });
  const countReceived = (count) =>
    reportProgress({ receivedCount: progress.receivedCount + count });
  const uploadFiles = (files) =>
    transferFiles(
      files,
      (file) => uploadRecordFile(context, file),
      (uploads) => reportProgress({ uploads }),
      progress.uploads,
    );

  // Only a cursor reveals a restored backup, so nothing is pushed before this phone has one.
  if ((await readSyncAccount(database)).cursor === null) await pullPage(context, countReceived);
  await pushChanges(context, countSent);

  reportProgress({ step: "upload", refusedCount: await countRefusedRecords(database) });
  const newFiles = await listFilesToUpload(database);
  await uploadFiles(newFiles);

  reportProgress({ step: "pull" });
  await pullChanges(context, countReceived);
  // The pull tells which files the server has lost.
  await uploadFiles(differenceBy(await listFilesToUpload(database), newFiles, (file) => file.id));

  reportProgress({ step: "download" });
  await transferFiles(
    await listFilesToDownload(database),
    (file) => downloadRecordFile(context, file),
    (downloads) => reportProgress({ downloads }),
  );

  reportProgress({ step: "done" });
  return progress;
}

/**
 * Syncs one account: `context` is `{ database, deviceServices, client }`, with the database and the
 * client bound to that account. Returns the final progress. It can be interrupted at any point and
 * run again, but never twice at once.
 */
export async function runSync(context, onProgress) {
  try {
    return await runSteps(context, onProgress);
  } catch (error) {
    if (error.errorCode !== "epoch_changed") throw error;
    await resetSyncHistory(context.database);
    return runSteps(context, onProgress);
  }
}
