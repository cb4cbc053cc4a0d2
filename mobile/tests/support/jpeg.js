import { randomUUID } from "node:crypto";

const START_MARKER = Buffer.from([0xff, 0xd8]);
const COMMENT_MARKER = [0xff, 0xfe];
const SIZE_PATTERN = /size=(\d+)x(\d+)/;
const STORED_PHOTO_SIZE = { width: 2000, height: 1500 };

// A plain grey image of 8 x 6 pixels.
const TINY_JPEG = Buffer.from(
  "/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5" +
    "moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSk" +
    "pKSkpKT/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAA" +
    "AA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAQL/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCoAkv/2Q==",
  "base64",
);

/**
 * Returns a unique, decodable JPEG of a few hundred bytes. It stands for a photo of `width` x
 * `height` pixels, which a comment segment records.
 */
export function buildJpeg({ width = 4000, height = 3000 } = {}) {
  const comment = Buffer.from(`size=${width}x${height} id=${randomUUID()}`);
  const commentHeader = Buffer.from([...COMMENT_MARKER, 0, comment.length + 2]);
  return Buffer.concat([START_MARKER, commentHeader, comment, TINY_JPEG.subarray(2)]);
}

/** Returns null unless `bytes` are a JPEG. One without the comment counts as a stored photo. */
export function readJpegSize(bytes) {
  if (!START_MARKER.equals(bytes.subarray(0, 2))) return null;
  const match = SIZE_PATTERN.exec(bytes.toString("latin1", 0, 100));
  return match ? { width: Number(match[1]), height: Number(match[2]) } : STORED_PHOTO_SIZE;
}
