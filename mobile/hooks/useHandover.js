import { mapValues } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { COLLECTIONS } from "../database/collections";
import { deleteRecord } from "../database/deletion";
import { getRecord, insertRecord, listRecords, updateRecord } from "../database/records";
import { formatDecimal } from "../utils/numbers";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";
import { useRecordForm } from "./useRecordForm";

/** Returns a query for `{ project, meterReadings, handoverItems }`. */
export function useHandover(projectId) {
  return useDatabaseQuery(["handover", projectId], async (database) => {
    const project = await getRecord(database, "projects", projectId);
    if (project === null) return null;
    const listChildren = (name) => listRecords(database, name, { projectId }, "createdAt, id");
    return {
      project,
      meterReadings: await listChildren("meterReadings"),
      handoverItems: await listChildren("handoverItems"),
    };
  });
}

/** Returns `saveChanges(changes)`, which stores fields of the project and shows any failure. */
export function useSaveProjectChanges(projectId) {
  const database = useDatabase();
  const runAction = useRunAction();
  return (changes) => runAction(() => updateRecord(database, "projects", projectId, changes));
}

/**
 * The form of a meter reading or a handover item. `entry` is a stored record, or the initial
 * values of a new one, which have no `id`.
 */
export function useHandoverEntryForm({ collectionName, fieldNames, projectId, entry, onDone }) {
  const { i18n } = useTranslation();
  const database = useDatabase();
  const { fileStore } = useDeviceServices();
  const runAction = useRunAction();
  const toText = (value) =>
    typeof value === "string" ? value : formatDecimal(value, i18n.language);
  const defaultValues = Object.fromEntries(fieldNames.map((name) => [name, toText(entry[name])]));

  const form = useRecordForm({
    schema: COLLECTIONS[collectionName].schema.pick(mapValues(defaultValues, () => true)),
    record: entry,
    defaultValues,
    async onSave({ values, changes, seenValues }) {
      if (entry.id) await updateRecord(database, collectionName, entry.id, changes, seenValues);
      else await insertRecord(database, collectionName, { ...values, projectId });
      onDone();
    },
  });

  function deleteEntry() {
    return runAction(async () => {
      await deleteRecord(database, fileStore, collectionName, entry.id);
      onDone();
    });
  }

  return { ...form, deleteEntry };
}
