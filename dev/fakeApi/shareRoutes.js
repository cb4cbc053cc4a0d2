const { randomInt } = require("node:crypto");
const { Router } = require("express");

const { authenticate } = require("./accountRoutes");
const { HttpError } = require("./errors");
const { FILE_ROUTES } = require("./syncRoutes");

const SHARE_ID_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SHARE_ID_LENGTH = 12;
const SHARE_LIFETIME_MS = 24 * 60 * 60 * 1000;

const getIds = (records) => records.map((record) => record.id);
const isLive = (share) => !share.isRevoked && Date.parse(share.expiresAt) > Date.now();

function createShareId() {
  const pickCharacter = () => SHARE_ID_ALPHABET[randomInt(SHARE_ID_ALPHABET.length)];
  return Array.from({ length: SHARE_ID_LENGTH }, pickCharacter).join("");
}

/** Lists the live records of `listName` whose `fieldName` is one of `values`. */
function listRecords(account, listName, fieldName, values) {
  return [...account.entries.values()]
    .filter((entry) => entry.listName === listName)
    .map((entry) => entry.record)
    .filter((record) => !record.deleted && values.includes(record[fieldName]));
}

function listLatestExports(account, projectId) {
  const records = listRecords(account, "documentExports", "projectId", [projectId]);
  return records.filter(
    ({ type, createdAt }) =>
      !records.some((other) => other.type === type && other.createdAt > createdAt),
  );
}

function buildSnapshot({ account, projectId, documentExportIds }) {
  const listByProject = (listName) => listRecords(account, listName, "projectId", [projectId]);
  const rooms = listByProject("rooms");
  const defects = listRecords(account, "defects", "roomId", getIds(rooms));
  return {
    project: listRecords(account, "projects", "id", [projectId])[0],
    rooms,
    visits: listByProject("visits"),
    defects,
    photos: listRecords(account, "photos", "defectId", getIds(defects)),
    visitResults: listRecords(account, "visitResults", "defectId", getIds(defects)),
    floorPlans: listByProject("floorPlans"),
    meterReadings: listByProject("meterReadings"),
    handoverItems: listByProject("handoverItems"),
    documentExports: listByProject("documentExports").filter(({ id }) =>
      documentExportIds.includes(id),
    ),
  };
}

function createShare(account, body) {
  const { projectId } = body;
  const documentExportIds = body.documentExportIds ?? getIds(listLatestExports(account, projectId));
  const snapshot = buildSnapshot({ account, projectId, documentExportIds });
  if (!snapshot.project || snapshot.documentExports.length < documentExportIds.length) {
    throw new HttpError(404);
  }
  const fileIds = Object.keys(FILE_ROUTES).flatMap((listName) => getIds(snapshot[listName]));
  if (!fileIds.every((id) => account.files.has(id))) throw new HttpError(409, "files_missing");
  return {
    id: createShareId(),
    account,
    projectId,
    documentExportIds,
    snapshot,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + SHARE_LIFETIME_MS).toISOString(),
    openedAt: null,
    isRevoked: false,
  };
}

function describeShare(state, share) {
  const { account, snapshot, isRevoked, ...fields } = share;
  return {
    ...fields,
    shareUrl: `${state.baseUrl}/s/${share.id}`,
    roomCount: snapshot.rooms.length,
    defectCount: snapshot.defects.length,
    photoCount: snapshot.photos.length,
    projectChanged: JSON.stringify(buildSnapshot(share)) !== JSON.stringify(snapshot),
  };
}

function createShareRoutes(state) {
  const router = Router();

  function getLiveShare(shareId) {
    const share = state.shares.find(({ id }) => id === shareId);
    if (!share || !isLive(share)) throw new HttpError(410);
    return share;
  }

  router.post("/shares", (request, response) => {
    const share = createShare(authenticate(state, request), request.body);
    state.shares.unshift(share);
    response.status(201).json(describeShare(state, share));
  });

  router.get("/projects/:projectId/shares", (request, response) => {
    const account = authenticate(state, request);
    const { projectId } = request.params;
    if (!account.entries.has(projectId)) throw new HttpError(404);
    const shares = state.shares.filter(
      (share) => share.account === account && share.projectId === projectId && isLive(share),
    );
    response.json(shares.map((share) => describeShare(state, share)));
  });

  router.delete("/shares/:shareId", (request, response) => {
    const account = authenticate(state, request);
    const share = state.shares.find(({ id }) => id === request.params.shareId);
    if (share?.account !== account) throw new HttpError(404);
    share.isRevoked = true;
    response.sendStatus(204);
  });

  router.get("/shares/:shareId", ({ params }, response) => {
    const share = getLiveShare(params.shareId);
    share.openedAt ??= new Date().toISOString();
    response.json({ expiresAt: share.expiresAt, ...share.snapshot });
  });

  for (const [listName, { segment, mimeType }] of Object.entries(FILE_ROUTES)) {
    router.get(`/shares/:shareId/${segment}/:id`, ({ params }, response) => {
      const { account, snapshot } = getLiveShare(params.shareId);
      if (!getIds(snapshot[listName]).includes(params.id)) throw new HttpError(404);
      response.type(mimeType).send(account.files.get(params.id));
    });
  }

  return router;
}

module.exports = { createShareRoutes };
