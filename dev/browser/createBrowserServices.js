import { prepareZXingModule, BarcodeDetector } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import { openDatabaseAsync } from "expo-sqlite";
import { TextInput } from "react-native";
import qrDecoderWasm from "zxing-wasm/reader/zxing_reader.wasm";

import * as camera from "../../mobile/device/camera";
import { loadFonts } from "../../mobile/device/fonts";
import * as links from "../../mobile/device/links";
import DatePicker from "./DatePicker";
import { fetchDocumentFonts } from "./documentFonts";
import { createFileStore } from "./fileStore";
import { pickImages } from "./gallery";
import HtmlPreview from "./HtmlPreview";
import { resizeToBase64, resizeToJpeg } from "./images";
import * as network from "./network";
import { printToPdf } from "./printer";
import { confirm, openPdf, openSettings, shareFile, shareText } from "./systemDialogs";

async function doNothing() {}

/** The members of `createDeviceServices`: the real wrapper where it has a web version. */
export async function createBrowserServices({ apiUrl }) {
  // Loaded now, so that documents and the scanner work after the browser goes offline.
  const [documentFonts] = await Promise.all([fetchDocumentFonts(), installQrDecoder()]);

  return {
    apiUrl,
    createId: () => crypto.randomUUID(),
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    openDatabaseConnection,
    openSettings,
    splashScreen: { hide: doNothing },
    camera,
    crashReporter: { recordError: (error) => console.error(error) },
    dialogs: { confirm },
    fileStore: await createFileStore(),
    fonts: { loadFonts, readDocumentFonts: async () => documentFonts },
    gallery: { pickImages },
    haptics: { playSelection: doNothing, playImpact: doNothing, playSuccess: doNothing },
    images: { resizeToJpeg, resizeToBase64 },
    links,
    network,
    pdfViewer: { openPdf },
    printer: { printToPdf },
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    shareSheet: { shareFile, shareText },
    DatePicker,
    HtmlPreview,
    SheetTextInput: TextInput,
  };
}

// The browser build has no shared memory, so SQLite's write-ahead log needs an exclusive lock.
async function openDatabaseConnection() {
  const connection = await openDatabaseAsync("keyday.db");
  await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return connection;
}

// Without a global BarcodeDetector, expo-camera loads the decoder from a CDN.
async function installQrDecoder() {
  const locateFile = () => Asset.fromModule(qrDecoderWasm).uri;
  await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
  globalThis.BarcodeDetector = BarcodeDetector;
}
