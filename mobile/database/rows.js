import { chunk, mapValues } from "es-toolkit";

// Conversion between objects and table rows, with no rules applied. Edits go through records.js.

const BOOLEAN_COLUMNS = new Set([
  "completed",
  "deleted",
  "dirty",
  "done",
  "isDraft",
  "isRetained",
  "limitExclusive",
  "readOnly",
  "referenceEdited",
  "refused",
  "rejected",
  "resolved",
  "wasSent",
]);
const JSON_COLUMNS = new Set([
  "baseRecord",
  "hiddenCategoryIds",
  "limitBasis",
  "limitCaveat",
  "markup",
  "olderValues",
  "pendingBatch",
  "pin",
  "strokes",
  "syncError",
  "target",
  "textTranslations",
]);

// Keeps the widest table under SQLite's limit of 32,766 parameters per statement.
const ROWS_PER_STATEMENT = 250;

/** SQL condition for the rows that the user sees. */
export const IS_LIVE = "deleted = 0 AND isDraft = 0";
/** SQL operand for `IN`; its parameter is a JSON array. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

function decodeValue(value, column) {
  if (BOOLEAN_COLUMNS.has(column)) return value === 1;
  if (JSON_COLUMNS.has(column)) return JSON.parse(value);
  return value;
}

function encodeValue(value, column) {
  if (value === null) return null;
  if (BOOLEAN_COLUMNS.has(column)) return Number(value);
  if (JSON_COLUMNS.has(column)) return JSON.stringify(value);
  return value;
}

export function decodeRow(row) {
  return mapValues(row, decodeValue);
}

/** Selects from `tableName`. `condition` is SQL and may end with ORDER BY or LIMIT. */
export async function selectRows(database, tableName, condition, parameters) {
  const rows = await database.getAll(`SELECT * FROM ${tableName} WHERE ${condition}`, parameters);
  return rows.map(decodeRow);
}

export async function selectRow(database, tableName, condition, parameters) {
  const [row = null] = await selectRows(database, tableName, `${condition} LIMIT 1`, parameters);
  return row;
}

export function selectRowsByIds(database, tableName, ids) {
  return selectRows(database, tableName, `id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Inserts `rows`, which all have the same keys. A stored row keeps its other columns. */
export async function upsertRows(database, tableName, rows) {
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    const columns = Object.keys(rowChunk[0]);
    const placeholders = `(${columns.map(() => "?").join(", ")})`;
    await database.run(
      `INSERT INTO ${tableName} (${columns.map((column) => `"${column}"`).join(", ")})
       VALUES ${rowChunk.map(() => placeholders).join(", ")}
       ON CONFLICT DO UPDATE
       SET ${columns.map((column) => `"${column}" = excluded."${column}"`).join(", ")}`,
      rowChunk.flatMap((row) => columns.map((column) => encodeValue(row[column], column))),
    );
  }
}

/** Sets `values` on the rows with `ids`, without marking them dirty. */
export async function updateColumns(database, tableName, ids, values) {
  const columns = Object.keys(values);
  await database.run(
    `UPDATE ${tableName} SET ${columns.map((column) => `"${column}" = ?`).join(", ")}
     WHERE id IN ${JSON_LIST}`,
    [...columns.map((column) => encodeValue(values[column], column)), JSON.stringify(ids)],
  );
}
