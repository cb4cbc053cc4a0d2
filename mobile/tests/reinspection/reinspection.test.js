import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import VisitDefectSummary from "../../components/Reinspection/VisitDefectSummary";
import { listRecords } from "../../database/records";
import { startVisit } from "../../database/visits";
import { navigationRef } from "../../navigation/navigationRef";
import { renderApp } from "../support/renderApp";
import { pressButton, pressShutter, selectOption, toggleCheckbox } from "../support/screenActions";
import { addPhoto, markAsReceived, seedProject } from "../support/seedProject";

// Keeps the real component and records which rows render.
jest.mock("../../components/Reinspection/VisitDefectSummary", () =>
  jest.fn(jest.requireActual("../../components/Reinspection/VisitDefectSummary").default),
);

const ROOMS = [
  { name: "Kitchen", defects: [{}, { text: "Stain" }] },
  { name: "Hall" },
  { name: "Bathroom", defects: [{ text: "Leak" }] },
];
const FULL_VISIT_TIMEOUT_MS = 240_000;

// A role query and a user event would make the 120 taps of a full visit several times slower.
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function openVisitList({ rooms = ROOMS, hasVisit = false, isReceived = false } = {}) {
  async function seedVisit(phone) {
    const { project, defects } = await seedProject(phone, { inspectionDate: "2026-01-09", rooms });
    await addPhoto(phone, defects[0]);
    const fields = { projectId: project.id, visitDate: "2026-03-09" };
    const visit = hasVisit ? await startVisit(phone.database, fields) : null;
    if (isReceived) await markAsReceived(phone, project);
    return visit;
  }
  const app = await renderApp({ seed: seedVisit });
  await pressButton(app, /^Flat 12/);
  await pressButton(app, /^Re-inspection/);
  return app;
}

async function openVisit(options) {
  const app = await openVisitList({ hasVisit: true, ...options });
  await pressButton(app, /^Re-inspection 1/);
  await screen.findByRole("button", { name: "D-1.1, Crack" });
  return app;
}

async function finishEarly(app) {
  await pressButton(app, "More actions");
  await pressButton(app, "Finish re-inspection");
  await app.answerDialog("Finish");
  await screen.findByText("This re-inspection is finished");
}

describe("starting", () => {
  test("a visit starts on the chosen date", async () => {
    const app = await openVisitList();

    await pressButton(app, "Start re-inspection");
    await pressButton(app, /^Visit date/);
    await app.pickDate(new Date(2026, 2, 12));
    await pressButton(app, "Start");

    expect(await screen.findByText("12 March 2026 · Flat 12")).toBeOnTheScreen();
  });

  test("a project with nothing outstanding explains why no visit can start", async () => {
    await openVisitList({ rooms: [{ name: "Kitchen", defects: [{ status: "fixed" }] }] });

    expect(await screen.findByText(/no open or disputed defects/)).toBeOnTheScreen();
  });

  test("after a restart the visit resumes in the first room with unchecked defects", async () => {
    const app = await openVisit();
    await selectOption(app, "Fixed: D-1.1");
    await selectOption(app, "Not fixed: D-1.2");
    await screen.findByText("2 of 3 checked");

    await app.restart();
    await pressButton(app, /^Flat 12/);
    await pressButton(app, /^Re-inspection/);
    await pressButton(app, "Continue re-inspection");

    expect(await screen.findByRole("tab", { name: /^Bathroom/ })).toBeSelected();
    expect(screen.getByText("2 of 3 checked")).toBeOnTheScreen();
  });
});

describe("checking defects", () => {
  test("a defect is shown with its earlier photo", async () => {
    await openVisit();

    expect(screen.getByRole("button", { name: "Photo: D-1.1" })).toBeOnTheScreen();
  });

  test(
    "120 defects take one tap each",
    async () => {
      const roomNumbers = range(1, 13);
      const rooms = roomNumbers.map((number) => ({
        name: `Room ${number}`,
        defects: Array(10).fill({}),
      }));
      const app = await openVisit({ rooms });

      for (const roomNumber of roomNumbers) {
        for (const number of range(1, 11)) await pressLabel(`Fixed: D-${roomNumber}.${number}`);
        await pressLabel(roomNumber < 12 ? "Next room" : "Finish");
      }

      expect(await screen.findByText("120 of 120 checked")).toBeOnTheScreen();
      expect(await listRecords(app.database, "defects", { status: "fixed" })).toHaveLength(120);
    },
    FULL_VISIT_TIMEOUT_MS,
  );

  test("a tap renders no other row", async () => {
    const app = await openVisit();
    await screen.findByTestId("photo-preview");
    VisitDefectSummary.mockClear();

    await selectOption(app, "Fixed: D-1.2");
    await screen.findByRole("radio", { name: "Fixed: D-1.2", checked: true });
    await screen.findByText("1 of 3 checked");

    const renderedLabels = VisitDefectSummary.mock.calls.map(([props]) => props.defect.label);
    expect(renderedLabels).toEqual(["D-1.2"]);
  });

  test("pressing the chosen result again clears it", async () => {
    const app = await openVisit();
    await selectOption(app, "Fixed: D-1.1");

    await fireEvent.press(await screen.findByRole("radio", { checked: true }));

    expect(await screen.findByText("0 of 3 checked")).toBeOnTheScreen();
  });

  test("Next room skips a room with nothing to check", async () => {
    const app = await openVisit();

    await pressButton(app, "Next room");

    expect(await screen.findByRole("button", { name: "D-3.1, Leak" })).toBeOnTheScreen();
  });

  test("a note is saved and shown on its defect", async () => {
    const app = await openVisit();

    await pressButton(app, "Note: D-1.2");
    await fireEvent.changeText(await screen.findByLabelText("Note"), "Painted over, still damp");
    await pressButton(app, "Done");

    expect(await screen.findByText("Painted over, still damp")).toBeOnTheScreen();
  });

  test("an after-photo is shown on its defect", async () => {
    const app = await openVisit();

    await pressButton(app, "Take after-photo: D-1.1");
    await pressShutter(app);

    expect(await screen.findByRole("button", { name: "After-photo 1: D-1.1" })).toBeOnTheScreen();
  });

  test("a defect checked in the room's catalog is listed as new", async () => {
    const app = await openVisit();

    await pressButton(app, "New defect");
    await toggleCheckbox(app, "Uneven plaster");
    await screen.findByRole("checkbox", { name: "Uneven plaster", checked: true });
    await pressButton(app, "Back");

    expect(await screen.findByLabelText("1 new")).toBeOnTheScreen();
  });

  test("Defect detail shows the result of the visit", async () => {
    const app = await openVisit();

    await selectOption(app, "Not fixed: D-1.2");
    await pressButton(app, "D-1.2, Stain");

    expect(await screen.findByText("9 March 2026")).toBeOnTheScreen();
    expect(screen.getByText("Not fixed")).toBeOnTheScreen();
  });

  test("a received project's visit has no controls", async () => {
    await openVisit({ isReceived: true });

    expect(screen.queryByRole("radio")).toBeNull();
    expect(screen.queryByRole("button", { name: /More actions|New defect|Note/ })).toBeNull();
  });
});

describe("finishing", () => {
  test("finishing early says how many defects stay unchecked", async () => {
    const app = await openVisit();

    await pressButton(app, "Next room");
    await pressButton(app, "Finish");

    expect(await screen.findByText(/^3 defects will be listed as not checked/)).toBeOnTheScreen();
  });

  test("a finished visit's results are locked", async () => {
    await finishEarly(await openVisit());

    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("a reopened visit can be corrected", async () => {
    const app = await openVisit();
    await finishEarly(app);

    await pressButton(app, "More actions");
    await pressButton(app, "Reopen re-inspection");
    await selectOption(app, "Fixed: D-1.1");

    expect(await screen.findByText("1 of 3 checked")).toBeOnTheScreen();
  });

  test("a finished visit leads to its report", async () => {
    const app = await openVisit();
    await finishEarly(app);

    await pressButton(app, "Re-inspection report");
    await screen.findByRole("heading", { name: "Documents" });

    expect(navigationRef.getCurrentRoute().params).toEqual({
      projectId: app.seeded.projectId,
      documentType: "reinspection",
      visitId: app.seeded.id,
    });
  });

  test("a past visit stays listed with its result after another starts", async () => {
    const app = await openVisit();
    await selectOption(app, "Fixed: D-1.1");
    await finishEarly(app);

    for (const name of ["Back", "New re-inspection", "Start"]) await pressButton(app, name);
    await screen.findByText("0 of 2 checked");
    await pressButton(app, "Back");

    expect(
      await screen.findByLabelText("Re-inspection 1, 9 March 2026, Finished, 1 of 3 checked"),
    ).toBeOnTheScreen();
  });

  test("a visit started by mistake can be deleted", async () => {
    const app = await openVisit();

    await pressButton(app, "More actions");
    await pressButton(app, "Delete re-inspection");
    await app.answerDialog("Delete");

    expect(await screen.findByText("No re-inspections yet")).toBeOnTheScreen();
  });
});
