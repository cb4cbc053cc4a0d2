import { range } from "es-toolkit";

import { getCatalogDefect } from "../../catalog/catalogDefects";
import { createDefect } from "../../database/defects";
import { createFloorPlan } from "../../database/floorPlans";
import { createProject } from "../../database/projects";
import { createRoom } from "../../database/rooms";
import { updateColumns } from "../../database/rows";
import { buildCatalogDefectFields } from "../../domain/defects";
import { savePhoto } from "../../media/capture";
import { storeImage } from "../../media/imageFiles";

// A `phone` is any `{ database, device }`. Only photos and floor plans need its `device`.

const DEFAULT_PROJECT = { title: "Flat 12", inspectionDate: "2027-01-09" };
const DEFAULT_DEFECT = { categoryId: "walls", text: "Crack", severity: "major" };

export function addDefect({ database }, room, fields) {
  return createDefect(database, { ...DEFAULT_DEFECT, ...fields, roomId: room.id });
}

export function addPhoto({ database, device }, defect) {
  return savePhoto(database, device.services, device.createCapture().uri, { defectId: defect.id });
}

export async function addFloorPlan({ database, device }, project) {
  const id = database.createId();
  const { uri } = device.createCapture({ width: 1000, height: 1000 });
  const image = await storeImage(device.services, uri, id);
  return createFloorPlan(database, { id, projectId: project.id, ...image });
}

export function markAsReceived({ database }, project) {
  return updateColumns(database, "projects", [project.id], { readOnly: true });
}

function getCatalogFields({ catalogDefectId }, { referenceSet }) {
  const entry = getCatalogDefect(catalogDefectId, "en");
  return entry && buildCatalogDefectFields(entry, referenceSet);
}

/**
 * Creates "Flat 12" and returns `{ project, rooms, defects, photos }`. Each of `rooms` may hold
 * `defects`, in creation order, and each defect a `photoCount`. `columns` sets local columns of the
 * project, such as `readOnly`, last.
 */
export async function seedProject(phone, { rooms = [], columns, ...projectFields } = {}) {
  const { database } = phone;
  const project = await createProject(database, { ...DEFAULT_PROJECT, ...projectFields });
  const seeded = { project, rooms: [], defects: [], photos: [] };

  for (const { defects = [], ...roomFields } of rooms) {
    const room = await createRoom(database, { ...roomFields, projectId: project.id });
    seeded.rooms.push(room);
    for (const { photoCount = 0, ...fields } of defects) {
      const defect = await addDefect(phone, room, {
        createdAt: new Date(seeded.defects.length).toISOString(),
        ...getCatalogFields(fields, project),
        ...fields,
      });
      seeded.defects.push(defect);
      for (let index = 0; index < photoCount; index += 1) {
        seeded.photos.push(await addPhoto(phone, defect));
      }
    }
  }
  if (columns) await updateColumns(database, "projects", [project.id], columns);
  return seeded;
}

/**
 * Like `seedProject`, with one kitchen that has the fields in `room`. It holds `defects`, or else
 * `defectCount` defects of which the first has `photoCount` photos. The result also has `projectId`
 * and the first `room`, `defect` and `photo`.
 */
export async function seedInspection(
  phone,
  {
    room,
    defectCount = 1,
    photoCount = 0,
    defects = range(defectCount).map((index) => (index === 0 ? { photoCount } : {})),
    ...projectFields
  } = {},
) {
  const rooms = [{ name: "Kitchen", ...room, defects }];
  const seeded = await seedProject(phone, { ...projectFields, rooms });
  return {
    ...seeded,
    projectId: seeded.project.id,
    room: seeded.rooms[0],
    defect: seeded.defects[0],
    photo: seeded.photos[0],
  };
}
