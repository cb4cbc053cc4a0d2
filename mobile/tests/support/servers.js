import { startFakeApiServer } from "../../../dev/fakeApi/startFakeApiServer";
import { startTestServer } from "../../../dev/server/testServer";

export const PUSH_PATH = /^\/sync\/push/;
export const PULL_PATH = /^\/sync\/pull/;
export const PHOTO_PATH = /^\/photos\//;
export const SERVER_START_TIMEOUT_MS = 180_000;

/** Returns an object that is a new API stand-in during each test. */
export function setUpFakeApi() {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startFakeApiServer());
  });
  afterEach(() => server.stop());
  return server;
}

/** Returns an object that is one real server during all tests of the enclosing block. */
export function setUpRealServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => server.stop());
  return server;
}

export function listPushedBatches(server) {
  return server.requests.filter(({ path }) => PUSH_PATH.test(path)).map(({ body }) => body);
}
