import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import "./restrictIntl";
import { mockSystemEvents } from "./systemEvents";

configure({ asyncUtilTimeout: 10_000 });

// The query cache's five-minute timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  mockSystemEvents();
  // The app renders after database reads that no `act` call can enclose. Tests wait with findBy.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
