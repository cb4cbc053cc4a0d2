import { readProjectOverview } from "../database/projectSummaries";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useProjectOverview(projectId) {
  return useDatabaseQuery(["projectOverview", projectId], (database) =>
    readProjectOverview(database, projectId),
  );
}
