import { screen, waitFor } from "@testing-library/react-native";

import { COLLECTION_NAMES } from "../../database/collections";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/screenActions";
import { seedInspection } from "../support/seedProject";

test("deleting a project leaves no child row or file", async () => {
  const device = createFakeDevice();
  const defects = [{ photoCount: 1 }, { isDraft: true, photoCount: 1 }];
  const app = await renderApp({
    device,
    seed: (phone) => seedInspection(phone, { defects }),
  });
  await pressButton(app, "Actions for Flat 12");
  expect(device.listStoredPaths()).not.toEqual([]);

  await pressButton(app, "Delete");
  await app.answerDialog("Delete");
  await screen.findByText("No projects yet");

  await waitFor(() => expect(device.listStoredPaths()).toEqual([]));
  for (const tableName of COLLECTION_NAMES) {
    expect(await app.database.getAll(`SELECT * FROM ${tableName}`)).toEqual([]);
  }
});
