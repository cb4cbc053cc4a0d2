import { screen } from "@testing-library/react-native";

import { updateColumns } from "../../database/rows";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { findButton, pressButton } from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";
import { renderDefect } from "./renderKitchen";

function renderPhotos(photoCount, { firstPhotoColumns, ...options } = {}) {
  const afterSeed = (database, { photos }) =>
    firstPhotoColumns && updateColumns(database, "photos", [photos[0].id], firstPhotoColumns);
  return renderDefect({ ...UNEVEN_PLASTER, photoCount }, { ...options, afterSeed });
}

test("the viewer opens on the tapped photo", async () => {
  const app = await renderPhotos(3);

  await pressButton(app, "Photo 2 of 3");

  expect(await screen.findByText(/^Photo 2 of 3/)).toBeOnTheScreen();
});

test("Next photo pages forward", async () => {
  const app = await renderPhotos(2);
  await pressButton(app, "Photo 1 of 2");

  await pressButton(app, "Next photo");

  expect(await screen.findByText(/^Photo 2 of 2/)).toBeOnTheScreen();
});

test("a confirmed deletion removes the shown photo and its file", async () => {
  const app = await renderPhotos(2, { firstPhotoColumns: { takenAt: "2020-01-01T00:00:00.000Z" } });
  const [firstPhoto, secondPhoto] = app.seeded.photos;
  await pressButton(app, "Photo 2 of 2");

  await pressButton(app, "Delete photo");
  await app.answerDialog("Delete");

  await screen.findByText(/^Photo 1 of 1/);
  await expectStoredRows(app, "photos", [{ id: firstPhoto.id }]);
  expect(app.device.listStoredPaths()).not.toContain(secondPhoto.localPath);
});

test("deleting the only photo returns to the defect", async () => {
  const app = await renderPhotos(1);
  await pressButton(app, "Photo 1 of 1");

  await pressButton(app, "Delete photo");
  await app.answerDialog("Delete");

  expect(await findButton("Add photo, 0 of 10")).toBeOnTheScreen();
});

test("Mark up opens the markup editor", async () => {
  const app = await renderPhotos(1);
  await pressButton(app, "Photo 1 of 1");

  await pressButton(app, "Mark up");

  expect(await screen.findByRole("radio", { name: "Arrow" })).toBeOnTheScreen();
});

test("a failed upload is marked on the thumbnail and explained in the viewer", async () => {
  const app = await renderPhotos(1, { firstPhotoColumns: { uploadState: "failed" } });

  await pressButton(app, "Photo 1 of 1, Upload failed");

  expect(await screen.findByText(/the next sync will try again/)).toBeOnTheScreen();
});

test("a photo that is not downloaded says how to get it", async () => {
  const app = await renderPhotos(1, { firstPhotoColumns: { localPath: null, previewPath: null } });

  await pressButton(app, "Photo 1 of 1, Not downloaded yet");

  expect(await screen.findByText(/sync to download it/)).toBeOnTheScreen();
});

test("a received photo can be neither deleted nor marked up", async () => {
  const app = await renderPhotos(1, { readOnly: true });

  await pressButton(app, "Photo 1 of 1");

  await screen.findByText(/^Photo 1 of 1/);
  expect(screen.queryByRole("button", { name: /Delete photo|Mark up/ })).toBeNull();
});
