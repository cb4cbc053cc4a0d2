import { pressButton } from "./locators";

const SIGNATURE_POINTS = Array.from({ length: 48 }, (_, index) => [
  0.16 + index * 0.013 + 0.06 * Math.cos(index * 0.4),
  0.45 - (0.3 - index * 0.004) * Math.sin(index * 0.4),
]);

export async function drawSignature(phone, label = "Signature area") {
  const pad = phone.page.getByRole("img", { name: label });
  await pad.scrollIntoViewIfNeeded();
  await phone.draw(pad, SIGNATURE_POINTS);
}

/** Taps the export button of the current screen and resolves with the shared PDF. */
export async function exportPdf(phone) {
  await pressButton(phone, /PDF$/);
  return phone.takeSharedFile();
}

/** Exports the document at `routeParams` of the Documents page, then leaves that page. */
export async function exportDocumentAt(phone, routeParams) {
  await phone.navigate("Documents", routeParams);
  const { bytes } = await exportPdf(phone);
  await pressButton(phone, /^(Back|Назад)$/);
  return bytes;
}

/**
 * A seed that runs in the page, after the demo's. It copies the demo's defects, photos and plan
 * into a new project of `roomCount` rooms. With `longText`, every text has its maximum length.
 */
export async function seedSizedProject({ database, importModule, demo }, options) {
  const { roomCount, defectsPerRoom, longText } = options;
  const { insertRecord } = importModule("database/records");
  const { updateColumns } = importModule("database/rows");
  const { MAX_LENGTHS } = importModule("domain/limits");
  const template = await importModule("database/projectTree").readProjectTree(
    database,
    demo.projectId,
  );
  const templateDefects = template.rooms.flatMap((room) => room.defects);

  const fillTexts = (limitNames) =>
    longText &&
    Object.fromEntries(
      Object.entries(limitNames).map(([fieldName, limitName]) => [
        fieldName,
        longText.repeat(100).slice(0, MAX_LENGTHS[limitName]),
      ]),
    );

  async function copyRecord(collectionName, record, fields) {
    const copy = await insertRecord(database, collectionName, {
      ...record,
      id: undefined,
      ...fields,
    });
    const { localPath, previewPath } = record;
    if (localPath)
      await updateColumns(database, collectionName, [copy.id], { localPath, previewPath });
    return copy;
  }

  const { id: projectId } = await copyRecord("projects", template.project, {
    rejected: Boolean(longText),
    ...fillTexts({
      title: "projectTitle",
      address: "address",
      clientName: "name",
      contractorName: "name",
      attendees: "attendees",
      rejectionReasons: "comment",
    }),
  });
  if (defectsPerRoom > 0) await copyRecord("floorPlans", template.floorPlan, { projectId });

  for (let roomIndex = 0; roomIndex < roomCount; roomIndex++) {
    const room = await copyRecord("rooms", template.rooms[roomIndex % template.rooms.length], {
      projectId,
      order: roomIndex,
      number: null,
      ...fillTexts({ name: "roomName", zone: "zone" }),
    });
    for (let defectIndex = 0; defectIndex < defectsPerRoom; defectIndex++) {
      const index = roomIndex * defectsPerRoom + defectIndex;
      const templateDefect = templateDefects[index % templateDefects.length];
      const defect = await copyRecord("defects", templateDefect, {
        roomId: room.id,
        label: null,
        pin: { x: 0.1 + 0.8 * ((index * 0.618) % 1), y: 0.1 + 0.8 * ((index * index * 0.137) % 1) },
        ...(longText && { textTranslations: null }),
        ...fillTexts({ text: "defectText", comment: "comment", locationNote: "locationNote" }),
      });
      for (const photo of templateDefect.photos)
        await copyRecord("photos", photo, { defectId: defect.id });
    }
  }
  return { projectId };
}
