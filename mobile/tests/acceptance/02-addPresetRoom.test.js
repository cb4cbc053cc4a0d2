import { screen } from "@testing-library/react-native";

import { renderProjectPage } from "../projects/renderProjects";
import { findButton, pressButton } from "../support/screenActions";

test("2. the preset Kitchen is added with 0 defects and a progress of 0%", async () => {
  const app = await renderProjectPage();

  await pressButton(app, "Add room");
  await pressButton(app, "Kitchen");

  expect(await findButton("Kitchen, 0 defects")).toBeOnTheScreen();
  expect(screen.getByText("0 of 1 room done · 0%")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});
