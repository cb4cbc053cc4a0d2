import { createPreview } from "../media/imageFiles";

// A section asks for an image as `{ id, size }`. A "preview" is a photo's 800 px copy, a
// "thumbnail" is made from that copy, and "full" is the stored file of a floor plan.

const THUMBNAIL_IMAGE = { maxSide: 144, quality: 0.6 };

/** The base64 length of a thumbnail of pure noise, which is the worst case. */
export const MAX_THUMBNAIL_LENGTH = 16_000;

async function isStored(fileStore, path) {
  return path !== null && fileStore.exists(path);
}

/** Returns the path of the file to print, or null if this phone has no usable file. */
async function findPrintablePath(database, deviceServices, record, size) {
  const { fileStore } = deviceServices;
  if (size !== "full" && (await isStored(fileStore, record.previewPath))) return record.previewPath;
  if (!(await isStored(fileStore, record.localPath))) return null;
  if (size === "full") return record.localPath;
  try {
    return await createPreview(database, deviceServices, "photos", record);
  } catch (error) {
    if (error.code === "notAnImage") return null;
    throw error;
  }
}

/** Returns a Map from image id to `{ path, base64Length }`. It has no entry for a missing image. */
export async function findImageFiles(database, deviceServices, imageRecords, requests) {
  const files = new Map();
  for (const { id, size } of requests) {
    if (files.has(id)) continue;
    const path = await findPrintablePath(database, deviceServices, imageRecords[id], size);
    if (path === null) continue;
    const byteCount = await deviceServices.fileStore.getSize(path);
    files.set(id, { path, base64Length: Math.ceil(byteCount / 3) * 4 });
  }
  return files;
}

async function readImage({ fileStore, images }, path, isThumbnail) {
  if (!isThumbnail) return fileStore.readBase64(path);
  const { base64 } = await images.resizeToBase64(fileStore.getUri(path), THUMBNAIL_IMAGE);
  return base64;
}

/**
 * Returns a Map from image id to `{ base64, isThumbnail }`. An image that is requested both as a
 * thumbnail and at a larger size is read once, at the larger size.
 */
export async function readImages(deviceServices, files, requests, onProgress) {
  const isThumbnailById = new Map();
  for (const { id, size } of requests.filter((request) => files.has(request.id))) {
    isThumbnailById.set(id, size === "thumbnail" && (isThumbnailById.get(id) ?? true));
  }

  const images = new Map();
  for (const [id, isThumbnail] of isThumbnailById) {
    const base64 = await readImage(deviceServices, files.get(id).path, isThumbnail);
    images.set(id, { base64, isThumbnail });
    onProgress?.(images.size / isThumbnailById.size);
  }
  return images;
}
