import { AppError } from "../domain/errors";
import { MAX_PHOTOS_PER_DEFECT } from "../domain/limits";
import { insertRecord } from "./records";
import { selectRows, updateColumns } from "./rows";
import { getOpenVisit } from "./visits";

/** Lists the photos of a defect or a draft, oldest first. */
export function listPhotos(database, defectId) {
  return selectRows(database, "photos", "defectId = ? AND deleted = 0 ORDER BY takenAt, id", [
    defectId,
  ]);
}

/** Returns the visit that a new photo would belong to and the defect's photo count in it. */
export function getPhotoUsage(database, defectId) {
  return database.read(async (reader) => {
    const defect = await reader.getFirst("SELECT projectId FROM defects WHERE id = ?", [defectId]);
    const visit = defect && (await getOpenVisit(reader, defect.projectId));
    const visitId = visit?.id ?? null;
    const { photoCount } = await reader.getFirst(
      "SELECT count(*) AS photoCount FROM photos WHERE defectId = ? AND visitId IS ? AND deleted = 0",
      [defectId, visitId],
    );
    return { visitId, photoCount };
  });
}

/** Creates the record of a file that is already stored at `localPath`. */
export function createPhoto(database, { localPath, ...fields }) {
  return database.write(async (transaction) => {
    const { visitId, photoCount } = await getPhotoUsage(transaction, fields.defectId);
    if (photoCount >= MAX_PHOTOS_PER_DEFECT) {
      throw new AppError(
        "photoLimit",
        `photoCount=${photoCount} has reached MAX_PHOTOS_PER_DEFECT=${MAX_PHOTOS_PER_DEFECT}`,
      );
    }
    const photo = await insertRecord(transaction, "photos", { ...fields, visitId });
    await updateColumns(transaction, "photos", [photo.id], { localPath });
    return { ...photo, localPath };
  });
}
