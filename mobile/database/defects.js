import { defectSchema } from "../domain/schemas";
import { parseValues } from "../domain/validation";
import { applyEdit, getRecord, insertRecord, updateRecord } from "./records";
import { selectRows, upsertRows } from "./rows";
import { getOpenVisit } from "./visits";

/** Applies what follows from a new defect: its project is in progress and its visit is noted. */
async function registerDefect(transaction, defect) {
  const project = await getRecord(transaction, "projects", defect.projectId);
  if (project?.status === "draft") {
    await updateRecord(transaction, "projects", project.id, { status: "in_progress" });
  }
  const visit = await getOpenVisit(transaction, defect.projectId);
  return visit ? updateRecord(transaction, "defects", defect.id, { visitId: visit.id }) : defect;
}

/** Creates a defect. With `fields.isDraft` it needs no text and counts nowhere until published. */
export function createDefect(database, fields) {
  return database.write(async (transaction) => {
    const defect = await insertRecord(transaction, "defects", fields);
    return defect.isDraft ? defect : registerDefect(transaction, defect);
  });
}

/** Applies `changes` to a draft and turns it and its photos into ordinary records. */
export function publishDraftDefect(database, defectId, changes) {
  return database.write(async (transaction) => {
    const draft = await updateRecord(transaction, "defects", defectId, changes);
    const photos = await selectRows(transaction, "photos", "defectId = ?", [defectId]);
    const now = transaction.getNow();
    const defect = applyEdit(draft, { ...parseValues(defectSchema, draft), isDraft: false }, now);
    const publishedPhotos = photos.map((photo) => applyEdit(photo, { isDraft: false }, now));
    await upsertRows(transaction, "defects", [defect]);
    await upsertRows(transaction, "photos", publishedPhotos);
    return registerDefect(transaction, defect);
  });
}
