import { MAX_LOGO_BASE64_LENGTH } from "../domain/limits";

const LOGO_IMAGE = { maxSide: 480, quality: 0.7 };
const PNG_BASE64_PREFIX = "iVBOR";

export function getLogoUri(logo) {
  return `data:image/${logo.startsWith(PNG_BASE64_PREFIX) ? "png" : "jpeg"};base64,${logo}`;
}

/** Returns the image as base64: a PNG, which keeps transparency, or a JPEG if that is too large. */
export async function encodeLogo(images, sourceUri) {
  const png = await images.resizeToBase64(sourceUri, { ...LOGO_IMAGE, format: "png" });
  if (png.base64.length <= MAX_LOGO_BASE64_LENGTH) return png.base64;
  const jpeg = await images.resizeToBase64(sourceUri, LOGO_IMAGE);
  return jpeg.base64;
}
