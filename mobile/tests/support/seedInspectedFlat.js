import { createDefect } from "../../database/defects";
import { createFloorPlan } from "../../database/floorPlans";
import { createProject } from "../../database/projects";
import { createRoom } from "../../database/rooms";
import { updateColumns } from "../../database/rows";
import { savePhoto } from "../../media/capture";
import { storeImage } from "../../media/imageFiles";

/** Creates "Flat 12" from `{ roomName: [defectFields] }`. Defects are numbered in that order. */
export async function seedInspectedFlat(database, defectsByRoomName) {
  const project = await createProject(database, { title: "Flat 12", inspectionDate: "2026-01-09" });
  const rooms = [];
  const defects = [];
  for (const [name, roomDefects] of Object.entries(defectsByRoomName)) {
    const room = await createRoom(database, { projectId: project.id, name });
    rooms.push(room);
    for (const fields of roomDefects) {
      const createdAt = new Date(Date.UTC(2026, 0, 9, 9, defects.length)).toISOString();
      defects.push(await addDefect(database, room, { createdAt, ...fields }));
    }
  }
  return { project, rooms, defects };
}

export function addDefect(database, room, fields) {
  const defaults = { categoryId: "walls", text: "Crack", severity: "major" };
  return createDefect(database, { roomId: room.id, ...defaults, ...fields });
}

export function addPhoto(database, device, defect, size) {
  const { uri } = device.createCapture(size);
  return savePhoto(database, device.services, uri, { defectId: defect.id });
}

export async function addFloorPlan(database, device, project) {
  const id = database.createId();
  const { uri } = device.createCapture({ width: 1000, height: 1000 });
  const image = await storeImage(device.services, uri, id);
  return createFloorPlan(database, { id, projectId: project.id, ...image });
}

export function markAsReceived(database, project) {
  return updateColumns(database, "projects", [project.id], { readOnly: true });
}
