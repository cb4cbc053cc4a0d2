import { isEqual, mapValues, pickBy } from "es-toolkit";

import { AppError } from "../domain/errors";
import { parseValues } from "../domain/validation";
import { COLLECTIONS } from "./collections";
import { IS_LIVE, selectRow, selectRows, upsertRows } from "./rows";

// Every user edit passes through this module, which validates it, refuses it in a read-only
// project and marks the row dirty in the same transaction.

export function getSchema(collectionName, isDraft) {
  const { schema, draftSchema = schema } = COLLECTIONS[collectionName];
  return isDraft ? draftSchema : schema;
}

function selectOwnRow(database, collectionName, id) {
  return selectRow(database, collectionName, "id = ? AND ownerId IS ?", [id, database.ownerId]);
}

/** Returns the record, which may be a draft, or null if it is absent or deleted. */
export async function getRecord(database, collectionName, id) {
  const row = await selectOwnRow(database, collectionName, id);
  return row?.deleted === false ? row : null;
}

/** Lists the live records whose columns equal `filter`. `orderBy` is SQL. */
export function listRecords(database, collectionName, filter = {}, orderBy = "id") {
  const values = { ownerId: database.ownerId, ...filter };
  const condition = Object.keys(values)
    .map((column) => `${column} IS ?`)
    .join(" AND ");
  return selectRows(
    database,
    collectionName,
    `${condition} AND ${IS_LIVE} ORDER BY ${orderBy}`,
    Object.values(values),
  );
}

export async function assertProjectWritable(database, projectId) {
  const project = await database.getFirst("SELECT readOnly FROM projects WHERE id = ?", [
    projectId,
  ]);
  if (project?.readOnly) throw new AppError("readOnly", `projectId=${projectId} is read-only`);
}

/** Returns `row` with `values` and the bookkeeping of a local edit. */
export function applyEdit(row, values, updatedAt) {
  const editedRow = { ...row, ...values, updatedAt, syncError: null };
  return { ...editedRow, dirty: !editedRow.isDraft };
}

/**
 * Returns the row that is about to be edited or given a child. If a pull deleted it while it was
 * on screen, the edit wins: the row and its ancestors are restored.
 */
async function prepareRowForEdit(transaction, collectionName, id) {
  const row = await selectOwnRow(transaction, collectionName, id);
  if (row === null || (row.deleted && row.dirty)) {
    throw new AppError("recordMissing", `${collectionName} has no live record with id=${id}`);
  }
  await assertProjectWritable(transaction, row.projectId);
  if (!row.deleted) return row;

  const { parent } = COLLECTIONS[collectionName];
  if (parent) await prepareRowForEdit(transaction, parent.name, row[parent.idColumn]);
  const baseRecord = row.baseRecord && { ...row.baseRecord, deleted: false };
  const restoredRow = applyEdit(row, { deleted: false, baseRecord }, transaction.getNow());
  await upsertRows(transaction, collectionName, [restoredRow]);
  return restoredRow;
}

/** Creates a record and returns it. Omitted fields get their defaults; `createdAt` gets now. */
export function insertRecord(database, collectionName, fields) {
  return database.write(async (transaction) => {
    const { parent } = COLLECTIONS[collectionName];
    const parentRow =
      parent && (await prepareRowForEdit(transaction, parent.name, fields[parent.idColumn]));
    const { id = transaction.createId(), isDraft = parentRow?.isDraft ?? false } = fields;
    const projectId = collectionName === "projects" ? id : (parentRow?.projectId ?? null);
    const now = transaction.getNow();

    const values = parseValues(getSchema(collectionName, isDraft), { createdAt: now, ...fields });
    const emptyRow = { id, ownerId: transaction.ownerId, projectId, isDraft };
    const row = applyEdit(emptyRow, { ...values, deleted: false }, now);
    await upsertRows(transaction, collectionName, [row]);
    return getRecord(transaction, collectionName, id);
  });
}

/**
 * Applies `changes` and returns the record. `seenValues` holds what the editor showed before the
 * user typed: where a pull has replaced such a value, the server is told that both sides changed it.
 */
export function updateRecord(database, collectionName, id, changes, seenValues = {}) {
  return database.write(async (transaction) => {
    const row = await prepareRowForEdit(transaction, collectionName, id);
    const schema = getSchema(collectionName, row.isDraft).pick(mapValues(changes, () => true));
    const differsFromRow = (value, fieldName) => !isEqual(value, row[fieldName]);

    const values = pickBy(parseValues(schema, changes), differsFromRow);
    if (Object.keys(values).length === 0) return row;
    if (collectionName === "defects" && "text" in values) values.textTranslations ??= null;

    const replacedValues = pickBy(
      seenValues,
      (value, fieldName) => fieldName in values && differsFromRow(value, fieldName),
    );
    const isEditorStale = row.wasSent && Object.keys(replacedValues).length > 0;
    const baseRecord = isEditorStale ? { ...row.baseRecord, ...replacedValues } : row.baseRecord;
    const editedRow = applyEdit(row, { ...values, baseRecord }, transaction.getNow());
    await upsertRows(transaction, collectionName, [editedRow]);
    return editedRow;
  });
}
