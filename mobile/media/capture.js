import { scopeToOwner } from "../database/connection";
import { findOrCreateDefect } from "../database/defects";
import { deleteQueuedFiles, queueFileDeletions } from "../database/fileDeletions";
import {
  deletePendingCapture,
  insertPendingCapture,
  listPendingCaptures,
} from "../database/pendingCaptures";
import { createPhoto } from "../database/photos";
import { AppError } from "../domain/errors";
import { getImagePath, storeImage } from "./imageFiles";

const getCapturePath = (id) => `captures/${id}.jpg`;

async function finishCapture(database, deviceServices, { id, takenAt, target }) {
  const capturePath = getCapturePath(id);
  const image = await storeImage(deviceServices, deviceServices.fileStore.getUri(capturePath), id);
  return database.write(async (transaction) => {
    const defectId =
      target.defectId ?? (await findOrCreateDefect(transaction, target.defectFields)).id;
    await deletePendingCapture(transaction, id);
    await queueFileDeletions(transaction, [capturePath]);
    return createPhoto(transaction, { id, defectId, takenAt, ...image });
  });
}

async function discardCapture(database, fileStore, id) {
  await fileStore.deleteFile(getCapturePath(id));
  await fileStore.deleteFile(getImagePath(id));
  await deletePendingCapture(database, id);
}

/**
 * Stores the temporary image at `sourceUri` as a photo and returns its record. `target` is
 * `{ defectId }`, or `{ defectFields }` for a defect that is created together with the photo.
 *
 * The source is journaled before the slow resize, so `recoverPendingCaptures` can finish the work
 * if the app is killed.
 */
export async function savePhoto(database, deviceServices, sourceUri, target) {
  const { fileStore } = deviceServices;
  const { ownerId } = database;
  const capture = { id: database.createId(), ownerId, takenAt: database.getNow(), target };
  await insertPendingCapture(database, capture);

  let photo;
  try {
    await fileStore.importFile(sourceUri, getCapturePath(capture.id));
    photo = await finishCapture(database, deviceServices, capture);
  } catch (error) {
    await discardCapture(database, fileStore, capture.id);
    throw error;
  }
  await deleteQueuedFiles(database, fileStore);
  return photo;
}

/**
 * Finishes the captures that a killed app left behind, and returns the failures. A capture that
 * fails for lack of storage is kept for the next launch.
 */
export async function recoverPendingCaptures(database, deviceServices) {
  const { fileStore } = deviceServices;
  const errors = [];
  for (const capture of await listPendingCaptures(database)) {
    try {
      if (!(await fileStore.exists(getCapturePath(capture.id)))) {
        throw new AppError("captureInterrupted", `capture id=${capture.id} has no file`);
      }
      await finishCapture(scopeToOwner(database, capture.ownerId), deviceServices, capture);
    } catch (error) {
      if (error.code !== "storageFull") await discardCapture(database, fileStore, capture.id);
      errors.push(error);
    }
  }
  return errors;
}
