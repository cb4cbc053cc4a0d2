import Ionicons from "@expo/vector-icons/Ionicons";
import { within } from "@testing-library/react-native";

import { renderKitchen } from "../inspection/renderKitchen";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { findButton, pressButton, pressShutter } from "../support/screenActions";
import { expectStoredRows } from "../support/storedRows";

const CHECK_MARK_GLYPH = String.fromCodePoint(Ionicons.glyphMap["checkmark-sharp"]);

test("5. after a capture the camera icon shows 1 with a check mark, before any upload", async () => {
  const app = await renderKitchen({ defects: [UNEVEN_PLASTER] });

  await pressButton(app, "Take photo: Uneven plaster");
  await pressShutter(app);

  const cameraButton = within(await findButton("Take photo: Uneven plaster, 1 photo saved"));
  expect(cameraButton.getByText("1")).toBeOnTheScreen();
  expect(cameraButton.getByText(CHECK_MARK_GLYPH, { hidden: true })).toBeOnTheScreen();
  await expectStoredRows(app, "photos", [{ uploadState: "pending", remotePath: null }]);
});
