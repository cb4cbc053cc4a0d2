import { screen } from "@testing-library/react-native";

import { insertRecord } from "../../database/records";
import { createMissingPreviews } from "../../media/imageFiles";
import { renderApp } from "../support/renderApp";
import { UNEVEN_PLASTER } from "../support/sampleRecords";
import { pressButton, selectOption } from "../support/screenActions";
import { markAsReceived, seedProject } from "../support/seedProject";

/**
 * Starts the app on "Flat 12" with a bedroom and a kitchen that holds `defects`. `project` and
 * `room` hold fields, and `afterSeed(database, seeded)` may change the data.
 */
export function renderSeededApp(options = {}) {
  const { device, project, room, defects, savedDefects = [], readOnly, afterSeed } = options;
  const rooms = [
    { name: "Kitchen", roomType: "kitchen", ...room, defects },
    { name: "Bedroom", roomType: "bedroom" },
  ];
  async function seedKitchen(phone) {
    const { database } = phone;
    const seeded = await seedProject(phone, { ...project, rooms });
    await createMissingPreviews(database, phone.device.services);
    for (const fields of savedDefects) await insertRecord(database, "savedDefects", fields);
    if (readOnly) await markAsReceived(phone, seeded.project);
    await afterSeed?.(database, seeded);
    return seeded;
  }
  return renderApp({ device, seed: seedKitchen });
}

export async function openKitchen(app) {
  await pressButton(app, /^Flat 12/);
  await pressButton(app, /^Kitchen/);
  await screen.findByText(/^Flat 12 · /);
}

export async function renderKitchen(options) {
  const app = await renderSeededApp(options);
  if (options?.readOnly) await selectOption(app, "Received");
  await openKitchen(app);
  return app;
}

/** Opens the details of one defect in the kitchen. */
export async function renderDefect(defect = UNEVEN_PLASTER, options = {}) {
  const app = await renderKitchen({ ...options, defects: [defect] });
  await pressButton(app, /^Details: /);
  await screen.findByText("D-1.1");
  return app;
}
