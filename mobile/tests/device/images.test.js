import { ImageManipulator } from "expo-image-manipulator";

import { resizeToJpeg } from "../../device/images";
import { setFreeBytes } from "./setFreeBytes";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

let context;
let image;

beforeEach(() => {
  image = {
    saveAsync: async () => ({ uri: "file:///cache/resized.jpg", width: 2000, height: 1500 }),
    release: jest.fn(),
  };
  context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

afterEach(() => jest.restoreAllMocks());

function resizeCapture() {
  return resizeToJpeg("file:///cache/capture.jpg", { maxSide: 2000, quality: 0.8 });
}

test("the native bitmaps are released after resizing", async () => {
  await resizeCapture();

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test("a file that cannot be decoded is reported as not an image", async () => {
  context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));

  await expect(resizeCapture()).rejects.toMatchObject({ code: "notAnImage" });
});

test("a capture that a full disk left empty is reported as full storage", async () => {
  context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));
  setFreeBytes(0);

  await expect(resizeCapture()).rejects.toMatchObject({ code: "storageFull" });
});

test("a save that reports success on a full disk is not trusted", async () => {
  setFreeBytes(0);

  await expect(resizeCapture()).rejects.toMatchObject({ code: "storageFull" });
});
