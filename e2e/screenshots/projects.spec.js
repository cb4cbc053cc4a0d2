import { test } from "../support/fixtures";
import { describeLayouts } from "../support/layouts";
import { pressRow } from "../support/locators";
import { buildSampleProjects } from "../support/sampleProjects";
import { seedProjects } from "../support/seeds";

describeLayouts("projects", ({ layout, t, captureScreen }) => {
  const projects = buildSampleProjects(t, layout.language);

  const sampleOptions = { ...layout, seed: seedProjects, seedArgument: projects };

  test("empty list and project form", async ({ launchPhone }) => {
    const phone = await launchPhone(layout);
    await captureScreen(phone, "list-empty", t("list.empty.all.title"));

    await pressRow(phone, t("list.create"));
    await captureScreen(phone, "form-new", t("form.titleHint"));

    await phone.page.getByLabel(t("form.address")).fill("A very long address. ".repeat(10));
    await phone.page.getByLabel(t("form.area")).fill("-5");
    await pressRow(phone, t("common:actions.save"));
    await captureScreen(phone, "form-errors", t("errors:required"));

    await pressRow(phone, t("form.finishLevel"));
    await captureScreen(phone, "form-finish-level", t("form.finishLevels.shell"));
  });

  test("project list", async ({ launchPhone }) => {
    const phone = await launchPhone(sampleOptions);
    await captureScreen(phone, "list", projects.current.address);

    await phone.swipe(phone.page.getByText(projects.current.address), "left");
    await captureScreen(phone, "list-swipe", t("projectActions.duplicate"));

    await pressRow(phone, t("actionsFor", { name: projects.completed.title }));
    await captureScreen(phone, "list-menu", t("common:actions.cancel"));

    await pressRow(phone, t("common:actions.cancel"));
    await phone.page.getByRole("radio", { name: t("list.filters.archived") }).click();
    await captureScreen(phone, "list-archived-empty", t("list.empty.archived.title"));

    await phone.page.getByRole("searchbox").fill("Penthouse");
    await captureScreen(phone, "list-no-match", t("list.empty.search.title"));
  });

  test("project", async ({ launchPhone }) => {
    const phone = await launchPhone(sampleOptions);
    await pressRow(phone, projects.current.title);
    await captureScreen(phone, "project", t("zones.living"));

    await pressRow(phone, t("summary.status"));
    await captureScreen(phone, "project-status", t("errors:draftHasDefects"));

    await pressRow(phone, t("common:actions.cancel"));
    await phone.page
      .getByRole("button", { name: t("links.reinspection") })
      .scrollIntoViewIfNeeded();
    await captureScreen(phone, "project-links", t("links.title"));

    await pressRow(phone, t("actionsFor", { name: t("roomTypes.kitchen") }));
    await pressRow(phone, t("roomActions.edit"));
    await captureScreen(phone, "room-form", t("roomForm.type"));

    await pressRow(phone, t("common:actions.cancel"));
    await pressRow(phone, t("rooms.reorder"));
    await captureScreen(phone, "reorder", t("reorder.title"));
  });

  test("empty and received projects", async ({ launchPhone }) => {
    const phone = await launchPhone(sampleOptions);
    await phone.navigate("Project", { projectId: phone.seeded.received.projectId });
    await captureScreen(phone, "project-read-only", t("common:readOnly.banner"));

    await phone.navigate("Project", { projectId: phone.seeded.draft.projectId });
    await captureScreen(phone, "project-empty", t("templates.title"));

    await pressRow(phone, t("rooms.add"));
    await captureScreen(phone, "room-presets", t("rooms.customName"));
  });

  test("longest texts", async ({ launchPhone }) => {
    const buildText = (length) => `${projects.current.address} `.repeat(10).slice(0, length).trim();
    const [room] = projects.current.rooms;
    const rooms = [{ ...room, name: buildText(40), zone: buildText(40), done: true }, room];
    const project = { title: buildText(80), address: buildText(200), rooms };
    const phone = await launchPhone({ ...sampleOptions, seedArgument: { project } });
    await captureScreen(phone, "list-longest", project.title);

    await pressRow(phone, project.title);
    await captureScreen(phone, "project-longest", t("rooms.reorder"));
  });

  test("settings and guide", async ({ launchPhone }) => {
    const phone = await launchPhone(layout);
    await phone.page.getByLabel(t("common:tabs.settings")).click();
    await captureScreen(phone, "settings", t("settings:company"));

    await pressRow(phone, t("settings:signer.title"));
    await captureScreen(phone, "settings-signer", t("settings:signer.hint"));

    await pressRow(phone, t("common:actions.cancel"));
    await pressRow(phone, t("settings:guide.title"));
    await captureScreen(phone, "guide", t("settings:guide.packingList"));

    await phone.page
      .getByText(t("common:severity.critical"), { exact: true })
      .scrollIntoViewIfNeeded();
    await captureScreen(phone, "guide-severities", t("settings:guide.severities"));
  });
});
