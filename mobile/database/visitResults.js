import { v5 as createNameBasedId } from "uuid";

import { isOutstanding } from "../domain/defects";
import { AppError } from "../domain/errors";
import { visitResultSchema } from "../domain/schemas";
import { parseValues } from "../domain/validation";
import { applyEdit, getRecord, insertRecord, updateRecord } from "./records";
import { IS_LIVE, selectRow, upsertRows } from "./rows";

// A result is addressed by its key, `{ visitId, defectId }`.

/** Every device derives the same id, so two results for one key merge instead of duplicating. */
function getResultId({ visitId, defectId }) {
  return createNameBasedId(`${visitId}/${defectId}`, createNameBasedId.URL);
}

export function getVisitResult(database, key) {
  return getRecord(database, "visitResults", getResultId(key));
}

/**
 * Stores an empty result for each outstanding defect that `visit` does not cover yet. Its
 * `updatedAt` is the visit's start, so it loses a merge with a result recorded on another phone.
 */
export async function addMissingResults(transaction, visit) {
  const { id: visitId, projectId, ownerId, createdAt } = visit;
  const defects = await transaction.getAll(
    `SELECT id, status FROM defects
     WHERE projectId = ? AND status != 'fixed' AND ${IS_LIVE}
       AND id NOT IN (SELECT defectId FROM visitResults WHERE projectId = ? AND visitId = ?)`,
    [projectId, projectId, visitId],
  );
  const rows = defects.map(({ id: defectId, status }) => {
    const values = parseValues(visitResultSchema, { visitId, defectId, previousStatus: status });
    return applyEdit({ id: getResultId(values), ownerId, projectId }, values, createdAt);
  });
  await upsertRows(transaction, "visitResults", rows);
}

async function getDefect(transaction, defectId) {
  const defect = await selectRow(transaction, "defects", "id = ?", [defectId]);
  if (defect === null) throw new AppError("recordMissing", `defectId=${defectId} does not exist`);
  return defect;
}

/** Applies `changes` to the result, and notes the status that a correction has to restore. */
async function saveResult(transaction, visitId, defect, changes) {
  const key = { visitId, defectId: defect.id };
  const id = getResultId(key);
  const values = isOutstanding(defect) ? { ...changes, previousStatus: defect.status } : changes;
  return (await selectRow(transaction, "visitResults", "id = ?", [id]))
    ? updateRecord(transaction, "visitResults", id, values)
    : insertRecord(transaction, "visitResults", { id, ...key, ...values });
}

/** Records `result` ("fixed", "not_fixed" or null) and gives the defect the matching status. */
export function setVisitResult(database, { visitId, defectId }, result) {
  return database.write(async (transaction) => {
    const defect = await getDefect(transaction, defectId);
    const visitResult = await saveResult(transaction, visitId, defect, { result });
    const status = result === "fixed" ? "fixed" : visitResult.previousStatus;
    await updateRecord(transaction, "defects", defectId, { status });
    return visitResult;
  });
}

export function setVisitNote(database, { visitId, defectId }, note) {
  return database.write(async (transaction) => {
    const defect = await getDefect(transaction, defectId);
    return saveResult(transaction, visitId, defect, { note });
  });
}
