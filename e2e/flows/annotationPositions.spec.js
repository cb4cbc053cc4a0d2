import { markupColors, tones } from "../../mobile/styles/tokens";
import { signIn, syncProjects } from "../support/accounts";
import { createSolidImage, findRelativeBounds } from "../support/colorBounds";
import { exportDocumentAt } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { getButton, pressButton } from "../support/locators";
import { renderPdfPageWith } from "../support/pdf";
import { launchWithDefect } from "../support/sampleProjects";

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

const getPlan = ({ page }) => page.getByRole("img", { name: "Floor plan" });
const measureArrow = (image) => findRelativeBounds(image, markupColors.red, PHOTO_COLOR);
const measurePin = (image) => findRelativeBounds(image, tones.major.fill, PLAN_COLOR);

function expectBounds(bounds, expectedBounds) {
  for (const [name, expectedValue] of Object.entries(expectedBounds)) {
    expect(Math.abs(bounds?.[name] - expectedValue), name).toBeLessThan(MAX_POSITION_ERROR);
  }
}

async function signInAndSync(phone, account) {
  await phone.restart();
  await phone.navigate("SignIn");
  await signIn(phone, account);
  await syncProjects(phone);
}

async function addPhotoWithArrow(phone, imageSize) {
  const photo = await createSolidImage(imageSize, PHOTO_COLOR);
  await pressButton(phone, /^Add photo/);
  await phone.pickFromGallery(getButton(phone, "Choose from gallery"), [photo]);
  await expect(phone.page.getByText(/Photo added/)).toBeVisible();
  await pressButton(phone, "Done");
  await pressButton(phone, /^Photo 1 of 1/);
  await pressButton(phone, "Mark up");
  await phone.draw(phone.page.getByRole("img", { name: /^Photo with/ }), [ARROW_TAIL, ARROW_TIP]);
  await pressButton(phone, "Done");
  await pressButton(phone, "Close");
}

async function addPlan(phone, imageSize) {
  const plan = await createSolidImage(imageSize, PLAN_COLOR);
  await pressButton(phone, "Place on the plan");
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
  await pressButton(phone, /^Photo 1 of 1/);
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
  const bytes = await exportDocumentAt(phone, { projectId });

  expectBounds(await measureArrow(renderPdfPageWith(bytes, "Photo appendix")), ARROW_BOUNDS);
  expectBounds(await measurePin(renderPdfPageWith(bytes, "Floor plan")), {
    centerX: PIN[0],
    centerY: PIN[1],
  });
}

async function openDefect(launchPhone, options) {
  const phone = await launchWithDefect(launchPhone, options);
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
    await pressButton(phone, "Zoom in");
    await expect.poll(() => getWidth(getPlan(phone))).toBe(2 * planWidth);

    await placePin(phone, POSITION);
    await pressButton(phone, "Show the whole plan");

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
