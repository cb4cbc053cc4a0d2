import { randomUUID } from "node:crypto";

import { File, Paths } from "expo-file-system";

import * as fileStore from "../../device/fileStore";
import { setFreeBytes } from "./setFreeBytes";

// These tests run expo-file-system's JavaScript on the in-memory native mock that it ships.

jest.mock("expo-crypto", () => require("node:crypto"));

const DOWNLOAD_URL = "https://keyday.example/photos/1";

let directory;
let path;

beforeEach(() => {
  directory = randomUUID();
  path = `${directory}/images/photo.jpg`;
});

afterEach(() => jest.restoreAllMocks());

async function createCapture(content = "photo") {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  await file.write(content);
  return file.uri;
}

function failDownload(message) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    await destination.write("first bytes");
    throw new Error(message);
  });
}

describe("importFile", () => {
  test("moves the file into a new directory", async () => {
    const sourceUri = await createCapture();

    await fileStore.importFile(sourceUri, path);

    expect(await fileStore.readBase64(path)).toBe(btoa("photo"));
    expect(new File(sourceUri).exists).toBe(false);
  });

  test("replaces an existing file", async () => {
    await fileStore.importFile(await createCapture("old"), path);

    await fileStore.importFile(await createCapture("new"), path);

    expect(await fileStore.readBase64(path)).toBe(btoa("new"));
  });

  test("stores nothing when the disk is full", async () => {
    const sourceUri = await createCapture();
    setFreeBytes(0);

    await expect(fileStore.importFile(sourceUri, path)).rejects.toMatchObject({
      code: "storageFull",
    });
    expect(await fileStore.exists(path)).toBe(false);
  });
});

test("getUri returns a file URI in the document directory", () => {
  expect(fileStore.getUri("images/photo.jpg")).toBe("file:///mock/document/images/photo.jpg");
});

test("deleteFile accepts an absent file", async () => {
  await expect(fileStore.deleteFile(path)).resolves.toBeUndefined();
});

describe("downloadFile", () => {
  test("stores the response", async () => {
    expect(await fileStore.downloadFile(DOWNLOAD_URL, path)).toEqual({ status: 200 });
    expect(await fileStore.exists(path)).toBe(true);
  });

  test("reports progress in bytes", async () => {
    const onProgress = jest.fn();

    await fileStore.downloadFile(DOWNLOAD_URL, path, { onProgress });

    const size = await fileStore.getSize(path);
    expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: size, totalBytes: size });
  });

  test.each([
    ["iOS", "Unable to download a file: response has status 410"],
    ["Android", "Unable to download a file: response has status: 410"],
  ])("reads the HTTP status from the error message of %s", async (_platform, message) => {
    failDownload(message);

    expect(await fileStore.downloadFile(DOWNLOAD_URL, path)).toEqual({ status: 410 });
  });

  test("leaves no partial file when the connection drops", async () => {
    const cacheFileCount = Paths.cache.list().length;
    failDownload("unexpected end of stream");

    await expect(fileStore.downloadFile(DOWNLOAD_URL, path)).rejects.toThrow("end of stream");

    expect(await fileStore.exists(path)).toBe(false);
    expect(Paths.cache.list()).toHaveLength(cacheFileCount);
  });

  test("recognizes a full disk whatever the language of the system's message", async () => {
    failDownload("Недостаточно места на устройстве");
    setFreeBytes(0);

    await expect(fileStore.downloadFile(DOWNLOAD_URL, path)).rejects.toMatchObject({
      code: "storageFull",
    });
  });
});

describe("createTemporaryTextFile", () => {
  test("keeps Cyrillic, spaces and URI syntax in the file name", async () => {
    const fileName = "Квартира #12 100%.csv";

    const uri = await fileStore.createTemporaryTextFile(fileName, "text");

    expect(new File(uri).name).toBe(fileName);
  });

  test("returns a URI with only the characters that java.net.URI accepts", async () => {
    const uri = await fileStore.createTemporaryTextFile('Flat [12] {a^b|c} `<">.csv', "text");

    expect(uri).toMatch(/^[\w%/:.-]+$/);
  });
});

test("deleteSharedFiles removes a file that was made for the share sheet", async () => {
  const uri = await fileStore.createTemporaryTextFile("Flat 12.csv", "text");

  await fileStore.deleteSharedFiles();

  expect(new File(uri).exists).toBe(false);
});
