import { createSlice } from "@reduxjs/toolkit";

import { saveSetting } from "../../database/settings";

/** `isOnboarded` is false until the user first signs in or continues offline. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { user: null, isOnboarded: false },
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
