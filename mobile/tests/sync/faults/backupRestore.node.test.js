import { randomUUID } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  addPhoto,
  editDefect,
  hasPhotoFile,
  readDefect,
  readPhoto,
  removeRecord,
  SERVER_START_TIMEOUT_MS,
  setUpRealServer,
  setUpUnsyncedPhones,
  syncInOrder,
} from "../fixtures";
import { runProgram } from "./postgres";

// Follows "Backup and restore" in docs/server.md.

const SERVER_DIRECTORY = path.resolve(__dirname, "../../../../server");

jest.setTimeout(SERVER_START_TIMEOUT_MS);
const server = setUpRealServer();
let backupDirectory, fixture, laterPhoto;

async function createBackup() {
  const dumpPath = path.join(backupDirectory, "keyday.dump");
  await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, server.databaseUrl]);
  await cp(server.mediaDirectory, path.join(backupDirectory, "media"), { recursive: true });
  return dumpPath;
}

async function restoreBackup(dumpPath) {
  const { baseUrl, databaseUrl, mediaDirectory } = server;
  // The command reads every setting, but connects only to the database.
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_BASE_URL: baseUrl,
    REDIS_URL: "redis://127.0.0.1:0",
    SIGNING_SECRET: randomUUID(),
    MAIL_FROM: "keyday@example.com",
    SMTP_HOST: "127.0.0.1",
  };
  await Promise.all([server.killApi(), server.stopWorker()]);
  await runProgram("pg_restore", [
    "--clean",
    "--single-transaction",
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);
  await rm(mediaDirectory, { recursive: true });
  await cp(path.join(backupDirectory, "media"), mediaDirectory, { recursive: true });
  await runProgram("poetry", ["-C", SERVER_DIRECTORY, "run", "keyday-change-epoch"], { env });
  await server.startApi();
}

// Only `phone` holds the later edit and photo. `otherPhone` first syncs after the restore.
beforeAll(async () => {
  backupDirectory = await mkdtemp(path.join(tmpdir(), "keyday-backup-"));
  fixture = await setUpUnsyncedPhones(server, { photoCount: 2 });
  const { phone, otherPhone, defect, photos } = fixture;
  await phone.sync();
  const dumpPath = await createBackup();

  await editDefect(phone, defect, { comment: "Typed after the backup" });
  await removeRecord(phone, "photos", photos[1]);
  laterPhoto = await addPhoto(phone, defect);
  await phone.sync();

  await restoreBackup(dumpPath);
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
