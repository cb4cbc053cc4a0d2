import { fetchChanges } from "../api/sync";
import { deleteQueuedFiles } from "../database/fileDeletions";
import { completePull, storePulledPage } from "../database/pulledPages";
import { readSyncAccount } from "../database/syncAccounts";

/** Pulls one page and calls `onReceived(changeCount)`. Returns whether there is another. */
export async function pullPage({ database, client }, onReceived) {
  const { cursor } = await readSyncAccount(database);
  const page = await fetchChanges(client, cursor);
  onReceived(await storePulledPage(database, page));
  return page.hasMore;
}

/** Pulls every page, then deletes the files of the records whose delete is now confirmed. */
export async function pullChanges(context, onReceived) {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(context, onReceived);
  await completePull(context.database);
  await deleteQueuedFiles(context.database, context.deviceServices.fileStore);
}

/** Whether the server has changes after this phone's cursor. Stores nothing. */
export async function hasUnpulledChanges({ database, client }) {
  const { cursor } = await readSyncAccount(database);
  try {
    return (await fetchChanges(client, cursor)).cursor !== cursor;
  } catch (error) {
    if (error.errorCode === "epoch_changed") return true;
    throw error;
  }
}
