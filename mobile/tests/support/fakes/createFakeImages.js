import { AppError } from "../../../domain/errors";
import { buildJpeg, readJpegSize } from "../jpeg";
import { readFile, writeTemporaryFile } from "./createFakeFileStore";

export function createFakeImages(device) {
  function getScaledSize(uri, maxSide) {
    const size = device.files.has(uri) && readJpegSize(readFile(device, uri));
    if (!size) throw new AppError("notAnImage", `uri=${uri} cannot be decoded as an image`);
    const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
    return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
  }

  return {
    async resizeToJpeg(uri, { maxSide }) {
      const size = getScaledSize(uri, maxSide);
      return { uri: writeTemporaryFile(device, "resized.jpg", buildJpeg(size)), ...size };
    },
    async resizeToBase64(uri, { maxSide }) {
      const size = getScaledSize(uri, maxSide);
      return { base64: buildJpeg(size).toString("base64"), ...size };
    },
  };
}
