import { setUpRealServer } from "../../support/servers";
import { setUpUnsyncedPhones } from "../syncPhones";
import { expectRecovery } from "./expectRecovery";

// Each test repeats a whole sync once per commit.
jest.setTimeout(180_000);
const server = setUpRealServer();

/** Kills the app instead of a sync's commit at `commitIndex`. Returns false if the sync ends first. */
function syncUntilKilled(phone, commitIndex) {
  const { connection } = phone.database;
  const { execAsync } = connection;
  let commitCount = 0;
  return new Promise((resolve, reject) => {
    connection.execAsync = (sql) => {
      if (sql === "COMMIT" && commitCount++ === commitIndex) {
        phone.device.terminateApp();
        resolve(true);
      }
      return execAsync(sql);
    };
    phone.sync().then(() => resolve(false), reject);
  });
}

test.each([
  ["sends", async ({ phone }) => phone],
  ["receives", async ({ phone, otherPhone }) => phone.sync().then(() => otherPhone)],
])("a phone that %s an inspection recovers from a kill at each commit", async (_, preparePhone) => {
  let killCount = 0;
  for (;;) {
    const fixture = await setUpUnsyncedPhones(server, { photoCount: 2 });
    const killedPhone = await preparePhone(fixture);
    if (!(await syncUntilKilled(killedPhone, killCount))) break;
    killCount += 1;

    await killedPhone.restart();

    await expectRecovery(fixture);
  }
  expect(killCount).toBeGreaterThan(5);
});
