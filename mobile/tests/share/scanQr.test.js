import { act, screen, waitFor } from "@testing-library/react-native";

import { listRecords } from "../../database/records";
import { formatShareCode } from "../../domain/shareCodes";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { fillField, findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";
import { openTab } from "../sync/syncScreens";
import { createSender } from "./createSender";
import { findReadOnlyBanner, renderScanner } from "./shareScreens";

const PHOTO_PATH = /\/photos\//;

const server = setUpFakeApi();
let sender;
let share;

beforeEach(async () => {
  sender = await createSender(server, { photoCount: 2 });
  share = await sender.syncAndShare();
});

async function scanShare(switches) {
  const app = await renderScanner(server, switches);
  await app.scanQrCode(share.shareUrl);
  return app;
}

async function enterCode(app, text) {
  await pressButton(app, "Enter code");
  await fillField(app, "Code or link", text);
  await pressButton(app, "Get project");
}

async function scanAgain(app) {
  await findReadOnlyBanner();
  await pressButton(app, "Back");
  await openTab(app, "Scan QR");
  await app.scanQrCode(share.shareUrl);
}

describe("the scanner", () => {
  test("asks for the camera on first use", async () => {
    await renderScanner(server, { cameraPermission: "undetermined" });

    expect(await screen.findByTestId("qr-scanner-view")).toBeOnTheScreen();
  });

  test("has a torch", async () => {
    const app = await renderScanner(server);

    await app.user.press(await screen.findByRole("switch", { name: "Torch" }));

    expect(screen.getByTestId("qr-scanner-view")).toHaveProp("isTorchOn", true);
  });

  test("releases the camera on another tab", async () => {
    const app = await renderScanner(server);
    await screen.findByTestId("qr-scanner-view");

    await app.user.press(screen.getByLabelText("Projects"));

    expect(screen.queryByTestId("qr-scanner-view", { includeHiddenElements: true })).toBeNull();
  });

  test("explains a camera that does not start", async () => {
    await renderScanner(server, { cameraError: new Error("camera is in use") });

    expect(await screen.findByText("The camera didn't start")).toBeOnTheScreen();
  });

  test("says that a foreign code is not Keyday's, and keeps scanning", async () => {
    const app = await renderScanner(server);

    await app.scanQrCode("https://example.com/menu");

    expect(await screen.findByText("This is not a Keyday code")).toBeOnTheScreen();
    await app.scanQrCode(share.shareUrl);
    expect(await findReadOnlyBanner()).toBeOnTheScreen();
  });

  test("is not what Back returns to from the received project", async () => {
    const app = await scanShare();
    await findReadOnlyBanner();

    await pressButton(app, "Back");

    expect(await findButton(/^Flat 12.*Read-only/)).toBeOnTheScreen();
  });

  test("asks the configured server whatever host the code names", async () => {
    const app = await renderScanner(server);

    await app.scanQrCode(`http://127.0.0.1:0/s/${share.id}`);

    expect(await findReadOnlyBanner()).toBeOnTheScreen();
  });
});

describe("a typed code", () => {
  test("imports the project without the camera", async () => {
    const app = await renderScanner(server, { cameraPermission: "denied" });

    await enterCode(app, ` ${formatShareCode(share.id).toLowerCase()} `);

    expect(await findReadOnlyBanner()).toBeOnTheScreen();
  });

  test("that is too short is explained beside the field", async () => {
    await enterCode(await renderScanner(server), share.id.slice(1));

    expect(await screen.findByText(/^A code has 12 characters/)).toBeOnTheScreen();
  });

  test("that the server does not know stays in the field for correction", async () => {
    const app = await renderScanner(server);
    await enterCode(app, "0000 0000 0000");

    await pressButton(app, "Go back");

    expect(await screen.findByLabelText("Code or link")).toHaveDisplayValue("0000 0000 0000");
  });
});

describe("a link", () => {
  test("imports the project at the first launch, before sign-in", async () => {
    const initialUrl = `keyday://shares/${share.id}`;

    await renderApp({
      device: createFakeDevice({ apiUrl: server.baseUrl, initialUrl }),
      isFirstLaunch: true,
    });

    expect(await findReadOnlyBanner()).toBeOnTheScreen();
  });

  test("keeps the text of the form that it opened above", async () => {
    const app = await renderApp({ device: createFakeDevice({ apiUrl: server.baseUrl }) });
    await pressButton(app, "Create");
    await fillField(app, "Title", "Flat 88");

    await act(() => app.device.openUrl(`keyday://shares/${share.id}`));
    await findReadOnlyBanner();
    await pressButton(app, "Back");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Flat 88");
  });

  test("that is cut short is explained", async () => {
    await renderApp({ device: createFakeDevice({ initialUrl: "keyday://shares/7HQ2" }) });

    expect(await screen.findByText("This is not a Keyday code")).toBeOnTheScreen();
  });
});

describe("the import", () => {
  test("of an expired code says that it is no longer valid", async () => {
    await server.expireShares(sender.account.user.id);

    await scanShare();

    expect(await screen.findByText("This code is no longer valid")).toBeOnTheScreen();
  });

  test("asks for a connection, and succeeds on a retry", async () => {
    const app = await scanShare({ isOnline: false });
    await screen.findByText("Connect to receive the project");

    await act(() => app.device.setOnline(true));
    await pressButton(app, "Try again");

    expect(await findReadOnlyBanner()).toBeOnTheScreen();
  });

  test("names full storage and leaves no file", async () => {
    const app = await scanShare({ isStorageFull: true });

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(app.device.listStoredPaths()).toEqual([]);
  });

  test("shows its progress, and continues when the project is opened early", async () => {
    const download = Promise.withResolvers();
    server.addFault({ path: PHOTO_PATH, waitFor: download.promise, count: 1 });
    const app = await scanShare();
    await screen.findByText("1 of 2 files downloaded");
    await pressButton(app, "Open project");
    await findReadOnlyBanner();
    const progressText = await screen.findByText("1 of 2 files downloaded");

    download.resolve();

    await waitFor(() => expect(progressText).not.toBeOnTheScreen());
    expect(await listRecords(app.database, "photos", { localPath: null })).toEqual([]);
  });

  test("of a code scanned before opens the first copy", async () => {
    const app = await scanShare();

    await scanAgain(app);

    await findReadOnlyBanner();
    expect(await listRecords(app.database, "projects")).toHaveLength(1);
  });

  test("of a code that ended after the first scan still offers that copy", async () => {
    const app = await scanShare();
    await findReadOnlyBanner();
    await sender.revokeShare(share);

    await scanAgain(app);
    await screen.findByText("This code is no longer valid");
    await pressButton(app, "Open project");

    expect(await findButton(/^Kitchen, 2 defects/)).toBeOnTheScreen();
  });

  test("cannot be resumed after its code has ended, and the project says so", async () => {
    server.addFault({ path: PHOTO_PATH, dropConnection: true, count: 1 });
    const app = await scanShare();
    await screen.findByText("The download didn't finish");
    await pressButton(app, "Open project");
    await sender.revokeShare(share);

    await pressButton(app, /Resume the download/);

    expect(await findButton(/1 file is missing, The code is no longer valid/)).toBeOnTheScreen();
  });
});

test("a received project opens the sender's PDF offline, after its code has expired", async () => {
  const [certificate] = await sender.exportDocument("certificate");
  share = await sender.syncAndShare();
  const app = await scanShare();
  await findReadOnlyBanner();
  await server.expireShares(sender.account.user.id);
  app.device.setOnline(false);
  await app.restart();

  await pressButton(app, /^Flat 12/);
  await pressButton(app, "Documents");
  await pressButton(app, /^Acceptance certificate.*Accepted with defects/);

  await waitFor(() => expect(app.device.openedPdfs).toHaveLength(1));
  expect(app.device.openedPdfs[0].bytes).toEqual(
    sender.device.readStoredFile(certificate.filePath),
  );
});
