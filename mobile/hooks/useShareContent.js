import { listDocumentExports } from "../database/documentExports";
import { getShareSummary } from "../database/shareSummaries";
import { findCurrentExport } from "../documents/currentExport";
import { listDocumentOptions, listLatestDocuments } from "../domain/shareDocuments";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** Returns a query for the project's share summary, with its `documentExports`. */
export function useProjectToShare(projectId) {
  return useDatabaseQuery(["projectToShare", projectId], async (reader) => {
    const project = await getShareSummary(reader, projectId);
    return project && { ...project, documentExports: await listDocumentExports(reader, projectId) };
  });
}

/** Returns a query for the result of `listDocumentOptions`. Each run hashes the whole project. */
export function useDocumentOptions(projectId, queryOptions) {
  async function readOptions(reader) {
    const documentExports = await listDocumentExports(reader, projectId);
    const currentParts = [];
    for (const { type, visitId } of listLatestDocuments(documentExports)) {
      currentParts.push(...(await findCurrentExport(reader, { projectId, type, visitId })));
    }
    return listDocumentOptions(documentExports, currentParts);
  }

  return useDatabaseQuery(["shareDocumentOptions", projectId], readOptions, queryOptions);
}
