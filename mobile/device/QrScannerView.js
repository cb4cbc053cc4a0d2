import { CameraView } from "expo-camera";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

export default function QrScannerView({ style, isTorchOn, onScan, onError }) {
  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
