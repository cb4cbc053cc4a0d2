import { selectRows, upsertRows } from "./rows";

// A row exists from the shutter press until the photo's record is written.

export function insertPendingCapture(database, capture) {
  return upsertRows(database, "pendingCaptures", [capture]);
}

export function listPendingCaptures(database) {
  return selectRows(database, "pendingCaptures", "TRUE ORDER BY takenAt");
}

export function deletePendingCapture(database, id) {
  return database.run("DELETE FROM pendingCaptures WHERE id = ?", [id]);
}
