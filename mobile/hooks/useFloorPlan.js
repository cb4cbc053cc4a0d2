import { deleteQueuedFiles } from "../database/fileDeletions";
import {
  createFloorPlan,
  deleteFloorPlan,
  getFloorPlan,
  setDefectPin,
} from "../database/floorPlans";
import { createPreview, storeImage } from "../media/imageFiles";
import { useRunAction } from "./useAsyncAction";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";

export function useFloorPlan(projectId) {
  return useDatabaseQuery(["floorPlan", projectId], (reader) => getFloorPlan(reader, projectId));
}

/** Each action shows its own failure. `options` is `{ keepPins }`. */
export function useFloorPlanActions(projectId) {
  const database = useDatabase();
  const deviceServices = useDeviceServices();
  const runAction = useRunAction();
  const { fileStore, haptics } = deviceServices;

  async function storePlan(temporaryUri, options) {
    const id = database.createId();
    const image = await storeImage(deviceServices, temporaryUri, id);
    try {
      return await createFloorPlan(database, { id, projectId, ...image }, options);
    } catch (error) {
      await fileStore.deleteFile(image.localPath);
      throw error;
    }
  }

  /** Resolves to whether the image became the project's plan. */
  async function importPlan(temporaryUri, options) {
    const floorPlan = await runAction(() => storePlan(temporaryUri, options));
    if (!floorPlan) return false;
    runAction(async () => {
      await fileStore.deleteTemporaryFile(temporaryUri);
      await deleteQueuedFiles(database, fileStore);
      await createPreview(database, deviceServices, "floorPlans", floorPlan);
    });
    return true;
  }

  function removePlan(options) {
    return runAction(async () => {
      await deleteFloorPlan(database, projectId, options);
      await deleteQueuedFiles(database, fileStore);
    });
  }

  function setPin(defectId, pin) {
    haptics.playSelection();
    return runAction(() => setDefectPin(database, defectId, pin));
  }

  return { importPlan, removePlan, setPin };
}
