import { screen, waitFor } from "@testing-library/react-native";

import { renderKitchen } from "../inspection/renderKitchen";
import { findButton, pressButton, pressShutter } from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";

test("6. cancelling a custom defect that has a quick shot and no text leaves no defect", async () => {
  const app = await renderKitchen();
  await pressButton(app, "Custom defect");
  await pressButton(app, "Quick shot");
  await pressShutter(app);
  await findButton("Add defect");
  await findButton("Photo 1 of 1");

  await pressButton(app, "Cancel");

  expect(await screen.findByText("Flat 12 · 0 defects")).toBeOnTheScreen();
  await expectStoredRows(app, "defects", []);
  await waitFor(() => expect(app.device.listStoredPaths()).toEqual([]));
});
