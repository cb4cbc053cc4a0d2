import { startDraftDefect } from "../../database/draftDefects";
import { readRoomChecklist } from "../../database/roomChecklist";
import { addPhoto } from "../support/seedProject";
import { setUpRealServer } from "../support/servers";
import { removeRecord, setUpSyncedPhones, syncInOrder } from "./syncPhones";

const server = setUpRealServer();

async function setUpDraft() {
  const fixture = await setUpSyncedPhones(server);
  const fields = { roomId: fixture.room.id, categoryId: "walls" };
  return { ...fixture, draft: await startDraftDefect(fixture.phone.database, fields) };
}

test.each([
  ["room", "rooms"],
  ["project", "projects"],
])("a quick shot stays reachable after another phone deleted its %s", async (key, listName) => {
  const fixture = await setUpDraft();
  const { phone, otherPhone, room, draft } = fixture;
  const photo = await addPhoto(phone, draft);

  await removeRecord(otherPhone, listName, fixture[key]);
  await syncInOrder(otherPhone, phone, phone);

  expect(await readRoomChecklist(phone.database, room.id)).toMatchObject({
    drafts: [{ photos: [{ id: photo.id }] }],
  });
});

test("an empty draft does not undo the delete of its room", async () => {
  const { phone, otherPhone, room } = await setUpDraft();

  await removeRecord(otherPhone, "rooms", room);
  await syncInOrder(otherPhone, phone);

  expect(await readRoomChecklist(phone.database, room.id)).toBeNull();
});
