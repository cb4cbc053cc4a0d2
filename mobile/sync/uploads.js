import { uploadFile } from "../api/files";
import { setUploadState } from "../database/syncFiles";
import { AppError } from "../domain/errors";
import { getMimeType, getRemotePath } from "./filePaths";

/** Uploads the file of one record and keeps the record's `uploadState` current. */
export async function uploadRecordFile({ database, deviceServices, client }, file) {
  const { collectionName, id, path } = file;
  await setUploadState(database, file, "uploading");
  try {
    // React Native would report a missing file as a network error.
    if (!(await deviceServices.fileStore.exists(path))) {
      throw new AppError("sync:errors.invalidFile", `no file exists at path=${path}`);
    }
    await uploadFile(client, getRemotePath(collectionName, id), path, getMimeType(collectionName));
  } catch (error) {
    await setUploadState(database, file, error.kind === "cancelled" ? "pending" : "failed");
    throw error;
  }
  await setUploadState(database, file, "uploaded");
}
