import { once } from "es-toolkit";

import { createWallPhoto } from "./wallPhoto";

const getDefaultImage = once(createWallPhoto);

/** A camera that films a still image. The app's real camera views and QR decoder read from it. */
export function createCameraControls(page, permission) {
  function showImage(bytes) {
    return page.evaluate((base64) => window.loadCameraImage(base64), bytes.toString("base64"));
  }

  async function install() {
    await page.evaluate(installFakeCamera, permission);
    await showImage(await getDefaultImage());
  }

  return { install, showImage };
}

export function waitForViewfinder({ page }) {
  return page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);
}

// Runs in the page.
function installFakeCamera(permission) {
  const FRAME_WIDTH = 900;
  const FRAME_HEIGHT = 1200;
  const FRAME_INTERVAL_MS = 150;
  let permissionState = permission === "undetermined" ? "prompt" : permission;
  let image = null;

  window.loadCameraImage = async (base64) => {
    const bytes = Uint8Array.fromBase64(base64);
    image = await createImageBitmap(new Blob([bytes]));
  };

  function drawFrame(context) {
    const scale = Math.min(1, FRAME_WIDTH / image.width, FRAME_HEIGHT / image.height);
    const [width, height] = [image.width * scale, image.height * scale];
    context.fillStyle = "silver";
    context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
    context.drawImage(image, (FRAME_WIDTH - width) / 2, (FRAME_HEIGHT - height) / 2, width, height);
  }

  navigator.permissions.query = async () => ({ state: permissionState });

  navigator.mediaDevices.getUserMedia = async () => {
    if (permissionState === "denied")
      throw new DOMException("Permission denied", "NotAllowedError");
    permissionState = "granted";

    const canvas = document.createElement("canvas");
    Object.assign(canvas, { width: FRAME_WIDTH, height: FRAME_HEIGHT });
    const context = canvas.getContext("2d");
    const stream = canvas.captureStream();
    const [track] = stream.getVideoTracks();
    const settings = { ...track.getSettings(), facingMode: "environment" };
    track.getSettings = () => settings;

    drawFrame(context);
    const timer = setInterval(() => {
      if (track.readyState === "ended") clearInterval(timer);
      else drawFrame(context);
    }, FRAME_INTERVAL_MS);
    return stream;
  };
}
