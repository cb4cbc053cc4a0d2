import { insertRecord } from "../../database/records";
import { updateColumns } from "../../database/rows";
import { getLocalPath } from "../../sync/filePaths";
import { buildJpeg } from "../support/jpeg";
import { setUpRealServer } from "../support/servers";
import { setUpUnsyncedPhones } from "./syncPhones";

const server = setUpRealServer();

const MEBIBYTE = 1024 * 1024;

async function setUpPhoto(byteCount) {
  const { phone, photo } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  phone.device.writeStoredFile(photo.localPath, Buffer.concat([buildJpeg()], byteCount));
  return phone;
}

async function setUpDocument(byteCount) {
  const { phone, project } = await setUpUnsyncedPhones(server);
  const { id } = await insertRecord(phone.database, "documentExports", {
    projectId: project.id,
    type: "report",
  });
  const filePath = getLocalPath("documentExports", id);
  phone.device.writeStoredFile(filePath, Buffer.concat([Buffer.from("%PDF-")], byteCount));
  await updateColumns(phone.database, "documentExports", [id], { filePath });
  return phone;
}

describe.each([
  ["a photo", setUpPhoto, 10 * MEBIBYTE],
  ["a PDF", setUpDocument, 50 * MEBIBYTE],
])("%s", (_, setUpPhone, maxByteCount) => {
  test("of the maximum size uploads", async () => {
    const phone = await setUpPhone(maxByteCount);

    expect(await phone.sync()).toMatchObject({ uploads: { doneCount: 1 } });
  });

  test("that is one byte larger is reported as too large", async () => {
    const phone = await setUpPhone(maxByteCount + 1);

    expect(await phone.sync()).toMatchObject({
      uploads: { errorCode: "sync:errors.fileTooLarge" },
    });
  });
});
