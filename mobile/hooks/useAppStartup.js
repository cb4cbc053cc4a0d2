import { useEffect, useEffectEvent, useState } from "react";

import { createQueryClient } from "../context/queryClient";
import { createStore } from "../context/store";
import { dropOrphanedToken } from "../context/store/sessionSlice";
import { openDatabase } from "../database/connection";
import { cleanUpStorage } from "../database/maintenance";
import { readSettings } from "../database/settings";
import { i18n, resolveLanguage } from "../locales";
import { useToast } from "./useToast";

async function createRuntime(deviceServices) {
  const languageCodes = deviceServices.getLanguageCodes();
  // The phone's language applies first, so that a failure to open the database is translated.
  await i18n.changeLanguage(resolveLanguage(null, languageCodes));
  await deviceServices.fonts.loadFonts();

  const connection = await deviceServices.openDatabaseConnection();
  const database = await openDatabase({ connection, createId: deviceServices.createId });
  const savedSettings = await readSettings(database);
  await i18n.changeLanguage(resolveLanguage(savedSettings.language, languageCodes));

  const store = createStore({ database, deviceServices, savedSettings });
  await store.dispatch(dropOrphanedToken());
  return { database, store, queryClient: createQueryClient(database) };
}

/** Loads the fonts and opens the database. `runtime` is null until both are ready. */
export function useAppStartup(deviceServices) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [runtime, setRuntime] = useState(null);
  const [error, setError] = useState(null);
  const { showError } = useToast();
  const handleCleanupError = useEffectEvent((cleanupError) => showError(cleanupError));

  useEffect(() => {
    createRuntime(deviceServices)
      .then((createdRuntime) => {
        cleanUpStorage(createdRuntime.database, deviceServices).catch(handleCleanupError);
        setRuntime(createdRuntime);
      })
      .catch((startupError) => {
        deviceServices.crashReporter.recordError(startupError);
        setError(startupError);
      })
      .finally(() => deviceServices.splashScreen.hide());
  }, [deviceServices, attemptCount]);

  function retryStartup() {
    setError(null);
    setAttemptCount(attemptCount + 1);
  }

  return { runtime, error, retryStartup };
}
