import Constants from "expo-constants";

import { redactError } from "./redactError";

/** Crashlytics is linked only into a build that was given the Firebase files. */
export function createCrashReporter() {
  if (!Constants.expoConfig.extra.isCrashlyticsEnabled) return { recordError() {} };

  // Required here, because importing the package looks up its native module.
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();

  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
