import { AppError } from "../../mobile/domain/errors";
import { encodeBase64, fetchBlob } from "./blobs";

// The web version of expo-image-manipulator ignores the size bounds that the phone wrapper passes.

export async function resizeToJpeg(uri, { maxSide, quality }) {
  const { blob, ...size } = await resizeImage(uri, { maxSide, quality });
  return { uri: URL.createObjectURL(blob), ...size };
}

export async function resizeToBase64(uri, options) {
  const { blob, ...size } = await resizeImage(uri, options);
  return { base64: await encodeBase64(blob), ...size };
}

async function resizeImage(uri, { maxSide, quality, format = "jpeg" }) {
  const bitmap = await decodeImage(uri);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { blob: await canvas.convertToBlob({ type: `image/${format}`, quality }), width, height };
}

async function decodeImage(uri) {
  try {
    return await createImageBitmap(await fetchBlob(uri));
  } catch (cause) {
    throw new AppError("notAnImage", "uri cannot be decoded as an image", { cause });
  }
}
