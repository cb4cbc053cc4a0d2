import { selectRow, selectRows, updateColumns } from "../database/rows";

const STORED_IMAGE = { maxSide: 2000, quality: 0.8 };
const PREVIEW_IMAGE = { maxSide: 800, quality: 0.65 };
const IMAGE_COLLECTION_NAMES = ["photos", "floorPlans"];

export const getImagePath = (id) => `images/${id}.jpg`;
const getPreviewPath = (id) => `previews/${id}.jpg`;

async function storeJpeg({ fileStore, images }, sourceUri, path, options) {
  const { uri, width, height } = await images.resizeToJpeg(sourceUri, options);
  await fileStore.importFile(uri, path);
  return { width, height };
}

/** Stores the image at `sourceUri` for the record `id`. Returns `{ localPath, width, height }`. */
export async function storeImage(deviceServices, sourceUri, id) {
  const localPath = getImagePath(id);
  return { localPath, ...(await storeJpeg(deviceServices, sourceUri, localPath, STORED_IMAGE)) };
}

async function hasStoredImage(database, collectionName, id) {
  return (
    (await selectRow(database, collectionName, "id = ? AND localPath NOT NULL", [id])) !== null
  );
}

/**
 * Makes the small copy of a photo or floor plan that lists and PDFs use. Returns its path, or null
 * if the record was deleted in the meantime.
 */
export async function createPreview(database, deviceServices, collectionName, { id, localPath }) {
  const { fileStore } = deviceServices;
  const previewPath = getPreviewPath(id);
  try {
    await storeJpeg(deviceServices, fileStore.getUri(localPath), previewPath, PREVIEW_IMAGE);
    await updateColumns(database, collectionName, [id], { previewPath });
  } catch (error) {
    if (await hasStoredImage(database, collectionName, id)) throw error;
  }
  if (await hasStoredImage(database, collectionName, id)) return previewPath;
  await fileStore.deleteFile(previewPath);
  return null;
}

/** Makes every missing preview. One failure stops no other; the failures are returned. */
export async function createMissingPreviews(database, deviceServices) {
  const errors = [];
  for (const collectionName of IMAGE_COLLECTION_NAMES) {
    const condition = "previewPath IS NULL AND localPath IS NOT NULL AND deleted = 0";
    for (const record of await selectRows(database, collectionName, condition)) {
      try {
        await createPreview(database, deviceServices, collectionName, record);
      } catch (error) {
        errors.push(error);
      }
    }
  }
  return errors;
}
