import { screen } from "@testing-library/react-native";

import CameraButton from "../../components/Room/CameraButton";
import CategoryGuide from "../../components/Room/CategoryGuide";
import { PLASTER_CRACK, UNEVEN_FLOOR, UNEVEN_PLASTER } from "../support/sampleRecords";
import {
  findButton,
  findCheckbox,
  pressButton,
  pressShutter,
  toggleCheckbox,
} from "../support/screenActions";
import { renderKitchen } from "./renderKitchen";

// Neither component is memoized, so each renders exactly when its row or its tab does.
jest.mock("../../components/Room/CameraButton", () =>
  jest.fn(jest.requireActual("../../components/Room/CameraButton").default),
);
jest.mock("../../components/Room/CategoryGuide", () =>
  jest.fn(jest.requireActual("../../components/Room/CategoryGuide").default),
);

const listRenderedRows = () => CameraButton.mock.calls.map(([props]) => props.name);
const listRenderedTabs = () => CategoryGuide.mock.calls.map(([props]) => props.categoryId);

async function renderWithTwoTabs(defects) {
  const app = await renderKitchen({ defects });
  await app.swipeToPage(1);
  await findCheckbox("Uneven floor");
  await app.swipeToPage(0);
  await findCheckbox("Uneven plaster");
  CameraButton.mockClear();
  CategoryGuide.mockClear();
  return app;
}

test("checking a defect renders its row once, and no other row or tab", async () => {
  const app = await renderWithTwoTabs([PLASTER_CRACK, UNEVEN_FLOOR]);

  await toggleCheckbox(app, "Uneven plaster");
  await screen.findByText("Flat 12 · 3 defects");

  expect(listRenderedRows()).toEqual(["Uneven plaster"]);
  expect(listRenderedTabs()).toEqual(["walls"]);
});

test("adding a photo renders its row once, and no other row or tab", async () => {
  const app = await renderWithTwoTabs([UNEVEN_PLASTER, PLASTER_CRACK, UNEVEN_FLOOR]);

  await pressButton(app, "Take photo: Uneven plaster");
  await pressShutter(app);
  await findButton("Take photo: Uneven plaster, 1 photo saved");

  expect(listRenderedRows()).toEqual(["Uneven plaster"]);
  expect(listRenderedTabs()).toEqual(["walls"]);
});
