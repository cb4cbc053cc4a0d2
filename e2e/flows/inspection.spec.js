import { expect, test } from "../support/fixtures";
import { launchWithKitchen } from "../support/inspectedKitchen";
import { getButton, pressButton } from "../support/locators";

let phone;
let page;

const getPhotoWidth = async (name) => (await page.getByRole("img", { name }).boundingBox()).width;

async function openFirstPhoto() {
  await phone.openDefect();
  await pressButton(phone, "Photo 1 of 2");
  await expect(page.getByRole("img", { name: "Photo 1 of 2" })).toBeVisible();
}

test.beforeEach(async ({ launchPhone }) => {
  phone = await launchWithKitchen(launchPhone, { isOnline: false });
  page = phone.page;
});

test("a swipe that starts on a row changes the tab and checks nothing", async () => {
  await phone.openRoom();

  await phone.swipe(page.getByRole("checkbox", { name: "Wall out of plumb" }), "left");

  await expect(page.getByRole("tab", { name: /^Floor/, selected: true })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Uneven floor", exact: true })).toBeInViewport();
  await expect(page.getByText("Flat 12 · 6 defects")).toBeVisible();
});

test("a long press opens the row's quick actions", async () => {
  await phone.openRoom();

  await phone.longPress(getButton(phone, /^Details: Crack in plaster/));
  await page.getByRole("radio", { name: "Critical" }).tap();

  await expect(getButton(phone, /^Details: Crack in plaster, Critical/)).toBeVisible();
});

test("two taps record a catalog defect with a photo that outlives a restart", async () => {
  const badgeButton = getButton(phone, "Take photo: Wall out of plumb, 1 photo saved");
  await phone.openRoom();

  await pressButton(phone, "Take photo: Wall out of plumb");
  await pressButton(phone, "Take photo");

  await expect(badgeButton).toBeVisible();
  await phone.restart();
  await phone.openRoom();
  await expect(badgeButton).toBeVisible();
});

test("a custom defect added far down the list scrolls into view", async () => {
  await phone.openRoom();
  await page.getByRole("checkbox", { name: "Wall out of plumb" }).hover();
  await page.mouse.wheel(0, 900);
  await expect(getButton(phone, "How to check walls")).not.toBeInViewport();

  await pressButton(phone, "Custom defect");
  await page.getByLabel("Description").pressSequentially("Loose pipe box");
  await pressButton(phone, "Add defect");

  await expect(page.getByRole("checkbox", { name: "Loose pipe box" })).toBeInViewport();
});

test("a pinch zooms the camera", async () => {
  await phone.navigate("Camera", { defectId: phone.seeded.defectId });
  await expect(getButton(phone, "Zoom out")).toBeDisabled();

  await phone.pinch(page.getByTestId("viewfinder"), 3);

  await expect(getButton(phone, "Zoom out")).toBeEnabled();
});

test("a pinch enlarges the photo in the viewer", async () => {
  await openFirstPhoto();
  const fittedWidth = await getPhotoWidth("Photo 1 of 2");

  await phone.pinch(page.getByTestId("photo-pager"), 3);

  await expect.poll(() => getPhotoWidth("Photo 1 of 2")).toBeGreaterThan(1.5 * fittedWidth);
});

test("the zoom button enlarges the photo in the viewer", async () => {
  await openFirstPhoto();
  const fittedWidth = await getPhotoWidth("Photo 1 of 2");

  await pressButton(phone, "Zoom in");

  await expect.poll(() => getPhotoWidth("Photo 1 of 2")).toBeGreaterThan(2 * fittedWidth);
});

test("a swipe pages to the next photo", async () => {
  await openFirstPhoto();

  await phone.swipe(page.getByTestId("photo-pager"), "left");

  await expect(page.getByText(/^Photo 2 of 2 · /)).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo 2 of 2" })).toBeInViewport({ ratio: 0.9 });
});
