import { i18n } from "../../mobile/locales";
import { expect, test } from "../support/fixtures";
import { LAYOUTS } from "../support/layouts";
import { renderPdfPageWith } from "../support/renderPdfPageWith";
import { saveArtifact } from "../support/screenshots";

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  const t = i18n.getFixedT(layout.language, "plan");

  test(`floor plan, ${layoutName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true });
    const { projectId, draftProjectId, defectIds } = phone.demo;
    const getButton = (key) => phone.page.getByRole("button", { name: t(key), exact: true });
    const save = (name) => phone.saveScreenshot(`plan/${name}-${layoutName}`);

    await phone.navigate("FloorPlan", { projectId: draftProjectId });
    await expect(getButton("capture.action")).toBeVisible();
    await save("empty");
    await getButton("common:actions.back").click();

    await phone.navigate("FloorPlan", { projectId });
    await expect(getButton("zoom.in")).toBeVisible();
    await save("pins");
    await getButton("common:actions.more").click();
    await getButton("replace.action").click();
    await expect(getButton("keepPins")).toBeInViewport();
    await save("replace");
    await getButton("common:actions.cancel").click();

    await phone.navigate("DefectDetail", { defectId: defectIds[1] });
    await getButton("pin.move").scrollIntoViewIfNeeded();
    await save("defect-detail");
    await getButton("pin.move").click();
    await expect(getButton("pin.remove")).toBeVisible();
    await save("placing");
  });
}

async function addManyPins({ database, importModule, demo }) {
  const { createDefect } = await importModule("database/defects");
  const roomIds = Object.values(demo.roomIds);
  for (let index = demo.defectIds.length; index < 120; index++) {
    await createDefect(database, {
      roomId: roomIds[index % roomIds.length],
      categoryId: "walls",
      text: "Chipped paint",
      severity: index % 4 === 0 ? "major" : "minor",
      status: index % 7 === 0 ? "fixed" : "open",
      pin: { x: 0.1 + ((index * 0.7549) % 1) * 0.8, y: 0.2 + ((index * 0.5698) % 1) * 0.65 },
    });
  }
}

test("floor plan with 120 pins", async ({ launchPhone }) => {
  const phone = await launchPhone({ demo: true, seed: addManyPins });
  const { page } = phone;
  const cluster = page.getByRole("button", { name: /more defects/ }).first();
  await phone.navigate("FloorPlan", { projectId: phone.demo.projectId });
  await expect(cluster).toBeVisible();
  await phone.saveScreenshot("plan/many-pins");

  await cluster.click();
  await expect(page.getByRole("heading", { name: /defects here/ })).toBeInViewport();
  await phone.saveScreenshot("plan/cluster");
  await page.getByRole("button", { name: "Close" }).click();

  await phone.pinch(page.getByTestId("plan-viewer"), 3.5);
  await phone.saveScreenshot("plan/zoomed");
});

test("the report's plan page with 120 pins", async ({ launchPhone }) => {
  const phone = await launchPhone({ demo: true, seed: addManyPins });
  await phone.navigate("Documents", { projectId: phone.demo.projectId });
  await phone.page.getByRole("button", { name: "Export PDF" }).click();
  const { bytes } = await phone.takeSharedFile();
  await saveArtifact("plan/report-page.png", renderPdfPageWith(bytes, "Floor plan"));
});

for (const [stateName, sql, expectedText] of [
  ["no-pins", "UPDATE defects SET pin = NULL", "No pins yet"],
  ["read-only", "UPDATE projects SET readOnly = 1", "Read-only copy"],
  ["not-downloaded", "UPDATE floorPlans SET localPath = NULL", "isn't on this phone yet"],
]) {
  test(`floor plan, ${stateName}`, async ({ launchPhone }) => {
    const seed = ({ database }, statement) => database.run(statement);
    const phone = await launchPhone({ demo: true, seed, seedArgument: sql });
    await phone.navigate("FloorPlan", { projectId: phone.demo.projectId });
    await expect(phone.page.getByText(expectedText)).toBeVisible();
    await phone.saveScreenshot(`plan/${stateName}`);
  });
}
