import { screen, waitFor } from "@testing-library/react-native";

import { listRoomsByProject } from "../../database/rooms";
import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { renderProjectPage } from "./renderProjects";

const KITCHEN = { name: "Kitchen", zone: "Living area", roomType: "kitchen" };
const BEDROOM = { name: "Bedroom", zone: "Living area", roomType: "bedroom" };
const HALL = { name: "Hall", zone: "Service area", roomType: "hall" };

function expectStoredRooms(app, expectedRooms) {
  return waitFor(async () => {
    expect(await listRoomsByProject(app.database, app.seeded.project.id)).toMatchObject(
      expectedRooms,
    );
  });
}

async function openCustomRoomSheet() {
  const app = await renderProjectPage();
  await pressButton(app, "Add room");
  await pressButton(app, "Custom name");
  await screen.findByLabelText("Name");
  return app;
}

describe("adding", () => {
  test("one tap turns an empty project into a two-bedroom flat", async () => {
    const app = await renderProjectPage();

    await pressButton(app, /^Two bedrooms/);

    await expectStoredRooms(app, [
      KITCHEN,
      { name: "Living room" },
      BEDROOM,
      { ...BEDROOM, name: "Bedroom 2" },
      { name: "Bathroom", zone: "Service area" },
      { name: "Toilet" },
      HALL,
      { name: "Balcony" },
    ]);
  });

  test("a preset joins the renamed zone of a similar room", async () => {
    const app = await renderProjectPage({ rooms: [{ ...KITCHEN, zone: "Жилая зона" }] });

    await pressButton(app, "Add room");
    await pressButton(app, "Bedroom");

    await expectStoredRooms(app, [{ name: "Kitchen" }, { name: "Bedroom", zone: "Жилая зона" }]);
  });

  test("a room is added under a custom name and zone", async () => {
    const app = await openCustomRoomSheet();

    await app.user.type(screen.getByLabelText("Name"), " Study ");
    await fillField(app, "Zone", "Upstairs");
    await pressButton(app, "Add room");

    await expectStoredRooms(app, [{ name: "Study", zone: "Upstairs", roomType: "other" }]);
  });

  test.each([
    ["", "Fill in this field."],
    ["x".repeat(41), "This text is too long. Shorten it to save."],
  ])("the name %j is refused with its reason", async (name, expectedMessage) => {
    const app = await openCustomRoomSheet();

    await fillField(app, "Name", name);
    await pressButton(app, "Add room");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("Cancel asks before it drops a typed name", async () => {
    const app = await openCustomRoomSheet();
    await fillField(app, "Name", "Study");

    await pressButton(app, "Cancel");
    await app.answerDialog("Keep editing");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Study");
  });
});

describe("quick actions", () => {
  test("the menu edits a room's name, zone and type", async () => {
    const app = await renderProjectPage({ rooms: [KITCHEN] });
    await pressButton(app, "Actions for Kitchen");
    await pressButton(app, "Edit name, zone and type");

    await fillField(app, "Name", "Pantry");
    await selectOption(app, "Service area");
    await selectOption(app, "Storage");
    await pressButton(app, "Save");

    await expectStoredRooms(app, [{ name: "Pantry", zone: "Service area", roomType: "storage" }]);
  });

  test("marking a room done advances the progress", async () => {
    const app = await renderProjectPage({ rooms: [KITCHEN, HALL] });

    await app.performAccessibilityAction(await findButton(/^Kitchen/), "toggleDone");

    expect(await screen.findByText("1 of 2 rooms done · 50%")).toBeOnTheScreen();
  });

  test("deleting a room first says how many defects go with it", async () => {
    const app = await renderProjectPage({ rooms: [{ ...KITCHEN, defects: [{}, {}] }] });

    await app.performAccessibilityAction(await findButton(/^Kitchen/), "delete");

    expect(await screen.findByRole("alertdialog")).toHaveTextContent(/Its 2 defects/);
  });

  test("a completed project that loses its last room becomes a draft", async () => {
    const app = await renderProjectPage({ status: "completed", rooms: [KITCHEN] });

    await app.performAccessibilityAction(await findButton(/^Kitchen/), "delete");
    await app.answerDialog("Delete");

    expect(await findButton("Status, Draft")).toBeOnTheScreen();
  });
});

describe("reordering without a drag", () => {
  test.each([
    ["Move Bedroom up", [BEDROOM, KITCHEN, HALL]],
    ["Move Bedroom down", [KITCHEN, { ...BEDROOM, zone: "Service area" }, HALL]],
    ["Move Service area up", [HALL, KITCHEN, BEDROOM]],
  ])("%s stores the new order", async (buttonName, expectedRooms) => {
    const app = await renderProjectPage({ rooms: [KITCHEN, BEDROOM, HALL] });
    await pressButton(app, "Reorder");

    await pressButton(app, buttonName);

    await expectStoredRooms(app, expectedRooms);
  });

  test("a failed save restores the previous order", async () => {
    const app = await renderProjectPage({ rooms: [KITCHEN, BEDROOM] });
    await pressButton(app, "Reorder");
    app.device.isDatabaseFull = true;

    await pressButton(app, "Move Bedroom up");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(await findButton("Move Kitchen up")).toBeDisabled();
  });
});
