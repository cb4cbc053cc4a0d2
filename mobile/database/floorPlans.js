import { deleteRecordRows } from "./deletion";
import {
  applyEdit,
  assertProjectWritable,
  insertRecord,
  listRecords,
  updateRecord,
} from "./records";
import { selectRows, updateColumns, upsertRows } from "./rows";

// Two offline devices can each add a plan. The newest one is the project's plan.
function listFloorPlans(database, projectId) {
  return listRecords(database, "floorPlans", { projectId }, "createdAt, id");
}

export async function getFloorPlan(database, projectId) {
  return (await listFloorPlans(database, projectId)).at(-1) ?? null;
}

/** Deletes the project's plan. Call `deleteQueuedFiles` after the commit. */
export function deleteFloorPlan(database, projectId, { keepPins }) {
  return database.write(async (transaction) => {
    await assertProjectWritable(transaction, projectId);
    for (const floorPlan of await listFloorPlans(transaction, projectId)) {
      await deleteRecordRows(transaction, "floorPlans", floorPlan.id);
    }
    if (keepPins) return;
    const condition = "projectId = ? AND pin IS NOT NULL AND deleted = 0";
    const defects = await selectRows(transaction, "defects", condition, [projectId]);
    const now = transaction.getNow();
    const unpinnedDefects = defects.map((defect) => applyEdit(defect, { pin: null }, now));
    await upsertRows(transaction, "defects", unpinnedDefects);
  });
}

/** Creates the record of a file that is already stored at `localPath`, replacing any other plan. */
export function createFloorPlan(database, { localPath, ...fields }, { keepPins = true } = {}) {
  return database.write(async (transaction) => {
    await deleteFloorPlan(transaction, fields.projectId, { keepPins });
    const floorPlan = await insertRecord(transaction, "floorPlans", fields);
    await updateColumns(transaction, "floorPlans", [floorPlan.id], { localPath });
    return { ...floorPlan, localPath };
  });
}

/** `pin` is `{ x, y }` in fractions of the plan, or null to remove it. */
export function setDefectPin(database, defectId, pin) {
  return updateRecord(database, "defects", defectId, { pin });
}
