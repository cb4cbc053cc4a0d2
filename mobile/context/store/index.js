import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { pick } from "es-toolkit";

import { sessionSlice } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { syncSlice } from "./syncSlice";

/** `savedSettings` is the result of readSettings. Thunks receive `{ database, deviceServices }`. */
export function createStore({ database, deviceServices, savedSettings }) {
  const defaultSettings = settingsSlice.getInitialState();
  return configureStore({
    reducer: combineSlices(sessionSlice, settingsSlice, syncSlice),
    preloadedState: {
      session: { ...sessionSlice.getInitialState(), ...savedSettings.session },
      settings: { ...defaultSettings, ...pick(savedSettings, Object.keys(defaultSettings)) },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { database, deviceServices } } }),
  });
}
