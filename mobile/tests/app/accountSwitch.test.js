import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/screenActions";
import { PUSH_PATH, setUpFakeApi } from "../support/servers";
import { findHeading, renderSignedInApp, submitCredentials } from "../sync/syncScreens";

const server = setUpFakeApi();

async function expireSessionOverPreview() {
  const app = await renderSignedInApp(server);
  const { promise: waitFor, resolve: resumeRequests } = Promise.withResolvers();
  server.addFault({ path: PUSH_PATH, count: 1, status: 401, waitFor });
  for (const name of [/^Sync/, "Keep working", /^Flat 12/, "Documents", "Preview"]) {
    await pressButton(app, name);
  }
  await findHeading("Preview");
  resumeRequests();
  return app;
}

test("another account does not see the document that the previous one left open", async () => {
  const app = await expireSessionOverPreview();

  await submitCredentials(app, await server.createAccount());

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("the same account returns to the page that it left open", async () => {
  const app = await expireSessionOverPreview();

  await submitCredentials(app, app.account);

  expect(await findHeading("Preview")).toBeOnTheScreen();
});
