import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

import { createFakeDatabaseFile } from "./fakes/createFakeDatabaseFile";
import {
  createFakeFileStore,
  listStoredPaths,
  readFile,
  writeTemporaryFile,
} from "./fakes/createFakeFileStore";
import { createFakeImages } from "./fakes/createFakeImages";
import { createFakeInputs } from "./fakes/createFakeInputs";
import { createFakeOutputs } from "./fakes/createFakeOutputs";
import { buildJpeg } from "./jpeg";

const DEFAULT_SWITCHES = {
  // No server can listen on port 0.
  apiUrl: "http://127.0.0.1:0",
  language: "en",
  isOnline: true,
  initialUrl: null,
  cameraPermission: "granted",
  cameraPromptAnswer: "granted",
  cameraError: null,
  // The bytes of each file that the user picks; null picks one new photo.
  gallerySelection: null,
  isStorageFull: false,
  isDatabaseFull: false,
};

/**
 * A phone without a screen, so it also works in plain Node; `renderApp` adds the views. A test
 * passes switches here or assigns them later, and reads what the app did from the records.
 */
export function createFakeDevice(switches = {}) {
  const events = new EventEmitter().setMaxListeners(0);

  const device = {
    ...DEFAULT_SWITCHES,
    ...switches,

    documentDirectory: createDocumentDirectoryUri(),
    files: new Map(),
    secureItems: new Map(),

    printedHtml: [],
    sharedFiles: [],
    sharedTexts: [],
    openedPdfs: [],
    hapticEvents: [],
    recordedErrors: [],
    settingsOpenCount: 0,
    isSplashVisible: true,

    listStoredPaths: () => listStoredPaths(device),
    readStoredFile: (path) => readFile(device, fileStore.getUri(path)),
    writeStoredFile: (path, bytes = buildJpeg()) => device.files.set(fileStore.getUri(path), bytes),
    createCapture: (size) => ({ uri: writeTemporaryFile(device, "capture.jpg", buildJpeg(size)) }),
    openUrl: (url) => events.emit("url", url),
    terminateApp: () => databaseFile.dropConnections(),

    setOnline(isOnline) {
      device.isOnline = isOnline;
      events.emit("network", isOnline);
    },
    /** What an app update does on iOS. */
    moveDocumentDirectory() {
      const newDirectory = createDocumentDirectoryUri();
      for (const path of device.listStoredPaths()) {
        device.files.set(`${newDirectory}${path}`, device.readStoredFile(path));
        device.files.delete(fileStore.getUri(path));
      }
      device.documentDirectory = newDirectory;
    },
  };

  const fileStore = createFakeFileStore(device);
  const databaseFile = createFakeDatabaseFile(device);

  device.services = {
    apiUrl: device.apiUrl,
    createId: () => randomUUID(),
    openDatabaseConnection: databaseFile.openConnection,
    fileStore,
    images: createFakeImages(device),
    secureStore: createFakeSecureStore(device.secureItems),
    ...createFakeInputs(device, events),
    ...createFakeOutputs(device),
  };
  return device;
}

function createDocumentDirectoryUri() {
  return `file:///${randomUUID()}/Documents/`;
}

function createFakeSecureStore(items) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
  };
}
