import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { DATABASE_QUERY_KEY } from "../context/queryClient";
import { useDatabase } from "./useDatabase";

/**
 * Runs `readData(database)` and repeats it after each commit. A covered screen catches up when it
 * regains focus. Unchanged parts of the result keep their identity, so memoized rows do not render.
 * `readData` holds the database queue, so it must only read from its argument.
 */
export function useDatabaseQuery(queryKey, readData, { enabled = true, ...options } = {}) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    ...options,
    queryKey: [DATABASE_QUERY_KEY, database.ownerId, ...queryKey],
    queryFn: () => database.read(readData),
    enabled: enabled && isFocused,
  });
}
