import { createSlice } from "@reduxjs/toolkit";

import { runWithThrottledNotifications, scopeToOwner } from "../../database/connection";
import { readSyncAccount } from "../../database/syncAccounts";
import { AppError } from "../../domain/errors";
import { INITIAL_SYNC_PROGRESS, runSync } from "../../sync/runSync";
import { syncProfile } from "./profileActions";
import { runWithSession } from "./sessionSlice";

const INITIAL_STATE = {
  isRunning: false,
  progress: INITIAL_SYNC_PROGRESS,
  outcome: null,
  errorCode: null,
  waitingCursor: null,
};

/**
 * `outcome` and `errorCode` describe the last sync since launch. `waitingCursor` is the cursor of
 * changes that the server has announced and this phone has not pulled.
 */
export const syncSlice = createSlice({
  name: "sync",
  initialState: INITIAL_STATE,
  reducers: {
    syncStarted: ({ waitingCursor }) => ({ ...INITIAL_STATE, isRunning: true, waitingCursor }),
    syncProgressed(state, { payload: progress }) {
      const isPullComplete = state.progress.step === "pull" && progress.step === "download";
      if (isPullComplete) state.waitingCursor = null;
      state.progress = progress;
    },
    syncFinished: (state, { payload }) => ({ ...state, ...payload, isRunning: false }),
    changesAnnounced: (state, { payload }) => ({ ...state, waitingCursor: payload }),
    accountChanged: () => INITIAL_STATE,
  },
});

const { syncStarted, syncProgressed, syncFinished, changesAnnounced } = syncSlice.actions;

// The `{ promise, controller }` of the sync in progress, which Redux state cannot hold.
const runningSyncsByDatabase = new WeakMap();

function describeResult({ refusedCount, uploads, downloads }) {
  const failureCount = refusedCount + uploads.failedCount + downloads.failedCount;
  return { outcome: failureCount === 0 ? "complete" : "partial", errorCode: null };
}

function describeFailure(error, crashReporter) {
  if (!(error instanceof AppError)) {
    crashReporter.recordError(error);
    return { outcome: "failed", errorCode: "errors:unexpected" };
  }
  const hasOwnOutcome = ["offline", "signInRequired", "server", "cancelled"].includes(error.kind);
  return { outcome: hasOwnOutcome ? error.kind : "failed", errorCode: error.code };
}

function performSync(signal) {
  return async (dispatch, getState, { database, deviceServices }) => {
    async function syncAccount(client) {
      const ownerDatabase = scopeToOwner(database, getState().session.user.id);
      const reportProgress = (progress) => dispatch(syncProgressed(progress));
      const result = await runWithThrottledNotifications(ownerDatabase, (throttledDatabase) =>
        runSync({ database: throttledDatabase, deviceServices, client }, reportProgress),
      );
      // A sync that sent edits leaves out this request, and so needs only two.
      await dispatch(syncProfile(client, { shouldFetch: result.sentCount === 0 }));
      return describeResult(result);
    }

    dispatch(syncStarted());
    const result = await dispatch(runWithSession(syncAccount, { signal })).catch((error) =>
      describeFailure(error, deviceServices.crashReporter),
    );
    runningSyncsByDatabase.delete(database);
    dispatch(syncFinished(result));
    return { ...getState().sync.progress, ...result };
  };
}

/** Starts a sync, or joins the one in progress. Resolves to its progress, outcome and errorCode. */
export function startSync() {
  return (dispatch, getState, { database }) => {
    if (!runningSyncsByDatabase.has(database)) {
      const controller = new AbortController();
      const promise = dispatch(performSync(controller.signal));
      runningSyncsByDatabase.set(database, { promise, controller });
    }
    return runningSyncsByDatabase.get(database).promise;
  };
}

/** Cancels the sync in progress, if any, and resolves once it has stopped writing. */
export function stopSync() {
  return async (dispatch, getState, { database }) => {
    const runningSync = runningSyncsByDatabase.get(database);
    runningSync?.controller.abort();
    await runningSync?.promise;
  };
}

/** Shows that changes are waiting, unless this phone has already pulled up to `cursor`. */
export function reportServerCursor(cursor) {
  return async (dispatch, getState, { database }) => {
    const userId = getState().session.user?.id ?? null;
    await runningSyncsByDatabase.get(database)?.promise;
    const account = await readSyncAccount(scopeToOwner(database, userId));
    const isSameUser = getState().session.user?.id === userId;
    if (isSameUser) dispatch(changesAnnounced(account.cursor === cursor ? null : cursor));
  };
}
