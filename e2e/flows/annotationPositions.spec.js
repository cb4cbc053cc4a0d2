import { markupColors, tones } from "../../mobile/styles/tokens";
import { createSolidImage, findRelativeBounds } from "../support/colorBounds";
import { expect, test } from "../support/fixtures";
import { renderPdfPageWith } from "../support/renderPdfPageWith";

// Positions are measured in rendered pixels, on images of colors that the app never uses.

const PHOTO_COLOR = "#A0E030";
const PLAN_COLOR = "#D060F0";
const ARROW_TAIL = [0.15, 0.35];
const ARROW_TIP = [0.55, 0.75];
const PIN = [0.7, 0.4];
const MAX_POSITION_ERROR = 0.015;

const ARROW_BOUNDS = {
  left: ARROW_TAIL[0],
  top: ARROW_TAIL[1],
  right: ARROW_TIP[0],
  bottom: ARROW_TIP[1],
};
const IMAGE_SIZES = {
  portrait: { width: 1500, height: 2000 },
  landscape: { width: 2000, height: 1300 },
};

const getButton = ({ page }, name) => page.getByRole("button", { name, exact: true });
const getPlan = ({ page }) => page.getByRole("img", { name: "Floor plan" });
const measureArrow = (image) => findRelativeBounds(image, markupColors.red, PHOTO_COLOR);
const measurePin = (image) => findRelativeBounds(image, tones.major.fill, PLAN_COLOR);

function expectBounds(bounds, expectedBounds) {
  for (const [name, expectedValue] of Object.entries(expectedBounds)) {
    expect(Math.abs(bounds?.[name] - expectedValue), name).toBeLessThan(MAX_POSITION_ERROR);
  }
}

async function seedDefect({ database, importModule }) {
  const { createProject } = await importModule("database/projects");
  const { createRoom } = await importModule("database/rooms");
  const { createDefect } = await importModule("database/defects");
  const project = await createProject(database, { title: "Flat 12", inspectionDate: "2026-01-09" });
  const room = await createRoom(database, { projectId: project.id, name: "Kitchen" });
  const fields = { roomId: room.id, categoryId: "walls", text: "Scratch", severity: "major" };
  return { projectId: project.id, defectId: (await createDefect(database, fields)).id };
}

async function signInAndSync(phone, { email, password }) {
  const { page } = phone;
  await phone.restart();
  await phone.navigate("SignIn");
  await getButton(phone, "Sign in").click();
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(phone, "Sign in").click();
  await getButton(phone, /^Sync/).click();
  await expect(page.getByRole("heading", { name: "Everything is synced" })).toBeVisible();
  await getButton(phone, "Close").click();
}

async function addPhotoWithArrow(phone, imageSize) {
  const photo = await createSolidImage(imageSize, PHOTO_COLOR);
  await getButton(phone, /^Add photo/).click();
  await phone.pickFromGallery(getButton(phone, "Choose from gallery"), [photo]);
  await expect(phone.page.getByText(/Photo added/)).toBeVisible();
  await getButton(phone, "Done").click();
  await getButton(phone, /^Photo 1 of 1/).click();
  await getButton(phone, "Mark up").click();
  await phone.draw(phone.page.getByRole("img", { name: /^Photo with/ }), [ARROW_TAIL, ARROW_TIP]);
  await getButton(phone, "Done").click();
  await getButton(phone, "Close").click();
}

async function addPlan(phone, imageSize) {
  const plan = await createSolidImage(imageSize, PLAN_COLOR);
  await getButton(phone, "Place on the plan").click();
  await phone.pickFromGallery(getButton(phone, "Choose from gallery"), [plan]);
  await expect(getPlan(phone)).toBeVisible();
}

async function placePin(phone, position) {
  await phone.tapAt(getPlan(phone), position);
  await expect(getButton(phone, "Remove pin")).toBeEnabled();
}

async function expectPositionsOnScreen(phone, { projectId, defectId }) {
  const { page } = phone;
  await phone.navigate("DefectDetail", { defectId });
  await getButton(phone, /^Photo 1 of 1/).click();
  await expect(async () => {
    expectBounds(await measureArrow(await page.screenshot()), ARROW_BOUNDS);
  }).toPass({ timeout: 20_000 });

  await phone.navigate("FloorPlan", { projectId });
  await expectPinOnScreen(phone, PIN);
}

function expectPinOnScreen({ page }, [x, y]) {
  return expect(async () => {
    expectBounds(await measurePin(await page.screenshot()), { centerX: x, bottom: y });
  }).toPass({ timeout: 20_000 });
}

async function expectPositionsInReport(phone, { projectId }) {
  await phone.navigate("Documents", { projectId });
  await getButton(phone, "Export PDF").click();
  const { bytes } = await phone.takeSharedFile();

  expectBounds(await measureArrow(renderPdfPageWith(bytes, "Photo appendix")), ARROW_BOUNDS);
  expectBounds(await measurePin(renderPdfPageWith(bytes, "Floor plan")), {
    centerX: PIN[0],
    centerY: PIN[1],
  });
}

async function openDefect(launchPhone, options) {
  const phone = await launchPhone({ ...options, seed: seedDefect });
  await phone.navigate("DefectDetail", { defectId: phone.seeded.defectId });
  return phone;
}

for (const [orientation, imageSize] of Object.entries(IMAGE_SIZES)) {
  test(`an arrow and a pin on ${orientation} images keep their spot on a tablet and in the PDF`, async ({
    launchPhone,
    server,
  }) => {
    test.slow();
    const account = await server.createAccount();
    const phone = await openDefect(launchPhone, { apiUrl: server.baseUrl });
    await addPhotoWithArrow(phone, imageSize);
    await addPlan(phone, imageSize);
    await placePin(phone, PIN);
    await expectPositionsOnScreen(phone, phone.seeded);

    await signInAndSync(phone, account);
    const tablet = await launchPhone({ apiUrl: server.baseUrl, screen: "tablet" });
    await signInAndSync(tablet, account);

    await expectPositionsOnScreen(tablet, phone.seeded);
    await expectPositionsInReport(tablet, phone.seeded);
  });
}

test.describe("on a zoomed plan", () => {
  const POSITION = [0.55, 0.45];

  async function getWidth(locator) {
    return (await locator.boundingBox()).width;
  }

  test("a tap places the pin under the finger", async ({ launchPhone }) => {
    const phone = await openDefect(launchPhone);
    await addPlan(phone, IMAGE_SIZES.landscape);
    const planWidth = await getWidth(getPlan(phone));
    await getButton(phone, "Zoom in").click();
    await expect.poll(() => getWidth(getPlan(phone))).toBe(2 * planWidth);

    await placePin(phone, POSITION);
    await getButton(phone, "Show the whole plan").click();

    await expectPinOnScreen(phone, POSITION);
  });

  test("a pin keeps its size during a pinch", async ({ launchPhone }) => {
    const phone = await openDefect(launchPhone);
    const marker = phone.page.getByRole("img", { name: /^D-1.1/ });
    await addPlan(phone, IMAGE_SIZES.portrait);
    await placePin(phone, POSITION);
    const planWidth = await getWidth(getPlan(phone));
    const markerWidth = await getWidth(marker);

    await phone.pinch(getPlan(phone), 3);

    await expect.poll(() => getWidth(getPlan(phone))).toBeGreaterThan(2 * planWidth);
    await expect.poll(() => getWidth(marker)).toBeCloseTo(markerWidth, 0);
  });
});
