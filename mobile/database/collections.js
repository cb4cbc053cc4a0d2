import { pick } from "es-toolkit";

import * as schemas from "../domain/schemas";

const PROJECT_PARENT = { name: "projects", idColumn: "projectId" };
const DEFECT_PARENT = { name: "defects", idColumn: "defectId" };

/**
 * The synced collections, parents first. Each key names a table and a list in the sync payload.
 * `pathColumn` holds the path of the record's file, relative to the document directory.
 * `numberColumn` holds a printed number, which must outlive the record.
 */
export const COLLECTIONS = {
  projects: { schema: schemas.projectSchema },
  rooms: { schema: schemas.roomSchema, parent: PROJECT_PARENT, numberColumn: "number" },
  visits: { schema: schemas.visitSchema, parent: PROJECT_PARENT },
  defects: {
    schema: schemas.defectSchema,
    draftSchema: schemas.draftDefectSchema,
    parent: { name: "rooms", idColumn: "roomId" },
    numberColumn: "label",
  },
  photos: { schema: schemas.photoSchema, parent: DEFECT_PARENT, pathColumn: "localPath" },
  visitResults: { schema: schemas.visitResultSchema, parent: DEFECT_PARENT },
  floorPlans: { schema: schemas.floorPlanSchema, parent: PROJECT_PARENT, pathColumn: "localPath" },
  meterReadings: { schema: schemas.meterReadingSchema, parent: PROJECT_PARENT },
  handoverItems: { schema: schemas.handoverItemSchema, parent: PROJECT_PARENT },
  signatures: { schema: schemas.signatureSchema, parent: PROJECT_PARENT },
  documentExports: {
    schema: schemas.documentExportSchema,
    parent: PROJECT_PARENT,
    pathColumn: "filePath",
    numberColumn: "documentNumber",
  },
  savedDefects: { schema: schemas.savedDefectSchema },
  companyProfiles: { schema: schemas.companyProfileSchema },
  conflicts: { schema: schemas.conflictSchema },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
export const FILE_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (collectionName) => COLLECTIONS[collectionName].pathColumn,
);

/** Keeps only the fields of `row` that are exchanged with the server. */
export function toSyncRecord(collectionName, row) {
  const fieldNames = Object.keys(COLLECTIONS[collectionName].schema.shape);
  return pick(row, ["id", "updatedAt", "deleted", ...fieldNames]);
}
