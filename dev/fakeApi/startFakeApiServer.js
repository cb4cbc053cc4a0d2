const { randomUUID } = require("node:crypto");
const { once } = require("node:events");
const express = require("express");

const { addAccount, addSession, createAccountRoutes } = require("./accountRoutes");
const { handleError } = require("./errors");
const { createFaults } = require("./faults");
const { createShareRoutes } = require("./shareRoutes");
const { createSyncRoutes } = require("./syncRoutes");

function allowBrowserRequests(request, response, next) {
  response.set({
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Methods": "*",
    "Access-Control-Allow-Headers": "Authorization, Content-Type",
    "Cache-Control": "no-store",
  });
  if (request.method === "OPTIONS") response.sendStatus(204);
  else next();
}

function createApp(state, requests, applyFault) {
  function recordRequest({ method, path, body }, response, next) {
    requests.push({ method, path, body });
    next();
  }

  return express().use(
    allowBrowserRequests,
    express.json({ limit: "4mb" }),
    express.raw({ type: "multipart/form-data", limit: "50mb" }),
    recordRequest,
    applyFault,
    createAccountRoutes(state),
    createSyncRoutes(state),
    createShareRoutes(state),
    handleError,
  );
}

/**
 * Starts an in-memory stand-in for the API on a loopback port. Its controls match those of the real
 * test server; `requests` and the faults are its own.
 */
async function startFakeApiServer({ port = 0 } = {}) {
  const state = {
    accounts: new Map(),
    sessions: new Map(),
    codes: new Set(),
    mails: [],
    shares: [],
  };
  const requests = [];
  const { applyFault, ...faultControls } = createFaults();
  const server = createApp(state, requests, applyFault).listen(port, "127.0.0.1");
  // There are no live updates: the app has to work the same with its WebSocket down.
  server.on("upgrade", (request, socket) => socket.destroy());
  await once(server, "listening");
  state.baseUrl = `http://127.0.0.1:${server.address().port}`;

  return {
    baseUrl: state.baseUrl,
    requests,
    ...faultControls,
    readMails: async () => [...state.mails],

    async createAccount({ sessionCount = 1, email = `${randomUUID()}@example.com` } = {}) {
      const credentials = { email, password: randomUUID() };
      const account = addAccount(state, { ...credentials, displayName: "Inspector" });
      const tokens = Array.from({ length: sessionCount }, () => addSession(state, account).token);
      return { ...credentials, user: account.user, token: tokens[0], tokens };
    },
    async expireShares(userId) {
      for (const share of state.shares) {
        if (share.account.user.id === userId) share.expiresAt = new Date(0).toISOString();
      }
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

module.exports = { startFakeApiServer };
