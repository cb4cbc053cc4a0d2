const { once } = require("node:events");
const http = require("node:http");
const readline = require("node:readline");
const { text } = require("node:stream/consumers");

const { spawnPython } = require("./spawnPython");

// Uses node:http because jest-expo replaces the global fetch.
async function sendCommand(controlUrl, command, body = {}) {
  const request = http.request(`${controlUrl}/${command}`, { method: "POST", agent: false });
  request.end(JSON.stringify(body));
  const [response] = await once(request, "response");
  return JSON.parse(await text(response));
}

function createServerControls(controlUrl) {
  return {
    /** Resolves to `{ email, password, user, token, tokens }`, with one token per session. */
    createAccount: ({ sessionCount = 1 } = {}) =>
      sendCommand(controlUrl, "create-account", { sessionCount }),
    /** Resolves to every `{ to, subject, text }` received so far, oldest first. */
    readMails: () => sendCommand(controlUrl, "read-mails"),
    /** Does to one account what `keyday-change-epoch` does after a restored backup. */
    changeEpoch: (userId) => sendCommand(controlUrl, "change-epoch", { userId }),
    expireShares: (userId) => sendCommand(controlUrl, "expire-shares", { userId }),
    /** Ends the API with SIGKILL. `startApi` starts it again on the same port. */
    killApi: () => sendCommand(controlUrl, "kill-api"),
    startApi: () => sendCommand(controlUrl, "start-api"),
    stopWorker: () => sendCommand(controlUrl, "stop-worker"),
  };
}

/**
 * Starts the real API, worker and an SMTP sink on a new database, media directory and Redis key
 * prefix. `stop()` removes all of them.
 *
 * @param {{ port?: number, environment?: Record<string, string> }} [options] `port` defaults to a
 *   free one, and `environment` overrides the server's settings.
 */
async function startTestServer({ port, environment = {} } = {}) {
  const overrides = port ? { ...environment, API_PORT: String(port) } : environment;
  const server = spawnPython("isolated_server", {
    args: [JSON.stringify(overrides)],
    stdout: "pipe",
  });
  const exited = once(server, "exit");
  const [firstLine] = await Promise.race([
    once(readline.createInterface({ input: server.stdout }), "line"),
    exited.then(() => []),
  ]);
  if (firstLine === undefined) {
    throw new Error(`The test server exited during start-up with exitCode=${server.exitCode}`);
  }
  const { baseUrl, controlUrl, databaseUrl, mediaDirectory } = JSON.parse(firstLine);

  async function stop() {
    server.stdin.end();
    await exited;
  }

  return { baseUrl, databaseUrl, mediaDirectory, ...createServerControls(controlUrl), stop };
}

module.exports = { startTestServer };
