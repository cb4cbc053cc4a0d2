import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { TextInput, View } from "react-native";

function DatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

function HtmlPreview(props) {
  return <View testID="html-preview" {...props} />;
}

/** Each native view becomes a View with a test id and the props that the app gave it. */
export function createFakeViews(device, dialogHostRef) {
  function useCameraStart({ onReady, onError }) {
    const handleMount = useEffectEvent(() =>
      device.cameraError ? onError?.(device.cameraError) : onReady?.(),
    );
    useEffect(() => {
      handleMount();
    }, []);
  }

  function PhotoView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => device.createCapture() }));
    useCameraStart(props);
    return <View testID="photo-view" {...props} />;
  }

  function QrScannerView(props) {
    useCameraStart(props);
    return <View testID="qr-scanner-view" {...props} />;
  }

  return {
    camera: { ...device.services.camera, PhotoView, QrScannerView },
    dialogs: { confirm: (options) => dialogHostRef.current.confirm(options) },
    DatePicker,
    HtmlPreview,
    SheetTextInput: TextInput,
  };
}
