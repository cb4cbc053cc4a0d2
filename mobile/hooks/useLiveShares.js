import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import * as sharesApi from "../api/shares";
import { useAccount } from "./useAccount";
import { useApiRequest } from "./useApiRequest";
import { useIsOnline } from "./useIsOnline";

export const LIVE_SHARES_QUERY_KEY = "liveShares";
// Finds an expiry or another phone's revocation, and an opening while the WebSocket is down.
const REFETCH_INTERVAL_MS = 30_000;

/** The live shares of a project, newest first. The query runs only signed in and online. */
export function useLiveShares(projectId) {
  const queryClient = useQueryClient();
  const sendRequest = useApiRequest();
  const { user, isSignedIn } = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const queryKey = [LIVE_SHARES_QUERY_KEY, user?.id, projectId];

  const query = useQuery({
    queryKey,
    queryFn: () => sendRequest((client) => sharesApi.fetchShares(client, projectId)),
    enabled: isSignedIn && isOnline && isFocused,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  async function updateShares(getNextShares) {
    // A response that is already on its way would undo the update.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (shares = []) => getNextShares(shares));
  }

  const omitShare = (shares, shareId) => shares.filter(({ id }) => id !== shareId);

  function addShare(share) {
    return updateShares((shares) => [share, ...omitShare(shares, share.id)]);
  }

  async function revokeShare(shareId) {
    await sendRequest((client) => sharesApi.revokeShare(client, shareId));
    await updateShares((shares) => omitShare(shares, shareId));
  }

  return { query, addShare, revokeShare };
}
