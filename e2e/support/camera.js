import { createWallPhoto } from "./wallPhoto";

/** A camera that films a still image. The app's real camera views and QR decoder read from it. */
export function createCameraControls(page, permission) {
  let imageBytes = null;

  async function getImageBase64() {
    imageBytes ??= await createWallPhoto();
    return imageBytes.toString("base64");
  }
  const bindingReady = page.exposeFunction("getCameraImageBase64", getImageBase64);

  return {
    async install() {
      await bindingReady;
      await page.evaluate(installFakeCamera, permission);
    },
    async showImage(bytes) {
      imageBytes = bytes;
      await page.evaluate(() => window.loadCameraImage());
    },
  };
}

// Runs in the page.
function installFakeCamera(permission) {
  const FRAME_WIDTH = 900;
  const FRAME_HEIGHT = 1200;
  const FRAME_INTERVAL_MS = 150;
  let permissionState = permission === "undetermined" ? "prompt" : permission;
  let image = null;

  window.loadCameraImage = async () => {
    const bytes = Uint8Array.fromBase64(await window.getCameraImageBase64());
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
    await window.loadCameraImage();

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
