import { subscribeToEvents } from "../../api/events";
import { setUpFakeSockets } from "./setUpFakeSockets";

const CLOSE_CODE_ABNORMAL = 1006;

const sockets = setUpFakeSockets();
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  unsubscribe = subscribeToEvents("https://keyday.example/api", {
    readCredentials: async () => ({ token: "session-token", cursor: "cursor-7" }),
    onEvent: jest.fn(),
    onError: jest.fn(),
  });
});
afterEach(() => jest.useRealTimers());

/** Drops the connection and returns the fake time that passes until the next attempt. */
function measureReconnectDelayMs() {
  const closedAt = Date.now();
  sockets.at(-1).close(CLOSE_CODE_ABNORMAL);
  jest.runOnlyPendingTimers();
  return Date.now() - closedAt;
}

test("the token is in the first message and not in the URL", async () => {
  await sockets[0].acceptConnection();

  expect(sockets[0].url).toBe("wss://keyday.example/api/events");
  expect(sockets[0].sentMessages).toEqual([
    { type: "authenticate", token: "session-token", cursor: "cursor-7" },
  ]);
});

test("the delay between attempts grows from a second to at most a minute", () => {
  const delaysMs = Array.from({ length: 10 }, measureReconnectDelayMs);

  expect(delaysMs[0]).toBeLessThanOrEqual(1_000);
  expect(delaysMs[9]).toBeGreaterThanOrEqual(30_000);
  expect(delaysMs[9]).toBeLessThanOrEqual(60_000);
});

test("a successful connection resets the delay", async () => {
  Array.from({ length: 5 }, measureReconnectDelayMs);

  await sockets.at(-1).receiveEvent({ type: "ready" });

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1_000);
});

test("a refused token is not tried again", () => {
  sockets[0].close(4401);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test("unsubscribing cancels the next attempt", () => {
  sockets[0].close(CLOSE_CODE_ABNORMAL);

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test("a socket that opens after unsubscribing is closed without sending the token", async () => {
  unsubscribe();

  await sockets[0].acceptConnection();

  expect(sockets[0]).toMatchObject({ isClosed: true, sentMessages: [] });
});
