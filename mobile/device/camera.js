import { Camera } from "expo-camera";

export { default as PhotoView } from "./PhotoView";
export { default as QrScannerView } from "./QrScannerView";

let hasRequestedPermission = false;

/** Resolves with "undetermined", "granted" or "denied". */
export async function getPermission() {
  const { status, granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  // Android reports an expired "Only this time" grant as denied, so ask again once per app start.
  const shouldPrompt = !granted && canAskAgain && !hasRequestedPermission;
  return shouldPrompt ? "undetermined" : status;
}

export async function requestPermission() {
  const { status } = await Camera.requestCameraPermissionsAsync();
  hasRequestedPermission = true;
  return status;
}
