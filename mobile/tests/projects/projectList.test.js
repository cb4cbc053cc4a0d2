import { screen, waitFor } from "@testing-library/react-native";

import { fillField, findButton, pressButton, selectOption } from "../support/screenActions";
import { renderProjectList } from "./renderProjects";

const SEARCH_LABEL = "Title, address or client";
const KITCHEN_WITH_DEFECTS = {
  name: "Kitchen",
  defects: [{ severity: "critical" }, { status: "fixed" }],
};

function expectListedTitles(expectedTitles) {
  return waitFor(() => {
    const menuButtons = screen.queryAllByRole("button", { name: /^Actions for/ });
    expect(menuButtons).toHaveLength(expectedTitles.length);
    expectedTitles.forEach((title, index) => {
      expect(menuButtons[index]).toHaveAccessibleName(`Actions for ${title}`);
    });
  });
}

describe("a card", () => {
  test("shows the address, status, defect counts and sync state", async () => {
    await renderProjectList([{ address: "8 Alder Wharf", rooms: [KITCHEN_WITH_DEFECTS] }]);

    expect(await findButton(/^Flat 12/)).toHaveAccessibleName(
      "Flat 12, 8 Alder Wharf, In progress, 2 defects, 1 critical, Not synced, 1 of 2 fixed",
    );
  });

  test("shows the date of the last sync", async () => {
    const syncedAt = new Date(2020, 2, 5, 9, 10).toISOString();
    await renderProjectList([{ columns: { wasSent: true, dirty: false, syncedAt } }]);

    expect(await screen.findByText("Synced 5 Mar")).toBeOnTheScreen();
  });

  test.each([
    ["2999-03-10", "Fix by 10 Mar"],
    ["2020-03-10", "Overdue: 10 Mar"],
  ])("shows the remedy deadline %s as %s", async (remedyDeadline, expectedText) => {
    await renderProjectList([{ remedyDeadline, rooms: [KITCHEN_WITH_DEFECTS] }]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("search and filters", () => {
  test("search ignores letter case and ё in Cyrillic", async () => {
    const app = await renderProjectList([{}, { title: "Квартира 7", address: "Озёрная улица" }]);

    await fillField(app, SEARCH_LABEL, " ОЗЕРНАЯ ");

    await expectListedTitles(["Квартира 7"]);
  });

  test("a search with no match says so", async () => {
    const app = await renderProjectList([{}]);

    await fillField(app, SEARCH_LABEL, "%");

    expect(await screen.findByText("No matching projects")).toBeOnTheScreen();
  });

  test.each([
    ["Active", ["Received flat", "Flat 12"]],
    ["Received", ["Received flat"]],
    ["Archived", ["Archived flat"]],
  ])("%s lists %j", async (filterLabel, expectedTitles) => {
    const app = await renderProjectList([
      {},
      { title: "Archived flat", status: "archived" },
      { title: "Received flat", columns: { readOnly: true } },
    ]);

    await selectOption(app, filterLabel);

    await expectListedTitles(expectedTitles);
  });
});

describe("quick actions", () => {
  test("Archive hides the project from the main list", async () => {
    const app = await renderProjectList([{}]);

    await app.performAccessibilityAction(await findButton(/^Flat 12/), "archive");

    expect(await screen.findByText("No active projects")).toBeOnTheScreen();
  });

  test("Restore returns a project with defects to the main list as in progress", async () => {
    const app = await renderProjectList([{ status: "archived", rooms: [KITCHEN_WITH_DEFECTS] }]);
    await selectOption(app, "Archived");

    await pressButton(app, "Actions for Flat 12");
    await pressButton(app, "Restore");
    await selectOption(app, "Active");

    expect(await findButton(/^Flat 12, In progress/)).toBeOnTheScreen();
  });

  test("Duplicate shortens the longest title to fit its suffix", async () => {
    const title = "🏠".repeat(80);
    const app = await renderProjectList([{ title }]);

    await pressButton(app, `Actions for ${title}`);
    await pressButton(app, "Duplicate");

    expect(await screen.findByText(`${"🏠".repeat(73)} (copy)`)).toBeOnTheScreen();
  });

  test.each([
    ["Delete", []],
    ["Cancel", ["Flat 12"]],
  ])("answering %s to a delete leaves %j", async (answer, expectedTitles) => {
    const app = await renderProjectList([{}]);

    await app.performAccessibilityAction(await findButton(/^Flat 12/), "delete");
    await app.answerDialog(answer);

    await expectListedTitles(expectedTitles);
  });

  test("deleting a synced project warns that its code works until the next sync", async () => {
    const app = await renderProjectList([{ columns: { wasSent: true } }]);

    await app.performAccessibilityAction(await findButton(/^Flat 12/), "delete");

    expect(await screen.findByRole("alertdialog")).toHaveTextContent(/keeps working until then/);
  });

  test("a received project can only be deleted", async () => {
    await renderProjectList([{ columns: { readOnly: true } }]);

    expect(await findButton(/^Flat 12/)).toHaveProp("accessibilityActions", [
      { name: "delete", label: "Delete" },
    ]);
  });
});
