import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { findOrCreateDefect } from "../database/defects";
import { readDefectTree } from "../database/projectTree";
import { updateRecord } from "../database/records";
import { readNewDefectFields } from "../database/roomChecklist";
import { hasUserInput } from "../domain/defects";
import { AppError } from "../domain/errors";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDefectDeletion } from "./useDefectDeletion";
import { useDeviceServices } from "./useDeviceServices";

/** Returns what a room's checklist can do. The object keeps its identity between renders. */
export function useChecklistActions(roomId) {
  const { language } = useTranslation().i18n;
  const database = useDatabase();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { haptics } = useDeviceServices();
  const { confirmDeletion, deleteDefects } = useDefectDeletion();

  return useMemo(() => {
    async function checkRow({ source }) {
      haptics.playSelection();
      await database.write(async (transaction) => {
        const fields = await readNewDefectFields(transaction, { roomId, ...source }, language);
        if (fields === null) {
          throw new AppError("recordMissing", `roomId=${roomId} or the row's source is not live`);
        }
        await findOrCreateDefect(transaction, fields);
      });
    }

    async function uncheckRow(row) {
      const trees = await Promise.all(row.defects.map(({ id }) => readDefectTree(database, id)));
      const defects = compact(trees).map((tree) => tree.defect);
      const needsConfirmation =
        defects.length > 1 ||
        defects.some((defect) => row.source === null || hasUserInput(defect, row.text));
      if (needsConfirmation && !(await confirmDeletion(defects))) return;
      haptics.playSelection();
      await deleteDefects(defects);
    }

    async function setRoomDone(done) {
      await updateRecord(database, "rooms", roomId, { done });
      if (done) haptics.playSuccess();
    }

    return {
      checkRow: (row) => runAction(() => checkRow(row)),
      uncheckRow: (row) => runAction(() => uncheckRow(row)),
      setRoomDone: (done) => runAction(() => setRoomDone(done)),
      hideCategories: (hiddenCategoryIds) =>
        runAction(() => updateRecord(database, "rooms", roomId, { hiddenCategoryIds })),
      openDefect: (defectId) => navigation.navigate("DefectDetail", { defectId }),
      photographDefect: (defectId) => navigation.navigate("Camera", { defectId }),
      photographNewDefect: ({ source }) => navigation.navigate("Camera", { roomId, ...source }),
    };
  }, [confirmDeletion, database, deleteDefects, haptics, language, navigation, roomId, runAction]);
}
