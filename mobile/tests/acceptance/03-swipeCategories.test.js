import { screen } from "@testing-library/react-native";

import { renderKitchen } from "../inspection/renderKitchen";
import { findCheckbox } from "../support/screenActions";

test("3. a swipe from the walls tab shows the floor tab with floor defects", async () => {
  const app = await renderKitchen();
  expect(screen.getByRole("tab", { name: "Walls" })).toBeSelected();

  await app.swipeToPage(1);

  expect(await findCheckbox("Uneven floor")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Floor" })).toBeSelected();
  expect(screen.queryByRole("checkbox", { name: "Uneven plaster" })).toBeNull();
});
