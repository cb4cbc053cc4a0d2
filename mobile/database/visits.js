import { AppError } from "../domain/errors";
import { numberVisits } from "../domain/visitSummary";
import { deleteRecordRows } from "./deletion";
import { getRecord, insertRecord, listRecords, updateRecord } from "./records";
import { addMissingResults, getVisitResult, setVisitResult } from "./visitResults";

/** Lists the project's visits, oldest first and numbered by `numberVisits`. */
export async function listVisits(database, projectId) {
  return numberVisits(await listRecords(database, "visits", { projectId }, "createdAt, id"));
}

/** Returns the numbered visit, or null if it is absent or deleted. */
export async function getVisit(database, visitId) {
  const record = await getRecord(database, "visits", visitId);
  if (record === null) return null;
  return (await listVisits(database, record.projectId)).find(({ id }) => id === visitId);
}

/** Returns the re-inspection in progress, or null. New defects and photos belong to it. */
export async function getOpenVisit(database, projectId) {
  return (await listVisits(database, projectId)).find((visit) => visit.isOpen) ?? null;
}

/** Starts a visit that covers the defects outstanding now. A visit in progress is returned as is. */
export function startVisit(database, fields) {
  return database.write(async (transaction) => {
    const openVisit = await getOpenVisit(transaction, fields.projectId);
    if (openVisit) return openVisit;
    const visit = await insertRecord(transaction, "visits", fields);
    await addMissingResults(transaction, visit);
    return visit;
  });
}

export function setVisitDate(database, visitId, visitDate) {
  return updateRecord(database, "visits", visitId, { visitDate });
}

export function finishVisit(database, visitId) {
  return database.write(async (transaction) => {
    const visit = await updateRecord(transaction, "visits", visitId, { completed: true });
    await addMissingResults(transaction, visit);
    return visit;
  });
}

/** An earlier visit cannot change, because later visits started from the statuses that it left. */
async function getLatestVisit(transaction, visitId) {
  const visit = await getVisit(transaction, visitId);
  if (visit === null) throw new AppError("recordMissing", `visitId=${visitId} does not exist`);
  if (!visit.isLatest) {
    throw new AppError("reinspection:errors.notLatest", `visitId=${visitId} has a later visit`);
  }
  return visit;
}

export function reopenVisit(database, visitId) {
  return database.write(async (transaction) => {
    const visit = await getLatestVisit(transaction, visitId);
    return updateRecord(transaction, "visits", visit.id, { completed: false });
  });
}

/**
 * Deletes the latest visit with its results and signatures, and restores the statuses that it
 * changed. Its photos and new defects stay in the project. Returns the deleted visit.
 */
export function deleteVisit(database, visitId) {
  return database.write(async (transaction) => {
    const visit = await getLatestVisit(transaction, visitId);
    const filter = { projectId: visit.projectId, visitId };
    const results = await listRecords(transaction, "visitResults", filter);
    for (const visitResult of results) {
      if (visitResult.result === "fixed") await setVisitResult(transaction, visitResult, null);
      await deleteRecordRows(transaction, "visitResults", visitResult.id);
    }
    for (const signature of await listRecords(transaction, "signatures", filter)) {
      await deleteRecordRows(transaction, "signatures", signature.id);
    }
    await deleteRecordRows(transaction, "visits", visitId);
    return visit;
  });
}

/** Sets a defect's status. During a visit that covers the defect, its result follows. */
export function setDefectStatus(database, defectId, status) {
  return database.write(async (transaction) => {
    const saveStatus = () => updateRecord(transaction, "defects", defectId, { status });
    const storedDefect = await getRecord(transaction, "defects", defectId);
    const visit = storedDefect && (await getOpenVisit(transaction, storedDefect.projectId));
    if (!visit || storedDefect.status === status) return saveStatus();

    const key = { visitId: visit.id, defectId };
    if (status === "fixed") {
      await setVisitResult(transaction, key, "fixed");
    } else {
      const wasChecked = Boolean((await getVisitResult(transaction, key))?.result);
      await saveStatus();
      await setVisitResult(transaction, key, wasChecked ? "not_fixed" : null);
    }
    return getRecord(transaction, "defects", defectId);
  });
}
