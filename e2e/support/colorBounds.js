import sharp from "sharp";

const CHANNEL_TOLERANCE = 10;

/** Returns the pixel bounds of `hexColor` in an image, searching `area` if given; null if absent. */
export async function findColorBounds(imageBytes, hexColor, area) {
  const { data, info } = await sharp(imageBytes).raw().toBuffer({ resolveWithObject: true });
  const color = Buffer.from(hexColor.slice(1), "hex");
  const { left = 0, top = 0, right = info.width, bottom = info.height } = area ?? {};
  const bounds = { left: right, top: bottom, right: left, bottom: top };

  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = (y * info.width + x) * info.channels;
      const isMatch = color.every(
        (value, channel) => Math.abs(data[offset + channel] - value) <= CHANNEL_TOLERANCE,
      );
      if (isMatch) {
        bounds.left = Math.min(bounds.left, x);
        bounds.top = Math.min(bounds.top, y);
        bounds.right = Math.max(bounds.right, x + 1);
        bounds.bottom = Math.max(bounds.bottom, y + 1);
      }
    }
  }
  return bounds.left < bounds.right ? bounds : null;
}

/** Returns the bounds of `markColor` as fractions of the rectangle that has `backgroundColor`. */
export async function findRelativeBounds(imageBytes, markColor, backgroundColor) {
  const area = await findColorBounds(imageBytes, backgroundColor);
  const mark = area && (await findColorBounds(imageBytes, markColor, area));
  if (!mark) return null;
  const toRelativeX = (x) => (x - area.left) / (area.right - area.left);
  const toRelativeY = (y) => (y - area.top) / (area.bottom - area.top);
  return {
    left: toRelativeX(mark.left),
    top: toRelativeY(mark.top),
    right: toRelativeX(mark.right),
    bottom: toRelativeY(mark.bottom),
    centerX: toRelativeX((mark.left + mark.right) / 2),
    centerY: toRelativeY((mark.top + mark.bottom) / 2),
  };
}

export function createSolidImage({ width, height }, background) {
  return sharp({ create: { width, height, background, channels: 3 } })
    .jpeg()
    .toBuffer();
}
