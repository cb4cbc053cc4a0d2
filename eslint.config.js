const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const DEV_IMPORTS = {
  regex: "(^|/)dev/|^react-native-web$|^react-dom$",
  message: "The app must not depend on dev/ or on browser packages.",
};
const FONT_INDEX_IMPORTS = {
  regex: "^@expo/vector-icons$|^@expo-google-fonts/inter$",
  message: "The package index bundles every font. Import one font by its subpath.",
};
const NATIVE_LIBRARY_IMPORTS = [
  {
    regex:
      "^expo-(?!image$|status-bar$)|^@react-native-(community|firebase)/|^react-native-webview$",
    message: "Use the wrapper from useDeviceServices().",
  },
  {
    regex: "^react-native$|^@gorhom/bottom-sheet$",
    importNames: ["Alert", "Linking", "Share", "BottomSheetTextInput"],
    message: "Use the wrapper from useDeviceServices().",
  },
];
const DATABASE_IMPORTS = {
  regex: "/(database|media)/",
  message: "Pages and components reach the database and stored files through hooks/.",
};
const IMPURE_IMPORTS = {
  regex:
    "^(react|@react|expo|@expo|axios|i18next)|/(api|components|context|database|device|hooks|media|navigation|pages|sync)/",
  message: "domain/ must not depend on React, the database or the network.",
};
const APP_IMPORTS = [DEV_IMPORTS, FONT_INDEX_IMPORTS, ...NATIVE_LIBRARY_IMPORTS];

// Node and Chromium have these, so no test would fail on them.
const NOT_ON_PHONE = "Hermes and React Native do not provide this API.";
const MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "isWellFormed" },
  { property: "toWellFormed" },
  { property: "throwIfAborted" },
  { object: "AbortSignal", property: "any" },
  { object: "AbortSignal", property: "timeout" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "DurationFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
];
const MISSING_GLOBALS = [
  "Buffer",
  "crypto",
  "document",
  "DOMParser",
  "Iterator",
  "localStorage",
  "location",
  "navigator",
  "window",
];

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(["build/", "server/", "**/.expo/", "*/android/", "*/ios/", "**/*.d.ts"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // axios and i18next document their default exports, which repeat their named ones.
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["mobile/**/*.js"],
    ignores: ["mobile/tests/**", "mobile/plugins/**", "mobile/*.config.js"],
    rules: {
      ...restrictImports(...APP_IMPORTS),
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: NOT_ON_PHONE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: NOT_ON_PHONE })),
      ],
    },
  },
  { files: ["mobile/device/**"], rules: restrictImports(DEV_IMPORTS, FONT_INDEX_IMPORTS) },
  {
    files: ["mobile/pages/**", "mobile/components/**"],
    rules: restrictImports(...APP_IMPORTS, DATABASE_IMPORTS),
  },
  { files: ["mobile/domain/**"], rules: restrictImports(...APP_IMPORTS, IMPURE_IMPORTS) },
  {
    files: ["**/*.config.js", "**/*.mjs", "{benchmarks,dev,e2e}/**", "mobile/{plugins,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["mobile/tests/**", "benchmarks/**", "**/*.test.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
    files: ["e2e/**", "benchmarks/app/**"],
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
