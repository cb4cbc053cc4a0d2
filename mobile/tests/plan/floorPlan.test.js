import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getFloorPlan } from "../../database/floorPlans";
import { getRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { createFakeDevice } from "../support/createFakeDevice";
import { reportLayout } from "../support/drawStroke";
import { renderApp } from "../support/renderApp";
import { addFloorPlan, markAsReceived, seedInspectedFlat } from "../support/seedInspectedFlat";

// A square plan is 400 points wide in this viewer, with its corner at x = 16, y = 100.
const VIEWER_SIZE = { width: 432, height: 600 };
const PIN = { x: 0.25, y: 0.75 };
const PIN_NAME = "D-1.1, Crack, Major";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const measureViewer = async () =>
  reportLayout(await screen.findByTestId("plan-viewer"), VIEWER_SIZE);

async function openProject({ kitchenDefects = [{ pin: PIN }], hasPlan = true, prepare } = {}) {
  const device = createFakeDevice();
  async function seed(database) {
    const flat = await seedInspectedFlat(database, { Kitchen: kitchenDefects });
    const floorPlan = hasPlan ? await addFloorPlan(database, device, flat.project) : null;
    await prepare?.(database, { ...flat, floorPlan });
    return { ...flat, floorPlan };
  }
  const app = await renderApp({ device, seed });
  await press(/^Flat 12/);
  return app;
}

async function openPlan(options) {
  const app = await openProject(options);
  await press(/^Floor plan/);
  return app;
}

async function openPinEditor(pin, buttonName) {
  const app = await openProject({ kitchenDefects: [{ pin }] });
  await press(/^All 1/);
  await press(/^D-1.1/);
  await press(buttonName);
  await measureViewer();
  return app;
}

function tapViewer(point) {
  return act(() => fireGestureHandler(getByGestureTestId("tap"), [point]));
}

async function photographPlan() {
  await waitFor(() => expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled());
  await press("Take photo");
  await measureViewer();
}

async function chooseFromMenu(...names) {
  for (const name of ["More actions", ...names]) await press(name);
}

function expectSavedPin(app, expectedPin) {
  return waitFor(async () => {
    const defect = await getRecord(app.database, "defects", app.seeded.defects[0].id);
    expect(defect.pin).toEqual(expectedPin);
  });
}

describe("adding a plan", () => {
  test("a photo from the camera becomes the plan", async () => {
    await openPlan({ hasPlan: false });

    await press("Photograph the plan");
    await photographPlan();

    expect(screen.getByRole("img", { name: "Floor plan" })).toBeOnTheScreen();
  });

  test("an image from the gallery becomes the plan", async () => {
    await openPlan({ hasPlan: false });

    await press("Choose from gallery");
    await measureViewer();

    expect(screen.getByRole("img", { name: "Floor plan" })).toBeOnTheScreen();
  });

  test("a plan that cannot be saved leaves no file and names the cause", async () => {
    const app = await openPlan({ hasPlan: false });
    app.device.isDatabaseFull = true;

    await press("Choose from gallery");

    expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
    expect(app.device.listStoredPaths()).toEqual([]);
  });

  test("a plan that is not downloaded asks for a sync", async () => {
    await openPlan({
      prepare: (database, { floorPlan }) =>
        updateColumns(database, "floorPlans", [floorPlan.id], { localPath: null }),
    });

    expect(await screen.findByText(/sync to download it/)).toBeOnTheScreen();
  });
});

describe("pins", () => {
  test("a pin opens its defect", async () => {
    await openPlan();
    await measureViewer();

    await press(PIN_NAME);

    expect(await screen.findByRole("heading", { name: "D-1.1" })).toBeOnTheScreen();
  });

  test("pins on one spot offer a choice of their defects", async () => {
    await openPlan({ kitchenDefects: [{ pin: PIN }, { pin: PIN, text: "Stain" }] });
    await measureViewer();

    await press("D-1.1 and 1 more defect");
    await press(/^Stain/);

    expect(await screen.findByRole("heading", { name: "D-1.2" })).toBeOnTheScreen();
  });

  test("a tap places the pin of the defect that opened the plan", async () => {
    const app = await openPinEditor(null, "Place on the plan");

    await tapViewer({ x: 116, y: 400 });

    await expectSavedPin(app, PIN);
  });

  test("another tap moves the pin", async () => {
    const app = await openPinEditor(PIN, "Move or remove the pin");

    await tapViewer({ x: 216, y: 140 });

    await expectSavedPin(app, { x: 0.5, y: 0.1 });
  });

  test("a pin can be removed", async () => {
    const app = await openPinEditor(PIN, "Move or remove the pin");

    await press("Remove pin");

    await expectSavedPin(app, null);
  });
});

describe("replacing or removing the plan", () => {
  const PIN_CHOICES = [
    ["Keep the pins", PIN],
    ["Remove the pins", null],
  ];

  test.each(PIN_CHOICES)("replacing obeys the answer %s", async (answer, expectedPin) => {
    const app = await openPlan();

    await chooseFromMenu("Replace plan", answer);
    await photographPlan();

    await expectSavedPin(app, expectedPin);
  });

  test.each(PIN_CHOICES)("removing obeys the answer %s", async (answer, expectedPin) => {
    const app = await openPlan();

    await chooseFromMenu("Remove plan", answer);
    await screen.findByText("No floor plan yet");

    await expectSavedPin(app, expectedPin);
  });

  test("replacing deletes the old plan's file", async () => {
    const app = await openPlan();

    await chooseFromMenu("Replace plan", "Keep the pins");
    await photographPlan();

    await waitFor(() =>
      expect(app.device.listStoredPaths()).not.toContain(app.seeded.floorPlan.localPath),
    );
  });

  test("closing the camera keeps the old plan and its pins", async () => {
    const app = await openPlan();

    await chooseFromMenu("Replace plan", "Remove the pins", "Close");
    await measureViewer();

    const floorPlan = await getFloorPlan(app.database, app.seeded.project.id);
    expect(floorPlan.id).toBe(app.seeded.floorPlan.id);
    await expectSavedPin(app, PIN);
  });
});

describe("in a received project", () => {
  const prepare = (database, { project }) => markAsReceived(database, project);

  test("the plan cannot be replaced or removed", async () => {
    await openPlan({ prepare });
    await measureViewer();

    expect(screen.queryByRole("button", { name: "More actions" })).toBeNull();
  });

  test("a defect's pin is shown but cannot be edited", async () => {
    await openPlan({ prepare });
    await measureViewer();

    await press(PIN_NAME);
    await press("Show on the plan");
    await measureViewer();

    expect(screen.getByRole("img", { name: PIN_NAME })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remove pin" })).toBeNull();
  });
});
