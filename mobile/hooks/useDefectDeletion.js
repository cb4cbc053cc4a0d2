import { sumBy } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { deleteRecordRows } from "../database/deletion";
import { deleteQueuedFiles } from "../database/fileDeletions";
import { getDefectText } from "../domain/defects";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";

/** Both functions take one or more occurrences of a defect, each with its `photos`. */
export function useDefectDeletion() {
  const { t, i18n } = useTranslation("inspection");
  const { language } = i18n;
  const database = useDatabase();
  const confirm = useConfirm();
  const { fileStore } = useDeviceServices();

  return useMemo(() => {
    function confirmDeletion(defects) {
      const text = getDefectText(defects[0], language);
      const photoCount = sumBy(defects, (defect) => defect.photos.length);
      return confirm({
        title:
          defects.length === 1
            ? t("deleteDialog.title")
            : t("deleteDialog.occurrencesTitle", { count: defects.length }),
        message:
          photoCount === 0
            ? t("deleteDialog.message", { text })
            : t("deleteDialog.messageWithPhotos", { text, count: photoCount }),
        confirmLabel: t("common:actions.delete"),
        isDestructive: true,
      });
    }

    async function deleteDefects(defects) {
      await database.write(async (transaction) => {
        for (const { id } of defects) await deleteRecordRows(transaction, "defects", id);
      });
      await deleteQueuedFiles(database, fileStore);
    }

    return { confirmDeletion, deleteDefects };
  }, [confirm, database, fileStore, language, t]);
}
