import { createDefect } from "../../database/defects";
import { createProject } from "../../database/projects";
import { createRoom } from "../../database/rooms";
import { savePhoto } from "../../media/capture";

export const STROKES = [
  [
    [0.1, 0.7],
    [0.3, 0.2],
    [0.5, 0.7],
  ],
];

export function addDefect(database, roomId, fields) {
  return createDefect(database, {
    roomId,
    categoryId: "walls",
    text: "Crack",
    severity: "major",
    ...fields,
  });
}

export function addPhoto(database, device, defectId, size) {
  return savePhoto(database, device.services, device.createCapture(size).uri, { defectId });
}

/** Creates "Flat 12" with a kitchen that is done. Each of `defects` may have a `photoCount`. */
export async function seedInspection(database, device, { defects = [{}], ...projectFields } = {}) {
  const { id: projectId } = await createProject(database, {
    title: "Flat 12",
    inspectionDate: "2027-01-09",
    ...projectFields,
  });
  const { id: roomId } = await createRoom(database, { projectId, name: "Kitchen", done: true });
  const defectIds = [];
  const photos = [];
  for (const [index, { photoCount = 0, ...fields }] of defects.entries()) {
    const createdAt = new Date(index).toISOString();
    const { id } = await addDefect(database, roomId, { createdAt, ...fields });
    defectIds.push(id);
    for (let count = 0; count < photoCount; count++)
      photos.push(await addPhoto(database, device, id));
  }
  return { projectId, roomId, defectIds, photos };
}
