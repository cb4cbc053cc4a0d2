import { startFakeApiServer } from "../../dev/fakeApi/startFakeApiServer";
import { test as baseTest } from "./fixtures";

/** Adds `fakeApi`, for the states that need a slow or failing server. */
export const test = baseTest.extend({
  fakeApi: async ({}, use) => {
    const server = await startFakeApiServer();
    await use(server);
    await server.stop();
  },
});
