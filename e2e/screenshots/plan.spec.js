import { test } from "../support/fixtures";
import { createScreenCapture, describeLayouts } from "../support/layouts";
import { getButton } from "../support/locators";
import { runSqlStatement } from "../support/seeds";

describeLayouts("plan", ({ layout, t, captureScreen }) => {
  test("floor plan", async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true });
    const { projectId, draftProjectId, defectIds } = phone.demo;
    const getAction = (key) => getButton(phone, t(key));

    await phone.navigate("FloorPlan", { projectId: draftProjectId });
    await captureScreen(phone, "empty", getAction("capture.action"));
    await getAction("common:actions.back").click();

    await phone.navigate("FloorPlan", { projectId });
    await captureScreen(phone, "pins", getAction("zoom.in"));
    await getAction("common:actions.more").click();
    await getAction("replace.action").click();
    await captureScreen(phone, "replace", getAction("keepPins"));
    await getAction("common:actions.cancel").click();

    await phone.navigate("DefectDetail", { defectId: defectIds[1] });
    await getAction("pin.move").scrollIntoViewIfNeeded();
    await captureScreen(phone, "defect-detail");
    await getAction("pin.move").click();
    await captureScreen(phone, "placing", getAction("pin.remove"));
  });
});

const captureScreen = createScreenCapture("plan");

async function addManyPins({ database, importModule, demo }) {
  const { createDefect } = importModule("database/defects");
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
  await captureScreen(phone, "many-pins", cluster);

  await cluster.click();
  await captureScreen(phone, "cluster", page.getByRole("heading", { name: /defects here/ }));
  await page.getByRole("button", { name: "Close" }).click();

  await phone.pinch(page.getByTestId("plan-viewer"), 3.5);
  await captureScreen(phone, "zoomed");
});

for (const [stateName, sql, expectedText] of [
  ["no-pins", "UPDATE defects SET pin = NULL", "No pins yet"],
  ["read-only", "UPDATE projects SET readOnly = 1", "Read-only copy"],
  ["not-downloaded", "UPDATE floorPlans SET localPath = NULL", "isn't on this phone yet"],
]) {
  test(`floor plan, ${stateName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, seed: runSqlStatement, seedArgument: sql });
    await phone.navigate("FloorPlan", { projectId: phone.demo.projectId });
    await captureScreen(phone, stateName, expectedText);
  });
}
