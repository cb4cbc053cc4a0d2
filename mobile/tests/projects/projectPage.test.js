import { screen } from "@testing-library/react-native";

import { findButton, pressButton, selectOption } from "../support/screenActions";
import { renderProjectPage } from "./renderProjects";

const KITCHEN = { name: "Kitchen", defects: [{ severity: "critical" }, {}, {}] };

test("the summary counts defects by severity", async () => {
  await renderProjectPage({ rooms: [KITCHEN] });

  expect(screen.getByText("2 major")).toBeOnTheScreen();
  expect(await findButton("All 3")).toBeOnTheScreen();
});

test("a project with a room can be completed", async () => {
  const app = await renderProjectPage({ rooms: [KITCHEN] });

  await pressButton(app, "Status, In progress");
  await selectOption(app, "Completed");

  expect(await findButton("Status, Completed")).toBeOnTheScreen();
});

test("a project without rooms cannot be completed, and says why", async () => {
  const app = await renderProjectPage();

  await pressButton(app, "Status, Draft");

  expect(await screen.findByRole("radio", { name: "Completed" })).toBeDisabled();
  expect(screen.getByText("Add at least one room first.")).toBeOnTheScreen();
});

test("Duplicate opens the copy", async () => {
  const app = await renderProjectPage();

  await pressButton(app, "More actions");
  await pressButton(app, "Duplicate");

  expect(await screen.findByRole("heading", { name: "Flat 12 (copy)" })).toBeOnTheScreen();
});

test("deleting the open project returns to the list", async () => {
  const app = await renderProjectPage();

  await pressButton(app, "More actions");
  await pressButton(app, "Delete");
  await app.answerDialog("Delete");

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("a received project is marked read-only and has no editing control", async () => {
  await renderProjectPage({ rooms: [KITCHEN, { name: "Hall" }], columns: { readOnly: true } });

  expect(screen.getByText(/^Read-only copy/)).toBeOnTheScreen();
  expect(
    screen.queryAllByRole("button", {
      name: /^(Edit project|Status|Reorder|Add room|Actions for|Share by QR)/,
    }),
  ).toEqual([]);
});
