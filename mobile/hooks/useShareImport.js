import { useQuery } from "@tanstack/react-query";

import { findReceivedProject } from "../database/receivedProjects";
import { getShareSummary } from "../database/shareSummaries";
import { AppError } from "../domain/errors";
import { importShare } from "../sync/shareImport";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDeviceServices } from "./useDeviceServices";

/**
 * The import of one share. It is a query, so that all screens observe the same run and it continues
 * when its screen is left. `project` is the share summary of the copy, once its records are stored.
 * `importedProjectId` is set when a run has succeeded.
 */
export function useShareImport(shareId, { startsOnMount }) {
  const database = useDatabase();
  const deviceServices = useDeviceServices();

  async function runImport() {
    try {
      return await importShare(database, deviceServices, shareId);
    } catch (error) {
      if (error instanceof AppError) throw error;
      deviceServices.crashReporter.recordError(error);
      throw new AppError("unexpected", "share import failed", { cause: error });
    }
  }

  const { data, error, isFetching, isSuccess, refetch } = useQuery({
    queryKey: ["shareImport", database.ownerId, shareId],
    queryFn: runImport,
    enabled: startsOnMount,
    refetchOnMount: "always",
  });
  const projectQuery = useDatabaseQuery(["receivedProject", shareId], async (reader) => {
    const project = await findReceivedProject(reader, shareId);
    return project && getShareSummary(reader, project.id);
  });

  return {
    project: projectQuery.data ?? null,
    isImporting: isFetching,
    error: isFetching ? null : error,
    importedProjectId: isSuccess && !isFetching ? data : null,
    resumeImport: refetch,
  };
}
