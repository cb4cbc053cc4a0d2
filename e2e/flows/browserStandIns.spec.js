import sharp from "sharp";

import { expect, test } from "../support/fixtures";
import { extractPdfText } from "../support/pdf";
import { createWallPhoto } from "../support/wallPhoto";

const MAX_MEAN_PIXEL_DIFFERENCE = 3;

async function getMeanPixelDifference(firstImage, secondImage) {
  const [firstPixels, secondPixels] = await Promise.all(
    [firstImage, secondImage].map((image) =>
      image.resize(32, 32, { fit: "fill" }).greyscale().raw().toBuffer(),
    ),
  );
  const total = firstPixels.reduce(
    (sum, value, index) => sum + Math.abs(value - secondPixels[index]),
    0,
  );
  return total / firstPixels.length;
}

test("a photo comes out upright for each EXIF orientation", async ({ launchPhone }) => {
  const phone = await launchPhone();
  const wallPhoto = await createWallPhoto();

  for (let orientation = 1; orientation <= 8; orientation++) {
    const photo = await sharp(wallPhoto).withMetadata({ orientation }).toBuffer();

    const { base64 } = await phone.runInApp(
      ({ deviceServices }, uri) => deviceServices.images.resizeToBase64(uri, { maxSide: 400 }),
      `data:image/jpeg;base64,${photo.toString("base64")}`,
    );

    const resizedImage = sharp(Buffer.from(base64, "base64"));
    const difference = await getMeanPixelDifference(resizedImage, sharp(photo).autoOrient());
    expect(difference, `orientation=${orientation}`).toBeLessThan(MAX_MEAN_PIXEL_DIFFERENCE);
  }
});

test("the demo link adds its projects once, also after a reload", async ({ page, appUrl }) => {
  await page.goto(`${appUrl}/?demo`);
  await page.getByRole("button", { name: "Continue offline" }).click({ timeout: 60_000 });
  await expect(page.getByText("Flat 12")).toBeVisible();

  await page.reload();

  await expect(page.getByText("Flat 12")).toHaveCount(1);
});

test("the preview's printer writes a valid PDF", async ({ page, appUrl }) => {
  await page.goto(`${appUrl}/?test`);
  const bridge = await page.waitForFunction(() => window.keydayTestBridge);

  const pdfSource = await bridge.evaluate(async ({ deviceServices }) => {
    const { uri } = await deviceServices.printer.printToPdf("<h1>Акт</h1>");
    return (await fetch(uri)).text();
  });

  expect(extractPdfText(Buffer.from(pdfSource))).toContain("Made in the browser preview");
});
