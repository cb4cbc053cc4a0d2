import { openDatabase } from "../../database/connection";
import { createFakeDevice } from "./createFakeDevice";

/** Opens the migrated database of `device`, or of a new one. */
export async function createTestDatabase({ device = createFakeDevice(), getNow } = {}) {
  const { openDatabaseConnection, createId } = device.services;
  return openDatabase({ connection: await openDatabaseConnection(), createId, getNow });
}
