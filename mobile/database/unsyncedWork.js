import { COLLECTION_NAMES, COLLECTIONS } from "./collections";
import { selectRows } from "./rows";
import { getAwaitsUploadCondition } from "./syncState";

const IS_REFUSED = "dirty = 1 AND syncError IS NOT NULL";

/** Adds up the account's rows over `sources`, which are `[tableName, condition]` pairs. */
async function countRows(database, sources) {
  const counts = sources.map(
    ([tableName, condition]) =>
      `(SELECT count(*) FROM ${tableName} WHERE ownerId IS ? AND ${condition})`,
  );
  const { rowCount } = await database.getFirst(
    `SELECT ${counts.join(" + ")} AS rowCount`,
    sources.map(() => database.ownerId),
  );
  return rowCount;
}

/** Counts the records of `collectionNames` with an edit or a file that the server lacks. */
export function countUnsyncedRecords(database, collectionNames = COLLECTION_NAMES) {
  return countRows(database, [
    ...collectionNames.map((name) => [name, "dirty = 1"]),
    ...collectionNames
      .filter((name) => COLLECTIONS[name].pathColumn)
      .map((name) => [name, `dirty = 0 AND wasSent = 1 AND ${getAwaitsUploadCondition(name)}`]),
  ]);
}

export function countRefusedRecords(database) {
  return countRows(
    database,
    COLLECTION_NAMES.map((name) => [name, IS_REFUSED]),
  );
}

/** Lists `{ collectionName, record }` for each record that the server refused, parents first. */
export function listRefusedRecords(database) {
  return database.read(async (reader) => {
    const items = [];
    for (const collectionName of COLLECTION_NAMES) {
      const condition = `ownerId IS ? AND ${IS_REFUSED}`;
      const records = await selectRows(reader, collectionName, condition, [reader.ownerId]);
      items.push(...records.map((record) => ({ collectionName, record })));
    }
    return items;
  });
}
