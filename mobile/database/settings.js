import { upsertRows } from "./rows";

/** Returns this phone's settings as one object. They belong to no account and are not synced. */
export async function readSettings(database) {
  const rows = await database.getAll("SELECT key, value FROM settings");
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function saveSetting(database, key, value) {
  return upsertRows(database, "settings", [{ key, value: JSON.stringify(value) }]);
}
