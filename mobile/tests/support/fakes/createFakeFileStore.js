import { randomUUID } from "node:crypto";

import { AppError } from "../../../domain/errors";

/** A file system in memory. `device.files` maps each absolute URI to its bytes. */
export function createFakeFileStore(device) {
  const { files } = device;
  const getUri = (path) => `${device.documentDirectory}${path}`;

  return {
    getUri,
    exists: async (path) => files.has(getUri(path)),
    getSize: async (path) => files.get(getUri(path))?.length ?? 0,
    readBase64: async (path) => readFile(device, getUri(path)).toString("base64"),

    async importFile(sourceUri, path) {
      writeFile(device, getUri(path), readFile(device, sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(path) {
      files.delete(getUri(path));
    },
    async deleteTemporaryFile(uri) {
      files.delete(uri);
    },
    async downloadFile(url, path, { headers, signal, onProgress } = {}) {
      if (!device.isOnline) throw new Error("Unable to download a file: isOnline=false");
      const response = await fetch(url, { headers, signal });
      const bytes = await readResponseBody(response, onProgress);
      if (response.ok) writeFile(device, getUri(path), bytes);
      return { status: response.status };
    },
    async getUploadPart(path, { name, type }) {
      return new File([readFile(device, getUri(path))], name, { type });
    },
    async createTemporaryCopy(path, fileName) {
      return writeTemporaryFile(device, fileName, readFile(device, getUri(path)));
    },
    deleteSharedFiles: async () => {},
    async createTemporaryTextFile(fileName, text) {
      return writeTemporaryFile(device, fileName, Buffer.from(text));
    },
  };
}

export function listStoredPaths({ files, documentDirectory }) {
  return [...files.keys()]
    .filter((uri) => uri.startsWith(documentDirectory))
    .map((uri) => uri.slice(documentDirectory.length));
}

export function readFile(device, uri) {
  if (!device.files.has(uri)) throw new Error(`No file at uri=${uri}`);
  return device.files.get(uri);
}

export function writeTemporaryFile(device, fileName, bytes) {
  const uri = `file:///cache/${randomUUID()}/${fileName}`;
  writeFile(device, uri, bytes);
  return uri;
}

function writeFile(device, uri, bytes) {
  if (device.isStorageFull) throw new AppError("storageFull", `No space left for uri=${uri}`);
  device.files.set(uri, bytes);
}

async function readResponseBody(response, onProgress) {
  const totalBytes = Number(response.headers.get("content-length") ?? -1);
  const chunks = [];
  let receivedBytes = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    receivedBytes += chunk.length;
    onProgress?.({ receivedBytes, totalBytes });
  }
  return Buffer.concat(chunks);
}
