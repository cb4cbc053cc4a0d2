import { expect } from "./fixtures";

/** Exports `documents` (options of exportDocument), syncs and shares, without using the screens. */
export function seedShare(sender, projectId, documents) {
  const seedArgument = { ...sender.account, projectId, documents };
  return sender.restart({ seed: exportAndShare, seedArgument });
}

export async function openShareLink(phone, share) {
  await phone.restart({ path: `/shares/${share.id}` });
}

/** Waits for the import to open its project, and returns the id of that copy. */
export async function waitForReceivedProject(phone) {
  const getRoute = () => phone.runInApp(({ navigationRef }) => navigationRef.getCurrentRoute());
  await expect.poll(async () => (await getRoute())?.name, { timeout: 60_000 }).toBe("Project");
  return (await getRoute()).params.projectId;
}

// Runs in the page.
async function exportAndShare(bridge, { user, token, projectId, documents }) {
  const { deviceServices, importModule } = bridge;
  const database = importModule("database/connection").scopeToOwner(bridge.database, user.id);
  const client = importModule("api/client").createApiClient(deviceServices, { token });
  const { exportDocument } = importModule("documents/exportDocument");
  for (const options of documents) {
    const defaults = { projectId, language: "en", signerName: "" };
    await exportDocument(database, deviceServices, { ...defaults, ...options });
  }
  await importModule("sync/runSync").runSync({ database, deviceServices, client });
  return importModule("api/shares").createShare(client, { projectId });
}
