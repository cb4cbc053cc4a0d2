import { screen } from "@testing-library/react-native";

import { renderKitchen } from "../inspection/renderKitchen";
import { findButton, pressButton, toggleCheckbox } from "../support/screenActions";

test("4. checking Uneven plaster puts the project in progress and counts 1 in the room", async () => {
  const app = await renderKitchen();

  await toggleCheckbox(app, "Uneven plaster");
  await pressButton(app, "Back");

  expect(await findButton("Kitchen, 1 defect")).toBeOnTheScreen();
  expect(screen.getByText("In progress")).toBeOnTheScreen();
});
