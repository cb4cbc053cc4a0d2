import { pick } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { deleteRecord } from "../database/deletion";
import { updateRecord } from "../database/records";
import { findOrCreateSavedDefect, listSavedDefects } from "../database/savedDefects";
import { savedDefectSchema } from "../domain/schemas";
import { useRunAction } from "./useAsyncAction";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";
import { useRecordForm } from "./useRecordForm";

const NEW_SAVED_DEFECT_VALUES = { text: "", categoryId: "walls", severity: "minor" };

export function useSavedDefects() {
  return useDatabaseQuery(["savedDefectList"], listSavedDefects);
}

/** Edits `savedDefect`, or adds one when it is undefined. */
export function useSavedDefectForm({ savedDefect, onSaved }) {
  const database = useDatabase();

  async function saveValues({ values, changes, seenValues }) {
    if (savedDefect) {
      await updateRecord(database, "savedDefects", savedDefect.id, changes, seenValues);
    } else {
      await findOrCreateSavedDefect(database, values);
    }
    onSaved();
  }

  return useRecordForm({
    schema: savedDefectSchema,
    record: savedDefect,
    defaultValues: pick(
      savedDefect ?? NEW_SAVED_DEFECT_VALUES,
      Object.keys(savedDefectSchema.shape),
    ),
    onSave: saveValues,
  });
}

/** Returns `requestDeletion(savedDefect)`, which asks first and resolves to true once deleted. */
export function useSavedDefectDeletion() {
  const { t } = useTranslation("inspection");
  const database = useDatabase();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { fileStore } = useDeviceServices();

  return ({ id, text }) =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: t("myDefects.deleteTitle"),
        message: t("myDefects.deleteMessage", { text }),
        confirmLabel: t("common:actions.delete"),
        isDestructive: true,
      });
      if (isConfirmed) await deleteRecord(database, fileStore, "savedDefects", id);
      return isConfirmed;
    });
}
