import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { findButton, pressButton } from "../support/screenActions";
import { setUpFakeApi } from "../support/servers";
import { openTab } from "../sync/syncScreens";
import { createSender } from "./createSender";
import { setUpFakeSockets } from "./setUpFakeSockets";
import { findDisplayedShareId, renderSender, renderSharePage } from "./shareScreens";

const server = setUpFakeApi();
const sockets = setUpFakeSockets();
let sender;

beforeEach(async () => {
  sender = await createSender(server);
});

async function renderConnectedApp() {
  const app = await renderSender(sender);
  await waitFor(() => expect(sockets).toHaveLength(1));
  await sockets[0].acceptConnection();
  return app;
}

test("no socket is opened without an account", async () => {
  await renderApp();
  await screen.findByText("No projects yet");

  expect(sockets).toEqual([]);
});

test("waiting changes mark the sync button and start no sync", async () => {
  await renderConnectedApp();

  await sockets[0].receiveEvent({ type: "changes_waiting", cursor: "cursor-7" });

  expect(await findButton(/^Sync.*changes are waiting/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test("an opening appears on the share page", async () => {
  const share = await sender.syncAndShare();
  await renderSharePage(sender);
  await findDisplayedShareId();

  await fetch(`${server.baseUrl}/shares/${share.id}`);
  await sockets[0].receiveEvent({ type: "share_opened", shareId: share.id });

  expect(await screen.findByText(/^Opened .*at \d\d:\d\d$/)).toBeOnTheScreen();
});

test("the socket is closed in the background and reopened in the foreground", async () => {
  const app = await renderConnectedApp();

  await app.changeAppState("background");
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true]);

  await app.changeAppState("active");
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test("the socket is closed at sign-out", async () => {
  const app = await renderConnectedApp();

  await openTab(app, "Settings");
  await pressButton(app, "Sign out");
  await app.answerDialog("Sign out");

  await waitFor(() => expect(sockets.map((socket) => socket.isClosed)).toEqual([true]));
});
