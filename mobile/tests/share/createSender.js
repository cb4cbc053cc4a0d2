import { createApiClient } from "../../api/client";
import { createShare, fetchShares, revokeShare } from "../../api/shares";
import { exportDocument } from "../../documents/exportDocument";
import { createSyncDevice } from "../support/createSyncDevice";
import { seedProject } from "../support/seedProject";

/** A signed-in phone without screens that holds the unsynced "Flat 12": 2 rooms and 3 defects. */
export async function createSender(server, { photoCount = 1 } = {}) {
  const account = await server.createAccount({ sessionCount: 2 });
  const phone = await createSyncDevice({ apiUrl: server.baseUrl, ...account });
  const { database, device } = phone;
  const client = createApiClient(device.services, { token: account.token });
  const flat = await seedProject(phone, {
    rooms: [
      {
        name: "Kitchen",
        defects: [{ text: "Dent by the window", photoCount }, { text: "Chipped corner" }],
      },
      { name: "Hall", defects: [{ text: "Scuffed paint" }] },
    ],
  });
  const projectId = flat.project.id;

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
