import { useState } from "react";

import { createShare } from "../api/shares";
import { getShareSummary } from "../database/shareSummaries";
import { storeNumbers } from "../database/storedNumbers";
import { findCurrentExport } from "../documents/currentExport";
import { AppError } from "../domain/errors";
import { CURRENT_REPORT_KEY } from "../domain/shareDocuments";
import { hasUnpulledChanges } from "../sync/pull";
import { useApiRequest } from "./useApiRequest";
import { useAsyncAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useExportDocument } from "./useExportDocument";
import { useSync } from "./useSync";

const MESSAGE_KEYS_BY_ERROR_CODE = {
  files_missing: "share:errors.filesMissing",
  not_found: "share:errors.notOnServer",
};

/** Returns the message key that tells why `project` still needs a sync after `syncResult`. */
function explainSyncFailure(project, { errorCode, uploads, downloads }) {
  if (errorCode) return errorCode;
  if (project.hasUnsyncedWork) return uploads.errorCode ?? "share:errors.refusedRecords";
  return downloads.errorCode ?? "share:errors.filesMissing";
}

/**
 * Returns `startSharing(documentOptions)`, which brings the server up to date, makes the report if
 * needed and passes the new share to `onCreated`. `step` is "sync", "report", "upload" or "code";
 * after a failure it stays, and `errorCode` is the key of the message.
 */
export function useCreateShare(projectId, onCreated) {
  const database = useDatabase();
  const sendRequest = useApiRequest();
  const { startSync, progress: syncProgress } = useSync();
  const { runExport, progress: reportProgress } = useExportDocument();
  const [step, setStep] = useState("sync");
  const [errorCode, setErrorCode] = useState(null);

  /** A failure in another project does not matter here, so the project itself is checked. */
  async function syncProject({ isForced }) {
    if (!isForced && !(await getShareSummary(database, projectId))?.needsSync) return;
    const syncResult = await startSync();
    const project = await getShareSummary(database, projectId);
    if (project?.needsSync) {
      const message = `sync outcome=${syncResult.outcome} left projectId=${projectId} unsynced`;
      throw new AppError(explainSyncFailure(project, syncResult), message);
    }
  }

  async function getDocumentParts({ key, type, parts }) {
    if (key !== CURRENT_REPORT_KEY) return parts;
    const currentParts = await findCurrentExport(database, { projectId, type });
    if (currentParts.length > 0) return currentParts;
    const exportedParts = await runExport({ projectId, type });
    if (!exportedParts) throw new AppError("share:errors.noReport", "runExport returned no parts");
    return exportedParts;
  }

  async function runSteps(documentOptions) {
    setStep("sync");
    // The snapshot is made from the server's records, so the report must include them all.
    const isBehind = await sendRequest((client) => hasUnpulledChanges({ database, client }));
    await syncProject({ isForced: isBehind });

    setStep("report");
    // A snapshot has no tombstones, so the recipient could not derive the sender's numbers.
    await storeNumbers(database, projectId);
    const parts = (await Promise.all(documentOptions.map(getDocumentParts))).flat();

    setStep("upload");
    await syncProject({ isForced: false });

    setStep("code");
    const documentExportIds = parts.map((part) => part.id);
    return sendRequest((client) => createShare(client, { projectId, documentExportIds }));
  }

  const [startSharing, isSharing] = useAsyncAction(async (documentOptions) => {
    setErrorCode(null);
    try {
      await onCreated(await runSteps(documentOptions));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setErrorCode(MESSAGE_KEYS_BY_ERROR_CODE[error.errorCode] ?? error.code);
    }
  });

  return { startSharing, isSharing, step, errorCode, syncProgress, reportProgress };
}
