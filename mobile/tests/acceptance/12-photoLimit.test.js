import { screen } from "@testing-library/react-native";

import { renderKitchen } from "../inspection/renderKitchen";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { findButton, pressButton } from "../support/screenActions";

test("12. with 10 photos, capture is disabled and a message names the limit", async () => {
  const app = await renderKitchen({ defects: [{ ...UNEVEN_PLASTER, photoCount: 10 }] });

  await pressButton(app, /^Take photo: Uneven plaster/);
  await screen.findByTestId("photo-view");

  expect(screen.getByText(/^Limit of 10 photos reached/)).toBeOnTheScreen();
  expect(await findButton("Take photo")).toBeDisabled();
  expect(await findButton("Choose from gallery")).toBeDisabled();
});
