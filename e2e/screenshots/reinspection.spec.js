import { test } from "../support/fixtures";
import { createScreenCapture, describeLayouts } from "../support/layouts";
import { getButton } from "../support/locators";
import { runSqlStatement } from "../support/seeds";

const NOTES = { en: "Filled, but not painted.", ru: "Зашпаклёвано, но не окрашено." };

describeLayouts("reinspection", ({ layout, t, captureScreen }) => {
  test("re-inspection", async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true });
    const { page, demo } = phone;
    const values = { label: "D-1.2", photoNumber: 1 };
    const getAction = (key) => getButton(phone, t(key, values));
    const getResult = (result, label) =>
      page.getByRole("radio", { name: `${t(`outcomes.${result}`)}: ${label}`, exact: true });

    await phone.navigate("Visits", { projectId: demo.projectId });
    await captureScreen(phone, "empty", getAction("start.action"));
    await getAction("start.action").click();
    await captureScreen(phone, "start", getAction("start.confirm"));
    await getAction("start.confirm").click();

    await getResult("fixed", "D-1.1").click();
    await getResult("not_fixed", "D-1.2").click();
    await getAction("note.action").click();
    await page.getByRole("textbox").fill(NOTES[layout.language]);
    await captureScreen(phone, "note", page.getByRole("textbox"));
    await getAction("common:actions.done").click();
    await getAction("addPhoto").click();
    await getAction("photos:camera.shutter").click();
    await getAction("afterPhoto").scrollIntoViewIfNeeded();
    await captureScreen(phone, "room", getAction("afterPhoto"));

    await page.getByRole("tab").nth(2).click();
    await captureScreen(phone, "empty-room", page.getByText(t("emptyRoom.title")));
    await getAction("common:actions.more").click();
    await captureScreen(phone, "menu", getAction("finish.action"));
    await getAction("common:actions.cancel").click();
    await getAction("common:actions.back").click();
    await captureScreen(phone, "visits", getAction("continue"));

    await phone.navigate("Reinspection", { visitId: demo.visitId });
    const firstDefect = page.getByRole("button", { name: /^D-1.1/ });
    await captureScreen(phone, "finished", firstDefect);
    await firstDefect.click();
    const afterPhoto = page.getByRole("button", {
      name: t("afterPhoto", { ...values, label: "D-1.1" }),
    });
    await afterPhoto.scrollIntoViewIfNeeded();
    await captureScreen(phone, "defect-history", afterPhoto);
  });
});

test("re-inspection in a received project", async ({ launchPhone }) => {
  const captureScreen = createScreenCapture("reinspection");
  const phone = await launchPhone({
    demo: true,
    seed: runSqlStatement,
    seedArgument: "UPDATE projects SET readOnly = 1",
  });
  const visitCard = phone.page.getByRole("button", { name: /^Re-inspection 1/ });

  await phone.navigate("Visits", { projectId: phone.demo.reinspectedProjectId });
  await captureScreen(phone, "visits-read-only", visitCard);
  await visitCard.click();
  await captureScreen(phone, "room-read-only", phone.page.getByRole("button", { name: /^D-1.1/ }));
});
