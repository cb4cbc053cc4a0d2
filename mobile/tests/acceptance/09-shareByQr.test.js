import { createSender } from "../share/createSender";
import {
  findDisplayedShareId,
  findReadOnlyBanner,
  renderScanner,
  renderSharePage,
} from "../share/shareScreens";
import { findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";

const server = setUpFakeApi();

test("9. a second device scans the code and opens the same rooms and defects read-only", async () => {
  const sender = await createSender(server);
  await sender.sync();
  const senderApp = await renderSharePage(sender);
  await pressButton(senderApp, "Create QR code");
  const shareId = await findDisplayedShareId();
  await senderApp.terminate();

  const recipientApp = await renderScanner(server);
  await recipientApp.scanQrCode(`${server.baseUrl}/s/${shareId}`);

  expect(await findReadOnlyBanner()).toBeOnTheScreen();
  expect(await findButton("Kitchen, 2 defects")).toBeOnTheScreen();
  expect(await findButton("Hall, 1 defect")).toBeOnTheScreen();
  await pressButton(recipientApp, /^All 3/);
  expect(await findButton(/^D-1\.1.*Dent by the window/)).toBeOnTheScreen();
  expect(await findButton(/^D-1\.2.*Chipped corner/)).toBeOnTheScreen();
  expect(await findButton(/^D-2\.1.*Scuffed paint/)).toBeOnTheScreen();
});
