import { listCopyTargets } from "../database/defects";
import { getPhotoUsage } from "../database/photos";
import { readDefectTree } from "../database/projectTree";
import { getRecord } from "../database/records";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** Queries `{ project, room, defect, photoUsage, savedDefect }`; null if the defect was deleted. */
export function useDefect(defectId) {
  return useDatabaseQuery(["defectDetail", defectId], async (database) => {
    const tree = await readDefectTree(database, defectId);
    return (
      tree && {
        ...tree,
        photoUsage: await getPhotoUsage(database, defectId),
        savedDefect: await getRecord(database, "savedDefects", tree.defect.savedDefectId),
      }
    );
  });
}

export function useCopyTargets(defect) {
  return useDatabaseQuery(["copyTargets", defect.id], (database) =>
    listCopyTargets(database, defect),
  );
}
