import { startFakeApiServer } from "../../../dev/fakeApi/startFakeApiServer";
import { createApiClient } from "../../api/client";
import { createShare, fetchShares, revokeShare } from "../../api/shares";
import { exportDocument } from "../../documents/exportDocument";
import { createSyncDevice } from "../support/createSyncDevice";
import { addPhoto, seedInspectedFlat } from "../support/seedInspectedFlat";

const DEFECTS_BY_ROOM_NAME = {
  Kitchen: [{ text: "Dent by the window" }, { text: "Chipped corner" }],
  Hall: [{ text: "Scuffed paint" }],
};

/** Starts the API stand-in for each test of a file. The returned object is the running server. */
export function setUpFakeApiServer() {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await startFakeApiServer());
  });
  afterEach(() => server.stop());
  return server;
}

/** A signed-in phone without screens that holds the unsynced "Flat 12": 2 rooms and 3 defects. */
export async function createSender(server, { photoCount = 1 } = {}) {
  const account = await server.createAccount({ sessionCount: 2 });
  const phone = await createSyncDevice({ apiUrl: server.baseUrl, ...account });
  const { database, device } = phone;
  const client = createApiClient(device.services, { token: account.token });
  const flat = await seedInspectedFlat(database, DEFECTS_BY_ROOM_NAME);
  const projectId = flat.project.id;
  for (let index = 0; index < photoCount; index += 1) {
    await addPhoto(database, device, flat.defects[0]);
  }

  return {
    ...phone,
    ...flat,
    account,
    exportDocument: (type) =>
      exportDocument(database, device.services, {
        projectId,
        type,
        language: "en",
        signerName: "",
      }),
    async syncAndShare() {
      await phone.sync();
      return createShare(client, { projectId });
    },
    fetchShares: () => fetchShares(client, projectId),
    revokeShare: (share) => revokeShare(client, share.id),
  };
}
