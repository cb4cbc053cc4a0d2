import { screen } from "@testing-library/react-native";

import { renderKitchen } from "../inspection/renderKitchen";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { findButton, findShutter, pressButton, pressShutter } from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";

/** Sets `switchName` on the device when the capture is about to be resized. */
function setSwitchAtResize(device, switchName) {
  const { images } = device.services;
  const { resizeToJpeg } = images;
  jest.spyOn(images, "resizeToJpeg").mockImplementationOnce((...args) => {
    device[switchName] = true;
    return resizeToJpeg(...args);
  });
}

async function renderCamera() {
  const app = await renderKitchen({ defects: [UNEVEN_PLASTER] });
  await pressButton(app, "Take photo: Uneven plaster");
  return app;
}

test.each([
  ["the camera writes its file", (device) => Object.assign(device, { isStorageFull: true })],
  ["the photo is resized", (device) => setSwitchAtResize(device, "isStorageFull")],
  ["the row is written", (device) => setSwitchAtResize(device, "isDatabaseFull")],
])("storage that is full when %s is named, and leaves no badge or file", async (_, fillStorage) => {
  const app = await renderCamera();

  fillStorage(app.device);
  await pressShutter(app);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await findShutter();
  await pressButton(app, "Close");
  expect(await findButton("Take photo: Uneven plaster")).toBeOnTheScreen();
  await expectStoredRows(app, "photos", []);
  expect(app.device.listStoredPaths()).toEqual([]);
});

test("the next capture succeeds once storage has been freed", async () => {
  const app = await renderCamera();
  app.device.isStorageFull = true;
  await pressShutter(app);
  await screen.findByText(/storage is full/);

  app.device.isStorageFull = false;
  await pressShutter(app);

  expect(await findButton("Take photo: Uneven plaster, 1 photo saved")).toBeOnTheScreen();
});
