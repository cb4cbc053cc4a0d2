import { waitFor } from "@testing-library/react-native";

import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { findButton, pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";
import { getPrintedText } from "./printedText";

/** Opens the Project page of `seedInspection`. `seedMore(phone, seeded)` runs first. */
export async function renderInspection(description, seedMore) {
  const device = createFakeDevice({ isOnline: false });
  const app = await renderApp({
    device,
    async seed(phone) {
      const seeded = await seedInspection(phone, { room: { done: true }, ...description });
      await seedMore?.(phone, seeded);
      return seeded;
    },
  });
  await pressButton(app, /^Flat 12/);
  return app;
}

export async function renderDocuments(description, seedMore) {
  const app = await renderInspection(description, seedMore);
  await pressButton(app, "Documents");
  return app;
}

/** Presses the button `name` and resolves with the file that reaches the share sheet. */
export async function shareFile(app, name = "Export PDF") {
  const { sharedFiles } = app.device;
  const expectedCount = sharedFiles.length + 1;
  await app.user.press(await findButton(name));
  await waitFor(() => expect(sharedFiles).toHaveLength(expectedCount));
  return sharedFiles.at(-1);
}

export async function exportText(app) {
  return getPrintedText((await shareFile(app)).bytes.toString());
}
