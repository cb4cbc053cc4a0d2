import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import * as syncActions from "../context/store/syncSlice";
import { readSyncAccount } from "../database/syncAccounts";
import { countUnsyncedRecords, listRefusedRecords } from "../database/unsyncedWork";
import { navigationRef } from "../navigation/navigationRef";
import { useAccount } from "./useAccount";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** The sync state, with `startSync`, which resolves to the result. A 401 opens Sign-in. */
export function useSync() {
  const dispatch = useDispatch();
  const hasAccount = useAccount().user !== null;
  const { waitingCursor, ...syncState } = useSelector((state) => state.sync);

  const startSync = useCallback(async () => {
    const result = await dispatch(syncActions.startSync());
    if (hasAccount && result.outcome === "signInRequired") navigationRef.navigate("SignIn");
    return result;
  }, [dispatch, hasAccount]);

  return {
    ...syncState,
    hasRemoteChanges: waitingCursor !== null,
    startSync,
    stopSync: () => dispatch(syncActions.stopSync()),
  };
}

export function useUnsyncedCount() {
  return useDatabaseQuery(["unsyncedCount"], (reader) => countUnsyncedRecords(reader)).data ?? 0;
}

/** Returns the time of the last complete pull: null if there was none, undefined while loading. */
export function useLastSyncedAt() {
  const readLastSyncedAt = async (reader) => (await readSyncAccount(reader)).lastSyncedAt;
  return useDatabaseQuery(["lastSyncedAt"], readLastSyncedAt).data;
}

export function useRefusedRecords() {
  return useDatabaseQuery(["refusedRecords"], listRefusedRecords);
}
