import { requireDefect } from "./defects";
import { insertRecord, listRecords, updateRecord } from "./records";

export function listSavedDefects(database) {
  return listRecords(database, "savedDefects", {}, "text COLLATE NOCASE, id");
}

/** Returns the saved defect with this category and text, and creates it if there is none. */
export function findOrCreateSavedDefect(database, { categoryId, text, severity }) {
  return database.write(async (transaction) => {
    const [savedDefect] = await listRecords(transaction, "savedDefects", { categoryId, text });
    return savedDefect ?? insertRecord(transaction, "savedDefects", { categoryId, text, severity });
  });
}

/** Adds a custom defect to "My defects", and makes the record an occurrence of that entry. */
export function saveDefectForReuse(database, defectId) {
  return database.write(async (transaction) => {
    const defect = await requireDefect(transaction, defectId);
    const savedDefect = await findOrCreateSavedDefect(transaction, defect);
    await updateRecord(transaction, "defects", defectId, { savedDefectId: savedDefect.id });
    return savedDefect;
  });
}
