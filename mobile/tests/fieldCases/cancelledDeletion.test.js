import { openKitchen, renderDefect, renderKitchen } from "../inspection/renderKitchen";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { findButton, pressButton, toggleCheckbox } from "../support/screenActions";

const PHOTOGRAPHED_DEFECT = { ...UNEVEN_PLASTER, photoCount: 1 };

async function expectPhotoAfterRestart(app) {
  await app.restart();
  await openKitchen(app);
  expect(await findButton("Take photo: Uneven plaster, 1 photo saved")).toBeOnTheScreen();
  expect(app.device.listStoredPaths()).toContain(app.seeded.photos[0].localPath);
}

test("a cancelled photo deletion keeps the file and the row after a restart", async () => {
  const app = await renderDefect(PHOTOGRAPHED_DEFECT);

  await pressButton(app, "Photo 1 of 1");
  await pressButton(app, "Delete photo");
  await app.answerDialog("Cancel");

  await expectPhotoAfterRestart(app);
});

test("a cancelled uncheck keeps the file and the row after a restart", async () => {
  const app = await renderKitchen({ defects: [PHOTOGRAPHED_DEFECT] });

  await toggleCheckbox(app, "Uneven plaster");
  await app.answerDialog("Cancel");

  await expectPhotoAfterRestart(app);
});
