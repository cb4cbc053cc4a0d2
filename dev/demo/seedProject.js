import { Asset } from "expo-asset";

import { getCatalogDefect } from "../../mobile/catalog/catalogDefects";
import { createDefect } from "../../mobile/database/defects";
import { createFloorPlan } from "../../mobile/database/floorPlans";
import { createPhoto } from "../../mobile/database/photos";
import { createProject } from "../../mobile/database/projects";
import { insertRecord } from "../../mobile/database/records";
import { createRoom } from "../../mobile/database/rooms";
import { storeNumbers } from "../../mobile/database/storedNumbers";
import { setVisitNote, setVisitResult } from "../../mobile/database/visitResults";
import { finishVisit, startVisit } from "../../mobile/database/visits";
import { buildCatalogDefectFields } from "../../mobile/domain/defects";
import { i18n } from "../../mobile/locales";
import { createPreview, storeImage } from "../../mobile/media/imageFiles";
import { DEMO_IMAGES } from "./demoImages";

// `context` is { database, deviceServices, language }.

async function storeDemoImage({ database, deviceServices }, imageName) {
  const [asset] = await Asset.loadAsync(DEMO_IMAGES[imageName]);
  const id = database.createId();
  return { id, ...(await storeImage(deviceServices, asset.localUri, id)) };
}

async function seedPhotos(context, defectId, photos = []) {
  const { database, deviceServices } = context;
  for (const { image, markup } of photos) {
    const file = await storeDemoImage(context, image);
    const takenAt = database.getNow();
    const photo = await createPhoto(database, { ...file, defectId, markup, takenAt });
    await createPreview(database, deviceServices, "photos", photo);
  }
}

/** Returns `descriptions`, each with the `defectId` that it was given. */
async function seedDefects(context, project, roomId, descriptions = []) {
  const seededDefects = [];
  for (const { photos, visit, ...fields } of descriptions) {
    const entry = getCatalogDefect(fields.catalogDefectId, context.language);
    const catalogFields = entry && buildCatalogDefectFields(entry, project.referenceSet);
    const defect = await createDefect(context.database, { ...catalogFields, ...fields, roomId });
    await seedPhotos(context, defect.id, photos);
    seededDefects.push({ defectId: defect.id, visit });
  }
  return seededDefects;
}

/** Stores a project description, such as the one in flat12.js, through the app's data layer. */
export async function seedProject(context, description, dateFields) {
  const { database, deviceServices, language } = context;
  const { fields, rooms = [], meterReadings = [], handoverItems = [] } = description;
  const t = i18n.getFixedT(language, "projects");
  const project = await createProject(database, { ...fields, ...dateFields });
  const projectId = project.id;

  const seededRooms = [];
  for (const { roomType, zone, done, defects, newDefects } of rooms) {
    const names = { name: t(`roomTypes.${roomType}`), zone: t(`zones.${zone}`) };
    const room = await createRoom(database, { ...names, projectId, roomType, done });
    const seededDefects = await seedDefects(context, project, room.id, defects);
    seededRooms.push({ roomId: room.id, roomType, defects: seededDefects, newDefects });
  }
  for (const meterReading of meterReadings) {
    await insertRecord(database, "meterReadings", { ...meterReading, projectId });
  }
  for (const handoverItem of handoverItems) {
    await insertRecord(database, "handoverItems", { ...handoverItem, projectId });
  }
  if (description.floorPlanImage) {
    const file = await storeDemoImage(context, description.floorPlanImage);
    const floorPlan = await createFloorPlan(database, { ...file, projectId });
    await createPreview(database, deviceServices, "floorPlans", floorPlan);
  }
  return { project, rooms: seededRooms };
}

/** Adds a finished re-inspection to the result of `seedProject`, and returns the visit. */
export async function seedVisit(context, { project, rooms }, visitDate) {
  const { database } = context;
  await storeNumbers(database, project.id);
  const { id: visitId } = await startVisit(database, { projectId: project.id, visitDate });
  for (const room of rooms) {
    for (const { defectId, visit } of room.defects.filter((defect) => defect.visit)) {
      await setVisitResult(database, { visitId, defectId }, visit.result);
      await setVisitNote(database, { visitId, defectId }, visit.note ?? "");
      await seedPhotos(context, defectId, visit.photos);
    }
    await seedDefects(context, project, room.roomId, room.newDefects);
  }
  return finishVisit(database, visitId);
}
