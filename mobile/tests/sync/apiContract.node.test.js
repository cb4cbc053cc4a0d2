import { randomUUID } from "node:crypto";
import { retry } from "es-toolkit";

import * as accounts from "../../api/accounts";
import { createApiClient } from "../../api/client";
import { downloadFile, uploadFile } from "../../api/files";
import { fetchChanges, pushBatch } from "../../api/sync";
import { COLLECTION_NAMES, toSyncRecord } from "../../database/collections";
import { createSyncDevice } from "../support/createSyncDevice";
import { seedInspection } from "../support/seedProject";
import { setUpFakeApi, setUpRealServer } from "../support/servers";
import { editDefect, removeRecord } from "./syncPhones";

// The app's screens are tested against the stand-in. These tests show that it answers like the server.
describe.each([
  ["the stand-in", setUpFakeApi],
  ["the real server", setUpRealServer],
])("%s", (_, setUpServer) => {
  const server = setUpServer();
  let account, phone, client, anonymousClient, project, defect, photo;

  beforeEach(async () => {
    account = await server.createAccount();
    phone = await createSyncDevice({ apiUrl: server.baseUrl, ...account });
    client = createApiClient(phone.device.services, account);
    anonymousClient = createApiClient(phone.device.services);
    ({ project, defect, photo } = await seedInspection(phone, { photoCount: 1 }));
    await phone.sync();
  });

  async function obtainCode(email, purpose) {
    await accounts.requestVerificationCode(anonymousClient, { email, purpose });
    const readCode = async () =>
      (await server.readMails()).find(({ to }) => to.includes(email)).text.match(/\b\d{6}\b/)[0];
    return retry(readCode, { retries: 400, delay: 100 });
  }

  function pushPhotoRecord(batchId = randomUUID()) {
    const record = { ...toSyncRecord("photos", photo), id: randomUUID() };
    return pushBatch(client, { batchId, photos: [{ record, baseRecord: null }] });
  }

  const createShare = () =>
    client.request({ method: "POST", url: "/shares", data: { projectId: project.id } });
  const fetchShare = ({ id }) => anonymousClient.request({ url: `/shares/${id}` });

  test("signs in with the right password", async () => {
    const { user } = await accounts.createSession(anonymousClient, account);

    expect(Object.keys(user).sort()).toEqual([
      "createdAt",
      "displayName",
      "email",
      "id",
      "language",
      "signerName",
    ]);
  });

  test("refuses a wrong password", async () => {
    const session = accounts.createSession(anonymousClient, { ...account, password: "wrong one" });

    await expect(session).rejects.toMatchObject({ status: 401, errorCode: "invalid_credentials" });
  });

  test("registers with the mailed code", async () => {
    const values = { email: "new@example.com", password: "long enough", displayName: "Owner" };
    const code = await obtainCode(values.email, "registration");

    const { user } = await accounts.registerAccount(anonymousClient, { ...values, code });

    expect(user).toMatchObject({ email: "new@example.com", displayName: "Owner", signerName: "" });
  });

  test("refuses a code that was not sent", async () => {
    const session = accounts.resetPassword(anonymousClient, { ...account, code: "000000" });

    await expect(session).rejects.toMatchObject({ status: 400, errorCode: "invalid_code" });
  });

  test.each([
    ["sign-out", () => accounts.revokeSession(client)],
    ["a delete request", () => accounts.requestAccountDeletion(client)],
    [
      "a password reset",
      async () => {
        const code = await obtainCode(account.email, "password_reset");
        await accounts.resetPassword(anonymousClient, { ...account, code });
      },
    ],
  ])("refuses the token after %s", async (_, endSession) => {
    await endSession();

    await expect(accounts.fetchProfile(client)).rejects.toMatchObject({ kind: "signInRequired" });
  });

  test("changes only the profile fields that are sent", async () => {
    const user = await accounts.updateProfile(client, { signerName: "Signer" });

    expect(user).toEqual({ ...account.user, signerName: "Signer" });
  });

  test("returns every list in a pull, with records as they were pushed", async () => {
    const page = await fetchChanges(client, null);

    expect(new Set(Object.keys(page))).toEqual(new Set(["cursor", "hasMore", ...COLLECTION_NAMES]));
    expect(page.defects).toEqual([toSyncRecord("defects", defect)]);
  });

  test("returns only the records after the cursor", async () => {
    const { cursor } = await fetchChanges(client, null);

    await pushPhotoRecord();

    expect(await fetchChanges(client, cursor)).toMatchObject({
      defects: [],
      photos: [{ hasFile: false }],
    });
  });

  test("applies a batch id once", async () => {
    const { batchId } = await pushPhotoRecord();

    await pushPhotoRecord(batchId);

    expect((await fetchChanges(client, null)).photos).toHaveLength(2);
  });

  test("refuses a file that has no record", async () => {
    const upload = uploadFile(client, `/photos/${randomUUID()}`, photo.localPath, "image/jpeg");

    await expect(upload).rejects.toMatchObject({ status: 404 });
  });

  test("hides a file from another account", async () => {
    const otherClient = createApiClient(phone.device.services, await server.createAccount());

    const download = downloadFile(otherClient, `/photos/${photo.id}`, "copy.jpg");

    await expect(download).rejects.toMatchObject({ status: 404 });
  });

  test("serves a share and its photo without a token", async () => {
    const share = await createShare();

    const { photos } = await fetchShare(share);
    await downloadFile(anonymousClient, `/shares/${share.id}/photos/${photos[0].id}`, "copy.jpg");

    expect(phone.device.listStoredPaths()).toContain("copy.jpg");
  });

  test("lists a share whose project has changed", async () => {
    const share = await createShare();
    await editDefect(phone, defect, { comment: "Typed later" });
    await phone.sync();

    const shares = await client.request({ url: `/projects/${project.id}/shares` });

    expect(shares).toEqual([{ ...share, photoCount: 1, projectChanged: true }]);
  });

  test("refuses to share while a file is missing", async () => {
    await pushPhotoRecord();

    await expect(createShare()).rejects.toMatchObject({ status: 409, errorCode: "files_missing" });
  });

  test.each([
    ["revocation", ({ id }) => client.request({ method: "DELETE", url: `/shares/${id}` })],
    ["expiry", () => server.expireShares(account.user.id)],
    ["its project's delete", () => removeRecord(phone, "projects", project).then(phone.sync)],
  ])("answers 410 for a share after %s", async (_, endShare) => {
    const share = await createShare();

    await endShare(share);

    await expect(fetchShare(share)).rejects.toMatchObject({ status: 410, errorCode: "share_gone" });
  });
});
