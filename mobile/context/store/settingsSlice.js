import { createSlice } from "@reduxjs/toolkit";

import { saveSetting } from "../../database/settings";

/** A null `language` follows the phone's language. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: { language: null, signerName: "" },
  reducers: {
    settingChanged: (state, { payload }) => ({ ...state, [payload.key]: payload.value }),
  },
});

export function updateSetting(key, value) {
  return async (dispatch, getState, { database }) => {
    await saveSetting(database, key, value);
    dispatch(settingsSlice.actions.settingChanged({ key, value }));
  };
}
