import { readProjectTree } from "../database/projectTree";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useProjectTree(projectId) {
  return useDatabaseQuery(["projectTree", projectId], (database) =>
    readProjectTree(database, projectId),
  );
}
