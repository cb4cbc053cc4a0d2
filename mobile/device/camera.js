import { Camera } from "expo-camera";

export { default as PhotoView } from "./PhotoView";
export { default as QrScannerView } from "./QrScannerView";

/** Resolves with "undetermined", "granted" or "denied". */
export async function getPermission() {
  return (await Camera.getCameraPermissionsAsync()).status;
}

export async function requestPermission() {
  return (await Camera.requestCameraPermissionsAsync()).status;
}
