import { runWithThrottledNotifications } from "../../database/connection";
import { readSettings, saveSetting } from "../../database/settings";
import { createFakeDevice } from "../support/createFakeDevice";
import { createTestDatabase } from "../support/createTestDatabase";

function startFailingWrite(database) {
  return database.write(async (transaction) => {
    await saveSetting(transaction, "language", "ru");
    throw new Error("failure injected by the test");
  });
}

test("a failed transaction is rolled back", async () => {
  const database = await createTestDatabase();

  await expect(startFailingWrite(database)).rejects.toThrow("injected");

  expect(await readSettings(database)).toEqual({});
});

test("a write made during a failing transaction is not rolled back with it", async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([startFailingWrite(database), saveSetting(database, "signerName", "A")]);

  expect(await readSettings(database)).toEqual({ signerName: "A" });
});

test("a full disk is reported as storageFull", async () => {
  const device = createFakeDevice();
  const database = await createTestDatabase({ device });
  device.isDatabaseFull = true;

  await expect(saveSetting(database, "language", "ru")).rejects.toMatchObject({
    code: "storageFull",
  });
});

test("a migrated database keeps its data when it is opened again", async () => {
  const device = createFakeDevice();
  await saveSetting(await createTestDatabase({ device }), "language", "ru");

  expect(await readSettings(await createTestDatabase({ device }))).toEqual({ language: "ru" });
});

test("a database written by a newer release is refused", async () => {
  const device = createFakeDevice();
  const database = await createTestDatabase({ device });
  await database.run("PRAGMA user_version = 999");

  await expect(createTestDatabase({ device })).rejects.toMatchObject({ code: "appOutdated" });
});

test("a throttled job notifies listeners after its first and its last commit", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

  await runWithThrottledNotifications(database, async (throttledDatabase) => {
    for (const signerName of ["A", "B", "C", "D"]) {
      await saveSetting(throttledDatabase, "signerName", signerName);
    }
  }).finally(jest.useRealTimers);

  expect(listener).toHaveBeenCalledTimes(2);
});
