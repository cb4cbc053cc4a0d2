import { expect, test } from "../support/fixtures";
import { createScreenCapture, describeLayouts } from "../support/layouts";
import { runSqlStatement } from "../support/seeds";

async function readFirstPhotoId({ database, demo }) {
  const sql = "SELECT id FROM photos WHERE defectId = ? ORDER BY takenAt";
  return (await database.getFirst(sql, [demo.defectIds[1]])).id;
}

describeLayouts("markup", ({ layout, captureScreen }) => {
  test("markup editor", async ({ launchPhone }) => {
    const phone = await launchPhone({ ...layout, demo: true, seed: readFirstPhotoId });
    const canvas = phone.page.getByTestId("markup-canvas").getByRole("img", { name: /\d/ });
    const [tail, tip] = [
      [0.2, 0.8],
      [0.45, 0.58],
    ];
    await phone.navigate("PhotoMarkup", { photoId: phone.seeded });

    await phone.page.getByRole("radio").nth(1).click();
    await phone.draw(canvas, [tail, tip]);
    await expect(canvas).toHaveAccessibleName(/2/);
    await captureScreen(phone, "editor");

    await phone.page.getByRole("radio").last().click();
    await phone.page.getByRole("radio").last().click();
    await captureScreen(phone, "selected");
  });
});

const captureScreen = createScreenCapture("markup");

for (const [stateName, sql, expectedText] of [
  ["read-only", "UPDATE projects SET readOnly = 1", "This photo is read-only"],
  ["not-downloaded", "UPDATE photos SET localPath = NULL", "isn't on this phone yet"],
]) {
  test(`markup, ${stateName}`, async ({ launchPhone }) => {
    const phone = await launchPhone({ demo: true, seed: readFirstPhotoId });
    await phone.restart({ seed: runSqlStatement, seedArgument: sql });
    await phone.navigate("PhotoMarkup", { photoId: phone.seeded });
    await captureScreen(phone, stateName, expectedText);
  });
}
