import { screen, waitFor } from "@testing-library/react-native";

import { startVisit } from "../../database/visits";
import { createFakeDevice } from "../support/createFakeDevice";
import { buildJpeg } from "../support/jpeg";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import {
  findButton,
  findCheckbox,
  findShutter,
  pressButton,
  pressShutter,
  pressTwice,
} from "../support/screenActions";
import { expectStoredRows, listStoredRows } from "../support/storedRows";
import { openKitchen, renderDefect, renderKitchen } from "./renderKitchen";

const ONE_PHOTO_BADGE = "Take photo: Uneven plaster, 1 photo saved";

async function renderCameraFromRow(switches) {
  const app = await renderKitchen({ device: createFakeDevice(switches) });
  await pressButton(app, "Take photo: Uneven plaster");
  return app;
}

async function renderCameraFromDetails(photoCount, options) {
  const app = await renderDefect({ ...UNEVEN_PLASTER, photoCount }, options);
  await pressButton(app, /^Add photo/);
  await findShutter();
  return app;
}

describe("from an unchecked row", () => {
  test("two taps record the defect with its photo", async () => {
    const app = await renderCameraFromRow();

    await pressShutter(app);

    expect(await findButton(ONE_PHOTO_BADGE)).toBeOnTheScreen();
    expect(await findCheckbox("Uneven plaster")).toBeChecked();
  });

  test("leaving without a capture creates nothing", async () => {
    const app = await renderCameraFromRow();
    await findShutter();

    await pressButton(app, "Close");

    expect(await findCheckbox("Uneven plaster")).not.toBeChecked();
    await expectStoredRows(app, "defects", []);
  });

  test("a double tap on the shutter stores one photo", async () => {
    const app = await renderCameraFromRow();

    await pressTwice(await findShutter());

    await findButton(ONE_PHOTO_BADGE);
    expect(await listStoredRows(app, "photos")).toHaveLength(1);
  });

  test("several gallery files join one defect", async () => {
    const app = await renderCameraFromRow({ gallerySelection: [buildJpeg(), buildJpeg()] });

    await pressButton(app, "Choose from gallery");

    expect(await findButton("Take photo: Uneven plaster, 2 photos saved")).toBeOnTheScreen();
  });

  test("a file that is no image is named, and leaves no defect or file", async () => {
    const app = await renderCameraFromRow({ gallerySelection: [Buffer.from("plain text")] });

    await pressButton(app, "Choose from gallery");

    expect(await screen.findByText(/not an image/)).toBeOnTheScreen();
    await expectStoredRows(app, "defects", []);
    expect(app.device.listStoredPaths()).toEqual([]);
  });

  test("a capture survives the app being killed during the resize", async () => {
    const app = await renderCameraFromRow();
    const resize = jest.spyOn(app.device.services.images, "resizeToJpeg");
    resize.mockReturnValueOnce(new Promise(() => {}));
    await pressShutter(app);
    await waitFor(() => expect(resize).toHaveBeenCalled());

    await app.restart();
    await openKitchen(app);

    expect(await findButton(ONE_PHOTO_BADGE)).toBeOnTheScreen();
  });

  test("a photo is stored with a longest side of 2000 pixels", async () => {
    const gallerySelection = [buildJpeg({ width: 3000, height: 4000 })];
    const app = await renderCameraFromRow({ gallerySelection });

    await pressButton(app, "Choose from gallery");

    await expectStoredRows(app, "photos", [{ width: 1500, height: 2000 }]);
  });
});

describe("from the defect's details", () => {
  test("the camera stays open and confirms each photo", async () => {
    const app = await renderCameraFromDetails(1);

    await pressShutter(app);

    expect(await screen.findByText("Photo added · 2 of 10")).toBeOnTheScreen();
    expect(await findShutter()).toBeOnTheScreen();
  });

  test("a gallery import stops at the limit", async () => {
    const app = await renderCameraFromDetails(9);
    app.device.gallerySelection = [buildJpeg(), buildJpeg()];

    await pressButton(app, "Choose from gallery");

    expect(await screen.findByText(/^Limit of 10 photos reached/)).toBeOnTheScreen();
    expect(await listStoredRows(app, "photos")).toHaveLength(10);
  });

  test("a file that is no image stops no other file of the import", async () => {
    const app = await renderCameraFromDetails(0);
    app.device.gallerySelection = [Buffer.from("plain text"), buildJpeg()];

    await pressButton(app, "Choose from gallery");

    expect(await screen.findByText("Photo added · 1 of 10")).toBeOnTheScreen();
  });

  test("the limit starts again in a re-inspection", async () => {
    const app = await renderCameraFromDetails(10, {
      afterSeed: (database, { project }) =>
        startVisit(database, { projectId: project.id, visitDate: "2027-03-10" }),
    });

    await pressShutter(app);

    expect(await findButton("Photo 11 of 11")).toBeOnTheScreen();
  });

  test("the camera is released while another page covers it", async () => {
    const app = await renderCameraFromDetails(1);

    await pressButton(app, "Photo 1 of 1");

    await findButton("Delete photo");
    expect(screen.queryByTestId("photo-view", { hidden: true })).toBeNull();
  });

  test("the camera is kept while a covered page finishes its capture", async () => {
    const app = await renderCameraFromDetails(1);
    jest.spyOn(app.device, "createCapture").mockReturnValue(new Promise(() => {}));
    await pressShutter(app);

    await pressButton(app, "Photo 1 of 1");

    await findButton("Delete photo");
    expect(screen.getByTestId("photo-view", { hidden: true })).toBeOnTheScreen();
  });
});

test("the torch switch lights the torch", async () => {
  const app = await renderCameraFromRow();

  await app.user.press(await screen.findByRole("switch", { name: "Torch" }));

  expect(screen.getByTestId("photo-view")).toHaveProp("isTorchOn", true);
});

test("the zoom button zooms the camera", async () => {
  const app = await renderCameraFromRow();

  await pressButton(app, "Zoom in");

  expect(screen.getByTestId("photo-view")).toHaveProp("zoom", 0.1);
});

test("the first use asks for permission and starts the camera", async () => {
  await renderCameraFromRow({ cameraPermission: "undetermined" });

  expect(await findShutter()).toBeOnTheScreen();
});

test("a denied permission shows the explanation with a settings link, and no camera", async () => {
  const app = await renderCameraFromRow({ cameraPermission: "denied" });

  await pressButton(app, "Open settings");

  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  expect(screen.queryByTestId("photo-view")).toBeNull();
  expect(app.device.settingsOpenCount).toBe(1);
});

test("a permission granted in system settings starts the camera on return", async () => {
  const app = await renderCameraFromRow({ cameraPermission: "denied" });
  await findButton("Open settings");

  await app.changeAppState("background");
  app.device.cameraPermission = "granted";
  await app.changeAppState("active");

  expect(await findShutter()).toBeOnTheScreen();
});

test("a camera that fails to start can be tried again", async () => {
  const app = await renderCameraFromRow({ cameraError: new Error("Camera is in use") });
  await screen.findByText("The camera didn't start");

  app.device.cameraError = null;
  await pressButton(app, "Try again");

  expect(await findShutter()).toBeOnTheScreen();
});
