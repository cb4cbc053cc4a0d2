import { random } from "es-toolkit";

const CLOSE_CODE_INVALID_TOKEN = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads out the phones that one server restart disconnected. */
function getReconnectDelayMs(failureCount) {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return random(delayMs / 2, delayMs);
}

/**
 * Keeps a WebSocket to the account's events open, and returns the function that closes it.
 *
 * `readCredentials` resolves to `{ token, cursor }`, which each connection sends as its first
 * message, because proxies log URLs. A refused token ends the attempts; the next HTTP request then
 * gets the 401 that leads to Sign-in.
 */
export function subscribeToEvents(apiUrl, { readCredentials, onEvent, onError }) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  async function sendCredentials(openedSocket) {
    const message = { type: "authenticate", ...(await readCredentials()) };
    if (openedSocket.readyState === WebSocket.OPEN) openedSocket.send(JSON.stringify(message));
  }

  async function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === "ready") failureCount = 0;
    await onEvent(event);
  }

  function handleClose({ code }) {
    if (code === CLOSE_CODE_INVALID_TOKEN) return;
    reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/events`);
    socket.onopen = () => sendCredentials(socket).catch(onError);
    socket.onmessage = (event) => handleMessage(event).catch(onError);
    // Every connection error is followed by a close event.
    socket.onclose = handleClose;
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  }

  openSocket();
  return closeSocket;
}
