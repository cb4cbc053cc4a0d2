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

// The list and zoom libraries pass Reanimated the dependency arrays that it needs only on the web.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/Dependencies should only be used on the web/.test(message)) logWarning(message, ...details);
};
