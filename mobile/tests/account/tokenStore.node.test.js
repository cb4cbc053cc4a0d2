import { readToken, saveToken } from "../../api/tokenStore";
import { createFakeDevice } from "../support/createFakeDevice";

test("a token is never returned for another account", async () => {
  const { secureStore } = createFakeDevice().services;

  await saveToken(secureStore, "second-user-id", "second-token");

  expect(await readToken(secureStore, "first-user-id")).toBeNull();
});
