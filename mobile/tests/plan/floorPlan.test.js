import { act, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getFloorPlan } from "../../database/floorPlans";
import { getRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { reportLayout } from "../support/drawStroke";
import { renderApp } from "../support/renderApp";
import { pressButton, pressShutter } from "../support/screenActions";
import { addFloorPlan, markAsReceived, seedInspection } from "../support/seedProject";

// A square plan is 400 points wide in this viewer, with its corner at x = 16, y = 100.
const VIEWER_SIZE = { width: 432, height: 600 };
const PIN = { x: 0.25, y: 0.75 };
const PIN_NAME = "D-1.1, Crack, Major";

const measureViewer = async () =>
  reportLayout(await screen.findByTestId("plan-viewer"), VIEWER_SIZE);

async function openProject({ kitchenDefects = [{ pin: PIN }], hasPlan = true, afterSeed } = {}) {
  async function seedPlan(phone) {
    const flat = await seedInspection(phone, { defects: kitchenDefects });
    const floorPlan = hasPlan ? await addFloorPlan(phone, flat.project) : null;
    await afterSeed?.(phone, { ...flat, floorPlan });
    return { ...flat, floorPlan };
  }
  const app = await renderApp({ seed: seedPlan });
  await pressButton(app, /^Flat 12/);
  return app;
}

async function openPlan(options) {
  const app = await openProject(options);
  await pressButton(app, /^Floor plan/);
  return app;
}

async function openPinEditor(pin, buttonName) {
  const app = await openProject({ kitchenDefects: [{ pin }] });
  await pressButton(app, /^All 1/);
  await pressButton(app, /^D-1.1/);
  await pressButton(app, buttonName);
  await measureViewer();
  return app;
}

function tapViewer(point) {
  return act(() => fireGestureHandler(getByGestureTestId("tap"), [point]));
}

async function photographPlan(app) {
  await pressShutter(app);
  await measureViewer();
}

async function chooseFromMenu(app, ...names) {
  for (const name of ["More actions", ...names]) await pressButton(app, name);
}

function expectSavedPin(app, expectedPin) {
  return waitFor(async () => {
    const defect = await getRecord(app.database, "defects", app.seeded.defects[0].id);
    expect(defect.pin).toEqual(expectedPin);
  });
}

describe("adding a plan", () => {
  test("a photo from the camera becomes the plan", async () => {
    const app = await openPlan({ hasPlan: false });

    await pressButton(app, "Photograph the plan");
    await photographPlan(app);

    expect(screen.getByRole("img", { name: "Floor plan" })).toBeOnTheScreen();
  });

  test("an image from the gallery becomes the plan", async () => {
    const app = await openPlan({ hasPlan: false });

    await pressButton(app, "Choose from gallery");
    await measureViewer();

    expect(screen.getByRole("img", { name: "Floor plan" })).toBeOnTheScreen();
  });

  test("a plan that cannot be saved leaves no file and names the cause", async () => {
    const app = await openPlan({ hasPlan: false });
    app.device.isDatabaseFull = true;

    await pressButton(app, "Choose from gallery");

    expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
    expect(app.device.listStoredPaths()).toEqual([]);
  });

  test("a plan that is not downloaded asks for a sync", async () => {
    await openPlan({
      afterSeed: ({ database }, { floorPlan }) =>
        updateColumns(database, "floorPlans", [floorPlan.id], { localPath: null }),
    });

    expect(await screen.findByText(/sync to download it/)).toBeOnTheScreen();
  });
});

describe("pins", () => {
  test("a pin opens its defect", async () => {
    const app = await openPlan();
    await measureViewer();

    await pressButton(app, PIN_NAME);

    expect(await screen.findByRole("heading", { name: "D-1.1" })).toBeOnTheScreen();
  });

  test("pins on one spot offer a choice of their defects", async () => {
    const app = await openPlan({ kitchenDefects: [{ pin: PIN }, { pin: PIN, text: "Stain" }] });
    await measureViewer();

    await pressButton(app, "D-1.1 and 1 more defect");
    await pressButton(app, /^Stain/);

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

    await pressButton(app, "Remove pin");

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

    await chooseFromMenu(app, "Replace plan", answer);
    await photographPlan(app);

    await expectSavedPin(app, expectedPin);
  });

  test.each(PIN_CHOICES)("removing obeys the answer %s", async (answer, expectedPin) => {
    const app = await openPlan();

    await chooseFromMenu(app, "Remove plan", answer);
    await screen.findByText("No floor plan yet");

    await expectSavedPin(app, expectedPin);
  });

  test("replacing deletes the old plan's file", async () => {
    const app = await openPlan();

    await chooseFromMenu(app, "Replace plan", "Keep the pins");
    await photographPlan(app);

    await waitFor(() =>
      expect(app.device.listStoredPaths()).not.toContain(app.seeded.floorPlan.localPath),
    );
  });

  test("closing the camera keeps the old plan and its pins", async () => {
    const app = await openPlan();

    await chooseFromMenu(app, "Replace plan", "Remove the pins", "Close");
    await measureViewer();

    const floorPlan = await getFloorPlan(app.database, app.seeded.project.id);
    expect(floorPlan.id).toBe(app.seeded.floorPlan.id);
    await expectSavedPin(app, PIN);
  });
});

describe("in a received project", () => {
  const afterSeed = (phone, { project }) => markAsReceived(phone, project);

  test("the plan cannot be replaced or removed", async () => {
    await openPlan({ afterSeed });
    await measureViewer();

    expect(screen.queryByRole("button", { name: "More actions" })).toBeNull();
  });

  test("a defect's pin is shown but cannot be edited", async () => {
    const app = await openPlan({ afterSeed });
    await measureViewer();

    await pressButton(app, PIN_NAME);
    await pressButton(app, "Show on the plan");
    await measureViewer();

    expect(screen.getByRole("img", { name: PIN_NAME })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remove pin" })).toBeNull();
  });
});
