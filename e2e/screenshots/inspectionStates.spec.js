import { waitForViewfinder } from "../support/camera";
import { expect, test } from "../support/fixtures";
import { launchWithKitchen } from "../support/inspectedKitchen";
import { createScreenCapture } from "../support/layouts";
import { pressButton } from "../support/locators";
import { seedProjects } from "../support/seeds";

const captureScreen = createScreenCapture("inspection");

test("room menu, categories and a short tab", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openRoom({ roomId: phone.seeded.emptyRoomId, categoryId: "plumbing" });
  await phone.page.getByRole("switch", { name: "Room done" }).tap();
  await captureScreen(phone, "room-short-tab", /^Show \d+ more defects/);
  await pressButton(phone, "More actions");
  await captureScreen(phone, "room-menu", "Choose categories");
  await pressButton(phone, "Choose categories");
  await phone.page.getByRole("checkbox", { name: "Plumbing" }).tap();
  await captureScreen(phone, "room-categories", "Keep the ones that this room has.");
});

test("custom defect without text, and its draft after a restart", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openRoom();
  await pressButton(phone, "Custom defect");
  await pressButton(phone, "Add defect");
  await captureScreen(phone, "custom-defect-error", "Describe the defect in a few words.");
  await pressButton(phone, "Quick shot");
  await pressButton(phone, "Take photo");
  await expect(phone.page.getByRole("dialog").getByLabel("Photo 1 of 1")).toBeVisible();
  await phone.restart();
  await phone.openRoom();
  await captureScreen(phone, "room-draft", "Unfinished defect");
});

test("search before typing and with no match", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openRoom();
  await pressButton(phone, "Search the catalog");
  await captureScreen(phone, "search-empty", "Search all categories");
  await phone.page.getByRole("searchbox").fill("aquarium");
  await captureScreen(phone, "search-no-match", "Not in the catalog");
  await pressButton(phone, "Add as a custom defect");
  await captureScreen(phone, "search-custom-defect", "Quick shot");
});

test("received project", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, {}, { readOnly: true });
  await phone.openRoom();
  await captureScreen(phone, "read-only-room", "Uneven plaster");
  await phone.openDefect();
  await captureScreen(phone, "read-only-detail", "Over the limit");
  await pressButton(phone, "Photo 1 of 2");
  await captureScreen(phone, "read-only-viewer", /^Photo 1 of 2/);
  await phone.openDefectList();
  await captureScreen(phone, "read-only-all-defects", "Crack in plaster");
  await phone.openRoom({ roomId: phone.seeded.emptyRoomId });
  await captureScreen(phone, "read-only-empty-room", "No defects recorded");
});

test("photo limit", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, {}, { photoCount: 10 });
  await phone.openDefect();
  await captureScreen(phone, "detail-photo-limit", /^Limit of 10 photos/);
  await phone.navigate("Camera", { defectId: phone.seeded.defectId });
  await waitForViewfinder(phone);
  await phone.page.getByRole("switch", { name: "Torch" }).tap();
  await captureScreen(phone, "camera-photo-limit", /^Limit of 10 photos/);
});

test("failed upload and missing download", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, {}, { hasTransferFailures: true });
  await phone.openRoom();
  await captureScreen(phone, "room-upload-failed", "Uneven plaster");
  await phone.openDefect();
  await captureScreen(phone, "detail-transfer-failures", "Add photo");
  await pressButton(phone, /^Photo 1 of 2/);
  await captureScreen(phone, "viewer-upload-failed", /^Upload failed/);
  await pressButton(phone, "Next photo");
  await captureScreen(phone, "viewer-not-downloaded", /^This photo isn't on this phone/);
});

test("camera permission denied", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, { cameraPermission: "denied" });
  await phone.openRoom();
  await pressButton(phone, /^Take photo: Uneven plaster/);
  await captureScreen(phone, "camera-denied", "Camera access is off");
});

test("camera that does not start", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Camera is in use", "NotReadableError"));
  });
  await phone.navigate("Camera", { defectId: phone.seeded.plainDefectId });
  await captureScreen(phone, "camera-error", "The camera didn't start");
});

test("gallery file that is no image", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.navigate("Camera", { defectId: phone.seeded.plainDefectId });
  await waitForViewfinder(phone);
  const galleryButton = phone.page.getByRole("button", { name: "Choose from gallery" });
  await phone.pickFromGallery(galleryButton, [Buffer.from("plain text")]);
  await captureScreen(phone, "camera-not-an-image", /^This file is not an image/);
});

test("defect with no details, with an error, and deleted", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.navigate("DefectDetail", { defectId: "deleted" });
  await captureScreen(phone, "detail-deleted", "This was deleted");
  await phone.navigate("DefectDetail", { defectId: phone.seeded.plainDefectId });
  await captureScreen(phone, "detail-empty", "Paint runs or drips");
  await pressButton(phone, "Edit description");
  await phone.page.getByLabel("Description").fill("");
  await captureScreen(phone, "detail-error", "Fill in this field.");
});

test("swipe actions and filters of all defects", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openDefectList();
  await phone.swipe(phone.page.getByRole("button", { name: /^D-1\.2/ }), "left");
  await captureScreen(phone, "all-defects-swipe", "Crack in plaster");
  await pressButton(phone, "Severity, All");
  await phone.page.getByRole("radio", { name: "Critical" }).tap();
  await phone.page.getByRole("searchbox").fill("plaster");
  await captureScreen(phone, "all-defects-no-match", "No matching defects");
});

test("empty lists", async ({ launchPhone }) => {
  const phone = await launchPhone({
    seed: seedProjects,
    seedArgument: { project: { title: "Flat 12" } },
  });
  await phone.navigate("DefectList", { projectId: phone.seeded.project.projectId });
  await captureScreen(phone, "all-defects-empty", "No defects recorded");
  await phone.navigate("MyDefects");
  await captureScreen(phone, "my-defects-empty", "No saved defects yet");
});
