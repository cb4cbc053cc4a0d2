import { screen } from "@testing-library/react-native";

import { listRecords } from "../../database/records";
import { createSender } from "../share/createSender";
import { renderScanner, renderSharePage } from "../share/shareScreens";
import { findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";

const server = setUpFakeApi();

test("10. a scan of a revoked code says that it is no longer valid", async () => {
  const sender = await createSender(server);
  const share = await sender.syncAndShare();
  const senderApp = await renderSharePage(sender);
  await pressButton(senderApp, "Revoke");
  await senderApp.answerDialog("Revoke");
  await findButton("Create QR code");
  await senderApp.terminate();

  const recipientApp = await renderScanner(server);
  await recipientApp.scanQrCode(share.shareUrl);

  expect(await screen.findByText("This code is no longer valid")).toBeOnTheScreen();
  expect(await listRecords(recipientApp.database, "projects")).toEqual([]);
});
