import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";

import { SCREENSHOT_DIRECTORY } from "./paths";
import { auditScreen } from "./screenAudit";

const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 150;

/** Writes `bytes` to build/screenshots/`fileName`. */
export async function saveArtifact(fileName, bytes) {
  const filePath = path.join(SCREENSHOT_DIRECTORY, fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
}

/**
 * Saves `name`.png once two captures in a row are equal, so that animations have ended. A screen
 * that fails the audit fails the test, which still saves its remaining screenshots.
 */
export async function saveScreenshot(page, name, { fullPage = false } = {}) {
  let image = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot({ animations: "disabled", fullPage });
    if (image.equals(previousImage)) break;
  }
  await saveArtifact(`${name}.png`, image);
  expect.soft(await page.evaluate(auditScreen), name).toEqual([]);
}
