import { createSlice } from "@reduxjs/toolkit";

import { assertOnline, createApiClient } from "../../api/client";
import { ApiError } from "../../api/errors";
import { deleteToken, readToken } from "../../api/tokenStore";
import { saveSetting } from "../../database/settings";

/**
 * `user` is the account whose data is shown, as the server last described it. After a 401 it stays
 * and `isExpired` is set. `isOnboarded` is false until the user signs in or continues offline.
 */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { user: null, isExpired: false, isOnboarded: false },
  reducers: {
    sessionChanged: (state, action) => ({ ...state, ...action.payload }),
  },
});

export function saveSession(changes) {
  return async (dispatch, getState, { database }) => {
    await saveSetting(database, "session", { ...getState().session, ...changes });
    dispatch(sessionSlice.actions.sessionChanged(changes));
  };
}

/** Notes that the server no longer accepts the token of `userId`. The account's data stays. */
function expireSession(userId) {
  return async (dispatch, getState, { deviceServices }) => {
    if (getState().session.user?.id !== userId) return;
    await dispatch(saveSession({ isExpired: true }));
    await deleteToken(deviceServices.secureStore);
  };
}

/** Run at start-up: the iOS keychain keeps the token when the app is uninstalled. */
export function dropOrphanedToken() {
  return async (dispatch, getState, { database, deviceServices }) => {
    if (database.isNew) await deleteToken(deviceServices.secureStore);
  };
}

/** Runs `job(client)` with the current account's token. A 401 expires the session. */
export function runWithSession(job, { signal } = {}) {
  return async (dispatch, getState, { deviceServices }) => {
    const { user } = getState().session;
    await assertOnline(deviceServices.network);
    if (user === null) throw new ApiError("signInRequired", "session has user=null");
    try {
      const token = await readToken(deviceServices.secureStore, user.id);
      if (token === null) throw new ApiError("signInRequired", "secure store has no token");
      return await job(createApiClient(deviceServices, { token, signal }));
    } catch (error) {
      if (error.kind === "signInRequired") await dispatch(expireSession(user.id));
      throw error;
    }
  };
}
