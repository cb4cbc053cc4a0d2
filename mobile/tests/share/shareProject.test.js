import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { deleteRecord } from "../../database/deletion";
import { listDocumentExports } from "../../database/documentExports";
import { readProjectTree } from "../../database/projectTree";
import { getRecord } from "../../database/records";
import { importShare } from "../../sync/shareImport";
import { createSyncDevice, createSyncDevices } from "../support/createSyncDevice";
import { renderApp } from "../support/renderApp";
import { findButton, pressButton } from "../support/screenActions";
import { addDefect, seedProject } from "../support/seedProject";
import { setUpFakeApi } from "../support/servers";
import { pullToNewPhone } from "../sync/syncScreens";
import { createSender } from "./createSender";
import { findDisplayedShareId, openSharePage, renderSharePage } from "./shareScreens";

const CHANGED_NOTICE = /^The project has changed/;

const server = setUpFakeApi();
let sender;

beforeEach(async () => {
  sender = await createSender(server);
});

async function createCode(app, buttonName = "Sync and share") {
  await pressButton(app, buttonName);
  await findDisplayedShareId();
  const [share] = await sender.fetchShares();
  return share;
}

async function uncheckDocument(app, name) {
  await app.user.press(await screen.findByRole("checkbox", { name, checked: true }));
}

describe("before there is a code", () => {
  test("a signed-out user is offered sign-in", async () => {
    const app = await renderApp({ seed: seedProject });
    await openSharePage(app);
    await screen.findByText("Sign in to share");

    await pressButton(app, "Sign in");

    expect(await findButton("Continue offline")).toBeOnTheScreen();
  });

  test("Connect to share is shown until the phone is online", async () => {
    sender.device.setOnline(false);
    await renderSharePage(sender);
    expect(await screen.findByText("Connect to share")).toBeOnTheScreen();

    await act(() => sender.device.setOnline(true));

    expect(await findButton("Sync and share")).toBeOnTheScreen();
  });

  test("the choice of documents survives a drop of the signal", async () => {
    await uncheckDocument(await renderSharePage(sender), "Defect report");

    await act(() => sender.device.setOnline(false));
    await screen.findByText("Connect to share");
    await act(() => sender.device.setOnline(true));

    expect(screen.getByRole("checkbox", { name: "Defect report" })).not.toBeChecked();
  });

  test("a server error can be retried", async () => {
    server.addFault({ path: /\/shares$/, status: 503, count: 1 });
    const app = await renderSharePage(sender);

    await pressButton(app, "Try again");

    expect(await findButton("Sync and share")).toBeOnTheScreen();
  });
});

describe("creating a code", () => {
  test("Sync and share leads to a code with its contents and expiry", async () => {
    await createCode(await renderSharePage(sender));

    expect(
      screen.getByText("Anyone with this code gets 2 rooms, 3 defects, 1 photo and 1 document."),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Valid until .+, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test("a synced project with a current report needs no print and no push", async () => {
    await sender.exportDocument("report");
    await sender.sync();
    const requestCount = server.requests.length;

    await createCode(await renderSharePage(sender), "Create QR code");

    const posts = server.requests.slice(requestCount).filter(({ method }) => method === "POST");
    expect(posts.map(({ path }) => path)).toEqual(["/sync/pull", "/shares"]);
    expect(sender.device.printedHtml).toHaveLength(1);
  });

  test("an outdated report is replaced by a new one", async () => {
    await sender.exportDocument("report");
    await addDefect(sender, sender.rooms[1], { text: "Loose skirting" });

    const share = await createCode(await renderSharePage(sender));

    const [report] = await listDocumentExports(sender.database, sender.project.id);
    expect(share.documentExportIds).toEqual([report.id]);
    expect(sender.device.readStoredFile(report.filePath).toString()).toContain("Loose skirting");
  });

  test("the report has a defect that another phone synced while the socket was down", async () => {
    await sender.exportDocument("report");
    await sender.sync();
    const otherPhone = await pullToNewPhone(server, sender.account);
    await addDefect(otherPhone, sender.rooms[1], { text: "Loose skirting" });
    await otherPhone.sync();

    const share = await createCode(await renderSharePage(sender), "Create QR code");

    const report = await getRecord(sender.database, "documentExports", share.documentExportIds[0]);
    expect(sender.device.readStoredFile(report.filePath).toString()).toContain("Loose skirting");
  });

  test("an unchecked document is left out", async () => {
    const [report] = await sender.exportDocument("report");
    await sender.exportDocument("certificate");
    const app = await renderSharePage(sender);

    await uncheckDocument(app, "Acceptance certificate");

    expect((await createCode(app)).documentExportIds).toEqual([report.id]);
  });

  test("a number that follows a deleted defect reaches the recipient without a report", async () => {
    const { database, device, rooms, defects } = sender;
    await sender.exportDocument("report");
    await deleteRecord(database, device.services.fileStore, "defects", defects[1].id);
    await addDefect(sender, rooms[0]);
    const app = await renderSharePage(sender);
    await uncheckDocument(app, "Defect report");
    const share = await createCode(app);

    const [recipient] = await createSyncDevices(server, 1);
    const projectId = await importShare(recipient.database, recipient.device.services, share.id);

    const [kitchen] = (await readProjectTree(recipient.database, projectId)).rooms;
    expect(kitchen.defects.map((defect) => defect.label)).toEqual(["D-1.1", "D-1.3"]);
  });

  test("a failed photo upload names its cause and creates no code", async () => {
    server.addFault({ method: "PUT", status: 413, errorCode: "quota_exceeded" });

    await pressButton(await renderSharePage(sender), "Sync and share");

    expect(await screen.findByText(/^Your account's storage is full/)).toBeOnTheScreen();
    expect(await sender.fetchShares()).toEqual([]);
  });

  test("a retry after a failed upload reuses the report", async () => {
    server.addFault({ path: /^\/document-exports\//, dropConnection: true, count: 1 });
    const app = await renderSharePage(sender);
    await pressButton(app, "Sync and share");
    await screen.findByText("The documents weren't uploaded");

    await createCode(app);

    expect(sender.device.printedHtml).toHaveLength(1);
  });

  test("a photo that another phone has not uploaded stops the share", async () => {
    server.addFault({ method: "PUT", dropConnection: true, count: 1 });
    await sender.sync();
    const account = { user: sender.account.user, token: sender.account.tokens[1] };
    const otherPhone = await createSyncDevice({ apiUrl: server.baseUrl, ...account });
    await otherPhone.sync();

    await pressButton(await renderSharePage({ ...otherPhone, account }), "Sync and share");

    expect(await screen.findByText(/Sync the phone that added them/)).toBeOnTheScreen();
  });
});

describe("a live code", () => {
  let share;

  beforeEach(async () => {
    share = await sender.syncAndShare();
  });

  test("is shown again when the page is reopened", async () => {
    await renderSharePage(sender);

    expect(await findDisplayedShareId()).toBe(share.id);
    expect(screen.queryByText(CHANGED_NOTICE)).not.toBeOnTheScreen();
  });

  test.each([
    ["an unsynced", () => {}],
    ["a synced", () => sender.sync()],
  ])("says that the project has changed after %s edit", async (_description, finishEdit) => {
    await addDefect(sender, sender.rooms[1]);
    await finishEdit();

    await renderSharePage(sender);

    expect(await findButton(CHANGED_NOTICE)).toBeOnTheScreen();
  });

  test("stays reachable beside the new code that replaces it", async () => {
    await addDefect(sender, sender.rooms[1]);
    const app = await renderSharePage(sender);
    await pressButton(app, CHANGED_NOTICE);
    const newShare = await createCode(app);
    expect(await findDisplayedShareId()).toBe(newShare.id);

    await pressButton(app, /, Valid until/);

    expect(await findDisplayedShareId()).toBe(share.id);
  });

  test("is sent as a link through the share sheet", async () => {
    await pressButton(await renderSharePage(sender), "Send link");

    expect(sender.device.sharedTexts).toEqual([expect.stringContaining(share.shareUrl)]);
  });

  test("shows when it was opened", async () => {
    await fetch(`${server.baseUrl}/shares/${share.id}`);

    await renderSharePage(sender);

    expect(await screen.findByText(/^Opened .*at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test("stays on screen when the signal drops", async () => {
    await renderSharePage(sender);
    await findDisplayedShareId();

    await act(() => sender.device.setOnline(false));

    expect(await findDisplayedShareId()).toBe(share.id);
    expect(await findButton("Revoke")).toBeDisabled();
  });

  test("is kept if the user cancels the warning that a copy cannot be recalled", async () => {
    const app = await renderSharePage(sender);
    await pressButton(app, "Revoke");
    expect(await screen.findByRole("alertdialog")).toHaveTextContent(/cannot recall a copy/);

    await app.answerDialog("Cancel");

    expect(await sender.fetchShares()).toHaveLength(1);
  });

  test("is still shown after a revocation that failed", async () => {
    server.addFault({ method: "DELETE", dropConnection: true });
    const app = await renderSharePage(sender);

    await pressButton(app, "Revoke");
    await app.answerDialog("Revoke");

    expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
    expect(await findDisplayedShareId()).toBe(share.id);
  });
});

test("Android's back button returns from the form for another code to the live one", async () => {
  const app = await renderSharePage(sender);
  const share = await createCode(app);
  jest.replaceProperty(Platform, "OS", "android");
  await pressButton(app, "New code");
  await screen.findAllByRole("checkbox");

  await app.pressBackButton();

  expect(await findDisplayedShareId()).toBe(share.id);
});
