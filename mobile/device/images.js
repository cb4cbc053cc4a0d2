import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { AppError } from "../domain/errors";
import { deleteTemporaryFile } from "./fileStore";
import { assertFreeStorage, writeWithStorageCheck } from "./storageErrors";

/** Writes an upright temporary JPEG whose longest side is at most `maxSide` pixels. */
export async function resizeToJpeg(sourceUri, { maxSide, quality }) {
  const saveOptions = { format: SaveFormat.JPEG, compress: quality };
  const { uri, width, height } = await saveResizedImage(sourceUri, maxSide, saveOptions);
  return { uri, width, height };
}

export async function resizeToBase64(sourceUri, { maxSide, quality, format = SaveFormat.JPEG }) {
  const saveOptions = { format, compress: quality, base64: true };
  const { uri, base64, width, height } = await saveResizedImage(sourceUri, maxSide, saveOptions);
  await deleteTemporaryFile(uri);
  return { base64, width, height };
}

async function saveResizedImage(sourceUri, maxSide, saveOptions) {
  // The bounds apply while decoding, so a 50-megapixel original is never in memory at full size.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxSide, maxHeight: maxSide });
  let image;
  try {
    image = await decodeImage(context);
    return await writeWithStorageCheck(() => image.saveAsync(saveOptions));
  } finally {
    image?.release();
    context.release();
  }
}

async function decodeImage(context) {
  try {
    return await context.renderAsync();
  } catch (cause) {
    // A full disk leaves an empty capture behind.
    assertFreeStorage(cause);
    throw new AppError("notAnImage", "sourceUri cannot be decoded as an image", { cause });
  }
}
