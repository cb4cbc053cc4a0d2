import { createSyncDevices } from "../../support/createSyncDevice";
import { buildJpeg } from "../../support/jpeg";
import { seedInspection } from "../../support/seedProject";
import { PHOTO_PATH, PUSH_PATH, setUpFakeApi } from "../../support/servers";
import { setUpUnsyncedPhones } from "../syncPhones";
import { startTcpProxy } from "./tcpProxy";

const server = setUpFakeApi();

const timeoutMs = 2000;
const LINK_BYTES_PER_SECOND = 100_000 / 8;
// Takes twice the timeout on that link.
const PHOTO_BYTES = 2 * (timeoutMs / 1000) * LINK_BYTES_PER_SECOND;

describe("at 100 kbit/s", () => {
  let proxy, phone, otherPhone;

  beforeEach(async () => {
    const target = { host: "127.0.0.1", port: Number(new URL(server.baseUrl).port) };
    proxy = await startTcpProxy(target, { bytesPerSecond: LINK_BYTES_PER_SECOND });
    [phone, otherPhone] = await createSyncDevices(server, 2, `http://127.0.0.1:${proxy.port}`);
    const { photo } = await seedInspection(phone, { photoCount: 1 });
    phone.device.writeStoredFile(photo.localPath, Buffer.concat([buildJpeg()], PHOTO_BYTES));
  });
  afterEach(() => proxy.stop());

  test("an upload outlasts the timeout while it makes progress", async () => {
    expect(await phone.sync({ timeoutMs })).toMatchObject({ uploads: { doneCount: 1 } });
  });

  test("a download outlasts the timeout while it makes progress", async () => {
    await phone.sync();

    expect(await otherPhone.sync({ timeoutMs })).toMatchObject({ downloads: { doneCount: 1 } });
  });
});

test("a push without a response times out as offline", async () => {
  const { phone } = await setUpUnsyncedPhones(server);
  server.addFault({ path: PUSH_PATH, responseDelayMs: 10 * timeoutMs });

  await expect(phone.sync({ timeoutMs })).rejects.toMatchObject({ kind: "offline" });
});

test("an upload without progress times out", async () => {
  const { phone } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  server.pauseRequests({ path: PHOTO_PATH });

  expect(await phone.sync({ timeoutMs })).toMatchObject({ uploads: { failedCount: 1 } });
});

test("a download without progress times out", async () => {
  const { phone, otherPhone } = await setUpUnsyncedPhones(server, { photoCount: 1 });
  await phone.sync();
  server.pauseRequests({ path: PHOTO_PATH });

  expect(await otherPhone.sync({ timeoutMs })).toMatchObject({ downloads: { failedCount: 1 } });
});
