import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import VisitDefectSummary from "../../components/Reinspection/VisitDefectSummary";
import { listRecords } from "../../database/records";
import { startVisit } from "../../database/visits";
import { navigationRef } from "../../navigation/navigationRef";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { addPhoto, markAsReceived, seedInspectedFlat } from "../support/seedInspectedFlat";

// Keeps the real component and records which rows render.
jest.mock("../../components/Reinspection/VisitDefectSummary", () =>
  jest.fn(jest.requireActual("../../components/Reinspection/VisitDefectSummary").default),
);

const FLAT = { Kitchen: [{}, { text: "Stain" }], Hall: [], Bathroom: [{ text: "Leak" }] };
const FULL_VISIT_TIMEOUT_MS = 240_000;

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function openVisitList({ flat = FLAT, hasVisit = false, isReceived = false } = {}) {
  const device = createFakeDevice();
  async function seed(database) {
    const { project, defects } = await seedInspectedFlat(database, flat);
    await addPhoto(database, device, defects[0]);
    const fields = { projectId: project.id, visitDate: "2026-03-09" };
    const visit = hasVisit ? await startVisit(database, fields) : null;
    if (isReceived) await markAsReceived(database, project);
    return visit;
  }
  const app = await renderApp({ device, seed });
  await press(/^Flat 12/);
  await press(/^Re-inspection/);
  return app;
}

async function openVisit(options) {
  const app = await openVisitList({ hasVisit: true, ...options });
  await press(/^Re-inspection 1/);
  await screen.findByRole("button", { name: "D-1.1, Crack" });
  return app;
}

async function finishEarly(app) {
  await press("More actions");
  await press("Finish re-inspection");
  await app.answerDialog("Finish");
  await screen.findByText("This re-inspection is finished");
}

describe("starting", () => {
  test("a visit starts on the chosen date", async () => {
    const app = await openVisitList();

    await press("Start re-inspection");
    await press(/^Visit date/);
    await app.pickDate(new Date(2026, 2, 12));
    await press("Start");

    expect(await screen.findByText("12 March 2026 · Flat 12")).toBeOnTheScreen();
  });

  test("a project with nothing outstanding explains why no visit can start", async () => {
    await openVisitList({ flat: { Kitchen: [{ status: "fixed" }] } });

    expect(await screen.findByText(/no open or disputed defects/)).toBeOnTheScreen();
  });

  test("after a restart the visit resumes in the first room with unchecked defects", async () => {
    const app = await openVisit();
    await pressLabel("Fixed: D-1.1");
    await pressLabel("Not fixed: D-1.2");
    await screen.findByText("2 of 3 checked");

    await app.restart();
    await press(/^Flat 12/);
    await press(/^Re-inspection/);
    await press("Continue re-inspection");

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
      const flat = Object.fromEntries(
        roomNumbers.map((number) => [`Room ${number}`, Array(10).fill({})]),
      );
      const app = await openVisit({ flat });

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
    await openVisit();
    await screen.findByTestId("photo-preview");
    VisitDefectSummary.mockClear();

    await pressLabel("Fixed: D-1.2");
    await screen.findByRole("radio", { name: "Fixed: D-1.2", checked: true });
    await screen.findByText("1 of 3 checked");

    const renderedLabels = VisitDefectSummary.mock.calls.map(([props]) => props.defect.label);
    expect(renderedLabels).toEqual(["D-1.2"]);
  });

  test("pressing the chosen result again clears it", async () => {
    await openVisit();
    await pressLabel("Fixed: D-1.1");

    await fireEvent.press(await screen.findByRole("radio", { checked: true }));

    expect(await screen.findByText("0 of 3 checked")).toBeOnTheScreen();
  });

  test("Next room skips a room with nothing to check", async () => {
    await openVisit();

    await press("Next room");

    expect(await screen.findByRole("button", { name: "D-3.1, Leak" })).toBeOnTheScreen();
  });

  test("a note is saved and shown on its defect", async () => {
    await openVisit();

    await press("Note: D-1.2");
    await fireEvent.changeText(await screen.findByLabelText("Note"), "Painted over, still damp");
    await press("Done");

    expect(await screen.findByText("Painted over, still damp")).toBeOnTheScreen();
  });

  test("an after-photo is shown on its defect", async () => {
    await openVisit();

    await press("Take after-photo: D-1.1");
    await waitFor(() => expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled());
    await press("Take photo");

    expect(await screen.findByRole("button", { name: "After-photo 1: D-1.1" })).toBeOnTheScreen();
  });

  test("a defect checked in the room's catalog is listed as new", async () => {
    await openVisit();

    await press("New defect");
    await fireEvent.press(await screen.findByRole("checkbox", { name: "Uneven plaster" }));
    await screen.findByRole("checkbox", { name: "Uneven plaster", checked: true });
    await press("Back");

    expect(await screen.findByLabelText("1 new")).toBeOnTheScreen();
  });

  test("Defect detail shows the result of the visit", async () => {
    await openVisit();

    await pressLabel("Not fixed: D-1.2");
    await press("D-1.2, Stain");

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

    await press("Next room");
    await app.user.press(await screen.findByRole("button", { name: "Finish" }));

    expect(await screen.findByText(/^3 defects will be listed as not checked/)).toBeOnTheScreen();
  });

  test("a finished visit's results are locked", async () => {
    await finishEarly(await openVisit());

    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("a reopened visit can be corrected", async () => {
    await finishEarly(await openVisit());

    await press("More actions");
    await press("Reopen re-inspection");
    await pressLabel("Fixed: D-1.1");

    expect(await screen.findByText("1 of 3 checked")).toBeOnTheScreen();
  });

  test("a finished visit leads to its report", async () => {
    const app = await openVisit();
    await finishEarly(app);

    await press("Re-inspection report");
    await screen.findByRole("heading", { name: "Documents" });

    expect(navigationRef.getCurrentRoute().params).toEqual({
      projectId: app.seeded.projectId,
      documentType: "reinspection",
      visitId: app.seeded.id,
    });
  });

  test("a past visit stays listed with its result after another starts", async () => {
    const app = await openVisit();
    await pressLabel("Fixed: D-1.1");
    await finishEarly(app);

    for (const name of ["Back", "New re-inspection", "Start"]) await press(name);
    await screen.findByText("0 of 2 checked");
    await press("Back");

    expect(
      await screen.findByLabelText("Re-inspection 1, 9 March 2026, Finished, 1 of 3 checked"),
    ).toBeOnTheScreen();
  });

  test("a visit started by mistake can be deleted", async () => {
    const app = await openVisit();

    await press("More actions");
    await press("Delete re-inspection");
    await app.answerDialog("Delete");

    expect(await screen.findByText("No re-inspections yet")).toBeOnTheScreen();
  });
});
