import { screen, waitFor } from "@testing-library/react-native";

import { listRecords } from "../../database/records";
import { createSender } from "../share/createSender";
import { findReadOnlyBanner, renderScanner } from "../share/shareScreens";
import { findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";

const SHARED_PHOTO_PATH = /^\/shares\/.+\/photos\//;

const server = setUpFakeApi();
const countDownloads = () =>
  server.requests.filter(({ path }) => SHARED_PHOTO_PATH.test(path)).length;

describe("when the connection drops on photo 3 of 10 of a QR import", () => {
  let app;

  beforeEach(async () => {
    const sender = await createSender(server, { photoCount: 10 });
    const share = await sender.syncAndShare();
    server.addFault({ path: SHARED_PHOTO_PATH, skipCount: 2, dropConnection: true });
    app = await renderScanner(server);
    await app.scanQrCode(share.shareUrl);
    await screen.findByText("The download didn't finish");
    server.clearFaults();
  });

  const listImagePaths = () =>
    app.device.listStoredPaths().filter((path) => path.startsWith("images/"));

  test("the project shows as incomplete, also after a restart", async () => {
    await app.restart();

    await pressButton(app, /^Flat 12.*Incomplete/);

    expect(await findButton(/^Incomplete: 8 files are missing/)).toBeOnTheScreen();
  });

  test("a retry finishes it with no duplicate", async () => {
    const earlierDownloadCount = countDownloads();

    await pressButton(app, "Try again");
    await findReadOnlyBanner();

    expect(await listRecords(app.database, "projects")).toHaveLength(1);
    expect(await listRecords(app.database, "photos")).toHaveLength(10);
    expect(listImagePaths()).toHaveLength(10);
    expect(countDownloads() - earlierDownloadCount).toBe(8);
  });

  test("it can be resumed from the project after a restart", async () => {
    await app.restart();
    await pressButton(app, /^Flat 12/);

    await pressButton(app, /Resume the download/);

    await waitFor(() => expect(listImagePaths()).toHaveLength(10));
    await waitFor(() => expect(screen.queryByText(/downloaded|^Incomplete/)).toBeNull());
  });
});
