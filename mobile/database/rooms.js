import { insertRecord } from "./records";

/** Adds a room at the end of its project's list. */
export function createRoom(database, fields) {
  return database.write(async (transaction) => {
    const { order } = await transaction.getFirst(
      `SELECT coalesce(max("order") + 1, 0) AS "order" FROM rooms WHERE projectId = ?`,
      [fields.projectId],
    );
    return insertRecord(transaction, "rooms", { ...fields, order });
  });
}
