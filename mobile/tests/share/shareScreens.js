import { screen } from "@testing-library/react-native";

import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/screenActions";
import { seedSession } from "../support/seedSession";
import { openTab } from "../sync/syncScreens";

const DISPLAYED_CODE = /^\w{4} \w{4} \w{4}$/;

export function renderSender({ device, account }) {
  return renderApp({
    device,
    seed: (phone) => seedSession(phone, account),
  });
}

export async function openSharePage(app) {
  await pressButton(app, /^Flat 12/);
  await pressButton(app, "Share by QR");
}

export async function renderSharePage(sender) {
  const app = await renderSender(sender);
  await openSharePage(app);
  return app;
}

/** Returns the share id that is printed under the QR code. */
export async function findDisplayedShareId() {
  await screen.findByRole("img", { name: "QR code of this project" });
  const [codeText] = screen.getAllByText(DISPLAYED_CODE);
  return codeText.props.children.replaceAll(" ", "");
}

/** Opens Scan QR on a new phone with no account. `switches` go to `createFakeDevice`. */
export async function renderScanner(server, switches) {
  const app = await renderApp({
    device: createFakeDevice({ apiUrl: server.baseUrl, ...switches }),
  });
  await openTab(app, "Scan QR");
  return app;
}

export function findReadOnlyBanner() {
  return screen.findByText("Read-only copy, received by QR code");
}
