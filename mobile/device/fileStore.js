import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { writeWithStorageCheck } from "./storageErrors";

// expo-file-system reports an HTTP status only in its error message, with a colon on Android.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

// Android parses file URIs with java.net.URI, which rejects these unescaped.
const URI_RESERVED_CHARACTERS = /[[\]^|]/g;

// Every `path` is relative to the document directory, whose location can change in an update.
function getFile(path) {
  return new File(Paths.document, path);
}

export function getUri(path) {
  return Paths.join(Paths.document, path);
}

export async function exists(path) {
  return getFile(path).exists;
}

export async function getSize(path) {
  return getFile(path).size;
}

export function readBase64(path) {
  return getFile(path).base64();
}

/** The cache and document directories share a volume, so the move is an atomic rename. */
export async function importFile(sourceUri, path) {
  const destination = getFile(path);
  await writeWithStorageCheck(() => createDirectory(destination.parentDirectory));
  await new File(sourceUri).move(destination, { overwrite: true });
}

export async function deleteFile(path) {
  deleteIfExists(getFile(path));
}

export async function deleteTemporaryFile(uri) {
  deleteIfExists(new File(uri));
}

/** Resolves with the HTTP status. The file exists at `path` only when the status is 200. */
export async function downloadFile(url, path, { headers, signal, onProgress } = {}) {
  // Android streams into the destination, so an interrupted download leaves part of a file.
  const partialFile = new File(Paths.cache, `${randomUUID()}.download`);
  const options = {
    headers,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress?.({ receivedBytes: bytesWritten, totalBytes }),
  };
  try {
    await writeWithStorageCheck(() => File.downloadFileAsync(url, partialFile, options));
    await importFile(partialFile.uri, path);
    return { status: 200 };
  } catch (error) {
    const statusMatch = HTTP_STATUS_PATTERN.exec(error.message);
    if (!statusMatch) throw error;
    return { status: Number(statusMatch[1]) };
  } finally {
    deleteIfExists(partialFile);
  }
}

/** React Native streams a FormData part of this shape from disk. */
export async function getUploadPart(path, { name, type }) {
  return { uri: getUri(path), name, type };
}

export function createTemporaryCopy(path, fileName) {
  return createTemporaryFile(fileName, (file) => getFile(path).copy(file));
}

export function createTemporaryTextFile(fileName, text) {
  return createTemporaryFile(fileName, (file) => file.write(text));
}

/** Deletes the files of `createTemporaryCopy` and `createTemporaryTextFile`. */
export async function deleteSharedFiles() {
  deleteIfExists(getSharedDirectory());
}

function getSharedDirectory() {
  return new Directory(Paths.cache, "shared");
}

function createTemporaryFile(fileName, writeContent) {
  return writeWithStorageCheck(async () => {
    const directory = new Directory(getSharedDirectory(), randomUUID());
    createDirectory(directory);
    const file = new File(directory, fileName.replace(URI_RESERVED_CHARACTERS, "_"));
    await writeContent(file);
    return file.uri;
  });
}

function createDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}
