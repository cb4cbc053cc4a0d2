import { useState } from "react";

import { listProjectSummaries } from "../database/projectSummaries";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";

const PAGE_SIZE = 30;
const DEFAULT_CRITERIA = { filter: "active", searchText: "", limit: PAGE_SIZE };

export function useProjectList() {
  const { ownerId } = useDatabase();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const query = useDatabaseQuery(
    ["projectList", criteria],
    async (database) => ({
      ...(await listProjectSummaries(database, criteria)),
      criteria,
      ownerId,
    }),
    // The previous result stays on screen while the next one loads, unless the account changed.
    { placeholderData: (previous) => (previous?.ownerId === ownerId ? previous : undefined) },
  );

  function loadNextPage() {
    if (query.data.hasMore && !query.isPlaceholderData) {
      setCriteria({ ...criteria, limit: criteria.limit + PAGE_SIZE });
    }
  }

  return {
    query,
    filter: criteria.filter,
    searchText: criteria.searchText,
    setFilter: (filter) => setCriteria({ ...criteria, filter, limit: PAGE_SIZE }),
    setSearchText: (searchText) => setCriteria({ ...criteria, searchText, limit: PAGE_SIZE }),
    resetCriteria: () => setCriteria(DEFAULT_CRITERIA),
    loadNextPage,
  };
}
