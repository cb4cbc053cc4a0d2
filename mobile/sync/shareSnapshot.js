import { compact, mapValues, pick, uniq, zipObject } from "es-toolkit";
import { z } from "zod";

import { COLLECTIONS } from "../database/collections";
import { AppError } from "../domain/errors";

const LIST_NAMES = [
  "rooms",
  "visits",
  "defects",
  "photos",
  "visitResults",
  "floorPlans",
  "meterReadings",
  "handoverItems",
  "documentExports",
];
const ID_FIELDS = ["id", "projectId", "roomId", "defectId", "visitId"];

const timestamp = z.iso.datetime({ offset: true });
// The id of a file's record becomes part of a URL.
const defineRecord = ({ schema }) => schema.extend({ id: z.guid(), updatedAt: timestamp });
const snapshotSchema = z.object({
  expiresAt: timestamp,
  project: defineRecord(COLLECTIONS.projects),
  ...mapValues(pick(COLLECTIONS, LIST_NAMES), (collection) => z.array(defineRecord(collection))),
});

const createSnapshotError = (message) => new AppError("share:errors.invalidSnapshot", message);
const getIds = (records) => records.map((record) => record.id);

function assertConsistentIds(collections) {
  const ids = Object.values(collections).flatMap(getIds);
  if (uniq(ids).length < ids.length) throw createSnapshotError("snapshot repeats a record id");

  for (const listName of LIST_NAMES) {
    const { name, idColumn } = COLLECTIONS[listName].parent;
    const parentIds = new Set(getIds(collections[name]));
    if (!collections[listName].every((record) => parentIds.has(record[idColumn]))) {
      throw createSnapshotError(`snapshot list=${listName} has an unknown ${idColumn}`);
    }
  }
}

function parseSnapshot(snapshot) {
  const { data, error } = snapshotSchema.safeParse(snapshot);
  if (error) {
    throw createSnapshotError(`snapshot field=${error.issues[0].path.join(".")} is invalid`);
  }
  const { expiresAt, project, ...lists } = data;
  const collections = { projects: [project], ...lists };
  assertConsistentIds(collections);
  return { expiresAt, collections };
}

/** The new ids sort as the old ones do, because the id breaks ties in every order and numbering. */
function createLocalIds(records, createId) {
  const referencedIds = records.flatMap((record) => ID_FIELDS.map((field) => record[field]));
  const sourceIds = uniq(compact(referencedIds)).sort();
  return zipObject(sourceIds, sourceIds.map(() => createId()).sort());
}

/**
 * Validates the response `snapshot` and gives its records new ids, so that the copy can exist beside
 * the original. Returns `{ expiresAt, projectId, collections }`; each record keeps its `sourceId`.
 */
export function copySnapshot(snapshot, createId) {
  const { expiresAt, collections } = parseSnapshot(snapshot);
  const localIds = createLocalIds(Object.values(collections).flat(), createId);
  const copyRecord = (record) => ({
    ...record,
    ...mapValues(pick(record, ID_FIELDS), (sourceId) => sourceId && localIds[sourceId]),
    // The sender's "My defects" are not shared.
    ...("savedDefectId" in record && { savedDefectId: null }),
    sourceId: record.id,
  });
  return {
    expiresAt,
    projectId: localIds[collections.projects[0].id],
    collections: mapValues(collections, (records) => records.map(copyRecord)),
  };
}
