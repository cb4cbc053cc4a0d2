import { getCatalogDefect } from "../../catalog/catalogDefects";
import { createDefect } from "../../database/defects";
import { insertRecord } from "../../database/records";
import { createRoom } from "../../database/rooms";
import { updateColumns } from "../../database/rows";
import { buildCatalogDefectFields } from "../../domain/defects";
import { savePhoto } from "../../media/capture";
import { createPreview } from "../../media/imageFiles";
import { seedProject } from "../projects/seedProject";

export const UNEVEN_PLASTER = { catalogDefectId: "walls.uneven_plaster" };
export const PLASTER_CRACK = { catalogDefectId: "walls.plaster_crack" };
export const UNEVEN_FLOOR = { catalogDefectId: "floor.uneven" };
export const LOOSE_PIPE_BOX = { categoryId: "walls", text: "Loose pipe box", severity: "minor" };

/**
 * Creates "Flat 12" with a kitchen and a bedroom. Each of `defects` goes into the kitchen and may
 * have a `photoCount`. Returns `{ project, room, defects, photos }`.
 */
export async function seedKitchen(database, device, options = {}) {
  const project = await seedProject(database, options.project);
  const projectId = project.id;
  const roomFields = { projectId, name: "Kitchen", roomType: "kitchen", ...options.room };
  const room = await createRoom(database, roomFields);
  await createRoom(database, { projectId, name: "Bedroom", roomType: "bedroom" });
  for (const fields of options.savedDefects ?? []) {
    await insertRecord(database, "savedDefects", fields);
  }

  const defects = [];
  const photos = [];
  for (const { photoCount = 0, ...fields } of options.defects ?? []) {
    const entry = getCatalogDefect(fields.catalogDefectId, "en");
    const catalogFields = entry && buildCatalogDefectFields(entry, project.referenceSet);
    const defect = await createDefect(database, { ...catalogFields, ...fields, roomId: room.id });
    defects.push(defect);
    for (let index = 0; index < photoCount; index += 1) {
      const { uri } = device.createCapture();
      const photo = await savePhoto(database, device.services, uri, { defectId: defect.id });
      await createPreview(database, device.services, "photos", photo);
      photos.push(photo);
    }
  }

  if (options.readOnly) await updateColumns(database, "projects", [projectId], { readOnly: true });
  return { project, room, defects, photos };
}
