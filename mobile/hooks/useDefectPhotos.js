import { useTranslation } from "react-i18next";

import { deleteRecord } from "../database/deletion";
import { getPhotoUsage, listPhotos } from "../database/photos";
import { getRecord } from "../database/records";
import { readNewDefectFields, readRoomWithProject } from "../database/roomChecklist";
import { savePhoto } from "../media/capture";
import { createPreview } from "../media/imageFiles";
import { useRunAction } from "./useAsyncAction";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";

/**
 * Queries `{ project, room, defect, photos, photoUsage }` for `defectId`, which may name a draft.
 * For an unchecked row (`roomId` with `catalogDefectId` or `savedDefectId`), `defect` holds the
 * fields of the future record and has no id.
 */
export function useDefectPhotos({ defectId = null, roomId, catalogDefectId, savedDefectId }) {
  const { language } = useTranslation().i18n;
  const source = { roomId, catalogDefectId, savedDefectId };

  return useDatabaseQuery(["defectPhotos", defectId, source], async (database) => {
    const defect = defectId
      ? await getRecord(database, "defects", defectId)
      : await readNewDefectFields(database, source, language);
    const parents = defect && (await readRoomWithProject(database, defect.roomId));
    return (
      parents && {
        ...parents,
        defect,
        photos: await listPhotos(database, defectId),
        photoUsage: await getPhotoUsage(database, defectId),
      }
    );
  });
}

export function usePhotoActions() {
  const { t } = useTranslation("photos");
  const database = useDatabase();
  const deviceServices = useDeviceServices();
  const runAction = useRunAction();
  const confirm = useConfirm();

  /** Returns how many of `uris` were stored. One failure is shown and stops no other file. */
  async function addPhotos(defect, uris) {
    const target = defect.id ? { defectId: defect.id } : { defectFields: defect };
    let savedCount = 0;
    for (const uri of uris) {
      const photo = await runAction(() => savePhoto(database, deviceServices, uri, target));
      if (photo) {
        savedCount += 1;
        // Not awaited: the badge and the next capture do not depend on the preview.
        runAction(() => createPreview(database, deviceServices, "photos", photo));
      }
    }
    if (savedCount > 0) deviceServices.haptics.playSuccess();
    return savedCount;
  }

  /** `onConfirm` runs before the delete, so that a screen showing the photo can move on first. */
  function requestDeletion(photo, onConfirm) {
    return runAction(async () => {
      const isConfirmed = await confirm({
        title: t("deleteDialog.title"),
        message: t("deleteDialog.message"),
        confirmLabel: t("common:actions.delete"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onConfirm();
      await deleteRecord(database, deviceServices.fileStore, "photos", photo.id);
    });
  }

  return { addPhotos, requestDeletion };
}
