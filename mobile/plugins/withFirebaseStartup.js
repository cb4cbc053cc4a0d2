const { withAppDelegate } = require("expo/config-plugins");

const CONFIGURE_CALL = "FirebaseApp.configure()";
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions[^{]*-> Bool \{\n/;

/** React Native Firebase's plugin finds no insertion point in this Expo SDK's AppDelegate. */
module.exports = function withFirebaseStartup(expoConfig) {
  return withAppDelegate(expoConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(CONFIGURE_CALL)) return config;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error("AppDelegate.swift has no didFinishLaunchingWithOptions method");
    }
    config.modResults.contents = contents.replace(
      LAUNCH_METHOD_PATTERN,
      `$&    ${CONFIGURE_CALL}\n`,
    );
    return config;
  });
};
