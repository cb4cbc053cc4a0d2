import * as indexedDb from "idb-keyval";

import { encodeBase64, fetchBlob } from "./blobs";

const MISSING_FILE_URI = "data:,";

/** Keeps files in IndexedDB. Each also has an object URL, because `getUri` is synchronous. */
export async function createFileStore() {
  const storedFiles = await indexedDb.entries();
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function readBlob(path) {
    if (!urisByPath.has(path)) throw new Error(`No file at path=${path}`);
    return indexedDb.get(path);
  }

  async function writeBlob(path, blob) {
    await indexedDb.set(path, blob);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    exists: async (path) => urisByPath.has(path),
    getSize: async (path) => (await indexedDb.get(path))?.size ?? 0,
    readBase64: async (path) => encodeBase64(await readBlob(path)),
    getUploadPart: async (path, { name, type }) => new File([await readBlob(path)], name, { type }),
    createTemporaryCopy: async (path, fileName) => createNamedUri(await readBlob(path), fileName),
    createTemporaryTextFile: async (fileName, text) => createNamedUri(new Blob([text]), fileName),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // The browser releases object URLs when the page unloads.
    deleteSharedFiles: async () => {},

    async importFile(sourceUri, path) {
      await writeBlob(path, await fetchBlob(sourceUri));
      URL.revokeObjectURL(sourceUri);
    },
    // Only browser tests call this.
    async listFiles(directory) {
      return [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
    },
    async deleteFile(path) {
      await indexedDb.del(path);
      URL.revokeObjectURL(urisByPath.get(path));
      urisByPath.delete(path);
    },
    async downloadFile(url, path, { headers, signal, onProgress } = {}) {
      const response = await fetch(url, { headers, signal });
      if (response.ok) await writeBlob(path, await readBodyWithProgress(response, onProgress));
      return { status: response.status };
    },
  };
}

// An object URL has no file name, so the name travels in its fragment.
function createNamedUri(blob, fileName) {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export function getFileName(uri) {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

async function readBodyWithProgress(response, onProgress) {
  const totalBytes = Number(response.headers.get("content-length") ?? -1);
  let receivedBytes = 0;
  const progressCounter = new TransformStream({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress?.({ receivedBytes, totalBytes });
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressCounter), response).blob();
}
