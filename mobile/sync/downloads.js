import { downloadFile } from "../api/files";
import { deleteQueuedFiles } from "../database/fileDeletions";
import { attachFile } from "../database/syncFiles";
import { createPreview } from "../media/imageFiles";
import { getLocalPath, getMimeType } from "./filePaths";

/** Downloads the file of one record, attaches it and, for an image, makes its preview. */
export async function downloadRecordFile({ database, deviceServices, client }, file) {
  const { collectionName, id, remotePath } = file;
  const localPath = getLocalPath(collectionName, id);
  await downloadFile(client, remotePath, localPath);

  if (!(await attachFile(database, file, localPath))) {
    await deleteQueuedFiles(database, deviceServices.fileStore);
  } else if (getMimeType(collectionName) === "image/jpeg") {
    await createPreview(database, deviceServices, collectionName, { id, localPath });
  }
}
