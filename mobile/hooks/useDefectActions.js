import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { copyDefect } from "../database/defects";
import { updateRecord } from "../database/records";
import { saveDefectForReuse } from "../database/savedDefects";
import { setDefectStatus } from "../database/visits";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDefectDeletion } from "./useDefectDeletion";
import { useToast } from "./useToast";

/**
 * Returns the edits of a recorded defect. Each shows its own failure and then resolves to
 * undefined. The object keeps its identity between renders.
 */
export function useDefectActions() {
  const { t } = useTranslation("inspection");
  const database = useDatabase();
  const runAction = useRunAction();
  const { showToast } = useToast();
  const { confirmDeletion, deleteDefects } = useDefectDeletion();

  return useMemo(
    () => ({
      updateDefect: (defect, changes) =>
        runAction(() => updateRecord(database, "defects", defect.id, changes)),

      changeStatus: (defect, status) =>
        runAction(() => setDefectStatus(database, defect.id, status)),

      addOccurrence: (defect) =>
        runAction(async () => {
          const [occurrence] = await copyDefect(database, defect.id, [defect.roomId]);
          return occurrence;
        }),

      copyToRooms: (defect, roomIds) =>
        runAction(async () => {
          const copies = await copyDefect(database, defect.id, roomIds);
          showToast(t("copy.done", { count: copies.length }), "success");
          return copies;
        }),

      saveForReuse: (defect) =>
        runAction(async () => {
          await saveDefectForReuse(database, defect.id);
          showToast(t("actions.savedForReuse"), "success");
        }),

      /** `onConfirm` runs before the delete, so that a screen showing the defect can close first. */
      requestDeletion: (defect, onConfirm) =>
        runAction(async () => {
          if (!(await confirmDeletion([defect]))) return;
          onConfirm?.();
          await deleteDefects([defect]);
        }),
    }),
    [confirmDeletion, database, deleteDefects, runAction, showToast, t],
  );
}
