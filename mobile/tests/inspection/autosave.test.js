import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listRecords, updateRecord } from "../../database/records";
import { fillField, pressButton } from "../support/screenActions";
import { PULL_PATH, setUpFakeApi } from "../support/servers";
import { expectStoredRows } from "../support/storedRows";
import { pullToNewPhone, renderSignedInApp, syncFromProjects } from "../sync/syncScreens";
import { renderDefect } from "./renderKitchen";

const COMMENT = "From socket to ceiling";

const typeWithoutBlur = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe("after a save fails on full storage", () => {
  let app;

  beforeEach(async () => {
    app = await renderDefect();
    app.device.isDatabaseFull = true;
    await typeWithoutBlur("Comment", COMMENT);
    await screen.findAllByText(/storage is full/);
  });

  test("the text stays in its field", () => {
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue(COMMENT);
  });

  test("leaving the page asks first", async () => {
    await pressButton(app, "Back");
    await app.answerDialog("Keep editing");

    expect(screen.getByLabelText("Comment")).toHaveDisplayValue(COMMENT);
  });

  test("the text is saved when the user returns from freeing storage", async () => {
    await app.changeAppState("background");
    app.device.isDatabaseFull = false;

    await app.changeAppState("active");

    await expectStoredRows(app, "defects", [{ comment: COMMENT }]);
  });
});

describe("with a second phone", () => {
  const server = setUpFakeApi();

  /** Returns a synced app whose defect has since received `changes` on the server. */
  async function renderBeforePull(changes) {
    const app = await renderSignedInApp(server);
    await syncFromProjects(app);
    const otherPhone = await pullToNewPhone(server, app.account);
    const [defect] = await listRecords(otherPhone.database, "defects");
    await updateRecord(otherPhone.database, "defects", defect.id, changes);
    await act(() => otherPhone.sync());
    return app;
  }

  /** Opens the defect while a pull is in flight. Returns the function that completes the pull. */
  async function openDefectDuringPull(app) {
    const resumeRequests = server.pauseRequests({ path: PULL_PATH });
    for (const name of [/^Sync/, "Keep working", /^Flat 12/, /^Kitchen/, /^Details: /]) {
      await pressButton(app, name);
    }
    await screen.findByText("D-1.1");
    return async () => {
      resumeRequests();
      await screen.findByText("Everything is synced");
    };
  }

  test("a pull updates a field that the user has not edited", async () => {
    const app = await renderBeforePull({ locationNote: "Above the door" });
    const completePull = await openDefectDuringPull(app);

    await completePull();

    await waitFor(() =>
      expect(screen.getByLabelText("Location")).toHaveDisplayValue("Above the door"),
    );
  });

  test("a pull does not replace the text that is being typed", async () => {
    const app = await renderBeforePull({ comment: "Whole wall" });
    const completePull = await openDefectDuringPull(app);
    await typeWithoutBlur("Comment", COMMENT);

    await completePull();

    expect(screen.getByLabelText("Comment")).toHaveDisplayValue(COMMENT);
  });

  test("text typed across a pull is saved against the version that the user saw", async () => {
    const app = await renderBeforePull({ comment: "Whole wall" });
    const completePull = await openDefectDuringPull(app);
    // Overlong text is not saved, so the pull finds a clean row and stores its version.
    await typeWithoutBlur("Comment", "x".repeat(1001));
    await completePull();

    await typeWithoutBlur("Comment", COMMENT);

    await expectStoredRows(app, "defects", [{ comment: COMMENT, baseRecord: { comment: "" } }]);
  });

  test("a description that is shown translated is saved against its stored text", async () => {
    const textTranslations = { en: "Crack", ru: "Трещина" };
    const app = await renderBeforePull({ text: textTranslations.ru, textTranslations });
    const completePull = await openDefectDuringPull(app);
    await completePull();

    await pressButton(app, "Edit description");
    await fillField(app, "Description", "Deep crack");

    await expectStoredRows(app, "defects", [
      { text: "Deep crack", baseRecord: { text: "Трещина" } },
    ]);
  });
});
