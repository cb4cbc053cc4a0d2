import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { createCrashReporter } from "../../device/crashReporter";
import { redactError } from "../../device/redactError";
import { AppError } from "../../domain/errors";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const USER_TEXT = "8 Alder Wharf";

function serializeError(error) {
  return JSON.stringify({
    ...error,
    message: error.message,
    stack: error.stack,
    cause: error.cause,
  });
}

describe("redactError", () => {
  test("keeps the type and the code", () => {
    expect(redactError(new AppError("storageFull", USER_TEXT)).message).toBe(
      "AppError storageFull",
    );
  });

  test("keeps the frames of a Hermes stack trace", () => {
    const frames = ["    at map (native)", "    at saveDefect (address at main.jsbundle:1:52)"];
    const error = new TypeError(USER_TEXT);
    error.stack = [`TypeError: ${USER_TEXT}`, ...frames].join("\n");

    expect(redactError(error).stack.split("\n")).toEqual(["Error: TypeError", ...frames]);
  });

  test.each([
    ["the message", new Error(USER_TEXT)],
    ["a message line that looks like a frame", new Error(`Meet\n  at ${USER_TEXT}, 10:30:00`)],
    ["the cause", new Error("Failed", { cause: USER_TEXT })],
    ["a request's details", Object.assign(new Error("Failed"), { config: { data: USER_TEXT } })],
    ["a thrown string", USER_TEXT],
  ])("drops %s", (_description, thrownValue) => {
    expect(serializeError(redactError(thrownValue))).not.toContain(USER_TEXT);
  });
});

describe("createCrashReporter", () => {
  const sdkErrorHandler = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    Constants.expoConfig.extra.isCrashlyticsEnabled = true;
    getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(sdkErrorHandler));
  });

  test("leaves Firebase alone in a build without its files", () => {
    Constants.expoConfig.extra.isCrashlyticsEnabled = false;

    createCrashReporter().recordError(new Error(USER_TEXT));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  test("redacts a recorded error", () => {
    createCrashReporter().recordError(new RangeError(USER_TEXT));

    expect(recordError.mock.lastCall[1].message).toBe("RangeError");
  });

  test("redacts an uncaught error before the SDK's handler sees it", () => {
    createCrashReporter();

    ErrorUtils.reportFatalError(new RangeError(USER_TEXT));

    expect(sdkErrorHandler).toHaveBeenCalledWith(new Error("RangeError"), true);
  });
});
