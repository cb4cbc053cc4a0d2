import { i18n } from "../../mobile/locales";
import { expect, test } from "../support/fixtures";
import { LAYOUTS } from "../support/layouts";

const NOTES = { en: "Filled, but not painted.", ru: "Зашпаклёвано, но не окрашено." };

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  const t = i18n.getFixedT(layout.language, "reinspection");

  test(`re-inspection, ${layoutName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true });
    const { page, demo } = phone;
    const values = { label: "D-1.2", photoNumber: 1 };
    const getButton = (key) => page.getByRole("button", { name: t(key, values), exact: true });
    const getResult = (result, label) =>
      page.getByRole("radio", { name: `${t(`outcomes.${result}`)}: ${label}`, exact: true });
    async function save(name, locator) {
      await expect(locator).toBeInViewport();
      await phone.saveScreenshot(`reinspection/${name}-${layoutName}`);
    }

    await phone.navigate("Visits", { projectId: demo.projectId });
    await save("empty", getButton("start.action"));
    await getButton("start.action").click();
    await save("start", getButton("start.confirm"));
    await getButton("start.confirm").click();

    await getResult("fixed", "D-1.1").click();
    await getResult("not_fixed", "D-1.2").click();
    await getButton("note.action").click();
    await page.getByRole("textbox").fill(NOTES[layout.language]);
    await save("note", page.getByRole("textbox"));
    await getButton("common:actions.done").click();
    await getButton("addPhoto").click();
    await getButton("photos:camera.shutter").click();
    await getButton("afterPhoto").scrollIntoViewIfNeeded();
    await save("room", getButton("afterPhoto"));

    await page.getByRole("tab").nth(2).click();
    await save("empty-room", page.getByText(t("emptyRoom.title")));
    await getButton("common:actions.more").click();
    await save("menu", getButton("finish.action"));
    await getButton("common:actions.cancel").click();
    await getButton("common:actions.back").click();
    await save("visits", getButton("continue"));

    await phone.navigate("Reinspection", { visitId: demo.visitId });
    const firstDefect = page.getByRole("button", { name: /^D-1.1/ });
    await save("finished", firstDefect);
    await firstDefect.click();
    const afterPhoto = page.getByRole("button", {
      name: t("afterPhoto", { ...values, label: "D-1.1" }),
    });
    await afterPhoto.scrollIntoViewIfNeeded();
    await save("defect-history", afterPhoto);
  });
}

test("re-inspection in a received project", async ({ launchPhone }) => {
  const seed = ({ database }) => database.run("UPDATE projects SET readOnly = 1");
  const phone = await launchPhone({ demo: true, seed });
  const visitCard = phone.page.getByRole("button", { name: /^Re-inspection 1/ });

  await phone.navigate("Visits", { projectId: phone.demo.reinspectedProjectId });
  await expect(visitCard).toBeVisible();
  await phone.saveScreenshot("reinspection/visits-read-only");
  await visitCard.click();
  await expect(phone.page.getByRole("button", { name: /^D-1.1/ })).toBeVisible();
  await phone.saveScreenshot("reinspection/room-read-only");
});
