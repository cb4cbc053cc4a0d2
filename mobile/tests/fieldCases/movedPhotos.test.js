import { screen } from "@testing-library/react-native";

import { openKitchen, renderSeededApp } from "../inspection/renderKitchen";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { listImageUris, pressButton } from "../support/screenActions";

test("a photo opens after the document directory has moved", async () => {
  const app = await renderSeededApp({ defects: [{ ...UNEVEN_PLASTER, photoCount: 1 }] });
  const isStored = (uri) => app.device.files.has(uri);

  await app.terminate();
  app.device.moveDocumentDirectory();
  await app.launch();
  await openKitchen(app);

  await pressButton(app, /^Details: Uneven plaster/);
  await screen.findByTestId("photo-preview");
  expect(listImageUris("photo-preview").map(isStored)).toEqual([true]);
  await pressButton(app, "Photo 1 of 1");
  await screen.findByTestId("full-photo");
  expect(listImageUris("full-photo").map(isStored)).toEqual([true]);
});
