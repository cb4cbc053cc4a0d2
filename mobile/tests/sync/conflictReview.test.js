import { screen } from "@testing-library/react-native";

import { insertRecord } from "../../database/records";
import { findButton, pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { setUpFakeApi } from "../support/servers";
import { readDefect, removeRecord } from "./syncPhones";
import { findHeading, openTab, renderSignedInApp } from "./syncScreens";

const server = setUpFakeApi();

async function seedConflicts(phone, olderValuesList) {
  const { project, defect } = await seedInspection(phone);
  const fields = { projectId: project.id, recordType: "defects", recordId: defect.id };
  for (const olderValues of olderValuesList) {
    await insertRecord(phone.database, "conflicts", { ...fields, olderValues });
  }
  return { project, defect };
}

async function renderReview(olderValuesList, { isDefectDeleted = false } = {}) {
  const app = await renderSignedInApp(server, async (phone) => {
    const { defect } = await seedConflicts(phone, olderValuesList);
    if (isDefectDeleted) await removeRecord(phone, "defects", defect);
    return defect;
  });
  await pressButton(app, /^Flat 12/);
  await pressButton(app, /^\d conflicts? to review/);
  return app;
}

test("the review shows both versions of each field", async () => {
  await renderReview([{ text: "Hairline crack", severity: "minor" }]);

  expect(await screen.findByText("Hairline crack")).toBeOnTheScreen();
  expect(screen.getByText("Major")).toBeOnTheScreen();
  expect(screen.getByText("Minor")).toBeOnTheScreen();
});

test.each([
  ["Keep newer", "Crack"],
  ["Restore older", "Hairline crack"],
])("%s ends the conflict with the text %s", async (buttonName, expectedText) => {
  const app = await renderReview([{ text: "Hairline crack" }]);

  await pressButton(app, buttonName);

  await findHeading("Nothing left to review");
  expect(await readDefect(app.getPhone(), app.seeded)).toMatchObject({ text: expectedText });
});

test("edits to different fields offer nothing to restore", async () => {
  await renderReview([{}]);

  expect(await screen.findByText(/Both changes were kept/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Restore older" })).toBeNull();
});

test("the older text of a deleted defect can still be read", async () => {
  await renderReview([{ text: "Hairline crack" }], { isDefectDeleted: true });

  expect(await screen.findByText("Hairline crack")).toBeOnTheScreen();
  expect(await findButton("Mark as reviewed")).toBeOnTheScreen();
});

test("all conflicts can be ended at once", async () => {
  const app = await renderReview([{ text: "Hairline crack" }, { comment: "By the door" }]);

  await pressButton(app, "Keep all newer versions");
  await app.answerDialog("Keep all");

  expect(await findHeading("Nothing left to review")).toBeOnTheScreen();
});

test("the conflicts of a deleted project are not counted", async () => {
  const app = await renderSignedInApp(server, async (phone) => {
    await seedConflicts(phone, [{}]);
    const { project } = await seedConflicts(phone, [{}, {}]);
    await removeRecord(phone, "projects", project);
  });

  await openTab(app, "Settings");

  expect(await findButton(/^1 conflict to review/)).toBeOnTheScreen();
});
