const { Router } = require("express");

const { authenticate } = require("./accountRoutes");
const { HttpError } = require("./errors");

const LIST_NAMES = [
  "projects",
  "rooms",
  "visits",
  "defects",
  "photos",
  "visitResults",
  "floorPlans",
  "meterReadings",
  "handoverItems",
  "signatures",
  "documentExports",
  "savedDefects",
  "companyProfiles",
  "conflicts",
];
const FILE_ROUTES = {
  photos: { segment: "photos", mimeType: "image/jpeg" },
  floorPlans: { segment: "floor-plans", mimeType: "image/jpeg" },
  documentExports: { segment: "document-exports", mimeType: "application/pdf" },
};
const PAGE_SIZE = 500;

/** The last push of a record replaces it whole: merging is tested on the real server. */
function applyBatch(state, account, batch) {
  for (const listName of LIST_NAMES) {
    for (const { record } of batch[listName] ?? []) {
      account.revision += 1;
      account.entries.set(record.id, { listName, record, revision: account.revision });
    }
  }
  for (const share of state.shares) {
    share.isRevoked ||= share.account.entries.get(share.projectId).record.deleted;
  }
  account.batchIds.add(batch.batchId);
}

function buildPage(account, sinceRevision) {
  const entries = [...account.entries.values()]
    .filter((entry) => entry.revision > sinceRevision)
    .sort((left, right) => left.revision - right.revision);
  const pageEntries = entries.slice(0, PAGE_SIZE);
  const lists = Object.fromEntries(LIST_NAMES.map((listName) => [listName, []]));
  for (const { listName, record } of pageEntries) {
    const hasFile = listName in FILE_ROUTES ? account.files.has(record.id) : undefined;
    lists[listName].push({ ...record, hasFile });
  }
  const cursor = String(pageEntries.at(-1)?.revision ?? sinceRevision);
  return { cursor, hasMore: entries.length > PAGE_SIZE, ...lists };
}

async function readUploadedFile(request) {
  const headers = { "Content-Type": request.get("Content-Type") };
  const form = await new Response(request.body, { headers }).formData();
  return Buffer.from(await form.get("file").arrayBuffer());
}

function createSyncRoutes(state) {
  const router = Router();

  router.post("/sync/push", (request, response) => {
    const account = authenticate(state, request);
    const { batchId } = request.body;
    if (!account.batchIds.has(batchId)) applyBatch(state, account, request.body);
    response.json({ batchId });
  });

  router.post("/sync/pull", (request, response) => {
    response.json(buildPage(authenticate(state, request), Number(request.query.since ?? 0)));
  });

  for (const { segment, mimeType } of Object.values(FILE_ROUTES)) {
    router.put(`/${segment}/:id`, async (request, response) => {
      const account = authenticate(state, request);
      const { id } = request.params;
      if (!account.entries.has(id)) throw new HttpError(404);
      if (!account.files.has(id)) {
        account.files.set(id, await readUploadedFile(request));
        account.revision += 1;
        account.entries.get(id).revision = account.revision;
      }
      response.sendStatus(204);
    });

    router.get(`/${segment}/:id`, (request, response) => {
      const account = authenticate(state, request);
      const { id } = request.params;
      if (account.entries.get(id)?.record.deleted !== false) throw new HttpError(404);
      if (!account.files.has(id)) throw new HttpError(404, "file_missing");
      response.type(mimeType).send(account.files.get(id));
    });
  }

  return router;
}

module.exports = { FILE_ROUTES, createSyncRoutes };
