import { recoverPendingCaptures } from "../media/capture";
import { createMissingPreviews } from "../media/imageFiles";
import { purgeDeletedProjects } from "./deletion";
import { deleteQueuedFiles } from "./fileDeletions";

/**
 * Finishes the storage work that the previous launch left undone. Call it once, before the first
 * screen, without waiting for it. It runs every step and then throws the first failure.
 */
export async function cleanUpStorage(database, deviceServices) {
  await deviceServices.fileStore.deleteSharedFiles();
  const captureErrors = await recoverPendingCaptures(database, deviceServices);
  await deleteQueuedFiles(database, deviceServices.fileStore);
  await purgeDeletedProjects(database);
  const previewErrors = await createMissingPreviews(database, deviceServices);

  const [firstError] = [...captureErrors, ...previewErrors];
  if (firstError) throw firstError;
}
