import { keepPreviousData } from "@tanstack/react-query";

import { readDocumentSource } from "../documents/documentSource";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** The previous document stays on screen while another type loads. */
export function useDocumentSource({ projectId, type, visitId }) {
  return useDatabaseQuery(
    ["documentSource", projectId, type, visitId],
    (database) => readDocumentSource(database, { projectId, type, visitId }),
    { placeholderData: keepPreviousData },
  );
}
