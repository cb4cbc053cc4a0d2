import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { subscribeToEvents } from "../api/events";
import { readToken } from "../api/tokenStore";
import { reportServerCursor } from "../context/store/syncSlice";
import { readSyncAccount } from "../database/syncAccounts";
import { useAccount } from "./useAccount";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";
import { useIsInForeground } from "./useIsInForeground";
import { useIsOnline } from "./useIsOnline";
import { LIVE_SHARES_QUERY_KEY } from "./useLiveShares";

/**
 * Listens to the server while the app is signed in, online and in the foreground. Events only
 * update indicators: none of them starts a sync, and no feature waits for one.
 */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const database = useDatabase();
  const { apiUrl, crashReporter, secureStore } = useDeviceServices();
  const { isSignedIn } = useAccount();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const shouldListen = isSignedIn && isOnline && isInForeground;

  useEffect(() => {
    if (!shouldListen) return undefined;

    async function readCredentials() {
      const { cursor } = await readSyncAccount(database);
      return { cursor, token: await readToken(secureStore, database.ownerId) };
    }

    async function handleEvent({ type, cursor }) {
      if (type === "changes_waiting") await dispatch(reportServerCursor(cursor));
      // "ready" follows a time without a connection, in which a share may have been opened.
      if (type === "share_opened" || type === "ready") {
        await queryClient.invalidateQueries({ queryKey: [LIVE_SHARES_QUERY_KEY] });
      }
    }

    return subscribeToEvents(apiUrl, {
      readCredentials,
      onEvent: handleEvent,
      onError: (error) => crashReporter.recordError(error),
    });
  }, [shouldListen, apiUrl, crashReporter, secureStore, database, dispatch, queryClient]);
}
