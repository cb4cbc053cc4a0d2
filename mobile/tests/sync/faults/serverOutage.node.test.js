import { rename, rm, writeFile } from "node:fs/promises";

import { startTestServer } from "../../../../dev/server/testServer";
import { PHOTO_PATH, PUSH_PATH, SERVER_START_TIMEOUT_MS } from "../../support/servers";
import { setUpUnsyncedPhones } from "../syncPhones";
import { expectRecovery } from "./expectRecovery";
import { findPostgresAddress, lockAccount } from "./postgres";
import { startTcpProxy } from "./tcpProxy";

let server, postgresProxy, redisProxy;

// PostgreSQL and Redis may serve other tests too, so this server reaches them through proxies.
beforeAll(async () => {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql:///keyday_dev");
  const redisUrl = new URL(process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0");
  postgresProxy = await startTcpProxy(await findPostgresAddress(databaseUrl));
  redisProxy = await startTcpProxy({
    host: redisUrl.hostname,
    port: Number(redisUrl.port || 6379),
  });
  databaseUrl.host = `127.0.0.1:${postgresProxy.port}`;
  redisUrl.host = `127.0.0.1:${redisProxy.port}`;
  const environment = {
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    // Each outage below would log an expected error.
    LOG_LEVEL: "CRITICAL",
  };
  server = await startTestServer({ environment });
  await server.stopWorker();
}, SERVER_START_TIMEOUT_MS);

afterEach(() => {
  postgresProxy.setAvailable(true);
  redisProxy.setAvailable(true);
});

afterAll(async () => {
  await server.stop();
  await Promise.all([postgresProxy.stop(), redisProxy.stop()]);
});

const setUpPhones = () => setUpUnsyncedPhones(server, { photoCount: 1 });

/** Syncs `phone`, and runs `causeFault` while the request for `path` is inside its transaction. */
function syncWithFault(phone, path, causeFault) {
  async function intercept(config, send) {
    if (!path.test(config.url)) return send();
    const lock = await lockAccount(server.databaseUrl, phone.database.ownerId);
    const fault = lock.waitUntilContended().then(causeFault).finally(lock.release);
    return send().finally(() => fault);
  }
  return phone.sync({ intercept });
}

test.each([
  ["a push", PUSH_PATH],
  ["an upload", PHOTO_PATH],
])(
  "the API killed during %s reads as offline, and the next sync completes",
  async (_, path) => {
    const fixture = await setUpPhones();

    const sync = syncWithFault(fixture.phone, path, server.killApi);

    await expect(sync).rejects.toMatchObject({ kind: "offline" });
    await server.startApi();
    await expectRecovery(fixture);
  },
  SERVER_START_TIMEOUT_MS,
);

test("PostgreSQL lost during a push reads as a server error, and the next sync completes", async () => {
  const fixture = await setUpPhones();

  const sync = syncWithFault(fixture.phone, PUSH_PATH, () => postgresProxy.setAvailable(false));

  await expect(sync).rejects.toMatchObject({ kind: "server", errorCode: "database_unavailable" });
  postgresProxy.setAvailable(true);
  await expectRecovery(fixture);
});

test("a PostgreSQL restart between two syncs fails neither", async () => {
  const fixture = await setUpPhones();
  await fixture.otherPhone.sync();

  postgresProxy.setAvailable(false);
  postgresProxy.setAvailable(true);

  await expectRecovery(fixture);
});

test("a sync completes without Redis and the worker", async () => {
  const fixture = await setUpPhones();

  redisProxy.setAvailable(false);

  await expectRecovery(fixture);
});

test("an unwritable media directory fails only the upload, and the next sync completes", async () => {
  const fixture = await setUpPhones();
  const { mediaDirectory } = server;
  // Permission bits do not stop root, but a file in the directory's place stops everyone.
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await writeFile(mediaDirectory, "");

  const { uploads } = await fixture.phone.sync().finally(async () => {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.moved`, mediaDirectory);
  });

  expect(uploads).toMatchObject({ failedCount: 1, errorCode: "sync:errors.storageUnavailable" });
  await expectRecovery(fixture);
});
