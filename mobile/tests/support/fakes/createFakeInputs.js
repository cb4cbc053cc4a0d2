import { buildJpeg } from "../jpeg";
import { writeTemporaryFile } from "./createFakeFileStore";

/** The services that bring something into the app. They answer from the switches on `device`. */
export function createFakeInputs(device, events) {
  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => {
      events.off(eventName, listener);
    };
  }

  return {
    getLanguageCodes: () => [device.language],
    fonts: {
      loadFonts: async () => {},
      readDocumentFonts: async () => ({ regular: "cmVndWxhcg==", bold: "Ym9sZA==" }),
    },
    camera: {
      getPermission: async () => device.cameraPermission,
      async requestPermission() {
        if (device.cameraPermission === "undetermined") {
          device.cameraPermission = device.cameraPromptAnswer;
        }
        return device.cameraPermission;
      },
    },
    gallery: {
      async pickImages({ limit }) {
        const selection = (device.gallerySelection ?? [buildJpeg()]).slice(0, limit);
        return selection.map((bytes) => writeTemporaryFile(device, "picked.jpg", bytes));
      },
    },
    network: {
      isOnline: async () => device.isOnline,
      subscribe(listener) {
        listener(device.isOnline);
        return subscribe("network", listener);
      },
    },
    links: {
      getInitialUrl: async () => device.initialUrl,
      subscribe: (listener) => subscribe("url", listener),
    },
  };
}
