const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// Keeps Node's fetch: Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const NODE_TEST_PATTERN = "\\.node\\.test\\.js$";

// Prefixes of the packages that ship as ES modules or JSX.
const UNCOMPILED_PACKAGES = [
  "@expo",
  "@formatjs",
  "@gorhom",
  "@noble",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify",
  "expo",
  "fast-check",
  "immer",
  "p-limit",
  "pure-rand",
  "react-error-boundary",
  "react-native",
  "react-redux",
  "standard-navigation",
  "uuid",
  "yocto-queue",
];

const commonOptions = {
  roots: ["<rootDir>/mobile", "<rootDir>/dev"],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
};

function createPhoneProject(preset, testMatch) {
  const { watchPlugins, passWithNoTests, ...projectOptions } = preset;
  return {
    ...projectOptions,
    ...commonOptions,
    testMatch,
    testPathIgnorePatterns: [NODE_TEST_PATTERN],
    resolver: "react-native-reanimated/jest/resolver",
    // The React Native build of axios needs XMLHttpRequest to reach a test server.
    moduleNameMapper: { ...preset.moduleNameMapper, "^axios$": require.resolve("axios") },
    setupFiles: [...preset.setupFiles, "<rootDir>/mobile/tests/support/mockNativeLibraries.js"],
    setupFilesAfterEnv: ["<rootDir>/mobile/tests/support/configureTests.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A process grows with each test file that loads the app.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createPhoneProject(iosPreset, ["**/*.test.js"]),
    createPhoneProject(androidPreset, ["**/tests/{acceptance,device}/*.test.js"]),
    {
      ...commonOptions,
      displayName: "Node",
      testRegex: NODE_TEST_PATTERN,
      transform: iosPreset.transform,
    },
  ],
};
