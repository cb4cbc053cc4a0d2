import { screen, waitFor } from "@testing-library/react-native";

import { COLLECTION_NAMES } from "../../database/collections";
import { savePhoto } from "../../media/capture";
import { seedProject } from "../projects/seedProject";
import { pressButton } from "../projects/support";
import { createFakeDevice } from "../support/createFakeDevice";
import { renderApp } from "../support/renderApp";

async function seedProjectWithPhoto(database, device) {
  await seedProject(database, { rooms: [{ name: "Kitchen", defects: [{}, { isDraft: true }] }] });
  for (const { id } of await database.getAll("SELECT id FROM defects")) {
    await savePhoto(database, device.services, device.createCapture().uri, { defectId: id });
  }
}

test("deleting a project leaves no child row or file", async () => {
  const device = createFakeDevice();
  const app = await renderApp({
    device,
    seed: (database) => seedProjectWithPhoto(database, device),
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
