import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";

import { assertFreeStorage } from "./storageErrors";

// The capture is encoded a second time when it is resized.
const CAPTURE_QUALITY = 0.9;

export default function PhotoView({ ref, style, isTorchOn, zoom, onReady, onError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      try {
        const { uri } = await cameraRef.current.takePictureAsync({ quality: CAPTURE_QUALITY });
        return { uri };
      } catch (error) {
        assertFreeStorage(error);
        throw error;
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      ratio="4:3"
      enableTorch={isTorchOn}
      zoom={zoom}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
