import { countConflicts } from "../../../database/conflicts";
import { listRecords } from "../../../database/records";
import { countUnsyncedRecords } from "../../../database/unsyncedWork";
import { hasPhotoFile, syncInOrder } from "../syncPhones";

/** Syncs both phones of `fixture` and checks that each holds the inspection exactly once. */
export async function expectRecovery({ phone, otherPhone, defect, photos }) {
  await syncInOrder(phone, otherPhone);

  for (const syncedPhone of [phone, otherPhone]) {
    const { database } = syncedPhone;
    expect(await listRecords(database, "defects")).toMatchObject([
      { id: defect.id, text: defect.text },
    ]);
    expect(await listRecords(database, "photos")).toHaveLength(photos.length);
    for (const photo of photos) expect(await hasPhotoFile(syncedPhone, photo)).toBe(true);
    expect(await countUnsyncedRecords(database)).toBe(0);
    expect(await countConflicts(database)).toBe(0);
  }
}
