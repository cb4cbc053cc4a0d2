import { compact, keyBy, pick } from "es-toolkit";

import { getCompanyProfile } from "../database/companyProfiles";
import { readProjectTree } from "../database/projectTree";
import { listSignatures } from "../database/signatures";
import { buildDocumentContent } from "./documentContent";
import { classifySignatures } from "./signatureValidity";

const COMPANY_FIELDS = ["name", "contacts", "qualification", "logo"];

function listImageRecords({ rooms, floorPlan }) {
  const photos = rooms
    .flatMap((room) => room.defects)
    .flatMap((defect) => defect.photos.map((photo) => ({ ...photo, defectLabel: defect.label })));
  return compact([...photos, floorPlan]).map((record) =>
    pick(record, ["id", "localPath", "previewPath", "defectLabel"]),
  );
}

/** Reads everything that one document is made from; null if its project or visit is deleted. */
export function readDocumentSource(database, { projectId, type, visitId = null }) {
  return database.read(async (reader) => {
    const tree = await readProjectTree(reader, projectId);
    const content = tree && buildDocumentContent(tree, { type, visitId });
    if (content === null) return null;

    const storedSignatures = await listSignatures(reader, {
      projectId,
      documentType: type,
      visitId,
    });
    const companyProfile = await getCompanyProfile(reader);
    return {
      projectId,
      type,
      visitId,
      tree,
      content,
      ...classifySignatures(storedSignatures, content),
      company: companyProfile && pick(companyProfile, COMPANY_FIELDS),
      imageRecords: keyBy(listImageRecords(tree), (record) => record.id),
    };
  });
}
