import { expect, test } from "../support/fixtures";
import { launchWithKitchen } from "../support/inspectedKitchen";

async function saveState(phone, expectedText, name) {
  await expect(phone.page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await phone.saveScreenshot(`inspection/state-${name}`);
}

function waitForViewfinder({ page }) {
  return page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);
}

test("room menu, categories and a short tab", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openRoom({ roomId: phone.seeded.emptyRoomId, categoryId: "plumbing" });
  await phone.page.getByRole("switch", { name: "Room done" }).tap();
  await saveState(phone, /^Show \d+ more defects/, "room-short-tab");
  await phone.tapButton("More actions");
  await saveState(phone, "Choose categories", "room-menu");
  await phone.tapButton("Choose categories");
  await phone.page.getByRole("checkbox", { name: "Plumbing" }).tap();
  await saveState(phone, "Keep the ones that this room has.", "room-categories");
});

test("custom defect without text, and its draft after a restart", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openRoom();
  await phone.tapButton("Custom defect");
  await phone.tapButton("Add defect");
  await saveState(phone, "Describe the defect in a few words.", "custom-defect-error");
  await phone.tapButton("Quick shot");
  await phone.tapButton("Take photo");
  await expect(phone.page.getByRole("dialog").getByLabel("Photo 1 of 1")).toBeVisible();
  await phone.restart();
  await phone.openRoom();
  await saveState(phone, "Unfinished defect", "room-draft");
});

test("search before typing and with no match", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openRoom();
  await phone.tapButton("Search the catalog");
  await saveState(phone, "Search all categories", "search-empty");
  await phone.page.getByRole("searchbox").fill("aquarium");
  await saveState(phone, "Not in the catalog", "search-no-match");
  await phone.tapButton("Add as a custom defect");
  await saveState(phone, "Quick shot", "search-custom-defect");
});

test("received project", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, {}, { readOnly: true });
  await phone.openRoom();
  await saveState(phone, "Uneven plaster", "read-only-room");
  await phone.openDefect();
  await saveState(phone, "Over the limit", "read-only-detail");
  await phone.tapButton("Photo 1 of 2");
  await saveState(phone, /^Photo 1 of 2/, "read-only-viewer");
  await phone.openDefectList();
  await saveState(phone, "Crack in plaster", "read-only-all-defects");
  await phone.openRoom({ roomId: phone.seeded.emptyRoomId });
  await saveState(phone, "No defects recorded", "read-only-empty-room");
});

test("photo limit", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, {}, { photoCount: 10 });
  await phone.openDefect();
  await saveState(phone, /^Limit of 10 photos/, "detail-photo-limit");
  await phone.navigate("Camera", { defectId: phone.seeded.defectId });
  await waitForViewfinder(phone);
  await phone.page.getByRole("switch", { name: "Torch" }).tap();
  await saveState(phone, /^Limit of 10 photos/, "camera-photo-limit");
});

test("failed upload and missing download", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, {}, { hasTransferFailures: true });
  await phone.openRoom();
  await saveState(phone, "Uneven plaster", "room-upload-failed");
  await phone.openDefect();
  await saveState(phone, "Add photo", "detail-transfer-failures");
  await phone.tapButton(/^Photo 1 of 2/);
  await saveState(phone, /^Upload failed/, "viewer-upload-failed");
  await phone.tapButton("Next photo");
  await saveState(phone, /^This photo is not on this phone/, "viewer-not-downloaded");
});

test("camera permission denied", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone, { cameraPermission: "denied" });
  await phone.openRoom();
  await phone.tapButton(/^Take photo: Uneven plaster/);
  await saveState(phone, "Camera access is off", "camera-denied");
});

test("camera that does not start", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Camera is in use", "NotReadableError"));
  });
  await phone.navigate("Camera", { defectId: phone.seeded.plainDefectId });
  await saveState(phone, "The camera didn't start", "camera-error");
});

test("gallery file that is no image", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.navigate("Camera", { defectId: phone.seeded.plainDefectId });
  await waitForViewfinder(phone);
  const galleryButton = phone.page.getByRole("button", { name: "Choose from gallery" });
  await phone.pickFromGallery(galleryButton, [Buffer.from("plain text")]);
  await saveState(phone, /^This file is not an image/, "camera-not-an-image");
});

test("defect with no details, with an error, and deleted", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.navigate("DefectDetail", { defectId: "deleted" });
  await saveState(phone, "This was deleted", "detail-deleted");
  await phone.navigate("DefectDetail", { defectId: phone.seeded.plainDefectId });
  await saveState(phone, "Paint runs or drips", "detail-empty");
  await phone.tapButton("Edit description");
  await phone.page.getByLabel("Description").fill("");
  await saveState(phone, "Fill in this field.", "detail-error");
});

test("swipe actions and filters of all defects", async ({ launchPhone }) => {
  const phone = await launchWithKitchen(launchPhone);
  await phone.openDefectList();
  await phone.swipe(phone.page.getByRole("button", { name: /^D-1\.2/ }), "left");
  await saveState(phone, "Crack in plaster", "all-defects-swipe");
  await phone.tapButton("Severity, All");
  await phone.page.getByRole("radio", { name: "Critical" }).tap();
  await phone.page.getByRole("searchbox").fill("plaster");
  await saveState(phone, "No matching defects", "all-defects-no-match");
});

test("empty lists", async ({ launchPhone }) => {
  const phone = await launchPhone({
    seed: ({ database, importModule }) =>
      importModule("database/projects").createProject(database, {
        title: "Flat 12",
        inspectionDate: "2027-01-09",
      }),
  });
  await phone.navigate("DefectList", { projectId: phone.seeded.id });
  await saveState(phone, "No defects recorded", "all-defects-empty");
  await phone.navigate("MyDefects");
  await saveState(phone, "No saved defects yet", "my-defects-empty");
});
