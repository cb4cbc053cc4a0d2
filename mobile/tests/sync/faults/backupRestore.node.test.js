import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { addPhoto } from "../../support/seedProject";
import { SERVER_START_TIMEOUT_MS, setUpRealServer } from "../../support/servers";
import {
  editDefect,
  hasPhotoFile,
  readDefect,
  readPhoto,
  removeRecord,
  setUpUnsyncedPhones,
  syncInOrder,
} from "../syncPhones";
import { runProgram } from "./postgres";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../../../server");

jest.setTimeout(SERVER_START_TIMEOUT_MS);
const server = setUpRealServer();
let backupDirectory, fixture, laterPhoto;

/** Runs the first shell block under `heading` in the server's manual, against the test server. */
async function runDocumentedCommands(heading) {
  const manual = await readFile(path.join(SERVER_DIRECTORY, "../docs/server.md"), "utf8");
  const [, commands] = manual.split(`## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  // The commands read every setting, but connect only to the database.
  const env = {
    ...process.env,
    BACKUP_DIRECTORY: backupDirectory,
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    PUBLIC_BASE_URL: server.baseUrl,
    REDIS_URL: "redis://127.0.0.1:0",
    SIGNING_SECRET: randomUUID(),
    MAIL_FROM: "keyday@example.com",
    SMTP_HOST: "127.0.0.1",
  };
  await runProgram("sh", ["-euc", commands], { cwd: SERVER_DIRECTORY, env });
}

async function restoreBackupAfterDiskLoss() {
  await Promise.all([server.killApi(), server.stopWorker()]);
  await rm(server.mediaDirectory, { recursive: true });
  await mkdir(server.mediaDirectory);
  await runDocumentedCommands("Restore");
  await server.startApi();
}

// Only `phone` holds the later edit and photo. `otherPhone` first syncs after the restore.
beforeAll(async () => {
  backupDirectory = await mkdtemp(path.join(tmpdir(), "keyday-backup-"));
  fixture = await setUpUnsyncedPhones(server, { photoCount: 2 });
  const { phone, otherPhone, defect, photos } = fixture;
  await phone.sync();
  await runDocumentedCommands("Backup");

  await editDefect(phone, defect, { comment: "Typed after the backup" });
  await removeRecord(phone, "photos", photos[1]);
  laterPhoto = await addPhoto(phone, defect);
  await phone.sync();

  await restoreBackupAfterDiskLoss();
  await syncInOrder(phone, otherPhone);
});

afterAll(() => rm(backupDirectory, { recursive: true }));

test("a photo from before the backup is served from it", async () => {
  expect(await hasPhotoFile(fixture.otherPhone, fixture.photos[0])).toBe(true);
});

test("an edit made after the backup is sent again", async () => {
  const { comment } = await readDefect(fixture.otherPhone, fixture.defect);

  expect(comment).toBe("Typed after the backup");
});

test("a photo taken after the backup is uploaded again", async () => {
  expect(await hasPhotoFile(fixture.otherPhone, laterPhoto)).toBe(true);
});

test("a photo deleted after the backup is deleted again", async () => {
  expect(await readPhoto(fixture.otherPhone, fixture.photos[1])).toBeNull();
});
