import { refreshReferenceFields } from "../../database/defects";
import { deleteRecord } from "../../database/deletion";
import { listUnfinishedDrafts, startDraftDefect } from "../../database/draftDefects";
import { getRecord } from "../../database/records";
import { listSavedDefects, saveDefectForReuse } from "../../database/savedDefects";
import { createPreview } from "../../media/imageFiles";
import { createTestPhone } from "../support/createTestDatabase";
import { LOOSE_PIPE_BOX, UNEVEN_PLASTER } from "../support/sampleRecords";
import { addPhoto, seedInspection } from "../support/seedProject";

async function createKitchen(defects) {
  const phone = await createTestPhone();
  return { ...phone, ...(await seedInspection(phone, { defects, referenceSet: "UK" })) };
}

describe("refreshReferenceFields", () => {
  async function getLimitAfterRefresh(defectFields, referenceSet) {
    const { database, project, defects } = await createKitchen([defectFields]);
    await refreshReferenceFields(database, project.id, referenceSet);
    return (await getRecord(database, "defects", defects[0].id)).limitMax;
  }

  test("applies the limit of the new reference set", async () => {
    expect(await getLimitAfterRefresh(UNEVEN_PLASTER, "RU")).toBe(5);
  });

  test("removes the limit when no reference set is chosen", async () => {
    expect(await getLimitAfterRefresh(UNEVEN_PLASTER, "none")).toBeNull();
  });

  test("keeps a limit that the user edited", async () => {
    const defect = { ...UNEVEN_PLASTER, limitMax: 9, referenceEdited: true };

    expect(await getLimitAfterRefresh(defect, "RU")).toBe(9);
  });

  test("keeps the limit of a record with an unknown catalog id", async () => {
    const defect = { ...LOOSE_PIPE_BOX, catalogDefectId: "walls.unknown", limitMax: 9 };

    expect(await getLimitAfterRefresh(defect, "RU")).toBe(9);
  });
});

test("saving the same custom defect twice gives one entry in My defects", async () => {
  const { database, defects } = await createKitchen([LOOSE_PIPE_BOX, LOOSE_PIPE_BOX]);

  for (const defect of defects) await saveDefectForReuse(database, defect.id);

  expect(await listSavedDefects(database)).toMatchObject([LOOSE_PIPE_BOX]);
});

test("starting a draft keeps an earlier one that has only a photo", async () => {
  const { device, database, room } = await createKitchen([]);
  const fields = { roomId: room.id, categoryId: "walls" };
  const { id } = await startDraftDefect(database, fields);
  await addPhoto({ database, device }, { id });

  await startDraftDefect(database, fields);

  expect(await listUnfinishedDrafts(database, room.id)).toMatchObject([{ id }]);
});

test("a photo that is deleted while its preview is made leaves no file", async () => {
  const { device, database, defects } = await createKitchen([UNEVEN_PLASTER]);
  const { services } = device;
  const photo = await addPhoto({ database, device }, defects[0]);

  await Promise.all([
    createPreview(database, services, "photos", photo),
    deleteRecord(database, services.fileStore, "photos", photo.id),
  ]);

  expect(device.listStoredPaths()).toEqual([]);
});
