import { deleteDocumentExports, listDocumentExports } from "../database/documentExports";
import { getRecord } from "../database/records";
import { toSafeFileName } from "../documents/fileName";
import { isSameDocument } from "../domain/documentExports";
import { AppError } from "../domain/errors";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";

/** Returns a query for `{ project, documentExports }`. */
export function useDocumentHistory(projectId) {
  return useDatabaseQuery(["documentHistory", projectId], async (database) => {
    const project = await getRecord(database, "projects", projectId);
    return project && { project, documentExports: await listDocumentExports(database, projectId) };
  });
}

/** Returns the actions on a DocumentExport. Each one rejects on failure. */
export function useDocumentFiles() {
  const database = useDatabase();
  const { fileStore, pdfViewer, shareSheet } = useDeviceServices();

  /** The stored file is named by its id, so other apps get a copy with a readable name. */
  async function createNamedCopy({ id, projectId, filePath, fileName }) {
    if (filePath === null || !(await fileStore.exists(filePath))) {
      const { readOnly } = await getRecord(database, "projects", projectId);
      const code = `documents:errors.${readOnly ? "receivedFileMissing" : "fileMissing"}`;
      throw new AppError(code, `documentExport id=${id} has no local file`);
    }
    const title = toSafeFileName(fileName.replace(/\.pdf$/, ""), "pdf");
    return { uri: await fileStore.createTemporaryCopy(filePath, title), title };
  }

  async function openDocument(documentExport) {
    const { uri, title } = await createNamedCopy(documentExport);
    await pdfViewer.openPdf(uri, { title });
  }

  async function shareDocument(documentExport) {
    const { uri, title } = await createNamedCopy(documentExport);
    await shareSheet.shareFile(uri, { mimeType: "application/pdf", title });
  }

  /** Deletes every part of the document. */
  async function deleteDocument(documentExport) {
    const rows = await listDocumentExports(database, documentExport.projectId);
    const ids = rows.filter((row) => isSameDocument(row, documentExport)).map((row) => row.id);
    await deleteDocumentExports(database, fileStore, ids);
  }

  return { openDocument, shareDocument, deleteDocument };
}
