import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { SCREENSHOT_DIRECTORY } from "./paths";

const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 150;

/** Writes `bytes` to build/screenshots/`fileName`. */
export async function saveArtifact(fileName, bytes) {
  const filePath = path.join(SCREENSHOT_DIRECTORY, fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
}

/** Saves `name`.png once two captures in a row are equal, so that animations have ended. */
export async function saveScreenshot(page, name) {
  let image = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot({ animations: "disabled" });
    if (image.equals(previousImage)) break;
  }
  await saveArtifact(`${name}.png`, image);
}
