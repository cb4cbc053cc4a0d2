import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  ...require("@gorhom/bottom-sheet/mock"),
  default: require("./fakes/FakeBottomSheet").default,
  __esModule: true,
}));

// Printed on every render by the list and zoom libraries, and on import by the toast library.
const LIBRARY_WARNINGS =
  /Dependencies should only be used on the web|SafeAreaView has been deprecated/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.test(message)) logWarning(message, ...details);
};
