import { i18n } from "../../mobile/locales";
import { expect, test } from "../support/fixtures";
import { LAYOUTS } from "../support/layouts";
import { buildSampleProjects, seedProjects } from "../support/sampleProjects";

const VARIANTS = {
  ...LAYOUTS,
  "small-ru-large-text": { language: "ru", screen: "small", fontScale: 1.5 },
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  const t = i18n.getFixedT(options.language, "projects");
  const projects = buildSampleProjects(t, options.language);

  async function startTour(launchPhone, seedArgument = projects) {
    const phone = await launchPhone({ ...options, seed: seedProjects, seedArgument });
    const { page } = phone;
    return {
      phone,
      page,
      pressButton: (name) => page.getByRole("button", { name: new RegExp(`^${name}`) }).click(),
      async captureScreen(name, expectedText) {
        await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
        await phone.saveScreenshot(`projects/${variantName}/${name}`);
      },
    };
  }

  test.describe(variantName, () => {
    test("empty list and project form", async ({ launchPhone }) => {
      const { page, pressButton, captureScreen } = await startTour(launchPhone, {});
      await captureScreen("list-empty", t("list.empty.all.title"));

      await pressButton(t("list.create"));
      await captureScreen("form-new", t("form.titleHint"));

      await page.getByLabel(t("form.address")).fill("A very long address. ".repeat(10));
      await page.getByLabel(t("form.area")).fill("-5");
      await pressButton(t("common:actions.save"));
      await captureScreen("form-errors", t("errors:required"));

      await pressButton(t("form.finishLevel"));
      await captureScreen("form-finish-level", t("form.finishLevels.shell"));
    });

    test("project list", async ({ launchPhone }) => {
      const { phone, page, pressButton, captureScreen } = await startTour(launchPhone);
      await captureScreen("list", projects.current.address);

      await phone.swipe(page.getByText(projects.current.address), "left");
      await captureScreen("list-swipe", t("projectActions.duplicate"));

      await pressButton(t("actionsFor", { name: projects.completed.title }));
      await captureScreen("list-menu", t("common:actions.cancel"));

      await pressButton(t("common:actions.cancel"));
      await page.getByRole("radio", { name: t("list.filters.archived") }).click();
      await captureScreen("list-archived-empty", t("list.empty.archived.title"));

      await page.getByRole("searchbox").fill("Penthouse");
      await captureScreen("list-no-match", t("list.empty.search.title"));
    });

    test("project", async ({ launchPhone }) => {
      const { page, pressButton, captureScreen } = await startTour(launchPhone);
      await pressButton(projects.current.title);
      await captureScreen("project", t("zones.living"));

      await pressButton(t("summary.status"));
      await captureScreen("project-status", t("errors:draftHasDefects"));

      await pressButton(t("common:actions.cancel"));
      await page.getByRole("button", { name: t("links.reinspection") }).scrollIntoViewIfNeeded();
      await captureScreen("project-links", t("links.title"));

      await pressButton(t("actionsFor", { name: t("roomTypes.kitchen") }));
      await pressButton(t("roomActions.edit"));
      await captureScreen("room-form", t("roomForm.type"));

      await pressButton(t("common:actions.cancel"));
      await pressButton(t("rooms.reorder"));
      await captureScreen("reorder", t("reorder.title"));
    });

    test("empty and received projects", async ({ launchPhone }) => {
      const { phone, pressButton, captureScreen } = await startTour(launchPhone);
      await phone.navigate("Project", { projectId: phone.seeded.received });
      await captureScreen("project-read-only", t("common:readOnly.banner"));

      await phone.navigate("Project", { projectId: phone.seeded.draft });
      await captureScreen("project-empty", t("templates.title"));

      await pressButton(t("rooms.add"));
      await captureScreen("room-presets", t("rooms.customName"));
    });

    test("longest texts", async ({ launchPhone }) => {
      const buildText = (length) =>
        `${projects.current.address} `.repeat(10).slice(0, length).trim();
      const [room] = projects.current.rooms;
      const rooms = [{ ...room, name: buildText(40), zone: buildText(40), done: true }, room];
      const project = { title: buildText(80), address: buildText(200), rooms };
      const { pressButton, captureScreen } = await startTour(launchPhone, { project });
      await captureScreen("list-longest", project.title);

      await pressButton(project.title);
      await captureScreen("project-longest", t("rooms.reorder"));
    });

    test("settings and guide", async ({ launchPhone }) => {
      const { page, pressButton, captureScreen } = await startTour(launchPhone, {});
      await page.getByLabel(t("common:tabs.settings")).click();
      await captureScreen("settings", t("settings:company"));

      await pressButton(t("settings:signer.title"));
      await captureScreen("settings-signer", t("settings:signer.hint"));

      await pressButton(t("common:actions.cancel"));
      await pressButton(t("settings:guide.title"));
      await captureScreen("guide", t("settings:guide.packingList"));

      await page.getByText(t("common:severity.critical"), { exact: true }).scrollIntoViewIfNeeded();
      await captureScreen("guide-severities", t("settings:guide.severities"));
    });
  });
}
