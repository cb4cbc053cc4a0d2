import { act, screen, waitFor } from "@testing-library/react-native";

import { getRecord, updateRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { MAX_MARKUP_SHAPES } from "../../domain/limits";
import { navigationRef } from "../../navigation/navigationRef";
import { drawStroke, reportLayout } from "../support/drawStroke";
import { renderApp } from "../support/renderApp";
import { pressButton, selectOption } from "../support/screenActions";
import { markAsReceived, seedInspection } from "../support/seedProject";

const CANVAS_LABEL = /^Photo with/;
const TAIL = [0.2, 0.2];
const CORNER = [0.6, 0.2];
const TIP = [0.6, 0.6];
const ARROW = { kind: "arrow", color: "red", points: [TAIL, TIP] };

async function openMarkupPage(afterSeed) {
  async function seedPhoto(phone) {
    const seeded = await seedInspection(phone, { photoCount: 1 });
    await afterSeed(phone, seeded);
    return seeded.photo;
  }
  const app = await renderApp({ seed: seedPhoto });
  await act(() => navigationRef.navigate("PhotoMarkup", { photoId: app.seeded.id }));
  return app;
}

async function openEditor(markup = []) {
  const app = await openMarkupPage(({ database }, { photo }) =>
    updateRecord(database, "photos", photo.id, { markup }),
  );
  await reportLayout(await screen.findByTestId("markup-canvas"), { width: 390, height: 520 });
  return app;
}

function expectSavedMarkup(app, expectedMarkup) {
  return waitFor(async () => {
    const photo = await getRecord(app.database, "photos", app.seeded.id);
    expect(photo.markup).toEqual(expectedMarkup);
  });
}

test.each([
  ["Arrow", ARROW],
  ["Ellipse", { ...ARROW, kind: "ellipse" }],
  ["Pen", { ...ARROW, kind: "freehand", points: [TAIL, CORNER, TIP] }],
])("the %s tool stores its shape in image-relative coordinates", async (tool, expectedShape) => {
  const app = await openEditor();

  await selectOption(app, tool);
  await drawStroke(CANVAS_LABEL, [TAIL, CORNER, TIP]);

  await expectSavedMarkup(app, [expectedShape]);
});

test("a mark survives the app being killed without Done", async () => {
  const app = await openEditor();

  await drawStroke(CANVAS_LABEL, [TAIL, TIP]);
  await screen.findByLabelText("Photo with 1 mark");
  await app.terminate();

  await expectSavedMarkup(app, [ARROW]);
});

test("marking up leaves the photo's file untouched", async () => {
  const app = await openEditor();
  const originalBytes = Buffer.from(app.device.readStoredFile(app.seeded.localPath));

  await drawStroke(CANVAS_LABEL, [TAIL, TIP]);
  await expectSavedMarkup(app, [ARROW]);

  expect(app.device.readStoredFile(app.seeded.localPath)).toEqual(originalBytes);
});

test("choosing a color with no selection changes only the next mark", async () => {
  const app = await openEditor([ARROW]);

  await selectOption(app, "Blue");
  await drawStroke(CANVAS_LABEL, [TAIL, TIP]);

  await expectSavedMarkup(app, [ARROW, { ...ARROW, color: "blue" }]);
});

test("an earlier mark can be recolored", async () => {
  const app = await openEditor([ARROW]);

  await drawStroke(CANVAS_LABEL, [TIP]);
  await selectOption(app, "Yellow");

  await expectSavedMarkup(app, [{ ...ARROW, color: "yellow" }]);
});

test("an earlier mark can be moved", async () => {
  const app = await openEditor([ARROW]);
  const middle = [0.4, 0.4];

  await selectOption(app, "Select");
  await drawStroke(CANVAS_LABEL, [middle, TIP]);

  await expectSavedMarkup(app, [{ ...ARROW, points: [middle, [0.8, 0.8]] }]);
});

test("an earlier mark can be deleted with buttons alone", async () => {
  const app = await openEditor([ARROW]);

  await selectOption(app, "Select");
  await pressButton(app, "Delete mark");

  await expectSavedMarkup(app, []);
});

test("Undo reverts the last change only", async () => {
  const app = await openEditor();
  await drawStroke(CANVAS_LABEL, [TAIL, TIP]);
  await drawStroke(CANVAS_LABEL, [CORNER, TIP]);
  await screen.findByLabelText("Photo with 2 marks");

  await pressButton(app, "Undo");

  await expectSavedMarkup(app, [ARROW]);
});

test("a mark past the limit is refused with a message", async () => {
  await openEditor(Array(MAX_MARKUP_SHAPES).fill(ARROW));

  await drawStroke(CANVAS_LABEL, [CORNER, TIP]);

  expect(await screen.findByText(/holds up to 30 marks/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo with 30 marks")).toBeOnTheScreen();
});

test("a mark that cannot be saved disappears, with the cause", async () => {
  const app = await openEditor();
  app.device.isDatabaseFull = true;

  await drawStroke(CANVAS_LABEL, [TAIL, TIP]);

  expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo with 0 marks")).toBeOnTheScreen();
});

test("a received photo has no editor", async () => {
  await openMarkupPage((phone, { project }) => markAsReceived(phone, project));

  expect(await screen.findByText("This photo is read-only")).toBeOnTheScreen();
});

test("a photo that is not downloaded asks for a sync", async () => {
  await openMarkupPage(({ database }, { photo }) =>
    updateColumns(database, "photos", [photo.id], { localPath: null }),
  );

  expect(await screen.findByText(/Sync to download it/)).toBeOnTheScreen();
});
