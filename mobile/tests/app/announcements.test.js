import { waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { renderDefect } from "../inspection/renderKitchen";
import { fillField, pressButton, pressShutter } from "../support/screenActions";

function expectAnnouncement(pattern) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(pattern),
    ),
  );
}

test("a screen reader speaks a field's error", async () => {
  const app = await renderDefect();

  await fillField(app, "Measured", "seven");

  await expectAnnouncement(/Enter a number/);
});

test("a screen reader says that a photo was added", async () => {
  const app = await renderDefect();
  await pressButton(app, /^Add photo/);

  await pressShutter(app);

  await expectAnnouncement(/^Photo added/);
});
