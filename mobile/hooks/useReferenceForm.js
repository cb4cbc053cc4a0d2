import { useTranslation } from "react-i18next";

import { getCatalogDefect } from "../catalog/catalogDefects";
import { getReferenceFields } from "../catalog/references";
import { updateRecord } from "../database/records";
import { buildReferenceChanges, referenceFormSchema } from "../domain/defectReference";
import { formatDecimal } from "../utils/numbers";
import { useAsyncAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useRecordForm } from "./useRecordForm";

/** Edits the unit, limits and reference of `defect`, or restores those of the catalog. */
export function useReferenceForm({ project, defect, onSaved }) {
  const { language } = useTranslation().i18n;
  const database = useDatabase();
  const entry = getCatalogDefect(defect.catalogDefectId, language);

  async function saveChanges(changes, seenValues) {
    await updateRecord(database, "defects", defect.id, changes, seenValues);
    onSaved();
  }

  const form = useRecordForm({
    schema: referenceFormSchema,
    record: defect,
    defaultValues: {
      measuredUnit: defect.measuredUnit,
      limitMin: formatDecimal(defect.limitMin, language),
      limitMax: formatDecimal(defect.limitMax, language),
      normRef: defect.normRef,
    },
    onSave: ({ changes, seenValues }) => saveChanges(buildReferenceChanges(changes), seenValues),
  });

  const [restoreReference] = useAsyncAction(() =>
    saveChanges({
      ...getReferenceFields(entry.id, project.referenceSet),
      measuredUnit: entry.unit ?? defect.measuredUnit,
      referenceEdited: false,
    }),
  );

  // Restoring the catalog's unit would change the meaning of a value measured in another.
  const keepsMeasurement =
    defect.measuredValue === null || !entry?.unit || entry.unit === defect.measuredUnit;

  return {
    ...form,
    canRestore: entry !== null && defect.referenceEdited && keepsMeasurement,
    restoreReference,
  };
}
