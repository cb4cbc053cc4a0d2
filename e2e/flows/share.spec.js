import { launchSignedIn } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getButton, getVisibleText, pressButton } from "../support/locators";
import { openShareLink, waitForReceivedProject } from "../support/sharing";

const SHARE_TIMEOUT_MS = 60_000;

async function createProject(phone, { title, inspectionDate }) {
  await pressButton(phone, "Create");
  await phone.page.getByLabel("Title", { exact: true }).fill(title);
  if (inspectionDate) {
    await pressButton(phone, /^Inspection date/);
    await phone.pickDate(inspectionDate);
  }
  await pressButton(phone, "Save");
}

/** Starts on the Project page and returns the share's URL. */
async function shareProject(phone) {
  await pressButton(phone, "Share by QR");
  await pressButton(phone, "Sync and share");
  await getButton(phone, "Send link").click({ timeout: SHARE_TIMEOUT_MS });
  return (await phone.takeSharedText()).match(/http\S+/)[0];
}

async function listButtonNames(phone, pattern) {
  const buttons = getButton(phone, pattern);
  await buttons.first().waitFor();
  return buttons.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

// Runs in the page.
async function hashStoredFiles({ deviceServices: { fileStore } }, directory) {
  const hashFile = async (path) => {
    const bytes = Uint8Array.fromBase64(await fileStore.readBase64(path));
    return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).toHex();
  };
  return Promise.all((await fileStore.listFiles(directory)).map(hashFile));
}

// A seed. Reads what the screens and documents are built from, with each file's bytes.
async function readInspection({ database, deviceServices, importModule }, { ownerId, projectId }) {
  const ownerDatabase = importModule("database/connection").scopeToOwner(database, ownerId);
  const tree = await importModule("database/projectTree").readProjectTree(ownerDatabase, projectId);
  const readImage = async ({ localPath, markup }) => {
    const bytes = Uint8Array.fromBase64(await deviceServices.fileStore.readBase64(localPath));
    return { markup, hash: new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).toHex() };
  };
  const readDefect = async ({ label, text, severity, status, comment, pin, photos }) => ({
    fields: { label, text, severity, status, comment, pin },
    photos: await Promise.all(photos.map(readImage)),
  });
  return {
    defects: await Promise.all(tree.rooms.flatMap((room) => room.defects).map(readDefect)),
    floorPlan: await readImage(tree.floorPlan),
  };
}

test("a second phone's camera reads the code and gets the same rooms, defects, photos and PDFs", async ({
  launchPhone,
  server,
}) => {
  const roomRowName = /^\D+, \d+ defects?/;
  const sender = await launchSignedIn({ launchPhone, server }, { demo: true });
  const { projectId } = sender.demo;
  await sender.navigate("Documents", { projectId, documentType: "certificate" });
  await pressButton(sender, "Export PDF");
  const certificate = await sender.takeSharedFile();
  await sender.navigate("Project", { projectId });
  const expectedRooms = await listButtonNames(sender, roomRowName);
  await shareProject(sender);

  const recipient = await launchPhone({ apiUrl: server.baseUrl });
  await recipient.showToCamera(await sender.page.screenshot());
  await recipient.page.getByLabel("Scan QR").click();
  const receivedProjectId = await waitForReceivedProject(recipient);
  await recipient.setOnline(false);

  await expect(getVisibleText(recipient, "Read-only copy")).toBeVisible();
  expect(await listButtonNames(recipient, roomRowName)).toEqual(expectedRooms);
  await pressButton(recipient, "Documents");
  await pressButton(recipient, /^Acceptance certificate/);
  expect(await recipient.takeSharedFile()).toEqual(certificate);

  const expectedPdfHashes = await sender.runInApp(hashStoredFiles, "documents");
  expect(expectedPdfHashes).toHaveLength(2);
  expect(new Set(await recipient.runInApp(hashStoredFiles, "documents"))).toEqual(
    new Set(expectedPdfHashes),
  );
  const expectedInspection = await sender.restart({
    seed: readInspection,
    seedArgument: { ownerId: sender.account.user.id, projectId },
  });
  const receivedInspection = await recipient.restart({
    seed: readInspection,
    seedArgument: { ownerId: null, projectId: receivedProjectId },
  });
  expect(receivedInspection.defects).toHaveLength(14);
  expect(receivedInspection).toEqual(expectedInspection);
});

test.describe("live updates", () => {
  test("the sender sees that the code was opened", async ({ launchPhone, server, request }) => {
    const sender = await launchSignedIn({ launchPhone, server });
    await createProject(sender, { title: "Flat 12" });

    await request.get(await shareProject(sender));

    // The assertion times out before the page's own refetch, so only the socket can satisfy it.
    await expect(getVisibleText(sender, /^Opened .*at \d\d:\d\d$/)).toBeVisible();
  });

  test("another phone's sync shows as waiting until this one syncs", async ({
    launchPhone,
    server,
  }) => {
    const { user, tokens } = await server.createAccount({ sessionCount: 2 });
    const launchWithToken = (token) =>
      launchSignedIn({ launchPhone, server }, { account: { user, token } });
    const firstPhone = await launchWithToken(tokens[0]);
    const secondPhone = await launchWithToken(tokens[1]);

    await createProject(firstPhone, { title: "Flat 12" });
    await shareProject(firstPhone);

    await expect(getVisibleText(secondPhone, "No projects yet")).toBeVisible();
    await pressButton(secondPhone, "Sync, changes are waiting");
    await pressButton(secondPhone, "Close");
    await expect(getButton(secondPhone, "Sync")).toBeVisible();
  });
});

test.describe("the share page", () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: "en-GB" });

  test("keeps HTML in a title as text, within a phone's width", async ({
    launchPhone,
    server,
    page,
  }) => {
    const title = `</h1><img/src=x/onerror="document.title='changed'"><b>Flat&amp;12</b>`;
    const sender = await launchSignedIn({ launchPhone, server });
    await createProject(sender, { title });

    await page.goto(await shareProject(sender));

    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
    await expect(page.locator("main img, main b")).toHaveCount(0);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
});

for (const [senderZone, recipientZone] of [
  ["America/Los_Angeles", "Asia/Kamchatka"],
  ["Asia/Kamchatka", "America/Los_Angeles"],
]) {
  test(`a day picked in ${senderZone} is the same in a copy received in ${recipientZone}`, async ({
    launchPhone,
    server,
  }) => {
    const sender = await launchSignedIn({ launchPhone, server }, { timezoneId: senderZone });
    await createProject(sender, { title: "Flat 12", inspectionDate: "2026-01-14" });
    const shareUrl = await shareProject(sender);

    const recipient = await launchPhone({ apiUrl: server.baseUrl, timezoneId: recipientZone });
    await openShareLink(recipient, { id: shareUrl.split("/").at(-1) });

    await expect(getVisibleText(recipient, "14 January 2026")).toBeVisible();
  });
}
