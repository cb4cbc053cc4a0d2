import { createWallPhoto } from "./wallPhoto";

const TEXTS = {
  en: {
    title: "Flat 12",
    roomNames: ["Kitchen", "Living room", "Bedroom", "Bathroom"],
    locations: ["Left of window", "Above the door", "Behind the radiator"],
    comment: "Gap under the straightedge from socket height to the ceiling.",
    customText: "Pipe box is not fixed to the floor",
  },
  ru: {
    title: "Квартира 12",
    roomNames: ["Кухня", "Гостиная", "Спальня", "Ванная"],
    locations: ["Слева от окна", "Над дверью", "За радиатором"],
    comment: "Просвет под правилом от уровня розеток до потолка.",
    customText: "Короб стояка не закреплён к полу",
  },
};

/**
 * Launches a phone whose project has a partly inspected kitchen. `seedOptions` are `readOnly`,
 * `photoCount` (of the first defect) and `hasTransferFailures`.
 */
export async function launchWithKitchen(launchPhone, phoneOptions = {}, seedOptions = {}) {
  const { language = "en" } = phoneOptions;
  const images = await Promise.all([
    createWallPhoto(),
    createWallPhoto({ width: 1200, height: 900, seed: 7 }),
  ]);
  const imagesBase64 = images.map((bytes) => bytes.toString("base64"));
  const phone = await launchPhone({
    ...phoneOptions,
    seed: seedKitchen,
    seedArgument: { ...seedOptions, language, imagesBase64, texts: TEXTS[language] },
  });
  const { projectId, roomId, defectId } = phone.seeded;

  return {
    ...phone,
    openRoom: (params) => phone.navigate("RoomInspection", { roomId, ...params }),
    openDefect: () => phone.navigate("DefectDetail", { defectId }),
    openDefectList: () => phone.navigate("DefectList", { projectId }),
  };
}

// Runs in the page.
async function seedKitchen({ database, deviceServices, importModule }, options) {
  const { language, texts, imagesBase64, readOnly, hasTransferFailures, photoCount = 2 } = options;
  const { getCatalogDefect, listCatalogDefects } = importModule("catalog/catalogDefects");
  const { createDefect } = importModule("database/defects");
  const { createProject } = importModule("database/projects");
  const { updateRecord } = importModule("database/records");
  const { createRoom } = importModule("database/rooms");
  const { updateColumns } = importModule("database/rows");
  const { buildCatalogDefectFields } = importModule("domain/defects");
  const { savePhoto } = importModule("media/capture");
  const { createPreview } = importModule("media/imageFiles");

  const { id: projectId } = await createProject(database, {
    title: texts.title,
    inspectionDate: "2027-01-09",
    referenceSet: language === "ru" ? "RU" : "UK",
  });
  const roomIds = [];
  for (const [index, roomType] of ["kitchen", "living_room", "bedroom", "bathroom"].entries()) {
    const room = await createRoom(database, { projectId, roomType, name: texts.roomNames[index] });
    roomIds.push(room.id);
  }
  const [roomId] = roomIds;

  async function addDefect(catalogDefectId, fields = {}, imageCount = 0) {
    const entry = getCatalogDefect(catalogDefectId, language);
    const catalogFields = buildCatalogDefectFields(entry, language === "ru" ? "RU" : "UK");
    const { id: defectId } = await createDefect(database, { ...catalogFields, roomId, ...fields });
    const photoIds = [];
    for (let index = 0; index < imageCount; index += 1) {
      const bytes = Uint8Array.fromBase64(imagesBase64[index % imagesBase64.length]);
      const uri = URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
      const photo = await savePhoto(database, deviceServices, uri, { defectId });
      await createPreview(database, deviceServices, "photos", photo);
      photoIds.push(photo.id);
    }
    return { defectId, photoIds };
  }

  const { defectId, photoIds } = await addDefect(
    "walls.uneven_plaster",
    { measuredValue: 7, locationNote: texts.locations[0], comment: texts.comment },
    photoCount,
  );
  await addDefect("walls.plaster_crack", { locationNote: texts.locations[1] }, 1);
  const { defectId: plainDefectId } = await addDefect("walls.paint_runs");
  await addDefect("floor.uneven", { measuredValue: 6, locationNote: texts.locations[0] }, 1);
  await addDefect("floor.uneven", { locationNote: texts.locations[2], status: "disputed" });
  await addDefect(listCatalogDefects("floor", language)[1].id, {
    roomId: roomIds[1],
    status: "fixed",
  });
  await createDefect(database, {
    roomId,
    categoryId: "floor",
    text: texts.customText,
    severity: "critical",
  });

  const points = [
    [0.32, 0.34],
    [0.68, 0.64],
  ];
  await updateRecord(database, "photos", photoIds[0], {
    markup: [{ kind: "ellipse", color: "red", points }],
  });
  if (hasTransferFailures) {
    await updateColumns(database, "photos", [photoIds[0]], { uploadState: "failed" });
    await updateColumns(database, "photos", [photoIds[1]], { localPath: null, previewPath: null });
  }
  if (readOnly) await updateColumns(database, "projects", [projectId], { readOnly });

  return { projectId, roomId, emptyRoomId: roomIds[2], defectId, plainDefectId };
}
