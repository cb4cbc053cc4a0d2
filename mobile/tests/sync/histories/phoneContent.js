import { COLLECTION_NAMES } from "../../../database/collections";
import { IS_LIVE, selectRows } from "../../../database/rows";

export function listLiveRows({ database }, collectionName) {
  return selectRows(database, collectionName, `${IS_LIVE} ORDER BY rowid`);
}

/** Returns every live row of `phone` by id, each with its `collectionName`. */
export async function readLiveRows(phone) {
  const rowsById = new Map();
  for (const collectionName of COLLECTION_NAMES) {
    for (const row of await listLiveRows(phone, collectionName)) {
      rowsById.set(row.id, { ...row, collectionName });
    }
  }
  return rowsById;
}
