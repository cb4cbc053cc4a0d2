import { openDatabase } from "../../database/connection";
import { createFakeDevice } from "./createFakeDevice";

/** Opens the migrated database of `device`, or of a new one. */
export async function createTestDatabase({ device = createFakeDevice(), getNow } = {}) {
  const { openDatabaseConnection, createId } = device.services;
  return openDatabase({ connection: await openDatabaseConnection(), createId, getNow });
}

/** Returns `{ database, device }` of a new phone with no screens and no account. */
export async function createTestPhone({ getNow } = {}) {
  const device = createFakeDevice();
  return { device, database: await createTestDatabase({ device, getNow }) };
}

/** Returns a `getNow` that advances by a second on each call, so records have a definite order. */
export function createIncrementingClock(startDate) {
  let timeMs = startDate.getTime();
  return () => new Date((timeMs += 1000)).toISOString();
}
