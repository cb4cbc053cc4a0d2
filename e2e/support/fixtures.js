import { once } from "node:events";

import { test as baseTest, expect } from "@playwright/test";
import express from "express";

import { startFakeApiServer } from "../../dev/fakeApi/startFakeApiServer";
import { startTestServer } from "../../dev/server/testServer";
import { launchPhone } from "./launchPhone";
import { WEB_EXPORT_DIRECTORY } from "./paths";

export { expect };

export const test = baseTest.extend({
  /** The web export, served on a free loopback port. */
  appUrl: [
    async ({}, use) => {
      const httpServer = express()
        .use(express.static(WEB_EXPORT_DIRECTORY))
        .use((_request, response) =>
          response.sendFile("index.html", { root: WEB_EXPORT_DIRECTORY }),
        )
        .listen(0, "127.0.0.1");
      await once(httpServer, "listening");
      await use(`http://127.0.0.1:${httpServer.address().port}`);
      httpServer.close();
    },
    { scope: "worker" },
  ],

  /** The real API, worker and SMTP sink, on a database of their own. */
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** The in-memory API, for the states that need a slow or failing server. */
  fakeApi: async ({}, use) => {
    const server = await startFakeApiServer();
    await use(server);
    await server.stop();
  },

  /** Each call starts the app on a new phone. An uncaught error on any of them fails the test. */
  launchPhone: async ({ browser, appUrl }, use) => {
    const uncaughtErrors = [];
    await use((options) => launchPhone({ browser, appUrl, uncaughtErrors }, options));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
