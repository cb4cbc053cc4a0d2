import { createApiClient } from "../../api/client";
import { scopeToOwner } from "../../database/connection";
import { cleanUpStorage } from "../../database/maintenance";
import { runSync } from "../../sync/runSync";
import { createFakeDevice } from "./createFakeDevice";
import { createTestDatabase } from "./createTestDatabase";

/**
 * A signed-in phone without screens, which runs the app's sync code.
 *
 * `sync({ intercept })` passes each JSON request and upload through `intercept(config, send)`, so a
 * test can act before or after it. `onProgress`, `signal` and `timeoutMs` are passed on.
 */
export async function createSyncDevice({ apiUrl, user, token, getNow, createId }) {
  const device = createFakeDevice({ apiUrl });
  if (createId) device.services.createId = createId;
  const openDatabase = async () =>
    scopeToOwner(await createTestDatabase({ device, getNow }), user.id);

  const phone = {
    device,
    database: await openDatabase(),

    sync({ intercept = (config, send) => send(), onProgress, ...clientOptions } = {}) {
      const client = createApiClient(device.services, { token, ...clientOptions });
      const request = (config) => intercept(config, () => client.request(config));
      const context = { database: phone.database, deviceServices: device.services };
      return runSync({ ...context, client: { ...client, request } }, onProgress);
    },
    async restart() {
      device.terminateApp();
      phone.database = await openDatabase();
      await cleanUpStorage(phone.database, device.services);
    },
  };
  return phone;
}

/** Returns `phoneCount` phones that are signed in to one new account on `server`. */
export async function createSyncDevices(server, phoneCount, apiUrl = server.baseUrl) {
  const { user, tokens } = await server.createAccount({ sessionCount: phoneCount });
  return Promise.all(tokens.map((token) => createSyncDevice({ apiUrl, user, token })));
}
